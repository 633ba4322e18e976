// This is the allow-list: a field of a receipt that is not copied here never reaches the app.
const {
  flag,
  hundredths,
  id,
  integer,
  optionalId,
  optionalMoment,
  optionalRecords,
  records,
  text,
  word,
} = require('./fields');

const PERSONALIZATION_PROPERTY = '54';

// What the buyer typed arrives among the sizes and colors.
const isPersonalization = (variation) =>
  optionalId(variation, 'property_id') === PERSONALIZATION_PROPERTY || Boolean(optionalId(variation, 'question_id'));

function earliest(rows, name) {
  const moments = rows.map((row) => optionalMoment(row, name)).filter(Boolean);
  return moments.length > 0 ? Math.min(...moments) : null;
}

const toLine = (transaction) => ({
  id: id(transaction, 'transaction_id'),
  listingId: optionalId(transaction, 'listing_id') ?? null,
  title: text(transaction, 'title'),
  variations: optionalRecords(transaction, 'variations')
    .filter((variation) => !isPersonalization(variation))
    .map((variation) => ({ name: text(variation, 'formatted_name'), value: text(variation, 'formatted_value') })),
  digital: transaction.is_digital === true,
  qty: integer(transaction, 'quantity'),
  unitPrice: hundredths(transaction, 'price'),
});

function statusOf(receipt) {
  const status = text(receipt, 'status').toLowerCase();
  if (status === 'canceled' || status === 'fully refunded') return 'cancelled';

  // The status can stay "Paid" after shipping.
  const hasShipped = status === 'completed' || receipt.is_shipped || optionalRecords(receipt, 'shipments').length > 0;
  const isDownload = records(receipt, 'transactions').every((transaction) => transaction.is_digital);
  return hasShipped || isDownload ? 'shipped' : 'pending';
}

const isPaid = (receipt) => flag(receipt, 'is_paid');

function toOrder(receipt) {
  const transactions = records(receipt, 'transactions');
  const physical = transactions.filter((transaction) => !transaction.is_digital);
  const lines = transactions.map(toLine);
  const at = integer(receipt, 'created_timestamp') * 1000;
  const grandTotal = hundredths(receipt, 'grandtotal');

  return {
    id: id(receipt, 'receipt_id'),
    at,
    paidAt: earliest(transactions, 'paid_timestamp') ?? at,
    // A line's time is the second its label was bought. A shipment's can be rounded to the hour.
    shippedAt:
      earliest(physical.length > 0 ? physical : transactions, 'shipped_timestamp') ??
      earliest(optionalRecords(receipt, 'shipments'), 'shipment_notification_timestamp'),
    shipBy: earliest(physical, 'expected_ship_date'),
    status: statusOf(receipt),
    currency: word(receipt.grandtotal, 'currency_code'),
    // Not `discount_amt`: this is right whether or not a coupon is already in the lines' prices.
    discount: lines.reduce((sum, line) => sum + line.qty * line.unitPrice, 0) - hundredths(receipt, 'subtotal'),
    giftWrap: receipt.gift_wrap_price ? hundredths(receipt, 'gift_wrap_price') : 0,
    shippingCharged: hundredths(receipt, 'total_shipping_cost'),
    grandTotal,
    lines,
  };
}

module.exports = { isPaid, statusOf, toOrder };

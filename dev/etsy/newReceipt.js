import escapeHtml from 'escape-html';

const PERSONALIZATION_PROPERTY = 54;
const FIRST_CUSTOM_PROPERTY = 513;

export const PLACEHOLDER_BUYER = {
  buyer_user_id: 63_999_777,
  buyer_email: 'buyer@example.com',
  name: 'Sample Buyer',
  first_line: '1 Example Street',
  city: 'Exampleton',
  formatted_address: 'Sample Buyer, 1 Example Street, Exampleton',
  message_from_buyer: 'Sample message from the buyer',
};

function variationsOf({ variations = [], personalization }) {
  const variation = (propertyId, name, value) => ({
    property_id: propertyId,
    formatted_name: escapeHtml(name),
    formatted_value: escapeHtml(value),
  });
  return [
    ...variations.map(({ name, value }, index) => variation(FIRST_CUSTOM_PROPERTY + index, name, value)),
    ...(personalization ? [variation(PERSONALIZATION_PROPERTY, 'Personalization', personalization)] : []),
  ];
}

/** A receipt as it stands at checkout, before it is paid. Times are seconds. */
export function newReceipt(order, { receiptId, nextId, currency }) {
  const { second, shipBySecond, lines, shipping = 0, discount = 0, giftWrap = 0, tax = 0 } = order;
  const money = (amount) => ({ amount, divisor: 100, currency_code: currency });
  const listPrice = lines.reduce((sum, { price, qty = 1 }) => sum + price * qty, 0);

  return {
    receipt_id: receiptId,
    ...PLACEHOLDER_BUYER,
    status: 'Payment Processing',
    is_paid: false,
    is_shipped: false,
    created_timestamp: second,
    updated_timestamp: second,
    grandtotal: money(listPrice - discount + shipping + giftWrap + tax),
    subtotal: money(listPrice - discount),
    total_price: money(listPrice),
    discount_amt: money(discount),
    total_shipping_cost: money(shipping),
    total_tax_cost: money(tax),
    total_vat_cost: money(0),
    gift_wrap_price: money(giftWrap),
    shipments: [],
    refunds: [],
    transactions: lines.map((line) => ({
      transaction_id: nextId(),
      receipt_id: receiptId,
      listing_id: line.listingId ? Number(line.listingId) : null,
      title: escapeHtml(line.title),
      sku: '',
      quantity: line.qty ?? 1,
      price: money(line.price),
      shipping_cost: money(0),
      is_digital: Boolean(line.digital),
      variations: variationsOf(line),
      created_timestamp: second,
      paid_timestamp: null,
      shipped_timestamp: null,
      expected_ship_date: line.digital ? null : shipBySecond,
    })),
  };
}

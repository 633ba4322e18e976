import { feesOf, portion } from './fees';
import { createLedgerWriter } from './ledgerWriter';
import { newReceipt } from './newReceipt';

const USUAL_PROCESSING_TIME = 3 * 86_400_000;

const toSecond = (ms) => (ms === null ? null : Math.floor(ms / 1000));

function counter(start) {
  let last = start;
  return () => (last += 1);
}

/**
 * Writes a shop's history as Etsy would record it. Times are epoch milliseconds. Money is cents of `currency` on
 * orders and refunds, and of `payoutCurrency` on labels and charges. `rate` converts the first to the second, and
 * `feeTaxRate` is a fraction.
 */
export function createShopBuilder({
  name = 'SamplePrints',
  currency = 'USD',
  payoutCurrency = currency,
  rate = 1,
  feeTaxRate = 0,
  shopId = 41_000_001,
} = {}) {
  const data = {
    shop: { shop_id: shopId, user_id: shopId + 11_000_001, shop_name: name, currency_code: currency },
    receipts: [],
    payments: [],
    ledgerEntries: [],
  };
  const nextReceiptId = counter(3_804_417_200);
  const nextId = counter(7_000_000_000);
  const ledger = createLedgerWriter({ rows: data.ledgerEntries, nextId, currency: payoutCurrency, feeTaxRate });
  const sales = new Map();
  const saleOf = (receipt) => sales.get(Number(receipt.receipt_id));

  function touch(receipt, second, changes) {
    Object.assign(receipt, changes, { updated_timestamp: Math.max(second, receipt.updated_timestamp) });
  }

  function order({ at, shipBy = at + USUAL_PROCESSING_TIME, paid = true, feesPosted, ...details }) {
    if (details.lines.some(({ listingId }) => Number.isNaN(Number(listingId ?? 0)))) {
      throw new Error('A listing id is a number, as on Etsy.');
    }
    const receipt = newReceipt(
      { ...details, second: toSecond(at), shipBySecond: toSecond(shipBy) },
      { receiptId: nextReceiptId(), nextId, currency },
    );
    const { offsiteAds, shareAndSave } = details;
    data.receipts.push(receipt);
    sales.set(receipt.receipt_id, { receipt, offsiteAds, shareAndSave, payment: null, fees: [], refunded: 0 });
    if (paid) pay(receipt, { at, feesPosted });
    return receipt;
  }

  /** Pays an order that was placed with `paid: false`. */
  function pay(receipt, { at, feesPosted = true }) {
    const second = toSecond(at);
    const isDownload = receipt.transactions.every((line) => line.is_digital);
    touch(receipt, second, { is_paid: true, is_shipped: isDownload, status: isDownload ? 'Completed' : 'Paid' });
    for (const line of receipt.transactions) {
      Object.assign(line, { paid_timestamp: second, shipped_timestamp: line.is_digital ? second : null });
    }

    const payment = {
      payment_id: nextId(),
      receipt_id: receipt.receipt_id,
      created_timestamp: second,
      payment_adjustments: [],
    };
    saleOf(receipt).payment = payment;
    data.payments.push(payment);
    if (feesPosted) postFees(receipt, { at });
  }

  /** Writes the ledger rows of an order that was paid with `feesPosted: false`. */
  function postFees(receipt, { at }) {
    const sale = saleOf(receipt);
    const second = toSecond(at);
    const receiptId = receipt.receipt_id;
    const gross = portion(receipt.grandtotal.amount, rate);
    const tax = portion(receipt.total_tax_cost.amount, rate);

    ledger.post('PAYMENT_GROSS', { second, amount: gross, referenceId: sale.payment.payment_id });
    if (tax > 0) ledger.post('sales_tax', { second, amount: -tax, referenceId: receiptId });
    sale.fees = feesOf(sale, { payoutCurrency, rate });
    for (const { type, cost, referenceId } of sale.fees) {
      ledger.postTaxed(type, { second, amount: -cost, referenceId, receiptId });
    }
  }

  function ship(receipt, { at, label }) {
    const second = toSecond(at);
    touch(receipt, second, { is_shipped: true, status: receipt.status === 'Paid' ? 'Completed' : receipt.status });
    for (const line of receipt.transactions) if (!line.is_digital) line.shipped_timestamp ??= second;
    receipt.shipments.push({
      receipt_shipping_id: nextId(),
      carrier_name: 'Sample Post',
      tracking_code: 'SAMPLE-TRACKING',
      shipment_notification_timestamp: second - (second % 3600),
    });
    if (label) ledger.post('shipping_labels', { second, amount: -label, referenceId: nextId() });
  }

  function refund(receipt, { at, amount }) {
    const sale = saleOf(receipt);
    const second = toSecond(at);
    const sold = receipt.grandtotal.amount - receipt.total_tax_cost.amount;
    const before = sale.refunded;
    const after = Math.min(sold, before + (amount ?? sold));
    if (after === before) return;

    sale.refunded = after;
    const statusWhenFull = receipt.is_shipped ? 'Fully Refunded' : 'Canceled';
    receipt.status = after === sold ? statusWhenFull : 'Partially Refunded';
    if (!sale.payment) return;

    // From running totals, so that several refunds add up to exactly what was charged.
    const shareOf = (cents, fixed = 0) =>
      (after === sold ? cents : portion(cents - fixed, after / sold)) - portion(cents - fixed, before / sold);
    const taxPosted = portion(receipt.total_tax_cost.amount, rate);
    const tax = shareOf(taxPosted);
    const goods = shareOf(portion(receipt.grandtotal.amount, rate) - taxPosted);

    const { payment_id: paymentId, payment_adjustments: adjustments } = sale.payment;
    const adjustment = { payment_adjustment_id: nextId(), payment_id: paymentId, created_timestamp: second };
    adjustments.push(adjustment);
    receipt.refunds.push({
      amount: { ...receipt.grandtotal, amount: after - before + shareOf(receipt.total_tax_cost.amount) },
      created_timestamp: second,
    });

    ledger.post('REFUND_GROSS', { second, amount: -(goods + tax), adjustment });
    if (tax > 0) ledger.post('sales_tax_refund', { second, amount: tax, referenceId: receipt.receipt_id });
    for (const { creditType, cost, fixed, referenceId } of sale.fees) {
      const credit = creditType ? shareOf(cost, fixed) : 0;
      const reference = creditType === 'REFUND_PROCESSING_FEE' ? { adjustment } : { referenceId };
      if (credit !== 0) ledger.postTaxed(creditType, { second, amount: credit, ...reference });
    }
  }

  function moveShipDate(receipt, shipBy) {
    for (const line of receipt.transactions) if (!line.is_digital) line.expected_ship_date = toSecond(shipBy);
  }

  /** One row that belongs to no order, with no tax on it. */
  const charge = (ledgerType, { at, amount, referenceId = nextId() }) =>
    ledger.post(ledgerType, { second: toSecond(at), amount, referenceId });

  return { data, order, pay, postFees, ship, refund, moveShipDate, charge };
}

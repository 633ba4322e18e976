// The figures of one sale. Every total in the app is a sum of these.
import { remember } from './collections';
import { costOfUnits } from './costing';
import { entryCost, kindOf } from './entryKinds';
import { allocate, ratio, roundMoney, sum } from './money';

// Etsy converts a payment and its tax apart, so their difference can be this far from the converted order.
const CONVERSION_SLACK = 2;
// How far a rate may have moved by the time that an order is refunded.
const RATE_DRIFT = 0.03;

function readEntries(entries) {
  const fees = { transaction: 0, processing: 0, listing: 0, offsite_ads: 0, other: 0 };
  const ledger = { fees, gross: 0, paid: 0, refunded: 0, labels: null, hasFees: false, hasForeign: false };
  for (const entry of entries) {
    const { group } = kindOf(entry);
    const cost = entryCost(entry);
    if (entry.currency) ledger.hasForeign = true;
    if (entry.kind === 'payment') ledger.gross -= cost;
    if (group === 'payment') ledger.paid -= cost;
    else if (group === 'refund') ledger.refunded += cost;
    else if (group === 'label') ledger.labels = (ledger.labels ?? 0) + cost;
    else if (group in fees) {
      fees[group] += cost;
      // A renewal is matched by time, so it is no sign that the order's own fees have posted.
      ledger.hasFees ||= entry.kind !== 'relisting_fee' && entry.kind !== 'fee_tax';
    }
  }
  return ledger;
}

/** The order's amounts in the books' currency. `rate` is null while the payment that gives it has not posted. */
function amountsOf(sale, ledger) {
  const items = sale.lines.map((line) => line.unitPrice * line.qty);
  const { discount = 0, giftWrap = 0, shippingCharged } = sale;
  if (!sale.currency) return { rate: 1, items, discount, giftWrap, shippingCharged };

  const rate = ledger.gross > 0 ? ratio(ledger.gross, sale.grandTotal) : null;
  const listed = [sum(items) - discount, giftWrap, shippingCharged];
  const converted = roundMoney(sum(listed) * (rate ?? 0));
  const parts = allocate(Math.abs(ledger.paid - converted) <= CONVERSION_SLACK ? ledger.paid : converted, listed);
  const convertedDiscount = roundMoney(discount * (rate ?? 0));
  return {
    rate,
    items: allocate(parts[0] + convertedDiscount, items),
    discount: convertedDiscount,
    giftWrap: parts[1],
    shippingCharged: parts[2],
  };
}

const isRefund = ({ kind }) => kind === 'refund';

/** Etsy can leave a refunded order marked as completed, so a full refund in the ledger cancels it too. */
export const statusOf = (sale) =>
  sale.entries.some(isRefund) && receiptOf(sale).fullyRefunded ? 'cancelled' : sale.status;

/** Whether the goods are back on the shelf. A cancelled order's are, until the seller says otherwise. */
export const goodsCameBack = (sale, status = statusOf(sale)) => sale.goodsReturned ?? status === 'cancelled';

const lineCost = (line) => (line.digital ? 0 : costOfUnits(line.unit, line.qty));

/** The printer minutes behind a line, or null when they are not known. */
export function lineMinutes(line) {
  const each = line.digital ? 0 : (line.unit?.printMinutes ?? null);
  return each === null ? null : each * line.qty;
}

/**
 * Net profit = revenue − refund − feeTotal − goodsCost − shippingCost, all in the books' currency, costs positive.
 * What is not known counts as nothing and raises a flag, so a flagged net is a ceiling.
 */
export const receiptOf = remember((sale) => {
  const ledger = readEntries(sale.entries);
  const { rate, items, discount, giftWrap, shippingCharged } = amountsOf(sale, ledger);
  const ordered = sum(items) - discount + giftWrap;
  const paymentGap = ledger.gross === 0 ? 0 : ledger.paid - ordered - shippingCharged;
  // What Etsy kept back of the price, such as VAT that was inside it, was never revenue.
  const withheld = Math.max(0, -paymentGap);
  const revenue = ordered - withheld;

  const isShop = sale.source === 'shop';
  const isMarkedCancelled = sale.status === 'cancelled';
  const neverCharged = isMarkedCancelled && ledger.gross === 0 && ledger.refunded === 0;
  const slack = sale.currency ? RATE_DRIFT * (revenue + shippingCharged) : 0;
  // A converted order is refunded at a later rate, so its status says whether all of it went back.
  const coversOrder =
    ledger.refunded >= revenue + shippingCharged - slack || (isMarkedCancelled && Boolean(sale.currency));
  const fullyRefunded = neverCharged || (ledger.refunded > 0 && coversOrder);
  const status = fullyRefunded ? 'cancelled' : sale.status;
  const isCancelled = status === 'cancelled';
  const refund = neverCharged ? revenue : ledger.refunded - (fullyRefunded ? shippingCharged : 0);

  const typedLabel = sale.label?.amount ?? null;
  // A parcel whose label was voided went out under another.
  const ledgerLabel = ledger.labels === 0 && !isCancelled ? null : ledger.labels;
  const labelCost = typedLabel === null ? ledgerLabel : typedLabel + (ledger.labels ?? 0);
  const passesThrough = shippingCharged > 0 && !fullyRefunded;
  const shippingCost = passesThrough ? 0 : (labelCost ?? 0);
  const needsParcel = sale.lines.some((line) => !line.digital) && (!isCancelled || Boolean(sale.shippedAt));

  const cameBack = goodsCameBack(sale, status);
  const costs = sale.lines.map((line) => (cameBack ? 0 : lineCost(line)));
  const goodsCost = sum(costs, (cost) => cost ?? 0);
  const feeTotal = sum(Object.values(ledger.fees));
  const net = revenue - refund - feeTotal - goodsCost - shippingCost;

  const costUnknown = costs.includes(null);
  const labelUnknown = isShop && needsParcel && !passesThrough && labelCost === null;
  const feesPending = isShop && !neverCharged && !ledger.hasFees;
  const refundPending = isCancelled && !fullyRefunded && !sale.shippedAt;
  const returnUnknown = isCancelled && needsParcel && sale.goodsReturned === undefined;

  return {
    rate,
    items,
    discount,
    giftWrap,
    withheld,
    revenue,
    /** All that went back to the buyer, shipping included and tax left out. */
    refunded: ledger.refunded,
    refund,
    fullyRefunded,
    neverCharged,
    isCancelled,
    fees: ledger.fees,
    feeTotal,
    shippingCharged,
    labelCost,
    passesThrough,
    shippingCost,
    shippingDifference: passesThrough && labelCost !== null ? shippingCharged - labelCost : null,
    costs,
    goodsCost,
    net,
    margin: ratio(net, revenue),
    /** What the ledger's payment holds beyond the order and its known tax. Nearly always 0. */
    overpaid: Math.max(0, paymentGap),
    costUnknown,
    labelUnknown,
    feesPending,
    refundPending,
    returnUnknown,
    isCeiling: costUnknown || labelUnknown || feesPending || refundPending || returnUnknown,
    /** No figure can be given in the books' currency, so totals leave the sale out. */
    rateUnknown: (rate === null && !neverCharged) || ledger.hasForeign,
  };
});

const LACKS = {
  costUnknown: 'a cost of goods',
  labelUnknown: 'its label cost',
  feesPending: 'Etsy’s fees',
  refundPending: 'its refund',
  returnUnknown: 'word on whether the goods came back',
};

/** The flags that make a receipt's net a ceiling. */
export const UNKNOWNS = Object.keys(LACKS);

/** What keeps a receipt's net from being exact, in words. */
export const missingFrom = (receipt) => UNKNOWNS.filter((flag) => receipt[flag]).map((flag) => LACKS[flag]);

/** Each line's part of its order. Order-wide amounts are shared by revenue, and the lines add up to the receipt. */
export const lineSharesOf = remember((sale) => {
  const receipt = receiptOf(sale);
  const [paid, giftWrap, refund, fees, shipping] = [
    receipt.revenue - receipt.giftWrap,
    receipt.giftWrap,
    receipt.refund,
    receipt.feeTotal,
    receipt.shippingCost,
  ].map((amount) => allocate(amount, receipt.items));
  return sale.lines.map((line, at) => ({
    line,
    listed: receipt.items[at],
    paid: paid[at],
    revenue: paid[at] + giftWrap[at],
    refund: refund[at],
    fees: fees[at],
    shipping: shipping[at],
    cost: receipt.costs[at],
    minutes: goodsCameBack(sale) ? 0 : lineMinutes(line),
    net: paid[at] + giftWrap[at] - refund[at] - fees[at] - shipping[at] - (receipt.costs[at] ?? 0),
  }));
});

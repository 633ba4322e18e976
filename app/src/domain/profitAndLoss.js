// The month's bottom line. `books` is { sales, ledger, movements, expenses }.
import { groupBy, remember } from './collections';
import { addMonths, monthOf } from './dates';
import { entryCost, kindOf } from './entryKinds';
import { SAME_MOMENT } from './ledger';
import { ratio, sum } from './money';
import { monthsIn, recordsIn } from './monthly';
import { receiptOf } from './receipt';
import { isCounted, totalsOf } from './totals';

/** Lines that add up receipts. `of` reads one receipt, or a total of them, and gives its effect on profit. */
const SALE_LINES = [
  { key: 'revenue', name: 'Revenue', of: (figures) => figures.revenue },
  { key: 'refunds', name: 'Refunds', of: (figures) => -figures.refund },
  { key: 'transaction', name: 'Transaction fees', of: (figures) => -figures.fees.transaction },
  { key: 'processing', name: 'Payment processing', of: (figures) => -figures.fees.processing },
  { key: 'listing', name: 'Listing fees', of: (figures) => -figures.fees.listing },
  { key: 'otherFees', name: 'Other order fees', of: (figures) => -figures.fees.other },
  { key: 'goods', name: 'Cost of goods', of: (figures) => -figures.goodsCost },
  { key: 'labels', name: 'Labels on free shipping', of: (figures) => -figures.shippingCost },
];

/** Lines of the whole shop. Advertising is both: Offsite Ads are on receipts, and Etsy Ads are not. */
const SHOP_LINES = [
  { key: 'advertising', name: 'Advertising', of: (figures) => -figures.fees.offsite_ads },
  { key: 'shopCharges', name: 'Other shop charges' },
  { key: 'failedPrints', name: 'Failed prints' },
  { key: 'expenses', name: 'Expenses' },
  { key: 'unassignedLabels', name: 'Unassigned labels' },
].map((line) => ({ ...line, isShopWide: true }));

export const REPORT_LINES = [...SALE_LINES, ...SHOP_LINES];

/** Shown under the bottom line, and no part of it. */
export const MEMO_LINES = [
  { key: 'shippingDifference', name: 'Shipping difference', of: (figures) => figures.shippingDifference ?? 0 },
  { key: 'outsideProfit', name: 'Payouts and other transfers' },
];

// A payment without its order has no cost to set against it, so it waits outside profit for that order.
const LINE_OF_GROUP = {
  ads: 'advertising',
  label: 'unassignedLabels',
  transfer: 'outsideProfit',
  payment: 'outsideProfit',
};

/** A month's entries that belong to no order, as a Map from the key of the line that takes them. */
export const looseEntriesByLine = remember((entries) => {
  const refunded = new Set(entries.filter(({ kind }) => kind === 'refund').map(({ receiptId }) => receiptId));
  return groupBy(entries, (entry) => {
    // The buyer's tax is never profit. It counts only to cancel the tax inside a refund whose order is missing.
    if (entry.kind === 'buyer_tax_refund' && !refunded.has(entry.receiptId)) return 'outsideProfit';
    return LINE_OF_GROUP[kindOf(entry).group] ?? 'shopCharges';
  });
});

/** Leaves out the labels that were bought as last month's locked orders shipped. */
function withoutLockedLabels(labels, books, month) {
  const locked = recordsIn(books.sales, addMonths(month, -1)).filter((sale) => sale.locked);
  return labels.filter(({ at }) => !locked.some(({ shippedAt }) => Math.abs(shippedAt - at) <= SAME_MOMENT));
}

const expensesIn = (expenses, month) =>
  expenses.filter(({ day, monthly, endedOn }) =>
    monthly ? monthOf(day) <= month && (!endedOn || month <= monthOf(endedOn)) : monthOf(day) === month,
  );

/** What a line holds besides receipts: [{ id, amount, entry | movement | expense }]. */
function shopItems(books, month, key) {
  if (key === 'expenses') {
    return expensesIn(books.expenses, month).map((expense) => ({ id: expense.id, amount: -expense.amount, expense }));
  }
  if (key === 'failedPrints') {
    return recordsIn(books.movements, month)
      .filter(({ kind }) => kind === 'failed')
      .map((movement) => ({ id: movement.id, amount: -movement.cost, movement }));
  }
  const entries = looseEntriesByLine(recordsIn(books.ledger, month)).get(key) ?? [];
  const itemOf = (entry) => ({ id: entry.id, amount: -entryCost(entry), entry });
  if (key !== 'unassignedLabels') return entries.map(itemOf);

  const labels = withoutLockedLabels(entries, books, month);
  // Buyers have already paid for the labels of orders whose own label is not known.
  const covered = Math.min(sum(labels, entryCost), totalsOf(recordsIn(books.sales, month)).shippingWithoutLabel);
  return labels.map(itemOf).concat(covered === 0 ? [] : { id: 'covered', amount: covered });
}

/** Everything behind one line of a month, newest first, and its total. */
export function itemsBehind(books, month, line) {
  const sales = line.of ? recordsIn(books.sales, month).filter(isCounted) : [];
  const saleItems = sales.map((sale) => ({ id: sale.id, amount: line.of(receiptOf(sale)), sale }));
  const items = [...saleItems.filter(({ amount }) => amount !== 0), ...shopItems(books, month, line.key)].reverse();
  return { items, total: sum(items, (item) => item.amount) };
}

/** While a month has locked orders, it is only what the open sales kept: the whole shop's costs would swamp them. */
export function monthReport(books, month) {
  const totals = totalsOf(recordsIn(books.sales, month));
  const lines = REPORT_LINES.map((line) => {
    const shopWide = line.isShopWide && totals.locked === 0 ? shopItems(books, month, line.key) : [];
    return { ...line, amount: (line.of?.(totals) ?? 0) + sum(shopWide, (item) => item.amount) };
  });
  const net = sum(lines, (line) => line.amount);
  return {
    month,
    totals,
    lines,
    net,
    margin: ratio(net, totals.revenue),
    netWithShipping: net + totals.shippingDifference,
    foreignEntries: recordsIn(books.ledger, month).filter((entry) => entry.currency).length,
  };
}

export const totalOfReports = (reports) => ({
  net: sum(reports, (report) => report.net),
  isCeiling: reports.some((report) => report.totals.isCeiling),
});

/** The first month with anything in it, and no later than the month given. */
export function firstMonthOf({ sales, ledger, movements, expenses }, latest) {
  const months = [sales, ledger, movements].flatMap(monthsIn).concat(expenses.map(({ day }) => monthOf(day)));
  return months.reduce((first, month) => (month < first ? month : first), latest);
}

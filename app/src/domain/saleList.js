import { groupBy, highestFirst, matcherFor, remember } from './collections';
import { monthsIn } from './monthly';
import { receiptOf } from './receipt';
import { shortLineName } from './saleLines';
import { totalsOf } from './totals';

const flagged = (test) => (sale) => !sale.locked && test(receiptOf(sale), sale);

export const SALE_FILTERS = {
  all: { label: 'All', test: () => true },
  needsCost: { label: 'Needs a cost', test: flagged((receipt) => receipt.costUnknown) },
  shop: { label: 'Shop', test: (sale) => sale.source === 'shop' },
  manual: { label: 'Manual', test: (sale) => sale.source === 'manual' },
  needsLabel: { label: 'Needs a label', test: flagged((receipt) => receipt.labelUnknown) },
  toCheck: {
    label: 'To check',
    test: flagged((receipt, sale) => receipt.returnUnknown || sale.lines.some((line) => line.unsettled)),
  },
  refunded: { label: 'Refunded', test: flagged((receipt) => receipt.refund > 0 || receipt.isCancelled) },
  loss: { label: 'Losses', test: flagged((receipt) => receipt.net < 0 && !receipt.rateUnknown) },
  awaitingEtsy: {
    label: 'Not posted yet',
    test: flagged((receipt) => receipt.feesPending || receipt.refundPending || receipt.rateUnknown),
  },
};

/** "Crystal Dragon × 2", or "Crystal Dragon + 1 more". */
export function saleTitle({ lines }, catalog) {
  const name = shortLineName(lines[0], catalog);
  if (lines.length > 1) return `${name} + ${lines.length - 1} more`;
  return lines[0].qty > 1 ? `${name} × ${lines[0].qty}` : name;
}

const wordsOf = remember((sale) =>
  sale.lines
    .flatMap((line) => [line.unit?.name, line.title, ...(line.variations ?? []).map(({ value }) => value)])
    .concat(sale.source === 'shop' ? `#${sale.id}` : [])
    .join(' '),
);

/**
 * Matching sales by day, newest first: { days: [{ day, sales, totals }], hasMore }.
 * It stops at the end of the day that reaches `wanted`, so a long history costs nothing until it is scrolled to.
 */
export function salesByDay(sales, { filter = 'all', query = '', from = '0000', to = '9999', wanted }) {
  const matches = matcherFor(query);
  const isWanted = (sale) =>
    sale.day >= from && sale.day <= to && SALE_FILTERS[filter].test(sale) && (!query || matches(wordsOf(sale)));
  const found = [];
  const result = (hasMore) => ({
    hasMore,
    days: [...groupBy(found, (sale) => sale.day)].map(([day, ofDay]) => ({
      day,
      sales: ofDay,
      totals: totalsOf(ofDay),
    })),
  });

  for (const month of monthsIn(sales).reverse()) {
    for (let at = sales[month].length - 1; at >= 0; at -= 1) {
      const sale = sales[month][at];
      if (found.length >= wanted && sale.day !== found[found.length - 1].day) return result(true);
      if (isWanted(sale)) found.push(sale);
    }
  }
  return result(false);
}

const lastSoldIn = remember((sales) => {
  const lastSold = new Map();
  for (const sale of sales) for (const line of sale.lines) lastSold.set(line.productId, sale.at);
  return lastSold;
});

/** Products by when they were last sold or added, most recent first. */
export function mostRecentFirst(products, sales) {
  const newestFirst = monthsIn(sales)
    .reverse()
    .map((month) => lastSoldIn(sales[month]));
  const lastUsed = ({ id, createdAt }) => Math.max(newestFirst.find((month) => month.has(id))?.get(id) ?? 0, createdAt);
  return highestFirst(products, lastUsed);
}

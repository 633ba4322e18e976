// Brings a shop's orders and ledger entries into the books. `books` is { sales, ledger }: an order holds its own
// entries, and `ledger` holds those that belong to no order.
import isEqual from 'fast-deep-equal';
import { addMonths, dayOf, firstDayOf, monthOf, startOfDay } from './dates';
import { namedOrderFinder, namesAnOrder, traceEntries } from './ledger';
import { allRecords, byTime, changeRecords, fileRecords } from './monthly';
import { FREE_ORDERS_A_MONTH } from './plan';
import { freezeLine } from './saleLines';

export const isShopSale = (sale) => sale.source === 'shop';

const latestById = (records) => new Map(records.map((record) => [record.id, record]));

/** The shop's facts replace the stored ones. What the seller decided, and each frozen cost, stay. */
function saleFrom({ currency, shipBy, lines, ...facts }, stored, context) {
  const { currency: _replaced, ...kept } = stored ?? { source: 'shop', day: dayOf(facts.at), entries: [] };
  return {
    ...kept,
    ...facts,
    ...(currency !== context.currency && { currency }),
    shipBy: shipBy && dayOf(shipBy),
    lines: lines.map((line) => {
      const frozen = stored?.lines.find(({ id }) => id === line.id);
      return frozen ? { ...frozen, ...line } : freezeLine(line, context.catalog);
    }),
  };
}

function lockPastAllowance(sales, newIds) {
  const pastAllowance = Object.values(sales).flatMap((month) => month.filter(isShopSale).slice(FREE_ORDERS_A_MONTH));
  const saved = pastAllowance.filter(({ id }) => newIds.has(id)).map((sale) => ({ ...sale, locked: true }));
  return fileRecords(sales, { saved });
}

const unlocked = ({ locked, ...sale }) => sale;
export const unlockAll = (sales) => changeRecords(sales, (sale) => (sale.locked ? unlocked(sale) : sale));

const undated = ({ day, ...entry }) => entry;
const isSameList = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

/** Traces every stored entry again, with any new ones. Sales whose entries stay the same stay the same objects. */
export function retrace(books, newEntries = []) {
  const orders = allRecords(books.sales).filter(isShopSale);
  const { byOrder, loose } = traceEntries(
    orders,
    orders.flatMap((order) => order.entries).concat(allRecords(books.ledger), newEntries),
  );

  // Only loose entries carry a day, since only they are filed by it.
  const changed = orders.filter((order) => !isSameList(byOrder.get(order).sort(byTime), order.entries));
  const entriesOf = (order) => byOrder.get(order).map((entry) => (entry.day ? undated(entry) : entry));
  return {
    sales: fileRecords(books.sales, { saved: changed.map((order) => ({ ...order, entries: entriesOf(order) })) }),
    ledger: fileRecords(books.ledger, {
      saved: loose.filter(({ day }) => !day).map((entry) => ({ ...entry, day: dayOf(entry.at) })),
      removed: changed.flatMap((order) => byOrder.get(order).filter(({ day }) => day)),
    }),
  };
}

function unseenEntries(books, entries, currency) {
  const unseen = latestById(entries);
  const oldest = entries.reduce((least, { at }) => Math.min(least, at), Infinity);
  const strike = (entry) => entry.at >= oldest && unseen.delete(entry.id);
  for (const sale of allRecords(books.sales)) sale.entries.forEach(strike);
  allRecords(books.ledger).forEach(strike);
  return [...unseen.values()].map(({ currency: own, ...entry }) =>
    own === currency ? entry : { ...entry, currency: own },
  );
}

/** The books with a delivery merged in. `context` is { catalog, currency, opensAll }. Merging twice changes nothing. */
export function mergeDelivery(books, { orders, entries }, context) {
  const delivered = latestById(orders);
  const stored = latestById(allRecords(books.sales).filter(({ id }) => delivered.has(id)));
  const saved = [...delivered.values()]
    .map((order) => saleFrom(order, stored.get(order.id), context))
    .filter((sale) => !isEqual(sale, stored.get(sale.id)));
  const newEntries = unseenEntries(books, entries, context.currency);
  if (saved.length + newEntries.length === 0) return { sales: books.sales, ledger: books.ledger };

  const filed = fileRecords(books.sales, { saved });
  const newIds = new Set([...delivered.keys()].filter((id) => !stored.has(id)));
  return retrace(
    { sales: context.opensAll ? filed : lockPastAllowance(filed, newIds), ledger: books.ledger },
    newEntries,
  );
}

/**
 * Splits what an unfinished sync has fetched into what may be shown and what must wait. Only whole months are shown,
 * so that no order lacks fees and a month's first ten are really its first.
 */
export function splitAtWholeMonths(fetched, completeFrom, sales) {
  const boundary = completeFrom && startOfDay(firstDayOf(addMonths(monthOf(dayOf(completeFrom - 1)), 1)));
  const orders = boundary ? fetched.orders.filter(({ at }) => at >= boundary) : [];
  if (orders.length === 0) return { ready: null, waiting: fetched };

  const findNamed = namedOrderFinder(allRecords(sales).concat(orders));
  const isReady = (entry) => entry.at >= boundary && (!namesAnOrder(entry) || Boolean(findNamed(entry)));
  return {
    ready: { orders, entries: fetched.entries.filter(isReady) },
    waiting: {
      orders: fetched.orders.filter(({ at }) => at < boundary),
      entries: fetched.entries.filter((entry) => !isReady(entry)),
    },
  };
}

// A sync walks back through the ledger, a slice for each page, and sends each slice with the orders placed in it.
// Fees are never older than their order, so an order always arrives with its fees or after them.
const { isPaid, toOrder } = require('../etsy/toOrder');
const { findChanges } = require('./findChanges');
const { newestSlice, readLedgerSlice, withoutUnfinishedBurst } = require('./ledgerSlice');
const { createReceiptReader } = require('./receiptReader');
const { traceEntries } = require('./traceEntries');

const HISTORY_MONTHS = 14;
// Etsy refuses any time before the year 2000.
const EARLIEST_SECOND = 946_684_800;
// An order paid more recently than this waits for the next sync, because its fees may still be arriving.
const SETTLING_SECONDS = 30;
// A later sync starts this far before the last one, to take in what that one held back or Etsy showed late.
const OVERLAP_SECONDS = 300;
// A seller can date a shipment some days back.
const BACKDATING_SECONDS = 7 * 86_400;

const toSeconds = (ms) => Math.floor(ms / 1000);

function historyStart(moment) {
  const date = new Date(moment);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() - HISTORY_MONTHS);
  // A day that the earlier month lacks has run over into the next one.
  if (date.getUTCDate() !== day) date.setUTCDate(0);
  return date.getTime();
}

/**
 * A place is all that a sync knows between pages. What is left to read, in this order: the single receipts in
 * `postponed`, the ledger from `slice` back, and the receipts that match the filters in `lists`.
 */
function firstPlace({ shopId, startedAt, since = null, from = historyStart(since ?? startedAt) }) {
  const slice = newestSlice(toSeconds(startedAt));
  return { shopId, startedAt, since, from, postponed: [], slice, lists: [], done: 0, total: null };
}

/** The sync's bounds in seconds. It reads the ledger from `floor` to `until`. */
function rangeOf(place) {
  const until = toSeconds(place.startedAt);
  const from = Math.min(until, Math.max(EARLIEST_SECOND, Math.ceil(place.from / 1000)));
  if (place.since === null) return { isFirst: true, from, floor: from, until };

  const since = Math.min(until, toSeconds(place.since));
  return { isFirst: false, from, since, floor: Math.max(from, since - OVERLAP_SECONDS), until };
}

async function readSlice(shop, receipts, { range, position }) {
  const slice = await readLedgerSlice(shop, position, range.floor);
  const entries = await traceEntries(shop, withoutUnfinishedBurst(slice.rows, range.until));

  if (!range.isFirst && !slice.next) {
    return { entries, slice: null, lists: await findChanges(receipts, { range, slice, entries }) };
  }
  await receipts.readPlacedIn(slice);
  if (!range.isFirst) await receipts.readNamedBy(entries);
  return { entries, slice: slice.next, lists: [] };
}

async function readLists(receipts, filters) {
  const lists = [...filters];
  while (lists.length > 0 && receipts.pageHasRoom()) {
    const { rest } = await receipts.step(lists.shift());
    if (rest) lists.unshift(rest);
  }
  return { entries: [], slice: null, lists };
}

async function readNextPart(shop, receipts, { range, place }) {
  const { postponed, slice, lists } = place;
  if (postponed.length > 0) {
    await receipts.readEach(postponed);
    return { entries: [], slice, lists };
  }
  return slice ? readSlice(shop, receipts, { range, position: slice }) : readLists(receipts, lists);
}

function hasAllPaymentFees(order, range, unreadSlice) {
  const paidAt = toSeconds(Math.max(order.at, order.paidAt));
  const isUnread = unreadSlice && paidAt >= range.floor && paidAt <= unreadSlice.upTo;
  return paidAt <= range.until - SETTLING_SECONDS && !isUnread;
}

/** Looking for unmarked changes turns up many orders that shipped long before the last sync. */
function isOldNews(order, receipt, { floor }) {
  if (order.status !== 'shipped' || order.shippedAt === null) return false;
  const lastEvent = Math.max(receipt.updated_timestamp, toSeconds(order.shippedAt), toSeconds(order.paidAt));
  return lastEvent < floor - BACKDATING_SECONDS;
}

/** The entries of an order that is still settling wait with it. The next sync's overlap brings them again. */
function withoutSettling(entries, orders, { until }) {
  const settling = orders.filter((order) => toSeconds(Math.max(order.at, order.paidAt)) > until - SETTLING_SECONDS);
  const belongsTo = (entry) => (order) =>
    entry.receiptId === order.id || order.lines.some((line) => line.id === entry.lineId);
  return entries.filter((entry) => toSeconds(entry.at) < until - OVERLAP_SECONDS || !settling.some(belongsTo(entry)));
}

async function countOrders(shop, { floor, until }) {
  return (await shop.paidReceipts({ min_created: floor, max_created: until, limit: 1 })).count;
}

/** The page at `place`, and the place after it, or null. */
async function readPage(shop, place) {
  const range = rangeOf(place);
  const receipts = createReceiptReader(shop);
  const { entries, slice, lists } = await readNextPart(shop, receipts, { range, place });
  const { postponed } = receipts;

  const found = receipts
    .all()
    .filter(isPaid)
    .flatMap((receipt) => {
      const order = toOrder(receipt);
      return isOldNews(order, receipt, range) ? [] : [order];
    });
  const orders = found
    .filter((order) => order.at >= place.from && hasAllPaymentFees(order, range, slice))
    .sort((a, b) => b.at - a.at);

  const isLast = !slice && lists.length === 0 && postponed.length === 0;
  const done = place.done + orders.length;
  const total = isLast ? done : Math.max(done, place.total ?? (await countOrders(shop, range)));
  const readBackTo = slice ? (slice.upTo + 1) * 1000 : place.from;

  return {
    page: {
      orders,
      entries: withoutSettling(entries, found, range),
      startedAt: place.startedAt,
      completeFrom: range.isFirst ? readBackTo : null,
      progress: { done, total },
    },
    next: isLast ? null : { ...place, postponed, slice, lists, done, total },
  };
}

module.exports = { firstPlace, readPage };

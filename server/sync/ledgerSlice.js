// The ledger has no sort order and its offsets stop at 12,000. So it is read in slices of time, newest first, each
// small enough to read whole for one page. Times here are Etsy's: seconds, with both ends of a window included.
const { ensure, id } = require('../etsy/fields');
const { meaningOf } = require('../etsy/ledgerTypes');
const { postedAt } = require('../etsy/toEntry');

const WIDEST_SPAN = 30 * 86_400;
const AIMED_ROWS = 1100;
const MOST_ROWS = 1500;
const MOST_READS = 3;

// The rows of one payment are posted in a burst, this many seconds apart at most.
const BURST_GAP = 3;
const LONGEST_BURST = 10;

const SALE_CHARGES = new Set([
  'processing_fee',
  'item_fee',
  'quantity_fee',
  'shipping_fee',
  'gift_wrap_fee',
  'offsite_ads_fee',
  'regulatory_fee',
  'relisting_fee',
  'fee_tax',
  'buyer_tax',
  'buyer_fee',
]);
const SALE_CREDITS = new Set(['payment', 'share_and_save']);

const comesWithPayment = (row) => (row.amount < 0 ? SALE_CHARGES : SALE_CREDITS).has(meaningOf(row).kind);

const fittedSpan = (span, rowCount) =>
  Math.max(1, Math.floor(Math.min(WIDEST_SPAN, span * 4, (span * AIMED_ROWS) / rowCount)));

/** A row posted between two calls shifts the offsets, which shows as fewer distinct rows than Etsy counts. */
async function readWholeWindow(shop, window, firstReply, readsLeft = MOST_READS) {
  const rows = [...firstReply.results];
  let { count } = firstReply;
  while (rows.length < count) {
    const reply = await shop.ledgerRows({ ...window, offset: rows.length });
    ensure(reply.count >= count, 'count');
    rows.push(...reply.results);
    count = reply.count;
  }
  if (new Set(rows.map((row) => id(row, 'entry_id'))).size === count) return rows;

  ensure(readsLeft > 1, 'results');
  return readWholeWindow(shop, window, await shop.ledgerRows(window), readsLeft - 1);
}

/** How far a burst reaches from `edge`, through `times` that lead away from it. */
function farEndOfBurst(edge, times) {
  let end = edge;
  for (const time of times) {
    if (Math.abs(time - end) > BURST_GAP) break;
    end = time;
  }
  return end;
}

/** Where a window begins once a burst that it would cut is left to the next slice. */
function startAfterBurst(rows, { min_created: start, max_created: upTo }) {
  const end = farEndOfBurst(start - 1, rows.map(postedAt));
  return end < upTo ? end + 1 : start;
}

/** Every row from `start` to `upTo`, oldest first, and the position of the slice before it, or null at `floor`. */
async function readLedgerSlice(shop, { upTo, span }, floor) {
  const windowStart = Math.max(floor, upTo - span + 1);
  const window = { min_created: windowStart, max_created: upTo };
  const firstReply = await shop.ledgerRows(window);
  const nextSpan = fittedSpan(upTo - windowStart + 1, firstReply.count);
  if (firstReply.count > MOST_ROWS && windowStart < upTo) {
    return readLedgerSlice(shop, { upTo, span: nextSpan }, floor);
  }

  const rows = await readWholeWindow(shop, window, firstReply);
  rows.sort((a, b) => postedAt(a) - postedAt(b));
  const start = windowStart === floor ? floor : startAfterBurst(rows, window);
  return {
    start,
    upTo,
    rows: rows.filter((row) => postedAt(row) >= start),
    next: start > floor ? { upTo: start - 1, span: nextSpan } : null,
  };
}

/** Leaves a payment's rows to the next sync when Etsy may still have been posting them at `until`. */
function withoutUnfinishedBurst(rows, until) {
  const lastTimes = rows
    .filter((row) => postedAt(row) >= until - LONGEST_BURST && comesWithPayment(row))
    .map(postedAt)
    .reverse();
  const burstStart = farEndOfBurst(until + 1, lastTimes);
  return rows.filter((row) => postedAt(row) < burstStart || !comesWithPayment(row));
}

const newestSlice = (until) => ({ upTo: until, span: WIDEST_SPAN });

module.exports = { newestSlice, readLedgerSlice, withoutUnfinishedBurst };

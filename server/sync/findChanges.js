// Etsy's `min_last_modified` misses refunds, cancellations and moved ship dates, so a later sync looks in more places.
const { integer } = require('../etsy/fields');
const { statusOf } = require('../etsy/toOrder');
const { placedAt } = require('./receiptReader');

const QUIET_SYNC_CALLS = 4;

/** Reads the open orders, oldest first, while `mayCall` allows. Returns the filter for those that remain, or null. */
async function readOpenOrders(receipts, { from }, mayCall) {
  let filter = { min_created: from, was_shipped: false, was_canceled: false };
  while (mayCall()) {
    const { rest, remaining } = await receipts.step(filter);
    if (!rest) return null;

    // The newest open orders are usually at hand already.
    const isAhead = (receipt) => placedAt(receipt) > rest.min_created && statusOf(receipt) === 'pending';
    if (receipts.all().filter(isAhead).length >= remaining) return null;
    filter = rest;
  }
  return filter;
}

/**
 * Reads the orders that may have changed since the last sync, once the ledger's last slice is in.
 * Returns the filters of the lists that were too long for this page.
 */
async function findChanges(receipts, { range, slice, entries }) {
  const { from, floor, since, until } = range;
  const byLastChange = { min_created: from, sort_on: 'updated', sort_order: 'desc' };

  // Unfiltered, the one call brings what Etsy admits has changed, and the orders likeliest to have changed unmarked.
  const latest = await receipts.list(byLastChange);
  if (latest.results.length === latest.count) return [];

  const reachesBackTo = integer(latest.results.at(-1), 'updated_timestamp');
  const moreChanged = reachesBackTo >= floor;
  if (moreChanged) await receipts.readPlacedIn(slice);
  await receipts.readNamedBy(entries);

  // The lists below show how things stand, not what happened, so what a quiet sync skips is only put off.
  const hasNews = moreChanged || slice.upTo < until || entries.some((entry) => entry.at > since * 1000);
  const withinBudget = () => hasNews || receipts.callsMade() < QUIET_SYNC_CALLS;

  const stillOpen = await readOpenOrders(receipts, range, () => withinBudget() && receipts.pageHasRoom());
  if (withinBudget()) await receipts.list({ ...byLastChange, max_last_modified: Math.min(reachesBackTo, floor) });
  if (withinBudget()) await receipts.list({ min_created: from, was_canceled: true });

  return [
    moreChanged && { min_created: from, max_created: floor, min_last_modified: floor },
    hasNews && stillOpen,
  ].filter(Boolean);
}

module.exports = { findChanges };

const { ensure, id, integer } = require('../etsy/fields');

// Work that can wait is left to the next page after this many calls, four seconds' worth at Etsy's rate.
const PAGE_CALLS = 20;
// More ids than this would make the cursor too long for an address.
const MOST_POSTPONED = 300;

const placedAt = (receipt) => integer(receipt, 'created_timestamp');

/** Gathers the receipts of one page, from however many lists, each once and in its latest form. */
function createReceiptReader(shop) {
  const found = new Map();
  const postponed = [];
  const pageHasRoom = () => shop.callsMade() < PAGE_CALLS;
  const keep = (receipt) => found.set(id(receipt, 'receipt_id'), receipt);

  async function list(filter) {
    const reply = await shop.paidReceipts(filter);
    reply.results.forEach(keep);
    return reply;
  }

  /**
   * Reads the oldest receipts of a list. `rest` is the filter for those that remain, or null. It goes on from a
   * time, which stays put while orders join and leave the list, and needs an offset only within one second.
   */
  async function step(filter) {
    const { count, results } = await list({ ...filter, sort_on: 'created', sort_order: 'asc' });
    const read = (filter.offset ?? 0) + results.length;
    if (read >= count) return { rest: null, remaining: 0 };

    const last = placedAt(results.at(-1));
    ensure(last >= filter.min_created && last >= placedAt(results[0]), 'created_timestamp');
    const rest = { ...filter, min_created: last, offset: last === filter.min_created ? read : 0 };
    return { rest, remaining: count - read };
  }

  /** A call for each receipt that no list has brought. */
  async function readEach(receiptIds) {
    postponed.push(...new Set(receiptIds.filter((receiptId) => !found.has(receiptId))));
    while (postponed.length > (pageHasRoom() ? 0 : MOST_POSTPONED)) {
      const receipt = await shop.receipt(postponed.pop());
      if (receipt) keep(receipt);
    }
  }

  return {
    list,
    step,
    readEach,
    postponed,
    pageHasRoom,
    callsMade: shop.callsMade,
    all: () => [...found.values()],

    async readPlacedIn({ start, upTo }) {
      let rest = { min_created: start, max_created: upTo };
      while (rest) ({ rest } = await step(rest));
    },

    readNamedBy: (entries) => readEach(entries.map((entry) => entry.receiptId).filter(Boolean)),
  };
}

module.exports = { createReceiptReader, placedAt };

// A payment, a refund and their processing fees name no receipt. Etsy's Payment objects do.
const { id, optionalId, optionalRecords } = require('../etsy/fields');
const { meaningOf } = require('../etsy/ledgerTypes');
const { toEntry } = require('../etsy/toEntry');

// Etsy documents no limit. This is the lowest that anyone reports.
const BATCH_SIZE = 20;

function paymentKey(row) {
  const { refersTo } = meaningOf(row);
  const referenceId = optionalId(row, 'reference_id');
  return referenceId && (refersTo === 'payment' || refersTo === 'adjustment') ? `${refersTo} ${referenceId}` : null;
}

/** One entry is enough to ask about for each payment or refund, and its gross is the one known to work. */
function entriesToAskAbout(rows) {
  const entryIds = new Map();
  for (const row of rows) {
    const key = paymentKey(row);
    if (key && (!entryIds.has(key) || row.ledger_type.endsWith('_GROSS'))) entryIds.set(key, id(row, 'entry_id'));
  }
  return [...entryIds.values()];
}

/** Halves a batch that answers 404, so that one lost payment does not take the others with it. */
async function readPayments(shop, entryIds) {
  const payments = await shop.paymentsBehind(entryIds);
  if (payments || entryIds.length === 1) return payments ?? [];

  const half = Math.ceil(entryIds.length / 2);
  return [...(await readPayments(shop, entryIds.slice(0, half))), ...(await readPayments(shop, entryIds.slice(half)))];
}

/** Ledger rows as the app's entries, with each payment and refund on its receipt. */
async function traceEntries(shop, rows) {
  const entryIds = entriesToAskAbout(rows);
  const receiptIds = new Map();

  for (let index = 0; index < entryIds.length; index += BATCH_SIZE) {
    for (const payment of await readPayments(shop, entryIds.slice(index, index + BATCH_SIZE))) {
      const receiptId = id(payment, 'receipt_id');
      receiptIds.set(`payment ${id(payment, 'payment_id')}`, receiptId);
      for (const adjustment of optionalRecords(payment, 'payment_adjustments')) {
        receiptIds.set(`adjustment ${id(adjustment, 'payment_adjustment_id')}`, receiptId);
      }
    }
  }
  return rows.map((row) => toEntry(row, receiptIds.get(paymentKey(row))));
}

module.exports = { traceEntries };

// Etsy's answers about one shop, with the limits that the real API puts on each question.
import { createdBetween, findLedgerRow, findPayment, findReceipt } from './lookups';
import { Refusal } from './Refusal';

const EARLIEST_SECOND = 946_684_800;
const LATEST_SECOND = 9_999_999_999;
const WIDEST_LEDGER_WINDOW = 2_678_400;
const LARGEST_OFFSET = 12_000;
const LARGEST_BATCH = 20;

const SORT_FIELDS = { created: 'created_timestamp', updated: 'updated_timestamp', receipt_id: 'receipt_id' };
const SORT_SIGNS = { asc: 1, ascending: 1, up: 1, desc: -1, descending: -1, down: -1 };
const FLAGS = { true: true, false: false };

const RECEIPT_FLAGS = {
  was_paid: (receipt) => receipt.is_paid,
  was_shipped: (receipt) => receipt.is_shipped,
  was_canceled: (receipt) => receipt.status === 'Canceled',
};

const invalid = (name) => new Refusal(400, `Invalid or missing value for parameter ${name}`);

function wholeNumber(query, name, { min, max, fallback }) {
  const value = query[name] ?? fallback;
  if (!/^\d+$/.test(value) || value < min || value > max) throw invalid(name);
  return Number(value);
}

function choice(query, name, choices, fallback) {
  const key = query[name] ?? fallback;
  if (!Object.hasOwn(choices, key)) throw invalid(name);
  return choices[key];
}

const second = (query, name, fallback) =>
  wholeNumber(query, name, { min: EARLIEST_SECOND, max: LATEST_SECOND, fallback });

function pageOf(rows, query) {
  const limit = wholeNumber(query, 'limit', { min: 1, max: 100, fallback: 25 });
  const offset = wholeNumber(query, 'offset', { min: 0, max: LARGEST_OFFSET, fallback: 0 });
  return { count: rows.length, results: rows.slice(offset, offset + limit) };
}

export function listReceipts(account, query) {
  const firstChange = second(query, 'min_last_modified', EARLIEST_SECOND);
  const lastChange = second(query, 'max_last_modified', LATEST_SECOND);
  const field = choice(query, 'sort_on', SORT_FIELDS, 'created');
  const sign = choice(query, 'sort_order', SORT_SIGNS, 'desc');
  const flags = Object.entries(RECEIPT_FLAGS)
    .filter(([name]) => name in query)
    .map(([name, read]) => ({ read, wanted: choice(query, name, FLAGS) }));

  const first = second(query, 'min_created', EARLIEST_SECOND);
  const last = second(query, 'max_created', LATEST_SECOND);
  const receipts = createdBetween(account.receipts, first, last)
    .filter((receipt) => receipt.updated_timestamp >= firstChange && receipt.updated_timestamp <= lastChange)
    .filter((receipt) => flags.every(({ read, wanted }) => Boolean(read(receipt)) === wanted))
    .sort((a, b) => sign * (a[field] - b[field] || a.receipt_id - b.receipt_id));
  return pageOf(receipts, query);
}

export function getReceipt(account, receiptId) {
  const receipt = findReceipt(account.receipts, receiptId);
  if (!receipt) throw new Refusal(404, 'Receipt not found');
  return receipt;
}

export function listLedger(account, query) {
  const first = second(query, 'min_created');
  const last = second(query, 'max_created');
  if (last < first || last - first > WIDEST_LEDGER_WINDOW) {
    throw new Refusal(400, 'Time window between min_created and max_created must be no more than 2678400 seconds');
  }
  // Etsy promises no order. Newest first is the harder one, since a new row shifts every offset.
  return pageOf(createdBetween(account.ledgerEntries, first, last).reverse(), query);
}

function paymentBehind({ payments }, row) {
  if (!row.ledger_type.includes('REFUND')) return findPayment(payments, row.reference_id);
  if (row.payment_adjustments?.length) return findPayment(payments, row.payment_adjustments[0].payment_id);

  const isNamed = (adjustment) => adjustment.payment_adjustment_id === Number(row.reference_id);
  return payments.find((payment) => payment.payment_adjustments?.some(isNamed));
}

export function listPaymentsBehind(account, query) {
  if (!/^\d+(,\d+)*$/.test(query.ledger_entry_ids)) throw invalid('ledger_entry_ids');
  const entryIds = String(query.ledger_entry_ids).split(',');
  if (entryIds.length > LARGEST_BATCH) throw invalid('ledger_entry_ids');

  const payments = entryIds
    .map((entryId) => findLedgerRow(account.ledgerEntries, entryId))
    .filter(Boolean)
    .map((row) => paymentBehind(account, row));
  const results = [...new Set(payments.filter(Boolean))];
  return { count: results.length, results };
}

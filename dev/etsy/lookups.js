// Indexes over a shop's tables. The tables are live, so an index is rebuilt once rows were added or removed.
function indexed(build) {
  const built = new WeakMap();
  return (rows) => {
    const known = built.get(rows);
    if (known?.length !== rows.length || known.last !== rows.at(-1)) {
      built.set(rows, { length: rows.length, last: rows.at(-1), index: build(rows) });
    }
    return built.get(rows).index;
  };
}

function finder(idsOf) {
  const indexOf = indexed((rows) => {
    const byId = new Map();
    for (const row of rows) for (const id of idsOf(row)) byId.set(Number(id), row);
    return byId;
  });
  return (rows, id) => indexOf(rows).get(Number(id));
}

export const findReceipt = finder((receipt) => [receipt.receipt_id]);
export const findLedgerRow = finder((row) => [row.entry_id]);
export const findPayment = finder((payment) => [payment.payment_id]);

const createdAt = (row) => row.created_timestamp ?? row.create_date;
const inTimeOrder = indexed((rows) => [...rows].sort((a, b) => createdAt(a) - createdAt(b)));

function countBefore(sorted, second) {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (createdAt(sorted[middle]) < second) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The rows created from `first` to `last`, both included, oldest first. */
export function createdBetween(rows, first, last) {
  const sorted = inTimeOrder(rows);
  return sorted.slice(countBefore(sorted, first), countBefore(sorted, last + 1));
}

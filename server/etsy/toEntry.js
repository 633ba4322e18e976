const { id, integer, optionalId, word } = require('./fields');
const { meaningOf } = require('./ledgerTypes');

const REFERENCE_FIELDS = { receipt: 'receiptId', line: 'lineId', listing: 'listingId', label: 'labelId' };

/** In seconds. Older replies have only `create_date`. */
const postedAt = (row) => integer(row, row.created_timestamp ? 'created_timestamp' : 'create_date');

/** A ledger row in the app's shape. `tracedReceiptId` is the receipt behind a row that names a payment or a refund. */
function toEntry(row, tracedReceiptId) {
  const { kind, refersTo } = meaningOf(row);
  const referenceField = REFERENCE_FIELDS[refersTo];
  const referenceId = optionalId(row, 'reference_id');
  const parentId = kind === 'fee_tax' && optionalId(row, 'parent_entry_id');

  return {
    id: id(row, 'entry_id'),
    at: postedAt(row) * 1000,
    kind,
    type: word(row, 'ledger_type'),
    amount: integer(row, 'amount'),
    currency: word(row, 'currency'),
    ...(referenceField && referenceId && { [referenceField]: referenceId }),
    ...(tracedReceiptId && { receiptId: tracedReceiptId }),
    ...(parentId && { parentId }),
  };
}

module.exports = { postedAt, toEntry };

import { portion } from './fees';

const REFERENCE_TYPES = [
  [/^PAYMENT_GROSS$/, 'shop_payment'],
  [/^REFUND_GROSS$/, 'payment_adjustment'],
  [/_PROCESSING_FEE$/, 'processing_fee'],
  [/^transaction/, 'transaction'],
  [/^(listing|renew|auto_renew)/, 'listing'],
  [/^shipping_label/, 'shipping_label'],
  [/^prolist/, 'prolist'],
  [/^DISBURSE/, 'disbursement'],
  [
    /^(sales_tax$|shipping_transaction|gift_wrap|offsite_ads_fee_refund|vat_on_processing|SELLER_DRIVEN|sdt_)/,
    'receipt',
  ],
];

const referenceTypeOf = (type) => REFERENCE_TYPES.find(([pattern]) => pattern.test(type))?.[1] ?? 'etsy';

/** Appends to `rows`. Sequence numbers and balances follow the order of writing, whatever each row's time. */
export function createLedgerWriter({ rows, nextId, currency, feeTaxRate }) {
  function post(type, { second, amount, referenceId, parentId = 0, adjustment }) {
    const row = {
      entry_id: nextId(),
      ledger_id: 1,
      sequence_number: rows.length + 1,
      amount,
      balance: (rows.at(-1)?.balance ?? 0) + amount,
      currency,
      create_date: second,
      created_timestamp: second,
      ledger_type: type,
      description: type,
      reference_type: referenceTypeOf(type),
      reference_id: adjustment?.payment_adjustment_id ?? Number(referenceId ?? 0),
      parent_entry_id: parentId,
      payment_adjustments: adjustment ? [adjustment] : [],
    };
    rows.push(row);
    return row;
  }

  /** A fee or its credit, followed by the tax on it. */
  function postTaxed(type, { receiptId, ...fields }) {
    const row = post(type, fields);
    const tax = portion(Math.abs(row.amount), feeTaxRate);
    if (tax === 0) return;

    const taxFields = { second: fields.second, amount: Math.sign(row.amount) * tax };
    if (type === 'PAYMENT_PROCESSING_FEE') {
      post('vat_on_processing_fees', { ...taxFields, referenceId: receiptId });
    } else {
      const taxType = row.amount < 0 ? 'vat_seller_services' : 'vat_seller_services_refund';
      post(taxType, { ...taxFields, parentId: row.entry_id });
    }
  }

  return { post, postTaxed };
}

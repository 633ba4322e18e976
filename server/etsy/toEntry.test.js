const { ENTRY_KIND_NAMES } = require('../../app/src/domain/entryKinds');
const { KINDS } = require('./ledgerTypes');
const { toEntry } = require('./toEntry');

const ROW = {
  entry_id: 1,
  amount: -20,
  currency: 'EUR',
  create_date: 1_700_000_000,
  reference_id: 5,
  parent_entry_id: 0,
};

test('the relay and the app know the same kinds', () => {
  expect([...KINDS].sort()).toEqual([...ENTRY_KIND_NAMES].sort());
});

test.each([
  ['transaction', {}, { kind: 'item_fee', lineId: '5' }],
  ['transaction_quantity_refund', { reference_id: '5' }, { kind: 'quantity_fee', lineId: '5' }],
  ['shipping_transaction', {}, { kind: 'shipping_fee', receiptId: '5' }],
  ['offsite_ads_fee', { reference_type: 'etsy' }, { kind: 'offsite_ads_fee', receiptId: '5' }],
  ['gift_wrap_fees', {}, { kind: 'gift_wrap_fee', receiptId: '5' }],
  ['vat_tax_ep', { reference_type: 'transaction' }, { kind: 'buyer_tax', lineId: '5' }],
  ['renew_sold_auto', {}, { kind: 'relisting_fee', listingId: '5' }],
  ['renew_sold_auto_refund', { reference_id: 0 }, { kind: 'relisting_fee' }],
  ['vat_seller_services', { reference_id: null, parent_entry_id: 9 }, { kind: 'fee_tax', parentId: '9' }],
  ['vat_on_processing_fees', {}, { kind: 'fee_tax', receiptId: '5' }],
  ['buyer_fee_refund', {}, { kind: 'buyer_tax_refund', receiptId: '5' }],
  ['shipping_labels', {}, { kind: 'label', labelId: '5' }],
  ['shipping_label_canada_post_adjustment', {}, { kind: 'label_adjustment', labelId: '5' }],
  ['shipping_label_usps_adjustment_credit', {}, { kind: 'label_adjustment', labelId: '5' }],
  ['shipping_labels_usps_return', {}, { kind: 'return_label', labelId: '5' }],
  ['PAYMENT_GROSS', {}, { kind: 'payment' }],
  ['prolist', {}, { kind: 'ads' }],
  ['DISBURSE2', {}, { kind: 'transfer' }],
  ['a_new_fee', { reference_type: 'receipt' }, { kind: 'unknown' }],
  ['constructor', {}, { kind: 'unknown' }],
])('translates %s', (type, fields, expected) => {
  const entry = toEntry({ ...ROW, ledger_type: type, ...fields });
  expect(entry).toStrictEqual({ id: '1', at: 1_700_000_000_000, type, amount: -20, currency: 'EUR', ...expected });
});

// Each row: the app's kind, what `reference_id` is the id of, and Etsy's types.
// The reference goes by the type, because `reference_type` varies within one. `stated` marks the few types
// whose reference is not known, where the entry's own `reference_type` is all there is to go by.
const MEANINGS = [
  ['payment', 'payment', ['PAYMENT_GROSS']],
  ['processing_fee', 'payment', ['PAYMENT_PROCESSING_FEE']],
  ['processing_fee', 'adjustment', ['REFUND_PROCESSING_FEE']],
  ['refund', 'adjustment', ['REFUND_GROSS']],
  ['refund', 'stated', ['REFUND']],

  ['item_fee', 'line', ['transaction', 'transaction_refund']],
  ['quantity_fee', 'line', ['transaction_quantity', 'transaction_quantity_refund']],
  ['shipping_fee', 'receipt', ['shipping_transaction', 'shipping_transaction_refund']],
  ['gift_wrap_fee', 'stated', ['gift_wrap_fees', 'gift_wrap_fees_refund']],
  ['offsite_ads_fee', 'receipt', ['offsite_ads_fee', 'offsite_ads_fee_refund']],
  ['regulatory_fee', 'receipt', ['regulatory_operating_fee', 'regulatory_operating_fee_refund']],
  ['relisting_fee', 'listing', ['renew_sold_auto', 'renew_sold_auto_refund', 'renew_sold', 'renew_sold_refund']],
  ['share_and_save', 'receipt', ['SELLER_DRIVEN_TRAFFIC_CREDIT', 'sdt_credit_reversal']],
  ['fee_tax', 'receipt', ['vat_on_processing_fees', 'vat_on_processing_fees_refund']],
  ['fee_tax', null, ['vat_seller_services', 'vat_seller_services_refund']],

  ['buyer_tax', 'receipt', ['sales_tax']],
  ['buyer_tax', 'stated', ['vat_tax_ep']],
  ['buyer_fee', 'receipt', ['buyer_fee']],
  ['buyer_tax_refund', 'receipt', ['sales_tax_refund', 'buyer_fee_refund']],
  ['buyer_tax_refund', 'stated', ['VAT_REFUND_EP']],

  ['label', 'label', ['shipping_labels']],
  ['label_insurance', 'label', ['shipping_label_insurance', 'shipping_label_insurance_refund']],
  ['label_refund', 'label', ['shipping_label_refund']],
  ['label_adjustment', 'label', ['shipping_label_CARRIER_adjustment', 'shipping_label_CARRIER_adjustment_credit']],
  ['return_label', 'label', ['shipping_labels_CARRIER_return']],

  ['ads', null, ['prolist', 'prolist_refund']],
  ['listing_fee', null, ['listing', 'listing_refund', 'listing_private', 'listing_private_refund']],
  ['listing_fee', null, ['renew', 'renew_refund', 'renew_expired', 'renew_expired_refund']],
  ['listing_fee', null, ['auto_renew_expired', 'auto_renew_expired_refund']],
  ['subscription', null, ['tier_2_subscription', 'tier_2_subscription_tax', 'seller_onboarding_fee', 'DEPOSIT_FEE']],
  ['shop_credit', null, ['etsy_plus_credit', 'etsy_plus_onboarding_fee_credit', 'seller_credit', 'MISC_CR_SL']],
  ['chargeback', null, ['CHARGEBACK_DEBIT']],
  ['transfer', null, ['DISBURSE', 'DISBURSE2', 'ADYENBALANCE_REVERSAL']],
  ['transfer', null, ['RECOUP', 'billing_payment', 'seller_onboarding_fee_payment']],
];

const UNKNOWN = { kind: 'unknown', refersTo: null };

const MEANING_BY_TYPE = new Map(
  MEANINGS.flatMap(([kind, refersTo, types]) => types.map((type) => [type, { kind, refersTo }])),
);

const STATED_REFERENCES = new Map([
  ['shop_payment', 'payment'],
  ['payment_adjustment', 'adjustment'],
  ['transaction', 'line'],
]);

const CARRIER = /(?<=^shipping_labels?_)\w+(?=_(adjustment|adjustment_credit|return)$)/;

function meaningOf(row) {
  const { kind, refersTo } = MEANING_BY_TYPE.get(String(row.ledger_type).replace(CARRIER, 'CARRIER')) ?? UNKNOWN;
  if (refersTo !== 'stated') return { kind, refersTo };
  return { kind, refersTo: STATED_REFERENCES.get(row.reference_type) ?? 'receipt' };
}

const KINDS = [...new Set([...MEANINGS.map(([kind]) => kind), UNKNOWN.kind])];

module.exports = { KINDS, meaningOf };

// The app's own names for ledger entries. The relay gives every entry one of these kinds.
// Amounts keep the ledger's sign: a charge is negative, and its credit is the same kind, positive.

/** The groups that a receipt's fee stack and the P&L add fees up by. */
export const FEE_GROUPS = ['transaction', 'processing', 'listing', 'offsite_ads', 'other'];

const kind = (group, name, about) => ({ group, name, about });

const ENTRY_KINDS = {
  item_fee: kind('transaction', 'Transaction', 'Etsy takes a share of the price of each item that you sell.'),
  shipping_fee: kind(
    'transaction',
    'Transaction · shipping',
    'Etsy takes its share of the shipping that the buyer paid, too.',
  ),
  gift_wrap_fee: kind(
    'transaction',
    'Transaction · gift wrap',
    'Etsy takes its share of what you charge for gift wrap, too.',
  ),
  processing_fee: kind(
    'processing',
    'Payment processing',
    'Etsy charges a share of the whole payment, tax included, plus a fixed amount for collecting it.',
  ),
  relisting_fee: kind('listing', 'Listing', 'Etsy charges a listing fee to put an item back on sale after it sells.'),
  quantity_fee: kind(
    'listing',
    'Listing · extra quantity',
    'Etsy charges a listing fee for each unit sold after the first.',
  ),
  offsite_ads_fee: kind(
    'offsite_ads',
    'Offsite Ads',
    'Etsy takes a share of an order when the buyer came through an ad that Etsy placed on another site.',
  ),
  regulatory_fee: kind('other', 'Regulatory operating fee', 'Etsy adds this surcharge for sellers in some countries.'),
  fee_tax: kind('other', 'Tax on fees', 'Etsy collects VAT or sales tax on its own fees where the law requires it.'),
  share_and_save: kind(
    'other',
    'Share & Save',
    'Etsy gives back part of its fee when the buyer came through your own link.',
  ),

  payment: kind('payment', 'Buyer’s payment', 'All that the buyer paid, tax included.'),
  buyer_tax: kind('payment', 'Buyer’s tax', 'Tax that Etsy collects from the buyer and pays on. It was never yours.'),
  buyer_fee: kind('payment', 'Buyer’s fee', 'A state fee that Etsy collects from the buyer and pays on.'),
  refund: kind('refund', 'Refund', 'Money that went back to the buyer, tax included.'),
  buyer_tax_refund: kind(
    'refund',
    'Buyer’s tax returned',
    'The part of a refund that was the buyer’s tax or fee, which Etsy covers.',
  ),

  label: kind('label', 'Shipping label', 'Postage bought on Etsy.'),
  label_insurance: kind('label', 'Label insurance', 'Insurance bought with a label.'),
  label_adjustment: kind(
    'label',
    'Label correction',
    'The carrier changed the price after weighing or measuring the parcel.',
  ),
  label_refund: kind('label', 'Label refund', 'Postage returned for a label that was not used.'),
  return_label: kind('label', 'Return label', 'Postage for a return, billed when the carrier scans it.'),

  ads: kind('ads', 'Etsy Ads', 'Clicks on your ads inside Etsy, billed each day for the day before.'),
  transfer: kind('transfer', 'Payout or top-up', 'Your own money, moving between Etsy and your bank or card.'),

  listing_fee: kind('other', 'Listing without a sale', 'Etsy charges for publishing or renewing a listing.'),
  subscription: kind('other', 'Etsy Plus and shop fees', 'A subscription, set-up or payout fee for the whole shop.'),
  shop_credit: kind('other', 'Credit from Etsy', 'Money that Etsy credited to your shop.'),
  chargeback: kind('other', 'Chargeback', 'The buyer’s bank took a payment back.'),
  unknown: kind('other', 'Other', 'Etsy does not document this entry. It is counted as it stands in your ledger.'),
};

export const ENTRY_KIND_NAMES = Object.keys(ENTRY_KINDS);

export const kindOf = (entry) => ENTRY_KINDS[entry.kind] ?? ENTRY_KINDS.unknown;

/** An entry's plain name. One that is not understood goes by the ledger's own type. */
export const entryName = (entry) =>
  kindOf(entry) === ENTRY_KINDS.unknown && entry.type ? `Other · ${entry.type}` : kindOf(entry).name;

/** What an entry cost in the books' currency. One posted in another currency is never added. */
export const entryCost = (entry) => (entry.currency ? 0 : 0 - entry.amount);

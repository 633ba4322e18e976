import { createShopBuilder } from './shopBuilder';

const AT = Date.UTC(2026, 5, 1);
const LATER = Date.UTC(2026, 5, 9);
const BASE_ORDER = { at: AT, lines: [{ listingId: 12, title: "Cat's vase", price: 2000 }], shipping: 500 };

const amounts = ({ data }, at) =>
  data.ledgerEntries.filter((row) => row.created_timestamp * 1000 === at).map((row) => [row.ledger_type, row.amount]);

test('writes an order as Etsy would', () => {
  const builder = createShopBuilder();
  const receipt = builder.order(BASE_ORDER);
  expect(String(receipt.receipt_id)).toHaveLength(10);
  expect(receipt).toMatchObject({ status: 'Paid', transactions: [{ title: 'Cat&#39;s vase' }] });
  expect(amounts(builder, AT)).toEqual([
    ['PAYMENT_GROSS', 2500],
    ['PAYMENT_PROCESSING_FEE', -100],
    ['transaction', -130],
    ['renew_sold_auto', -20],
    ['shipping_transaction', -33],
  ]);
});

test('a partial refund credits fees in proportion, and leaves the receipt’s time alone', () => {
  const builder = createShopBuilder();
  const receipt = builder.order(BASE_ORDER);
  builder.refund(receipt, { at: LATER, amount: 400 });
  expect(receipt).toMatchObject({ status: 'Partially Refunded', updated_timestamp: AT / 1000 });
  expect(amounts(builder, LATER)).toEqual([
    ['REFUND_GROSS', -400],
    ['REFUND_PROCESSING_FEE', 12],
    ['transaction_refund', 21],
    ['shipping_transaction_refund', 5],
  ]);
});

test('refunds in parts give back everything but the listing fee, also across currencies', () => {
  const builder = createShopBuilder({ payoutCurrency: 'EUR', rate: 0.917 });
  const extras = { tax: 213, giftWrap: 300, discount: 150, offsiteAds: true, shareAndSave: true };
  const receipt = builder.order({ ...BASE_ORDER, ...extras });
  for (const amount of [333, 777, undefined]) builder.refund(receipt, { at: LATER, amount });
  expect(receipt.status).toBe('Canceled');
  expect(builder.data.ledgerEntries.at(-1).balance).toBe(-20);
});

test('the tax on a fee names that fee', () => {
  const builder = createShopBuilder({ currency: 'EUR', feeTaxRate: 0.19 });
  builder.order(BASE_ORDER);
  const rows = builder.data.ledgerEntries;
  const fee = rows.find((row) => row.ledger_type === 'transaction');
  expect(rows.find((row) => row.parent_entry_id === fee.entry_id)).toMatchObject({ amount: -25, reference_id: 0 });
  expect(amounts(builder, AT)).toContainEqual(['vat_on_processing_fees', -25]);
});

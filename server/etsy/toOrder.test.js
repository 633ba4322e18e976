const { createShopBuilder } = require('../../dev/etsy/shopBuilder');
const { toOrder } = require('./toOrder');

const AT = Date.UTC(2026, 5, 1, 9, 30);
const LATER = Date.UTC(2026, 5, 3, 14, 25, 7);
const PLANTER = {
  listingId: 12,
  title: `4" cat's planter & tray`,
  price: 1500,
  qty: 2,
  variations: [{ name: 'Color', value: 'Black & gold' }],
  personalization: 'Private words',
};
const DOWNLOAD = { title: 'STL file', price: 400, digital: true };

test('keeps only what the app needs, unescaped and without personalization', () => {
  const receipt = createShopBuilder({ currency: 'EUR' }).order({
    at: AT,
    lines: [DOWNLOAD, PLANTER],
    shipping: 490,
    discount: 340,
    giftWrap: 200,
    tax: 100,
    shipBy: LATER,
  });
  const [downloadId, planterId] = receipt.transactions.map((line) => String(line.transaction_id));

  expect(toOrder(receipt)).toStrictEqual({
    id: String(receipt.receipt_id),
    at: AT,
    paidAt: AT,
    shippedAt: null,
    shipBy: LATER,
    status: 'pending',
    currency: 'EUR',
    discount: 340,
    giftWrap: 200,
    shippingCharged: 490,
    grandTotal: 3850,
    lines: [
      { id: downloadId, listingId: null, title: 'STL file', variations: [], digital: true, qty: 1, unitPrice: 400 },
      {
        id: planterId,
        listingId: '12',
        title: PLANTER.title,
        variations: PLANTER.variations,
        digital: false,
        qty: 2,
        unitPrice: 1500,
      },
    ],
  });
});

test.each([
  ['Paid', false, 'pending'],
  ['Paid', true, 'shipped'],
  ['Completed', false, 'shipped'],
  ['Partially Refunded', true, 'shipped'],
  ['Fully Refunded', true, 'cancelled'],
  ['canceled', false, 'cancelled'],
  ['On Hold', false, 'pending'],
])('"%s" with is_shipped %s is %s', (status, isShipped, expected) => {
  const receipt = createShopBuilder().order({ at: AT, lines: [PLANTER] });
  expect(toOrder({ ...receipt, status, is_shipped: isShipped }).status).toBe(expected);
});

test('takes the exact shipping time from the line, not the shipment', () => {
  const builder = createShopBuilder();
  const receipt = builder.order({ at: AT, lines: [DOWNLOAD, PLANTER] });
  builder.ship(receipt, { at: LATER });
  expect(toOrder(receipt).shippedAt).toBe(LATER);
});

test('does not take a coupon off twice when it is already in the line’s price', () => {
  const receipt = createShopBuilder().order({ at: AT, lines: [PLANTER], discount: 300 });
  receipt.transactions[0].price.amount = 1350;
  expect(toOrder(receipt).discount).toBe(0);
});

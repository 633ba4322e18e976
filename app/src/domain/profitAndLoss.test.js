import { booksOf, DAY, entriesFor, entry, HOUR, NO_BOOKS, NOW, order, withBaseFees } from '../../../test/fakes/records';
import { itemsBehind, monthReport } from './profitAndLoss';

const amountsIn = (books, month = '2027-01') => {
  const report = monthReport(books, month);
  return { ...Object.fromEntries(report.lines.map(({ key, amount }) => [key, amount])), ...report };
};
const booksWith = (orders, entries, context) =>
  booksOf({ orders, entries: [...withBaseFees(orders).entries, ...entries] }, context);

test('advertising holds Etsy Ads and Offsite Ads once each, and payouts are never profit', () => {
  const books = booksWith(
    [order()],
    [
      entry('ads', -120),
      ...entriesFor(order(), { offsite_ads_fee: -375 }),
      entry('transfer', -90_000),
      entry('unknown', -55),
      entry('buyer_tax', -30),
      entry('payment', 2500, { receiptId: 'missing' }),
    ],
  );
  expect(amountsIn(books)).toMatchObject({ revenue: 2000, advertising: -495, shopCharges: -55, net: 1067 - 495 - 55 });
  for (const line of monthReport(books, '2027-01').lines)
    expect(itemsBehind(books, '2027-01', line).total).toBe(line.amount);
});

test('what is tied to an order counts in the order’s month, whenever it was posted', () => {
  const december = order({ at: NOW - 20 * DAY });
  const books = booksWith([december], entriesFor(december, { refund: -400 }, { at: NOW }));
  expect([amountsIn(books, '2026-12').refunds, amountsIn(books).net]).toEqual([-400, 0]);
});

test('a refund whose order is not in the books is a shop charge, without its tax', () => {
  expect(amountsIn(booksWith([], entriesFor(order(), { refund: -432, buyer_tax_refund: 32 }))).shopCharges).toBe(-400);
});

test.each([
  [1300, -300],
  [900, 0],
])('unassigned labels of %p count less the 10.00 that buyers paid, and never below 0', (labels, counted) => {
  expect(amountsIn(booksWith([order(), order({ id: '2' })], [entry('label', -labels)])).unassignedLabels).toBe(counted);
});

test('the shipping difference stands under the bottom line', () => {
  const books = booksWith([order({ shippedAt: NOW })], [entry('label', -800, { at: NOW })]);
  expect(amountsIn(books)).toMatchObject({ net: 1067, netWithShipping: 767 });
});

test('an expense counts once, or in each of its months', () => {
  const expenses = [
    { id: 'booth', amount: 3500, day: '2026-12-05', monthly: false },
    { id: 'license', amount: 1000, day: '2026-11-30', monthly: true, endedOn: '2027-01-02' },
  ];
  expect(
    ['2026-10', '2026-11', '2026-12', '2027-01', '2027-02'].map(
      (month) => amountsIn({ ...NO_BOOKS, expenses }, month).net,
    ),
  ).toEqual([0, -1000, -4500, -1000, 0]);
});

test('with locked orders, the month is what the open sales kept', () => {
  const twelve = Array.from({ length: 12 }, (_, index) => order({ id: `o${index}`, at: NOW - index * HOUR }));
  const books = booksWith(twelve, [entry('ads', -5000), entry('label', -9000)], { opensAll: false });
  expect(amountsIn(books)).toMatchObject({
    net: 10_670,
    processing: -1000,
    advertising: 0,
    totals: { orders: 12, locked: 2 },
  });
});

test('locked orders’ labels do not leak into the next month', () => {
  const twelve = Array.from({ length: 12 }, (_, index) =>
    order({ id: `o${index}`, at: NOW - 9 * DAY + index, shippedAt: index < 10 ? null : NOW }),
  );
  expect(amountsIn(booksWith(twelve, [entry('label', -460, { at: NOW })], { opensAll: false })).net).toBe(0);
});

import fc from 'fast-check';
import {
  booksOf,
  catalogOf,
  entriesFor,
  manualSales,
  order,
  product,
  TODAY,
  withBaseFees,
} from '../../../test/fakes/records';
import { roundMoney, sum } from './money';
import { allRecords } from './monthly';
import { breakEven, earningsOf, latestChange, rankProducts, reasonsForChange } from './profitPerHour';

const CLIP = product({ id: 'clip', printMinutes: 30 });
const earned = (rows, products = [product(), CLIP, product({ id: 'untimed', printMinutes: null })]) =>
  earningsOf(
    allRecords(
      manualSales(
        rows.map((row) => ({ day: TODAY, ...row })),
        catalogOf({ products }),
      ),
    ),
  );
const rowFor = (one) => earningsOf(allRecords(booksOf(withBaseFees([one])).sales)).products.get('fox');

test('it is total net over total hours, and counts the sales left out', () => {
  expect(earned([{}, { productId: 'clip' }, { productId: 'untimed' }])).toMatchObject({
    net: 2700,
    hours: 8.5,
    perHour: 2700 / 8.5,
    leftOut: 1,
  });
  expect(earned([]).perHour).toBeNull();
});

test('a month under 5 hours is skipped by the comparison', () => {
  const months = [earned([{}]), earned([{ productId: 'clip', qty: 9 }]), earned([{ productId: 'clip', qty: 10 }])];
  expect(latestChange(months)).toMatchObject({ before: { hours: 8 }, after: { hours: 5 } });
  expect(latestChange(months.slice(0, 2))).toBeNull();
});

test.each([
  ['prices', earned([{ unitPrice: 2800 }]), 100],
  ['cost', earned([{}], [product({ laborCost: 600 })]), -50],
  ['time', earned([{}], [product({ printMinutes: 360 })]), 56],
  ['mix', earned([{}, { productId: 'clip', qty: 4 }]), 506],
])('a change in %s alone is put down to it alone', (reason, after, amount) => {
  expect(reasonsForChange(earned([{}]), after)).toEqual({ change: amount, reasons: [{ reason, amount }] });
});

describe('the break-even price', () => {
  test('of the base order at 8 hours, against 3.00 an hour, at 9.5%, is 34.73', () => {
    expect(breakEven(rowFor(order()), 300, 0.095)).toMatchObject({ price: 3473, listPrice: 3473 });
  });

  test('is offered as the list price that leaves it after the usual discount', () => {
    expect(breakEven(rowFor(order({ discount: 400 })), 300, 0.095)).toMatchObject({ price: 3515, listPrice: 4394 });
  });

  test('is given to slow earners only, and to none when the average is a loss', () => {
    const offered = (rows) => rankProducts(earned(rows), 0.095).map((row) => [row.id, row.breakEven?.price]);
    expect(offered([{}, { productId: 'clip', qty: 4 }])).toEqual([
      ['clip', undefined],
      ['fox', 6050],
    ]);
    expect(offered([{ unitPrice: 100 }, { productId: 'clip', unitPrice: 100 }])).toEqual([
      ['fox', undefined],
      ['clip', undefined],
    ]);
  });
});

test('the reasons always add up exactly to the change, largest first', () => {
  const sale = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    qty: fc.integer({ min: 1, max: 9 }),
    unitPrice: fc.nat(9000),
    laborCost: fc.nat(3000),
    printMinutes: fc.integer({ min: 5, max: 900 }),
    fee: fc.nat(900),
    label: fc.nat(900),
  });
  const month = fc.array(sale, { minLength: 1, maxLength: 6 }).map((sales) =>
    earningsOf(
      sales.map(({ id, qty, unitPrice, fee, label, ...fields }) => {
        const one = order({ shippingCharged: 0, lines: [{ qty, unitPrice }] });
        const catalog = catalogOf({
          products: [product({ id, ...fields })],
          listings: [{ id: '900', productId: id, variations: {} }],
        });
        const [stored] = allRecords(
          booksOf({ orders: [one], entries: entriesFor(one, { processing_fee: -fee }) }, { catalog }).sales,
        );
        return { ...stored, label: { amount: label } };
      }),
    ),
  );
  fc.assert(
    fc.property(month, month, (before, after) => {
      const { reasons } = reasonsForChange(before, after);
      const sizes = reasons.map(({ amount }) => Math.abs(amount));
      expect(sum(reasons, ({ amount }) => amount)).toBe(roundMoney(after.perHour) - roundMoney(before.perHour));
      expect(sizes).toEqual([...sizes].sort((a, b) => b - a));
    }),
    { numRuns: 300 },
  );
});

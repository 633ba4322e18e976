import fc from 'fast-check';
import {
  booksOf,
  catalogOf,
  DAY,
  entriesFor,
  NOW,
  order,
  product,
  saleOf,
  TODAY,
  withBaseFees,
} from '../../../test/fakes/records';
import { calculate } from './calculator';
import { defaultFees } from './feeDefaults';
import { dividePlate, feesToUse, learnFees, outcomeAt, suggestPrice } from './pricing';
import { receiptOf } from './receipt';

const defaults = defaultFees('USD', 'US');
const fees = feesToUse({ defaults });

test.each([
  [{}, 1377],
  [{ shippingCharged: 500 }, 1471],
  [{ labelCost: 500 }, 2367],
  [{ margin: 0.905 }, undefined],
  [{ margin: 0.95 }, undefined],
])('cost 6.50, fees 9.5%% + 0.45, margin 40%%, with %j', (changes, price) => {
  expect(suggestPrice({ cost: 650, fees, margin: 0.4, ...changes })?.price).toBe(price);
});

test('regions have their own defaults, and an unknown currency says so', () => {
  expect(defaults).toMatchObject({ rate: 0.095, fixed: 45 });
  expect(defaultFees('EUR', 'DE')).toMatchObject({ rate: 0.12495, region: 'German' });
  expect(defaultFees('SEK', 'SE').region).toBeNull();
});

describe('the learned rate', () => {
  const [advertised, refunded] = [order({ id: 'advertised' }), order({ id: 'refunded' })];
  const { orders, entries } = withBaseFees([order(), advertised, refunded, order({ id: 'old', at: NOW - 91 * DAY })]);
  const { sales } = booksOf({
    orders: [...orders, order({ id: 'unposted', at: NOW })],
    entries: [
      ...entries,
      ...entriesFor(advertised, { offsite_ads_fee: -300 }),
      ...entriesFor(refunded, { refund: -100 }),
    ],
  });
  const learned = learnFees(sales, TODAY, 45);

  test('comes from the last 90 days’ posted orders that were not refunded', () => {
    expect(learned).toEqual({ orders: 2, rate: (283 * 2 + 300 - 90) / 5000, offsiteShare: 0.06, offsiteRate: 0.12 });
    expect(learnFees({}, TODAY, 45)).toBeNull();
  });

  test('does not take Offsite Ads twice from an advertised order', () => {
    const outcome = outcomeAt(2000, { cost: 650, shippingCharged: 500, fees: feesToUse({ learned, defaults }) });
    expect(outcome.keptWithOffsiteAds).toBe(1067 - 300);
  });
});

test('a plate of 186 g and 9 h 30 min over 12 is 15.5 g and 48 min', () => {
  expect(dividePlate({ grams: 186, minutes: 570, colors: [134.4, 51.6] }, 12)).toEqual({
    grams: 15.5,
    minutes: 48,
    colors: [11.2, 4.3],
  });
});

describe('the calculator', () => {
  const typed = {
    spoolTypeId: null,
    pricePerKilo: 2500,
    grams: 120,
    printMinutes: 255,
    packagingCost: 100,
    laborCost: 200,
    partsCost: 50,
    margin: 0.4,
    channel: 'shop',
    freeShipping: false,
    shipping: null,
  };
  const result = (changes) => calculate({ ...typed, ...changes }, catalogOf({ spoolTypes: [] }), fees);

  test('works before any spool is saved, and takes no fees in person', () => {
    expect(result().outcome).toMatchObject({ price: 1377, kept: 551, feeTotal: 176, cost: 650 });
    expect(result({ channel: 'in_person', shipping: 500 }).outcome).toMatchObject({
      price: 1084,
      feeTotal: 0,
      keptWithOffsiteAds: null,
    });
  });

  test.each([
    [{ laborCost: NaN }, 'readable'],
    [{ grams: -5 }, 'readable'],
    [{ pricePerKilo: null }, 'filamentPrice'],
    [{ freeShipping: true }, 'label'],
  ])('gives no price for %j', (changes, missing) => expect(result(changes)).toMatchObject({ missing, outcome: null }));
});

test('a sale at the suggested price, under those fees, earns the target margin to within a cent', () => {
  const share = (most) => fc.nat(most).map((tenthsOfPercent) => tenthsOfPercent / 1000);
  const terms = fc.record({
    cost: fc.integer({ min: 1, max: 50_000 }),
    margin: share(700),
    shippingCharged: fc.oneof(fc.constant(0), fc.nat(2000)),
    labelCost: fc.nat(2000),
    fees: fc.record({ rate: share(280), fixed: fc.nat(100) }),
  });
  fc.assert(
    fc.property(terms, (each) => {
      const { price } = suggestPrice(each);
      const sold = order({ lines: [{ unitPrice: price }], shippingCharged: each.shippingCharged });
      const charged = Math.round(each.fees.rate * (price + each.shippingCharged)) + each.fees.fixed;
      const catalog = catalogOf({ products: [product({ recipe: [], packagingCost: 0, laborCost: each.cost })] });
      const sale = saleOf(sold, entriesFor(sold, { processing_fee: -charged }), {
        catalog,
      });
      expect(
        Math.abs(receiptOf({ ...sale, label: { amount: each.labelCost } }).net - Math.round(each.margin * price)),
      ).toBeLessThanOrEqual(1);
    }),
    { numRuns: 500 },
  );
});

import fc from 'fast-check';
import {
  BASE_LEDGER,
  CANCELLATION,
  catalogOf,
  entriesFor,
  entry,
  FREE_SHIPPING_LEDGER,
  HOUR,
  manualSales,
  NOW,
  order,
  saleOf,
  TODAY,
} from '../../../test/fakes/records';
import { sum } from './money';
import { allRecords } from './monthly';
import { lineSharesOf, receiptOf } from './receipt';
import { costParts, feeStack, moneySplit } from './receiptDetail';

const shippedAt = NOW - HOUR;
const label = (amount) => entry('label', -amount, { at: shippedAt, labelId: 'L' });

function sold(fields, ledgers, ...more) {
  const one = order(fields);
  return saleOf(one, [...[ledgers].flat().flatMap((amounts) => entriesFor(one, amounts)), ...more]);
}
const receipt = (...parameters) => receiptOf(sold(...parameters));

describe('the worked figures', () => {
  test('the base order keeps 10.67, and its shipping passes through', () => {
    expect(receipt({}, BASE_LEDGER)).toMatchObject({
      revenue: 2000,
      feeTotal: 283,
      goodsCost: 650,
      shippingCost: 0,
      net: 1067,
      margin: 0.5335,
      isCeiling: false,
      withheld: 0,
      overpaid: 0,
    });
  });

  test('free shipping makes the label a cost', () => {
    expect(receipt({ shippingCharged: 0, shippedAt }, FREE_SHIPPING_LEDGER, label(400)).net).toBe(715);
  });

  test('a 20% coupon lowers the revenue', () => {
    expect(
      receipt({ discount: 400 }, { ...BASE_LEDGER, payment: 2100, item_fee: -104, processing_fee: -88 }),
    ).toMatchObject({ revenue: 1600, net: 705 });
  });

  test('a partial refund keeps the goods as a cost, unless they were returned', () => {
    const sale = sold({}, [BASE_LEDGER, { refund: -400, item_fee: 26, processing_fee: 12 }]);
    expect(receiptOf(sale)).toMatchObject({ refund: 400, feeTotal: 245, net: 705, fullyRefunded: false });
    expect(receiptOf({ ...sale, goodsReturned: true }).net).toBe(1355);
  });

  test('a cancelled order costs the fees that were not credited', () => {
    expect(receipt({ status: 'cancelled' }, [BASE_LEDGER, CANCELLATION])).toMatchObject({
      refund: 2000,
      refunded: 2500,
      net: -20,
      isCeiling: false,
      returnUnknown: false,
    });
  });

  test('refunded after shipping, it also costs the label, and the goods if they did not come back', () => {
    const sale = sold({ status: 'cancelled', shippedAt }, [BASE_LEDGER, CANCELLATION], label(460));
    expect(receiptOf(sale)).toMatchObject({ net: -480, returnUnknown: true });
    expect(receiptOf({ ...sale, goodsReturned: false })).toMatchObject({ net: -1130, returnUnknown: false });
  });

  test('an 8.00 label against 5.00 paid is a difference of −3.00, outside the net', () => {
    expect(receipt({ shippedAt }, BASE_LEDGER, label(800))).toMatchObject({ net: 1067, shippingDifference: -300 });
  });
});

test('the buyer’s tax is never revenue, fee or refund, and gift wrap is revenue', () => {
  const ledgers = [
    { ...BASE_LEDGER, payment: 3028, buyer_tax: -200, buyer_fee: -28 },
    { refund: -432, buyer_tax_refund: 32 },
  ];
  expect(receipt({ giftWrap: 300, grandTotal: 3028 }, ledgers)).toMatchObject({
    revenue: 2300,
    refund: 400,
    feeTotal: 283,
    withheld: 0,
    overpaid: 0,
  });
});

test('a cancelled order that was never charged earns and costs nothing', () => {
  expect(receipt({ status: 'cancelled' }, {})).toMatchObject({ net: 0, neverCharged: true, feesPending: false });
});

test('tax that was inside the price is not revenue', () => {
  expect(receipt({}, { ...BASE_LEDGER, buyer_tax: -319 })).toMatchObject({ withheld: 319, revenue: 1681, net: 748 });
});

test('a label that was voided is not a known label of 0', () => {
  const voided = [label(400), entry('label_refund', 400, { labelId: 'L' })];
  expect(receipt({ shippingCharged: 0, shippedAt }, FREE_SHIPPING_LEDGER, ...voided).labelUnknown).toBe(true);
});

test('a full refund in the ledger cancels an order that Etsy still calls completed', () => {
  expect(receipt({ shippedAt }, [BASE_LEDGER, CANCELLATION], label(460))).toMatchObject({
    isCancelled: true,
    net: -480,
    isCeiling: true,
  });
});

test('margin is not known when revenue is 0', () => {
  expect(receiptOf(allRecords(manualSales([{ day: TODAY, unitPrice: 0 }]))[0])).toMatchObject({
    net: -650,
    margin: null,
    isCeiling: false,
  });
});

test.each([
  ['a renewal with no other fee', {}, { relisting_fee: -20 }, { feesPending: true }],
  ['a refund that has not posted', { status: 'cancelled' }, BASE_LEDGER, { refundPending: true, isCeiling: true }],
  ['fees that have not posted', {}, {}, { feesPending: true, isCeiling: true, feeTotal: 0 }],
  [
    'a listing with no product',
    { lines: [{ listingId: '7' }] },
    BASE_LEDGER,
    { costUnknown: true, isCeiling: true, costs: [null] },
  ],
  [
    'a label that the receipt would deduct',
    { shippingCharged: 0 },
    FREE_SHIPPING_LEDGER,
    { labelUnknown: true, labelCost: null },
  ],
  ['a label that passes through', {}, BASE_LEDGER, { labelUnknown: false, labelCost: null }],
  [
    'a download',
    { shippingCharged: 0, lines: [{ listingId: '7', digital: true }] },
    FREE_SHIPPING_LEDGER,
    { isCeiling: false, costs: [0] },
  ],
])('unknown is not zero: %s', (_, fields, ledger, expected) => expect(receipt(fields, ledger)).toMatchObject(expected));

describe('an order listed in another currency', () => {
  const inEuros = { currency: 'EUR', discount: 200, grandTotal: 2300 };

  test('is converted at its own rate, and comes to what the ledger was paid', () => {
    expect(receipt(inEuros, { ...BASE_LEDGER, payment: 2530 })).toMatchObject({
      rate: 1.1,
      items: [2200],
      discount: 220,
      revenue: 1980,
      shippingCharged: 550,
      withheld: 0,
      overpaid: 0,
    });
  });

  test('has no figure until its payment posts', () => {
    expect(receipt(inEuros, {}).rateUnknown).toBe(true);
    expect(receipt({ ...inEuros, status: 'cancelled' }, {})).toMatchObject({ rateUnknown: false, net: 0 });
  });

  test('refunded at a later rate, loses the difference', () => {
    expect(receipt({ ...inEuros, status: 'cancelled' }, { payment: 2530, refund: -2560, relisting_fee: -20 }).net).toBe(
      -50,
    );
  });
});

test('the fee stack names each fee and credit', () => {
  const sale = sold(
    { lines: [{}, { listingId: '7', title: 'Hex Planter | Succulent Pot' }] },
    [BASE_LEDGER, { processing_fee: 12 }],
    entry('item_fee', -104, { lineId: '1-1' }),
    entry('relisting_fee', -20, { listingId: '7' }),
  );
  expect(
    feeStack(sale, catalogOf())
      .map(({ name, amount }) => [name, amount])
      .sort(),
  ).toEqual([
    ['Credit · Payment processing', 12],
    ['Listing (2 entries)', -40],
    ['Payment processing', -100],
    ['Transaction · Desk Fox', -130],
    ['Transaction · Hex Planter', -104],
    ['Transaction · shipping', -33],
  ]);
});

test('the bar’s kept share agrees with the margin', () => {
  expect(moneySplit(4800, { refund: 400, fees: 482, cost: 1005, label: 447, kept: 2466 }).at(-1).share).toBe(0.51);
});

test('on any order the lines, the fee stack, the cost parts and the bar all add up', () => {
  const line = fc.record({ qty: fc.integer({ min: 1, max: 9 }), unitPrice: fc.integer({ min: 100, max: 20_000 }) });
  const fields = fc.record({
    lines: fc.array(line, { minLength: 1, maxLength: 5 }),
    discount: fc.nat(99),
    giftWrap: fc.nat(500),
    shippingCharged: fc.constantFrom(0, 585),
  });
  const charge = fc.integer({ min: -900, max: -1 });
  fc.assert(
    fc.property(
      fields,
      fc.record({ item_fee: charge, processing_fee: charge, fee_tax: charge, refund: charge }),
      (each, ledger) => {
        const sale = sold({ ...each, shippedAt }, ledger, label(437));
        const { net, revenue, feeTotal, goodsCost, costs, refund, shippingCost } = receiptOf(sale);
        expect(sum(lineSharesOf(sale), (share) => share.net)).toBe(net);
        expect(sum(lineSharesOf(sale), (share) => share.revenue)).toBe(revenue);
        expect(sum(feeStack(sale, catalogOf()), (fee) => fee.amount)).toBe(-feeTotal);
        expect(sale.lines.map(({ unit, qty }) => sum(costParts(unit, qty), (part) => part.amount))).toEqual(costs);
        const split = moneySplit(revenue, { refund, fees: feeTotal, cost: goodsCost, label: shippingCost, kept: net });
        if (net >= 0) expect(sum(split, (part) => part.share)).toBeCloseTo(1);
      },
    ),
  );
});

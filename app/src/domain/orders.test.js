import fc from 'fast-check';
import {
  BASE_LEDGER,
  booksOf,
  CANCELLATION,
  catalogOf,
  DAY,
  entriesFor,
  entry,
  HOUR,
  merge,
  NO_BOOKS,
  NOW,
  order,
  product,
  withBaseFees,
} from '../../../test/fakes/records';
import { momentOn } from './dates';
import { allRecords, changeRecords, findRecord } from './monthly';
import { retrace, splitAtWholeMonths, unlockAll } from './orders';
import { receiptOf } from './receipt';

const receiptIn = (books, id) => receiptOf(findRecord(books.sales, id));
const looseKinds = (books) => allRecords(books.ledger).map(({ kind }) => kind);
const at = NOW - 2 * HOUR;

describe('tracing entries', () => {
  test('tax follows the fee that it is on, to an order or to the shop', () => {
    const [fee, ads] = [entry('item_fee', -130, { lineId: '1-0' }), entry('ads', -100)];
    const books = booksOf({
      orders: [order()],
      entries: [entry('fee_tax', -25, { parentId: fee.id }), entry('fee_tax', -19, { parentId: ads.id }), fee, ads],
    });
    expect(receiptIn(books, '1').fees).toMatchObject({ transaction: 130, other: 25 });
    expect(looseKinds(books)).toEqual(['ads', 'fee_tax']);
  });

  test('a renewal goes to the latest sale before it, one a line', () => {
    const renewal = (moment) => entry('relisting_fee', -20, { listingId: '900', at: moment });
    const orders = [
      order({ id: 'old', at: at - 5 * DAY }),
      order({ id: 'a', at }),
      order({ id: 'b', at }),
      order({ id: 'later', at: at + HOUR }),
    ];
    const books = booksOf({ orders, entries: [renewal(at), renewal(at), renewal(at + 5000)] });
    expect(orders.map(({ id }) => receiptIn(books, id).fees.listing)).toEqual([0, 20, 20, 0]);
    expect(looseKinds(books)).toEqual(['relisting_fee']);
  });

  test('a renewal’s credit goes to that listing’s refund nearest in time', () => {
    const [far, near] = [order({ id: 'far', at: at - 9 * DAY }), order({ id: 'near', at: at - 20 * DAY })];
    const entries = [
      ...entriesFor(far, CANCELLATION),
      ...entriesFor(near, CANCELLATION, { at }),
      entry('relisting_fee', 20, { listingId: '900', at: at + HOUR }),
    ];
    const books = booksOf({ orders: [far, near], entries });
    expect([receiptIn(books, 'far').fees.listing, receiptIn(books, 'near').fees.listing]).toEqual([0, -20]);
  });

  test('a payment that Etsy could not place goes to the only order named in that moment', () => {
    const unplaced = (orders) =>
      booksOf({
        orders,
        entries: [entry('payment', 2500), ...orders.flatMap((each) => entriesFor(each, { item_fee: -130 }))],
      });
    expect([looseKinds(unplaced([order()])), looseKinds(unplaced([order(), order({ id: '2' })]))]).toEqual([
      [],
      ['payment'],
    ]);
  });

  test('an unknown type is kept for the shop, even when it names an order', () => {
    const books = booksOf({
      orders: [order()],
      entries: [entry('unknown', -77, { type: 'NEW_LEVY', receiptId: '1' })],
    });
    expect(allRecords(books.ledger)).toMatchObject([{ type: 'NEW_LEVY', amount: -77 }]);
  });
});

describe('labels', () => {
  const label = (labelId, amount, moment = at) => entry('label', -amount, { labelId, at: moment });
  const shipped = (id) => order({ id, shippedAt: at });

  test('one links within 2 seconds, with its insurance and corrections, and not beyond', () => {
    const extras = [
      entry('label_insurance', -50, { labelId: 'A' }),
      entry('label_adjustment', 30, { labelId: 'A', at: NOW }),
    ];
    expect(
      receiptIn(booksOf({ orders: [shipped('1')], entries: [label('A', 400, at + 2000), ...extras] }), '1').labelCost,
    ).toBe(420);
    expect(
      receiptIn(booksOf({ orders: [shipped('1')], entries: [label('A', 400, at + 3000)] }), '1').labelCost,
    ).toBeNull();
  });

  test.each([
    ['two orders', ['1', '2'], ['A']],
    ['two labels', ['1'], ['A', 'B']],
  ])('none links when %s share the moment', (_, orders, labels) => {
    expect(
      receiptIn(booksOf({ orders: orders.map(shipped), entries: labels.map((id) => label(id, 400)) }), '1').labelCost,
    ).toBeNull();
  });

  test('the seller’s choice survives a later sync', () => {
    const delivery = { orders: [shipped('1'), shipped('2')], entries: [label('A', 400), label('B', 700)] };
    const synced = booksOf(delivery);
    const sales = changeRecords(synced.sales, (sale) => ({
      ...sale,
      label: sale.id === '1' ? { id: 'B' } : { amount: 350 },
    }));
    const books = merge(retrace({ ...synced, sales }), {
      ...delivery,
      entries: [...delivery.entries, entry('label_refund', 100, { labelId: 'B' })],
    });
    expect([receiptIn(books, '1').labelCost, receiptIn(books, '2').labelCost]).toEqual([600, 350]);
    expect(looseKinds(books)).toEqual(['label']);
  });
});

test('a later copy of an order changes its facts and keeps its frozen cost', () => {
  const dearer = catalogOf({ products: [product({ laborCost: 900 })] });
  const books = merge(
    booksOf(withBaseFees([order()])),
    { orders: [order({ shipBy: momentOn('2027-01-12', 9) })] },
    { catalog: dearer },
  );
  expect(findRecord(books.sales, '1').shipBy).toBe('2027-01-12');
  expect(receiptIn(books, '1').net).toBe(1067);
});

describe('the free allowance', () => {
  const twelve = Array.from({ length: 12 }, (_, index) => order({ id: `o${index}`, at: at - (12 - index) * HOUR }));
  const lockedIn = ({ sales }) =>
    allRecords(sales)
      .filter(({ locked }) => locked)
      .map(({ id }) => id);
  const free = { opensAll: false };

  test('opens each month’s first ten by order time', () => {
    const books = booksOf({ orders: [...twelve, order({ id: 'december', at: at - 20 * DAY })].reverse() }, free);
    expect(lockedIn(books)).toEqual(['o10', 'o11']);
    expect(lockedIn({ sales: unlockAll(books.sales) })).toEqual([]);
  });

  test('never locks an order that was open', () => {
    const afterPro = merge(
      booksOf({ orders: twelve }),
      { orders: [...twelve.map((each) => ({ ...each, status: 'shipped' })), order({ id: 'new', at })] },
      free,
    );
    expect(lockedIn(afterPro)).toEqual(['new']);
  });
});

test('an unfinished sync shows only whole months, and holds entries whose order has not come', () => {
  const [january, december] = [order({ id: 'january' }), order({ id: 'december', at: momentOn('2026-12-30', 9) })];
  const lateRefund = entry('refund', -400, { receiptId: 'november' });
  const fetched = withBaseFees([january, december]);
  fetched.entries.push(lateRefund);

  expect(splitAtWholeMonths(fetched, momentOn('2027-01-02', 0), {}).ready).toBeNull();
  const { ready, waiting } = splitAtWholeMonths(fetched, momentOn('2026-12-29', 0), {});
  expect([ready.orders, waiting.orders]).toEqual([[january], [december]]);
  expect(ready.entries).toHaveLength(5);
  expect(waiting.entries).toContain(lateRefund);
});

test('the books never depend on paging, order of arrival or repeats', () => {
  const story = fc.record({
    hoursAgo: fc.nat(3).map((hours) => hours * 300),
    shipsAfter: fc.nat(2),
    isRefunded: fc.boolean(),
    listingId: fc.constantFrom('900', '901'),
  });
  const records = fc.array(story, { minLength: 1, maxLength: 6 }).map((stories) =>
    stories.flatMap(({ hoursAgo, shipsAfter, isRefunded, listingId }, index) => {
      const placed = NOW - (hoursAgo + 9) * HOUR;
      const one = order({ id: `o${index}`, at: placed, shippedAt: placed + shipsAfter * HOUR, lines: [{ listingId }] });
      const fees = entriesFor(one, BASE_LEDGER);
      const refund = isRefunded ? entriesFor(one, { ...CANCELLATION, relisting_fee: 20 }, { at: NOW - index }) : [];
      return [
        one,
        ...fees,
        ...refund,
        entry('fee_tax', -4, { at: placed, parentId: fees[4].id }),
        entry('label', -500, { at: one.shippedAt, labelId: `l${index}` }),
      ];
    }),
  );
  const deliveryOf = (items) => ({
    orders: items.filter((item) => item.lines),
    entries: items.filter((item) => item.kind),
  });
  const arrivals = records.chain((items) =>
    fc
      .shuffledSubarray([...items, ...items.slice(0, 5)], { minLength: items.length + 5 })
      .map((shuffled) => [items, shuffled]),
  );

  fc.assert(
    fc.property(arrivals, fc.integer({ min: 1, max: 9 }), ([items, shuffled], pageSize) => {
      let paged = NO_BOOKS;
      for (let from = 0; from < shuffled.length; from += pageSize)
        paged = merge(paged, deliveryOf(shuffled.slice(from, from + pageSize)));
      expect(paged).toStrictEqual(booksOf(deliveryOf(items)));
      expect(merge(paged, deliveryOf(items)).sales).toBe(paged.sales);
    }),
  );
});

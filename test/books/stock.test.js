import fc from 'fast-check';
import { EMPTY_PRODUCT } from '../../app/src/domain/costing';
import { addDays } from '../../app/src/domain/dates';
import { weeksInWords } from '../../app/src/domain/forecast';
import { sum } from '../../app/src/domain/money';
import { spoolsIn } from '../../app/src/domain/stock';
import { setDeleted } from '../../app/src/store/actions/catalog';
import { connectShop } from '../../app/src/store/actions/connection';
import { deleteSale, saveManualSale, setGoodsReturned } from '../../app/src/store/actions/sales';
import {
  addStock,
  logBatch,
  logFailedPrint,
  recount,
  saveStockedItem,
  stepStock,
} from '../../app/src/store/actions/stock';
import { syncShop } from '../../app/src/store/actions/sync';
import { selectThisMonthReport } from '../../app/src/store/selectors/finances';
import {
  selectItemHistory,
  selectLowStock,
  selectPendingOrders,
  selectPrintNext,
  selectStock,
} from '../../app/src/store/selectors/stock';
import {
  CANCELLATION,
  catalogOf,
  DAY,
  entriesFor,
  NOW,
  order,
  part,
  product,
  spoolType,
  TODAY,
} from '../fakes/records';
import { openBooks } from '../fakes/services';

const using = (grams, fields) => product({ recipe: [{ spoolTypeId: 'teal', grams }], ...fields });

async function openShop(tables, plan = 'pro') {
  const app = await openBooks({ plan, books: { catalog: catalogOf({ parts: [part()], ...tables }) } });
  await app.dispatch(connectShop());
  const row = (id) => selectStock(app.getState()).get(id);
  return {
    ...app,
    row,
    level: (id) => row(id).level,
    sell: (qty, fields) =>
      app.dispatch(saveManualSale({ day: TODAY, items: [{ productId: 'fox', qty, unitPrice: 2000 }], ...fields })),
    sync(orders, entries = []) {
      app.services.syncClient.delivery = { orders, entries };
      return app.dispatch(syncShop());
    },
  };
}

test('a spool is counted down when the grams used reach its size', async () => {
  const { dispatch, sell, level } = await openShop({ products: [using(250)] });
  dispatch(addStock('teal', 3000));
  sell(1);
  expect(spoolsIn(level('teal'), 1000)).toMatchObject({ count: 3, sealed: 2, openGrams: 750 });
  sell(3);
  expect(spoolsIn(level('teal'), 1000)).toMatchObject({ count: 2, openGrams: 0 });
});

test('with 10 on hand, 2 sold, then refunded, then cancelled leave 10, however often it syncs', async () => {
  const { dispatch, sync, level } = await openShop({ products: [product({ type: 'stocked' })] });
  const sold = order({ lines: [{ qty: 2 }] });
  dispatch(addStock('fox', 10));
  await sync([sold], entriesFor(sold, { payment: 4500, refund: -400 }));
  expect(level('fox')).toBe(8);
  const cancellation = entriesFor(sold, { refund: -4100 });
  await sync([{ ...sold, status: 'cancelled' }], cancellation);
  await sync([{ ...sold, status: 'cancelled' }], cancellation);
  expect(level('fox')).toBe(10);
  dispatch(setGoodsReturned(sold.id, false));
  expect(level('fox')).toBe(8);
  dispatch(recount('fox', 7));
  expect(level('fox')).toBe(7);
});

test('a batch raises the count and uses the materials, and a stocked sale then uses none', async () => {
  const fox = using(100, { type: 'stocked', parts: [{ partId: 'magnet', qty: 2 }] });
  const { dispatch, sell, level, row } = await openShop({ products: [fox] });
  dispatch(logBatch(fox, 4));
  sell(1);
  expect(['fox', 'teal', 'magnet'].map(level)).toEqual([3, -400, -8]);
  expect(row('teal').weeklyUsage).toBe(50);
});

test('a failed print uses filament by how far it got, parts only if ticked, and costs the month', async () => {
  const fox = using(100, { parts: [{ partId: 'magnet', qty: 2 }] });
  const { dispatch, getState, level } = await openShop({ products: [fox] });
  dispatch(logFailedPrint({ product: fox, qty: 2, progress: 0.6, lostParts: false }));
  expect(['teal', 'magnet'].map(level)).toEqual([-120, 0]);
  dispatch(logFailedPrint({ product: fox, qty: 1, progress: 1, lostParts: true }));
  expect(['teal', 'magnet'].map(level)).toEqual([-220, -2]);
  expect(selectThisMonthReport(getState()).net).toBe(-(300 + 250 + 20));
});

test('history shows in usage and does not drain a spool added today, but an unshipped order does', async () => {
  const { dispatch, sync, row } = await openShop({
    products: [using(100)],
    spoolTypes: [spoolType({ createdAt: NOW })],
  });
  dispatch(addStock('teal', 1000));
  const shipped = Array.from({ length: 52 }, (_, week) =>
    order({ id: `w${week}`, at: NOW - (7 * week + 2) * DAY, shippedAt: NOW - (7 * week + 1) * DAY }),
  );
  await sync(shipped);
  expect(row('teal')).toMatchObject({ level: 1000, weeklyUsage: 100, weeksLeft: 10 });
  await sync([order()]);
  expect(row('teal').level).toBe(900);
});

test('a recount replaces all before it, and a return after it still comes back', async () => {
  const { dispatch, sync, sell, level, services } = await openShop({ products: [product({ type: 'stocked' })] });
  const shipped = order({ shippedAt: NOW - 1000 });
  const early = sell(3);
  await sync([shipped]);
  dispatch(recount('fox', 5));
  dispatch(deleteSale(early));
  expect(level('fox')).toBe(5);
  await sync([{ ...shipped, status: 'cancelled' }], entriesFor(shipped, CANCELLATION, { at: services.clock.now() }));
  expect(level('fox')).toBe(6);
});

test('steppers are not usage, and the last step down takes only what is left', async () => {
  const { dispatch, row } = await openShop();
  dispatch(recount('teal', 640));
  [1, -1, -1].forEach((direction) => dispatch(stepStock('teal', direction)));
  expect(row('teal')).toMatchObject({ level: 0, weeklyUsage: 0, weeksLeft: null });
});

test('correcting a spool’s net weight keeps its count', async () => {
  const { dispatch, level } = await openShop({ spoolTypes: [spoolType({ netGrams: 100 })] });
  dispatch(recount('teal', 280));
  dispatch(saveStockedItem('spoolTypes', { id: 'teal', netGrams: 1000 }));
  expect(level('teal')).toBe(2980);
});

test('a new seller’s usage is over the weeks observed', async () => {
  const { sell, row } = await openShop({
    products: [using(100)],
    spoolTypes: [spoolType({ createdAt: NOW - 13 * DAY })],
  });
  sell(4);
  expect(row('teal').weeklyUsage).toBe(200);
});

test('spans are in natural words', () => {
  expect([0.49, 0.5, 1.5, 1.6, 5, 9, 52].map((weeks) => weeksInWords(weeks))).toEqual([
    'a few days',
    'about a week',
    'about a week',
    'about 2 weeks',
    'about 5 weeks',
    'about 2 months',
    'about a year',
  ]);
});

test('on Free, low means a last spool under a quarter full', async () => {
  const { dispatch, getState } = await openShop({}, 'free');
  const lowAt = (grams) => dispatch(recount('teal', grams)) && selectLowStock(getState()).length;
  expect([250, 249].map(lowAt)).toEqual([0, 1]);
});

test('a deleted spool type leaves the stock list, and its product still costs the same', async () => {
  const { dispatch, getState, sell, row } = await openShop();
  sell(1);
  dispatch(setDeleted(spoolType(), true));
  sell(1);
  expect(row('teal')).toBeUndefined();
  expect(selectThisMonthReport(getState()).totals.goodsCost).toBe(1300);
});

test('pending orders claim stock by ship date, and none is short by its own claim', async () => {
  const { dispatch, getState, sync } = await openShop({ products: [using(400)] });
  dispatch(addStock('teal', 1000));
  const due = (id, days, fields) => order({ id, shipBy: NOW + days * DAY, ...fields });
  await sync([
    due('third', 3),
    due('first', -1),
    due('second', 2),
    due('unlinked', 4, { lines: [{ listingId: '7' }] }),
    due('download', 1, { lines: [{ listingId: '8', digital: true }] }),
  ]);
  expect(selectPendingOrders(getState())).toMatchObject({
    minutes: 3 * 480,
    untimed: 1,
    rows: [
      { sale: { id: 'first' }, readiness: 'ready', isOverdue: true },
      { sale: { id: 'second' }, readiness: 'ready', isOverdue: false },
      { sale: { id: 'third' }, readiness: 'short_filament', shortages: [{ item: { id: 'teal' }, amount: 200 }] },
      { sale: { id: 'unlinked' }, readiness: 'unlinked' },
    ],
  });
});

test('Print Next ranks by weeks of cover, with the batch for four weeks and what it lacks', async () => {
  const products = [{ ...EMPTY_PRODUCT, id: 'idle', createdAt: NOW, type: 'stocked' }, using(100, { type: 'stocked' })];
  const { dispatch, getState, sell } = await openShop({ products });
  sell(24, { day: addDays(TODAY, -20) });
  dispatch(recount('fox', 2));
  dispatch(recount('teal', 700));
  expect(selectPrintNext(getState())).toMatchObject([
    { item: { id: 'fox' }, weeklyUsage: 3, qty: 10, minutes: 4800, missing: [{ amount: 300 }] },
    { item: { id: 'idle' }, qty: 0 },
  ]);
});

test('sales from before a product was stocked show how fast it sells', async () => {
  const { dispatch, sell, row } = await openShop();
  sell(24);
  dispatch(saveStockedItem('products', { id: 'fox', type: 'stocked', startingCount: 5 }));
  expect(row('fox')).toMatchObject({ level: 5, weeklyUsage: 3 });
});

test('any run of sales, edits, cancellations and repeated syncs leaves stock equal to its movements', async () => {
  const step = fc.record({
    kind: fc.constantFrom('sell', 'edit', 'delete', 'order', 'cancel', 'resync', 'batch'),
    qty: fc.integer({ min: 1, max: 5 }),
    pick: fc.nat(9),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20, size: 'max' }), async (steps) => {
      const fox = product({ type: 'stocked' });
      const { dispatch, getState, sell, sync, level } = await openShop({ products: [fox] });
      const [manual, orders] = [[], []];
      let printed = 0;
      for (const { kind, qty, pick } of steps) {
        const [sale, placed] = [pick % manual.length, pick % orders.length];
        if (kind === 'batch') printed += dispatch(logBatch(fox, qty)).qty;
        if (kind === 'sell') manual.push(sell(qty));
        if (kind === 'edit' && manual[sale])
          manual[sale] = sell(qty, { id: manual[sale].id, day: addDays(TODAY, -pick * 4) });
        if (kind === 'delete' && manual[sale]) dispatch(deleteSale(manual.splice(sale, 1)[0]));
        if (kind === 'order') orders.push(order({ id: `o${orders.length}`, lines: [{ qty }] }));
        if (kind === 'cancel' && orders[placed]) orders[placed] = { ...orders[placed], status: 'cancelled' };
        if (['order', 'cancel', 'resync'].includes(kind)) await sync([...orders]);
      }
      const gone = sum(
        [...manual, ...orders].filter(({ status }) => status !== 'cancelled'),
        ({ lines }) => lines[0].qty,
      );
      expect(level('fox')).toBe(printed - gone);
      expect(sum(selectItemHistory(getState(), 'fox').events, ({ counts, amount }) => (counts ? amount : 0))).toBe(
        printed - gone,
      );
    }),
    { numRuns: 60 },
  );
});

import fc from 'fast-check';
import { booksIn } from '../../app/src/domain/backup';
import { addDays } from '../../app/src/domain/dates';
import { sum } from '../../app/src/domain/money';
import { countRecords } from '../../app/src/domain/monthly';
import { saveNow } from '../../app/src/store/actions/lifecycle';
import { saveManualSale } from '../../app/src/store/actions/sales';
import { openStore } from '../../app/src/store/openStore';
import { createBookshelf } from '../../app/src/store/persistence/bookshelf';
import { createMemoryStorage } from '../../dev/standIns/memory';
import { booksOf, catalogOf, HOUR, NOW, order, TODAY, withBaseFees } from '../fakes/records';
import { createFakeServices, openBooks } from '../fakes/services';

const sale = (day = TODAY) => saveManualSale({ day, items: [{ productId: 'fox', qty: 1, unitPrice: 2000 }] });
const reopen = (values) => openStore(createFakeServices({ storage: createMemoryStorage(new Map(values)) }));

async function savedShop(orderCount) {
  const orders = Array.from({ length: orderCount }, (_, index) =>
    order({ id: `o${index}`, at: NOW - (index + 1) * HOUR }),
  );
  const app = await openBooks({ books: { ...booksOf(withBaseFees(orders)), catalog: catalogOf() } });
  await app.dispatch(saveNow());
  return { ...app, storage: app.services.storage };
}

test('whatever is saved, in any run of changes, reads back the same and leaves nothing behind', async () => {
  const edit = fc.record({ at: fc.nat(60), removed: fc.nat(20), added: fc.array(fc.nat(9000), { maxLength: 30 }) });
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 6 }), async (edits) => {
      const storage = createMemoryStorage();
      const bookshelf = createBookshelf(storage);
      let rows = [];
      for (const { at, removed, added } of edits) {
        rows = rows.toSpliced(at, removed, ...added.map((size) => ({ text: 'é'.repeat(size) })));
        const books = { table: { rows, again: rows.slice(0, 3), numbers: added }, nothing: null };
        await bookshelf.save(books);
        expect(await createBookshelf(storage).load()).toEqual(books);
      }
      await bookshelf.save({});
      expect(storage.values.size).toBe(1);
    }),
    { numRuns: 40 },
  );
});

test('with 10,000 orders no value nears Android’s 2 MB row limit, and logging a sale writes under 100 KB', async () => {
  const { storage: first } = await savedShop(10_000);
  expect(Math.max(...[...first.values.values()].map((text) => Buffer.byteLength(text)))).toBeLessThan(500_000);

  const services = createFakeServices({ storage: first });
  const { dispatch } = await openStore(services);
  const writes = jest.spyOn(first, 'setMany');
  for (const day of [TODAY, addDays(TODAY, -200)]) {
    writes.mockClear();
    dispatch(sale(day));
    await dispatch(saveNow());
    const bytes = sum(writes.mock.calls.flat(2), ([, text]) => Buffer.byteLength(text));
    expect(bytes).toBeGreaterThan(0);
    expect(bytes).toBeLessThan(100_000);
  }
});

test.each([0, 120])(
  'a kill between any two writes leaves the old books or the new, with %p orders',
  async (orderCount) => {
    const {
      dispatch,
      services: { storage },
    } = orderCount ? await savedShop(orderCount) : await openBooks({ books: { catalog: catalogOf() } });
    const moments = [];
    // As on iOS, where each value is its own write.
    const oneByOne = (write) => async (items) => {
      for (const item of items) {
        await write([item]);
        moments.push(new Map(storage.values));
      }
    };
    Object.assign(storage, { setMany: oneByOne(storage.setMany), removeMany: oneByOne(storage.removeMany) });
    [0, -3, -40].forEach((ago) => dispatch(sale(addDays(TODAY, ago))));
    await dispatch(saveNow());

    const counts = await Promise.all(
      moments.map(async (values) => countRecords((await reopen(values)).getState().sales)),
    );
    expect([...new Set(counts)]).toEqual([orderCount, orderCount + 3]);
  },
);

test('a full disk is shown, keeps the old books whole, and is retried by itself', async () => {
  const { dispatch, getState, storage, services } = await savedShop(40);
  const timeUp = new Promise((resolve) =>
    services.clock.wait.mockImplementationOnce(() => new Promise((wake) => resolve(wake))),
  );
  const fullDisk = jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('database or disk is full'));
  dispatch(sale());
  expect(await dispatch(saveNow())).toBe(false);
  expect(getState().session.saveFailed).toBe(true);
  expect(countRecords((await reopen(storage.values)).getState().sales)).toBe(40);

  fullDisk.mockRestore();
  (await timeUp)();
  await new Promise(setImmediate);
  expect(getState().session.saveFailed).toBe(false);
  expect(booksIn((await reopen(storage.values)).getState())).toEqual(booksIn(getState()));
});

describe('books that cannot be read open no store and are not written over', () => {
  const chunkKey = (values) => [...values.keys()].findLast((key) => key !== 'books');
  test.each([
    [
      'a read that fails',
      undefined,
      (storage) => jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('Row too big to fit into CursorWindow')),
    ],
    ['a chunk that is cut short', 'damaged', ({ values }) => values.set(chunkKey(values), '[{"id":')],
    ['a chunk that lost its records', 'damaged', ({ values }) => values.set(chunkKey(values), '[]')],
    ['a missing chunk', 'damaged', ({ values }) => values.delete(chunkKey(values))],
    ['a corrupt manifest', 'damaged', ({ values }) => values.set('books', 'null')],
    ['a missing manifest', 'damaged', ({ values }) => values.delete('books')],
    ['data from a newer version', 'newer', ({ values }) => values.set('books', '{"version":99}')],
  ])('%s', async (_, reason, breakIt) => {
    const storage = createMemoryStorage(new Map((await savedShop(40)).storage.values));
    breakIt(storage);
    const before = new Map(storage.values);
    const failure = await openStore(createFakeServices({ storage })).then(
      () => ({ reason: 'opened' }),
      (error) => error,
    );
    expect(failure.reason).toBe(reason);
    expect(storage.values).toEqual(before);
    expect(Object.keys(JSON.parse(await createBookshelf(storage).salvage()))).toEqual([...before.keys()]);
  });
});

test('a read that takes 10 seconds is waited for', async () => {
  const { storage, getState } = await savedShop(40);
  const slow = {
    ...storage,
    getMany: (keys) => new Promise((resolve) => setTimeout(resolve, 10_000, storage.getMany(keys))),
    setMany: jest.fn(),
  };
  jest.useFakeTimers();
  const opening = openStore(createFakeServices({ storage: slow }));
  await jest.advanceTimersByTimeAsync(20_000);
  jest.useRealTimers();
  expect(booksIn((await opening).getState())).toEqual(booksIn(getState()));
  expect(slow.setMany).not.toHaveBeenCalled();
});

test('the app and the overnight check open the same store', async () => {
  const services = createFakeServices();
  const [first, second] = await Promise.all([openStore(services), openStore(services)]);
  expect(first).toBe(second);
});

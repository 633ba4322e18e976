import { readFileSync } from 'node:fs';
import path from 'node:path';
import { booksIn, readBackup } from '../../app/src/domain/backup';
import { FORMAT_VERSION } from '../../app/src/domain/formatVersion';
import { deleteAllData, restoreBackup, shareBackup, undoRestore } from '../../app/src/store/actions/data';
import { openStore } from '../../app/src/store/openStore';
import { selectAllReports } from '../../app/src/store/selectors/finances';
import { selectStock } from '../../app/src/store/selectors/stock';
import { freeScanUsed } from '../../app/src/store/slices/entitlement';
import { startBackend } from '../../dev/backend';
import { sampleBooks } from '../../dev/sample/books';
import { sampleShop } from '../../dev/sample/shop';
import { createMemoryStorage } from '../../dev/standIns/memory';
import { catalogOf, manualSales, NOW, TODAY } from '../fakes/records';
import { createFakeServices, fileOf, openBooks } from '../fakes/services';

let sample, text;

beforeAll(async () => {
  const shop = sampleShop({ now: NOW, orders: 300 }).data;
  const backend = await startBackend({ shop, now: () => NOW });
  sample = await sampleBooks({ backend, shop, now: NOW, plan: 'pro' }).finally(backend.close);
  const { dispatch, services } = await openBooks({ books: sample.books, plan: 'pro' });
  await dispatch(shareBackup(() => true));
  [[{ text }]] = services.files.share.mock.calls;
});

const records = ({ settings, shop, ...tables }) => ({
  ...tables,
  settings: { ...settings, lastBackupAt: 0 },
  shop: { ...shop, state: '' },
});

test('backup, Delete all data, then restore gives back the same books, and purchases stay throughout', async () => {
  const { dispatch, getState, services } = await openBooks({ books: sample.books, plan: 'pro' });
  await services.tokens.set(sample.books.shop.tokenRef, sample.tokens);
  dispatch(freeScanUsed());
  await dispatch(deleteAllData());
  expect([getState().sales, getState().catalog.products, services.tokens.values.size]).toEqual([{}, [], 0]);

  await dispatch(restoreBackup(await readBackup(fileOf(text))));
  const reopened = (await openStore({ ...services })).getState();
  expect(records(booksIn(reopened))).toEqual(records(sample.books));
  expect([reopened.entitlement, reopened.shop.state]).toEqual([
    { pro: 'lifetime', unlimitedScans: false, scansUsed: 1 },
    'disconnected',
  ]);
});

test('a backup holds no token and no purchase, and cannot grant one', async () => {
  expect(text).not.toContain(sample.tokens.refreshToken);
  expect(text).not.toContain('lifetime');
  const { dispatch, getState } = await openBooks();
  await dispatch(
    restoreBackup(await readBackup(fileOf(text.replace('"books":{', '"books":{"entitlement":{"pro":"lifetime"},')))),
  );
  expect(getState().entitlement.pro).toBe('none');
});

test('each restore can be undone, even after a restart', async () => {
  const { dispatch, getState, services } = await openBooks({
    books: { catalog: catalogOf(), sales: manualSales([{ day: TODAY }]) },
  });
  const before = booksIn(getState());
  await dispatch(restoreBackup(await readBackup(fileOf(text))));
  await dispatch(restoreBackup(await readBackup(fileOf(text))));
  const restarted = await openStore({ ...services });
  await restarted.dispatch(undoRestore());
  await restarted.dispatch(undoRestore());
  expect([booksIn(restarted.getState()), restarted.getState().beforeRestore]).toEqual([before, null]);
});

test('a backup that was only re-saved restores', async () => {
  const resaved = `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}\r\n`;
  expect(await readBackup(fileOf(resaved))).toEqual(await readBackup(fileOf(text)));
});

test.each([
  ['cut_short', () => fileOf(text.slice(0, -20))],
  ['not_ours', () => fileOf('Date,Revenue\n')],
  ['not_ours', () => fileOf('{"sales":[]}')],
  ['not_ours', () => fileOf('null')],
  ['not_ours', () => fileOf('')],
  ['newer', () => fileOf(text.replace(/"version":\d+/, '"version":99'))],
  ['too_large', () => ({ size: 201e6 })],
  ['damaged', () => fileOf(text.replace(/"unitPrice":\d+/, '"unitPrice":"20"'))],
  ['damaged', () => fileOf(text.replace(/"productId":"[^"]+","unit"/, '"productId":"gone","unit"'))],
  ['damaged', () => fileOf(text.replace('"netGrams":1000', '"netGrams":0'))],
  ['damaged', () => fileOf(text.replace('"id":"spool-0"', '"id":"gone"'))],
  ['damaged', () => fileOf(text.replace('{"productId":"product-3","qty":1}', '{"productId":"product-9","qty":1}'))],
])('a file is refused as %s', (reason, file) => expect(readBackup(file())).rejects.toMatchObject({ reason }));

describe.each(Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1))('what version %i saved', (version) => {
  const fixture = (name) => readFileSync(path.join(__dirname, `../fixtures/version-${version}`, name), 'utf8');
  const figuresOf = (state) => ({
    netByMonth: Object.fromEntries(selectAllReports(state).map(({ month, net }) => [month, net])),
    stock: Object.fromEntries([...selectStock(state)].map(([id, { level }]) => [id, level])),
  });

  test('opens whole from storage', async () => {
    const storage = createMemoryStorage(new Map(Object.entries(JSON.parse(fixture('storage.json')))));
    expect(figuresOf((await openStore(createFakeServices({ storage }))).getState())).toEqual(
      JSON.parse(fixture('figures.json')),
    );
  });

  test('opens whole from a backup', async () => {
    const { dispatch, getState } = await openBooks();
    await dispatch(restoreBackup(await readBackup(fileOf(fixture('backup.json')))));
    expect(figuresOf(getState())).toEqual(JSON.parse(fixture('figures.json')));
  });
});

import { countRecords } from '../../app/src/domain/monthly';
import { SyncFailure } from '../../app/src/services/syncClient';
import { connectShop, disconnectShop, switchShop } from '../../app/src/store/actions/connection';
import { appLaunched, saveNow } from '../../app/src/store/actions/lifecycle';
import { adoptPayoutCurrency, syncShop } from '../../app/src/store/actions/sync';
import { openStore } from '../../app/src/store/openStore';
import {
  BASE_LEDGER,
  catalogOf,
  entriesFor,
  HOUR,
  manualSales,
  NOW,
  order,
  TODAY,
  withBaseFees,
} from '../fakes/records';
import { openBooks } from '../fakes/services';

async function connected(books) {
  const app = await openBooks({ books, delivery: withBaseFees([order()]) });
  await app.dispatch(connectShop());
  app.services.syncClient.delivery = withBaseFees([order({ id: '2' })]);
  return { ...app, client: app.services.syncClient, saleCount: () => countRecords(app.getState().sales) };
}

test('tokens are kept in secure storage only', async () => {
  const { dispatch, services } = await connected();
  await dispatch(saveNow());
  expect([...services.tokens.values.values()]).toMatchObject([
    { accessToken: 'first-access', refreshToken: 'first-refresh' },
  ]);
  expect([...services.storage.values.values()].join()).not.toMatch(/first-(access|refresh)/);
});

test('a 401 refreshes the token once, with no banner', async () => {
  const { dispatch, getState, client, saleCount } = await connected();
  client.fetchPage.mockRejectedValueOnce(new SyncFailure('unauthorized'));
  await dispatch(syncShop());
  expect(client.refresh.mock.calls).toEqual([['first-refresh']]);
  expect(client.fetchPage).toHaveBeenLastCalledWith(expect.objectContaining({ accessToken: 'next-access' }));
  expect([getState().shop.state, saleCount()]).toEqual(['connected', 2]);
});

test('a token past its hour is refreshed without spending a call on it', async () => {
  const { dispatch, client, services } = await connected();
  services.clock.set(NOW + 2 * HOUR);
  await dispatch(syncShop());
  expect(client.fetchPage.mock.calls.map(([{ accessToken }]) => accessToken)).toEqual(['first-access', 'next-access']);
});

test.each([
  ['the refresh is refused', (client) => (client.failure = 401)],
  ['the 401 comes again', (client) => client.fetchPage.mockRejectedValue(new SyncFailure('unauthorized'))],
])('the connection expires when %s', async (_, refuse) => {
  const { dispatch, getState, client, saleCount } = await connected();
  refuse(client);
  await dispatch(syncShop());
  expect([getState().shop.state, saleCount(), client.refresh.mock.calls.length]).toEqual(['expired', 1, 1]);
});

test('a refresh that cannot get through keeps the connection', async () => {
  const { dispatch, getState, client } = await connected();
  client.fetchPage.mockRejectedValueOnce(new SyncFailure('unauthorized'));
  client.failure = 'timeout';
  await dispatch(syncShop());
  expect([getState().shop.state, getState().session.shopProblem.reason]).toEqual(['connected', 'offline']);
});

test.each([
  [undefined, [1000, 2000, 4000]],
  [7, [7000, 7000, 7000]],
  [86_400, []],
])('a 429 with Retry-After %p backs off by %j and changes nothing', async (retryAfter, waits) => {
  const { dispatch, getState, client, services } = await connected();
  const { sales, shop } = getState();
  Object.assign(client, { failure: 429, retryAfter });
  await dispatch(syncShop());
  expect(services.clock.wait.mock.calls.map(([milliseconds]) => milliseconds)).toEqual(waits);
  expect(getState().sales).toBe(sales);
  expect(getState().shop).toBe(shop);
});

test('a sync that timed out runs again at the next launch', async () => {
  const { dispatch, client, services } = await connected();
  client.failure = 'timeout';
  await dispatch(syncShop());
  client.failure = null;
  const relaunched = await openStore({ ...services });
  await relaunched.dispatch(appLaunched());
  expect(countRecords(relaunched.getState().sales)).toBe(2);
});

test('another shop is never mixed in: it waits for a yes, then replaces the first one’s orders', async () => {
  const { dispatch, getState, client } = await connected({
    catalog: catalogOf(),
    sales: manualSales([{ day: TODAY }]),
  });
  const idsIn = () => getState().sales['2027-01'].map(({ id }) => id);
  await dispatch(disconnectShop());
  client.shop = { id: '42', name: 'OtherPrints' };
  await dispatch(connectShop());
  expect([getState().session.shopProblem.reason, getState().shop.state, idsIn()]).toEqual([
    'other_shop',
    'disconnected',
    ['1', 'manual-0'],
  ]);
  await dispatch(switchShop());
  expect([getState().shop.name, idsIn()]).toEqual(['OtherPrints', ['2', 'manual-0']]);
});

describe('a shop that pays out in another currency', () => {
  const inEuros = order({ currency: 'EUR' });
  const delivery = { orders: [inEuros], entries: entriesFor(inEuros, BASE_LEDGER, { currency: 'EUR' }) };

  test('sets the currency of empty books', async () => {
    const { dispatch, getState } = await openBooks({ delivery });
    await dispatch(connectShop());
    expect([getState().settings.currency, countRecords(getState().sales)]).toEqual(['EUR', 1]);
  });

  test('asks before relabeling what the seller typed', async () => {
    const { dispatch, getState } = await openBooks({ delivery, books: { catalog: catalogOf() } });
    await dispatch(connectShop());
    expect([getState().session.shopProblem, getState().settings.currency, getState().sales]).toEqual([
      { reason: 'other_currency', currency: 'EUR' },
      'USD',
      {},
    ]);
    dispatch(adoptPayoutCurrency('EUR'));
    await dispatch(syncShop());
    expect([countRecords(getState().sales), getState().catalog.products[0].listPrice]).toEqual([1, 2000]);
  });
});

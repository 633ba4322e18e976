// The real store, client and relay against the stand-in Etsy.
import { createRelayClient } from '../../app/platform/relayClient';
import { allRecords, countRecords, findRecord } from '../../app/src/domain/monthly';
import { receiptOf } from '../../app/src/domain/receipt';
import { SyncFailure } from '../../app/src/services/syncClient';
import { connectShop, disconnectShop } from '../../app/src/store/actions/connection';
import { deleteAllData } from '../../app/src/store/actions/data';
import { syncShop } from '../../app/src/store/actions/sync';
import { openStore } from '../../app/src/store/openStore';
import { listenOnLoopback, startBackend, stop, urlOf } from '../../dev/backend';
import { Refusal } from '../../dev/etsy/Refusal';
import { createShopBuilder } from '../../dev/etsy/shopBuilder';
import { openNodeApp } from '../../dev/nodeApp';
import { sampleShop } from '../../dev/sample/shop';
import { DAY, HOUR, NOW } from '../fakes/records';
import { createFakeClock } from '../fakes/services';

const shopBooks = (store) => ({ sales: store.getState().sales, ledger: store.getState().ledger });

describe('a first sync of a free seller’s 14 months', () => {
  const shop = sampleShop({ now: NOW, orders: 320 }).data;
  let backend, clean, pageCount;

  /** `before(number)` runs ahead of each page. */
  async function open(before = () => {}) {
    const app = await openNodeApp({ backend, shop, plan: 'free', clock: createFakeClock() });
    const { fetchPage } = app.services.syncClient;
    let number = 0;
    app.services.syncClient.fetchPage = async (request) => {
      await before((number += 1), app);
      return fetchPage(request);
    };
    return app;
  }

  beforeAll(async () => {
    backend = await startBackend({ shop, now: () => NOW });
    const { store, connect } = await open((number) => (pageCount = number));
    await connect();
    clean = shopBooks(store);
  });
  afterEach(() => backend.etsy.failWith(null));
  afterAll(() => backend.close());

  test('a clean run takes several pages, and brings every order and entry', () => {
    expect(pageCount).toBeGreaterThan(2);
    expect(countRecords(clean.sales)).toBe(shop.receipts.length);
    expect(allRecords(clean.sales).flatMap(({ entries }) => entries).length + countRecords(clean.ledger)).toBe(
      shop.ledgerEntries.length,
    );
  });

  test('cut at every page, with the app restarted each time, it resumes and never shows half an order’s fees', async () => {
    const app = await open((number) => number % 2 === 0 && Promise.reject(new SyncFailure('offline')));
    let { store } = app;
    await store.dispatch(connectShop());
    let restarts = 0;
    for (; !store.getState().shop.since; restarts += 1) {
      for (const sale of allRecords(store.getState().sales))
        expect(receiptOf(sale).fees).toEqual(receiptOf(findRecord(clean.sales, sale.id)).fees);
      store = await openStore({ ...app.services });
      await store.dispatch(syncShop());
    }
    expect(restarts).toBe(pageCount - 1);
    expect(shopBooks(store)).toEqual(clean);
  });

  test('asked for again while it runs, it runs once', async () => {
    let pages = 0;
    const { store, connect } = await open((number, app) => {
      pages = number;
      app.store.dispatch(syncShop());
    });
    await connect();
    expect([pages, shopBooks(store)]).toEqual([pageCount, clean]);
  });

  test('tokens that expire in the middle are refreshed', async () => {
    const { store, connect } = await open((number) => number % 2 === 0 && backend.etsy.expireAccessTokens());
    await connect();
    expect(shopBooks(store)).toEqual(clean);
  });

  test.each(['daily_quota', 'server_error', 'malformed'])('after %s in the middle, it ends the same', async (fault) => {
    const { store, services } = await open((number) => number === 2 && backend.etsy.failWith(fault));
    await store.dispatch(connectShop());
    expect(store.getState().session.shopProblem.reason).toBe('busy');
    backend.etsy.failWith(null);

    await store.dispatch(syncShop());
    expect(Boolean(store.getState().shop.since)).toBe(fault !== 'daily_quota');
    services.clock.set(NOW + 2 * HOUR);
    await store.dispatch(syncShop());
    expect(shopBooks(store)).toEqual(clean);
  });

  test('Disconnect stops it and removes the tokens, and connecting again finishes it', async () => {
    let disconnecting;
    const { store, services, connect } = await open((number, app) => {
      if (number === 2) disconnecting = app.store.dispatch(disconnectShop());
    });
    await store.dispatch(connectShop());
    await disconnecting;
    expect([store.getState().shop.state, store.getState().shop.since, services.tokens.values.size]).toEqual([
      'disconnected',
      null,
      0,
    ]);
    await connect();
    expect(shopBooks(store)).toEqual(clean);
  });

  test('Delete all during a token refresh leaves nothing, on disk or in secure storage', async () => {
    const { store, services } = await open((number) => number === 3 && backend.etsy.expireAccessTokens());
    const { refresh } = services.syncClient;
    let deleting;
    services.syncClient.refresh = (token) => {
      deleting = store.dispatch(deleteAllData());
      return refresh(token);
    };
    await store.dispatch(connectShop());
    await deleting;
    expect((await openStore({ ...services })).getState()).toMatchObject({
      fetched: { orders: [], entries: [] },
      shop: { id: null },
    });
    expect([shopBooks(store), services.tokens.values.size, services.storage.values.size]).toEqual([
      { sales: {}, ledger: {} },
      0,
      1,
    ]);
  });
});

describe('a later sync', () => {
  let builder, backend, old, open, clock;
  const lines = [{ listingId: 900, title: 'Desk Fox', price: 2000 }];

  beforeEach(async () => {
    builder = createShopBuilder();
    old = builder.order({ at: NOW - 90 * DAY, lines, shipping: 500 });
    builder.ship(old, { at: NOW - 89 * DAY, label: 460 });
    open = builder.order({ at: NOW - 60 * DAY, lines, shipping: 500 });
    for (let hour = 1; hour <= 250; hour += 1)
      builder.ship(builder.order({ at: NOW - DAY - hour * HOUR, lines }), { at: NOW - hour * HOUR });
    clock = createFakeClock();
    backend = await startBackend({ shop: builder.data, now: clock.now });
  });
  afterEach(() => backend.close());

  async function synced() {
    const { store, connect } = await openNodeApp({ backend, shop: builder.data, clock });
    await connect();
    return store;
  }

  test('catches a refund and a moved ship date that Etsy does not mark as changes', async () => {
    const store = await synced();
    builder.refund(old, { at: NOW + HOUR });
    builder.moveShipDate(open, NOW + 7 * DAY);
    clock.set(NOW + 2 * HOUR);
    await store.dispatch(syncShop());
    const saleFor = ({ receipt_id: id }) => findRecord(store.getState().sales, String(id));
    expect([saleFor(old).status, receiptOf(saleFor(old)).net, saleFor(open).shipBy]).toEqual([
      'cancelled',
      -480,
      '2027-01-15',
    ]);
    expect(shopBooks(store)).toEqual(shopBooks(await synced()));
  });

  test('leaves an order paid seconds ago, with its payment and fees, to the next one', async () => {
    const store = await synced();
    builder.order({ at: NOW + HOUR - 15_000, lines: [{ ...lines[0], listingId: 901 }] });
    clock.set(NOW + HOUR);
    await store.dispatch(syncShop());
    expect(allRecords(store.getState().ledger).filter(({ kind }) => kind !== 'relisting_fee')).toEqual([]);
    clock.set(NOW + 2 * HOUR);
    await store.dispatch(syncShop());
    expect(shopBooks(store)).toEqual(shopBooks(await synced()));
  });

  test('ends with the same figures when the refunded order answers 404', async () => {
    const store = await synced();
    builder.refund(old, { at: NOW + HOUR });
    clock.set(NOW + 2 * HOUR);
    const expected = allRecords(shopBooks(await synced()).sales).map(receiptOf);
    let refusals = 0;
    backend.etsy.rewriteReplies((body, request) => {
      if (!request.path.endsWith(`/receipts/${old.receipt_id}`)) return body;
      refusals += 1;
      throw new Refusal(404, 'Not found');
    });
    await store.dispatch(syncShop());
    expect([refusals, store.getState().session.shopProblem]).toEqual([1, null]);
    expect(allRecords(store.getState().sales).map(receiptOf)).toEqual(expected);
  });
});

describe('the relay client', () => {
  test.each([
    ['a page that is not one', 'malformed', (res) => res.end('{"success":true,"data":{"orders":[{"id":7}]}}')],
    ['a hotel’s login page', 'malformed', (res) => res.end('<html>')],
    ['no answer in time', 'offline', () => {}],
    ['a dropped connection', 'offline', (res) => res.destroy()],
  ])('reports %s as %s', async (_, reason, answer) => {
    const server = (await listenOnLoopback(0)).on('request', (_req, res) => answer(res));
    const client = createRelayClient({ relayUrl: urlOf(server), timeout: reason === 'offline' ? 200 : undefined });
    await expect(client.fetchPage({ accessToken: 'a', shopId: '1' }).finally(() => stop(server))).rejects.toMatchObject(
      { reason },
    );
  });

  test.each([
    ['forged', { state: 'ours', answer: 'state=theirs&code=1' }],
    ['forged', { answer: 'code=1' }],
    ['denied', { state: 'ours', answer: 'state=ours&error=access_denied' }],
  ])('refuses a %s sign-in before asking for tokens', async (reason, { state, answer }) => {
    const consent = { ask: async () => ({ state, answer: new URLSearchParams(answer) }) };
    await expect(createRelayClient({ relayUrl: '', consent }).signIn()).rejects.toMatchObject({ reason });
  });
});

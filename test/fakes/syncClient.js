import { SyncFailure } from '../../app/src/services/syncClient';

const FAILURES = { 401: 'unauthorized', timeout: 'offline', 429: 'busy' };

/** A syncClient that returns its `delivery` as one page. Set `failure` to 401, 'timeout' or 429. */
export function createFakeSyncClient(clock, delivery = { orders: [], entries: [] }) {
  const answering = (answer) =>
    jest.fn(async () => {
      if (client.failure) throw new SyncFailure(FAILURES[client.failure], { retryAfter: client.retryAfter });
      return answer();
    });

  const client = {
    delivery,
    failure: null,
    shop: { id: '41', name: 'TestPrints' },
    isConfigured: true,
    isReturning: () => false,
    signIn: answering(() => ({
      tokens: { accessToken: 'first-access', refreshToken: 'first-refresh' },
      shop: client.shop,
    })),
    refresh: answering(() => ({ accessToken: 'next-access', refreshToken: 'next-refresh' })),
    fetchPage: answering(() => {
      const total = client.delivery.orders.length;
      return {
        ...client.delivery,
        cursor: null,
        startedAt: clock.now(),
        completeFrom: null,
        progress: { done: total, total },
      };
    }),
  };
  return client;
}

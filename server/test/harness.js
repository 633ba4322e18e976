// For the relay's tests: the real relay on loopback, in front of the stand-in Etsy.
const { afterEach } = require('@jest/globals');

const { startBackend } = require('../../dev/backend');
const { createShopBuilder } = require('../../dev/etsy/shopBuilder');

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const NOW = Date.UTC(2027, 0, 8, 18);
const APP_ORIGIN = 'http://localhost:8081';
const VASE = { listingId: 1_200_000_001, title: 'Spiral vase', price: 2000 };

const running = [];
afterEach(() => Promise.all(running.splice(0).map((backend) => backend.close())));

const sell = (builder, at, details) => builder.order({ at, lines: [VASE], shipping: 500, ...details });

/** Fourteen months of orders with eight entries each, four times as dense in December, the last week's still open. */
function busyShop(orderCount) {
  const builder = createShopBuilder();
  const days = Array.from({ length: 420 }, (_, index) => NOW - HOUR - (420 - index) * DAY);
  const slots = days.flatMap((day) => (new Date(day).getUTCMonth() === 11 ? [day, day, day, day] : [day]));

  for (let index = 0; index < orderCount; index += 1) {
    const at = slots[Math.floor((index * slots.length) / orderCount)] + ((index * 7919) % 86_400) * SECOND;
    const receipt = sell(builder, at, { lines: [{ ...VASE, qty: 2 }], tax: 360 });
    if (at < NOW - 7 * DAY) builder.ship(receipt, { at: at + 3 * DAY, label: 460 });
    if (at < NOW - 10 * DAY && index % 40 === 0) builder.refund(receipt, { at: at + 9 * DAY });
  }
  return builder;
}

const byId = (pages, table) => new Map(pages.flatMap((page) => page[table]).map((row) => [row.id, row]));

async function startRelay({ builder = createShopBuilder(), ...options } = {}) {
  const clock = { now: NOW };
  const logs = [];
  const backend = await startBackend({
    shop: builder.data,
    now: () => clock.now,
    appOrigin: APP_ORIGIN,
    log: (line) => logs.push(line),
    ...options,
  });
  running.push(backend);
  const { etsy, relayUrl } = backend;

  async function request(path, init) {
    const response = await fetch(relayUrl + path, { redirect: 'manual', ...init });
    const body = await response.json().catch(() => null);
    return { status: response.status, headers: response.headers, ...body };
  }

  const post = (path, body) =>
    request(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });

  function page({ accessToken = etsy.issueTokens().accessToken, ...fields } = {}) {
    const query = new URLSearchParams({ shop: builder.data.shop.shop_id, ...fields });
    return request(`/sync?${query}`, { headers: { Authorization: `Bearer ${accessToken}`, Origin: APP_ORIGIN } });
  }

  /** Follows the cursors to the end. `afterPage` gets the pages so far. */
  async function sync({ afterPage, ...fields } = {}) {
    const pages = [];
    const callsAtStart = etsy.calls;
    do {
      const callsBefore = etsy.calls;
      const reply = await page({ ...fields, cursor: pages.at(-1)?.cursor ?? '' });
      if (!reply.success) throw new Error(reply.message);
      pages.push({ ...reply.data, calls: etsy.calls - callsBefore });
      afterPage?.(pages);
    } while (pages.at(-1).cursor);

    const { startedAt } = pages[0];
    const calls = etsy.calls - callsAtStart;
    return { pages, startedAt, calls, orders: byId(pages, 'orders'), entries: byId(pages, 'entries') };
  }

  return { ...backend, builder, clock, logs, request, post, page, sync };
}

const idOf = (receipt) => String(receipt.receipt_id);

module.exports = { APP_ORIGIN, DAY, HOUR, MINUTE, NOW, SECOND, VASE, busyShop, idOf, sell, startRelay };

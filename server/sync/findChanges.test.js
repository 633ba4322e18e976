const { Refusal } = require('../../dev/etsy/Refusal');
const { DAY, HOUR, MINUTE, NOW, VASE, busyShop, idOf, sell, startRelay } = require('../test/harness');

/** A busy shop that last synced at NOW, an hour ago. */
async function startBusyRelay() {
  const relay = await startRelay({ builder: busyShop(3000) });
  relay.clock.now += HOUR;
  return { ...relay, justNow: relay.clock.now - MINUTE, catchUp: (fields) => relay.sync({ since: NOW, ...fields }) };
}

function unmarked(receipt, change) {
  const { updated_timestamp } = receipt;
  change();
  Object.assign(receipt, { updated_timestamp });
}

test('a sync with nothing new costs 4 calls at most, also right after one that brought something', async () => {
  const { builder, catchUp, justNow } = await startBusyRelay();
  const quiet = await catchUp();
  expect(quiet.calls).toBeLessThanOrEqual(4);
  expect(quiet.pages).toMatchObject([{ entries: [], completeFrom: null }]);

  const receipt = sell(builder, justNow);
  builder.refund(builder.data.receipts[1], { at: justNow });
  const { orders, startedAt } = await catchUp();
  expect(orders.has(idOf(receipt))).toBe(true);
  expect((await catchUp({ since: startedAt })).calls).toBeLessThanOrEqual(4);
});

test('brings an order that Etsy shows only after the sync that it predates', async () => {
  const { builder, catchUp } = await startBusyRelay();
  const receipt = sell(builder, NOW - MINUTE);
  const { orders, entries } = await catchUp();
  expect(orders.has(idOf(receipt))).toBe(true);
  expect(entries.size).toBe(5);
});

test('finds an old order through its refund, unless it is older than the books', async () => {
  const { builder, catchUp, justNow } = await startBusyRelay();
  const receipt = builder.data.receipts[1];
  builder.refund(receipt, { at: justNow });

  const { orders, entries } = await catchUp();
  expect(orders.get(idOf(receipt)).status).toBe('cancelled');
  const traced = [...entries.values()].filter((entry) => entry.type.startsWith('REFUND'));
  expect(traced.map((entry) => entry.receiptId)).toEqual([idOf(receipt), idOf(receipt)]);
  expect((await catchUp({ from: NOW - 100 * DAY })).orders.has(idOf(receipt))).toBe(false);
});

test('finds an order that was paid long after it was placed', async () => {
  const { builder, catchUp, justNow } = await startBusyRelay();
  const receipt = sell(builder, NOW - 90 * DAY, { lines: [{ ...VASE, digital: true }], paid: false });
  unmarked(receipt, () => builder.pay(receipt, { at: justNow }));
  expect((await catchUp()).orders.get(idOf(receipt))).toMatchObject({ at: NOW - 90 * DAY, paidAt: justNow });
});

test('finds changes that leave no mark on the receipt or in the ledger', async () => {
  const { builder, catchUp, justNow } = await startBusyRelay();
  const [moved, cancelled, shipped] = [90, 90, 10].map((days) => sell(builder, NOW - days * DAY));
  builder.moveShipDate(moved, NOW + 9 * DAY);
  unmarked(shipped, () => builder.ship(shipped, { at: justNow }));
  cancelled.status = 'Canceled';

  const { orders } = await catchUp();
  expect(orders.get(idOf(moved)).shipBy).toBe(NOW + 9 * DAY);
  expect(orders.get(idOf(shipped))).toMatchObject({ status: 'shipped', shippedAt: justNow });

  builder.charge('prolist', { at: justNow, amount: -54 });
  expect((await catchUp()).orders.get(idOf(cancelled)).status).toBe('cancelled');
});

test('carries on past an order that answers 404', async () => {
  const { builder, catchUp, etsy, justNow } = await startBusyRelay();
  const [, gone, other] = builder.data.receipts;
  for (const receipt of [gone, other]) builder.refund(receipt, { at: justNow });
  etsy.rewriteReplies((body, { path }) => {
    if (path.endsWith(idOf(gone))) throw new Refusal(404, 'Receipt not found');
    return body;
  });

  const { orders, entries } = await catchUp();
  expect([orders.has(idOf(gone)), orders.has(idOf(other))]).toEqual([false, true]);
  expect([...entries.values()].filter((entry) => entry.kind === 'refund')).toHaveLength(2);
});

test('spreads many refunds, shipments and open orders over short pages', async () => {
  const { builder, clock, sync } = await startRelay();
  const receipts = Array.from({ length: 3000 }, (_, index) => sell(builder, NOW - DAY - index * MINUTE));
  receipts.slice(0, 80).forEach((receipt) => builder.refund(receipt, { at: NOW + MINUTE }));
  receipts.slice(80, 330).forEach((receipt) => builder.ship(receipt, { at: NOW + HOUR }));
  receipts.slice(330).forEach((receipt) => builder.moveShipDate(receipt, NOW + 30 * DAY));
  clock.now += DAY;

  const { orders, pages } = await sync({ since: NOW });
  const count = (matches) => [...orders.values()].filter(matches).length;
  expect(count((order) => order.status === 'cancelled')).toBe(80);
  expect(count((order) => order.status === 'shipped')).toBe(250);
  expect(count((order) => order.shipBy === NOW + 30 * DAY)).toBe(2670);
  expect(Math.max(...pages.map((page) => page.calls))).toBeLessThanOrEqual(50);
});

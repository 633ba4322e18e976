const fc = require('fast-check');

const { createShopBuilder } = require('../../dev/etsy/shopBuilder');
const { DAY, HOUR, MINUTE, NOW, SECOND, busyShop, idOf, sell, startRelay } = require('../test/harness');

// Ten seconds at Etsy's five calls a second.
const MOST_PAGE_CALLS = 50;

const entryId = (row) => String(row.entry_id);
const idsIn = (pages, table) => new Set(pages.flatMap((page) => page[table]).map((row) => row.id));

function rowsWrittenBy(builder, write) {
  const before = builder.data.ledgerEntries.length;
  const receipt = write();
  return { receipt, rows: builder.data.ledgerEntries.slice(before) };
}

test('a first sync reaches back 14 months, newest first, and leaves out unpaid orders', async () => {
  const { builder, sync } = await startRelay();
  const start = Date.UTC(2025, 10, 8, 18);
  const wanted = [NOW - HOUR, NOW - DAY, NOW - 100 * DAY, start].map((at) => sell(builder, at));
  sell(builder, start - SECOND);
  sell(builder, NOW - DAY, { paid: false });

  const { orders, pages } = await sync();
  expect([...orders.keys()]).toEqual(wanted.map(idOf));
  expect(pages[0].progress).toEqual({ done: 2, total: 4 });
  expect(pages.at(-1)).toMatchObject({ completeFrom: start, startedAt: NOW, progress: { done: 4, total: 4 } });
});

test('tells apart 350 equal orders that were paid in one second', async () => {
  const { builder, sync } = await startRelay();
  const sales = Array.from({ length: 350 }, () => rowsWrittenBy(builder, () => sell(builder, NOW - DAY)));

  const { orders, entries } = await sync({ from: NOW - 2 * DAY });
  expect(orders.size).toBe(350);
  for (const { receipt, rows } of sales) {
    const traced = rows.filter((row) => row.ledger_type.startsWith('PAYMENT'));
    expect(traced.map((row) => entries.get(entryId(row)).receiptId)).toEqual([idOf(receipt), idOf(receipt)]);
  }
});

test('an order paid as the sync starts waits for the next one, which brings it whole', async () => {
  const { builder, clock, sync } = await startRelay();
  const { receipt, rows } = rowsWrittenBy(builder, () => sell(builder, NOW - SECOND));
  rows.at(-1).created_timestamp += 2;

  const first = await sync();
  expect([first.orders.size, first.entries.size]).toEqual([0, 0]);

  clock.now += MINUTE;
  const next = await sync({ since: first.startedAt });
  expect([...next.orders.keys()]).toEqual([idOf(receipt)]);
  expect(next.entries.size).toBe(rows.length);
});

test('fees posted across the edge of a slice arrive on one page', async () => {
  const { builder, page, sync } = await startRelay();
  const edge = (await page()).data.completeFrom;
  const { rows } = rowsWrittenBy(builder, () => sell(builder, edge));
  rows[0].created_timestamp -= 1;

  const { pages } = await sync();
  expect(pages.find(({ orders }) => orders.length > 0).entries).toHaveLength(rows.length);
});

test('a row posted between two calls for one slice hides no other', async () => {
  const { builder, etsy, sync } = await startRelay();
  for (let hours = 1; hours <= 50; hours += 1) sell(builder, NOW - hours * HOUR);
  etsy.rewriteReplies((body) => {
    builder.charge('prolist', { at: NOW, amount: -54 });
    etsy.rewriteReplies(null);
    return body;
  });
  expect((await sync()).entries.size).toBe(builder.data.ledgerEntries.length);
});

test.each([3000, 30_000])('a first sync of %i orders is whole, at 30 calls per 100 at most', async (orderCount) => {
  const { builder, etsy, sync } = await startRelay({ builder: busyShop(orderCount) });
  const { orders, entries, calls, pages } = await sync({ accessToken: etsy.issueTokens().accessToken });

  expect(orders.size).toBe(orderCount);
  expect(entries.size).toBe(builder.data.ledgerEntries.length);
  expect(calls).toBeLessThanOrEqual(orderCount * 0.3);
  expect(Math.max(...pages.map((page) => page.calls))).toBeLessThanOrEqual(MOST_PAGE_CALLS);
  expect((await sync({ since: NOW })).calls).toBeLessThanOrEqual(4);
});

test('paging delivers everything while the shop changes, and every page keeps its promises', async () => {
  const from = NOW - 70 * DAY;
  const rush = fc.record({
    startedAgo: fc.integer({ min: 2 * HOUR, max: 70 * DAY }),
    size: fc.constantFrom(1, 3, 40, 130),
    gap: fc.constantFrom(0, SECOND, 20 * SECOND),
    paidAfter: fc.constantFrom(0, 2 * MINUTE, 35 * DAY),
  });
  const change = fc.record({
    action: fc.constantFrom('sell', 'pay', 'ship', 'refund', 'cancel'),
    pick: fc.nat(),
    after: fc.constantFrom(SECOND, HOUR, 20 * DAY),
  });

  async function check(rushes, changes) {
    const { builder, clock, sync } = await startRelay({ builder: createShopBuilder({ feeTaxRate: 0.19 }) });
    const { receipts, ledgerEntries } = builder.data;
    const feesByOrder = new Map();
    const pay = (receipt, at) =>
      feesByOrder.set(idOf(receipt), rowsWrittenBy(builder, () => builder.pay(receipt, { at })).rows);

    for (const { startedAgo, size, gap, paidAfter } of rushes) {
      for (let index = 0; index < size; index += 1) {
        const at = NOW - startedAgo + index * gap;
        const receipt = sell(builder, at, { paid: false });
        if (at + paidAfter < NOW - MINUTE) pay(receipt, at + paidAfter);
      }
    }
    const atStart = { receipts: receipts.filter((receipt) => receipt.is_paid), rows: [...ledgerEntries] };

    const pending = [...changes];
    function changeShop() {
      if (pending.length === 0) return;
      const { action, pick, after } = pending.pop();
      clock.now += after;
      const at = clock.now;
      const receipt = action === 'sell' ? sell(builder, at, { paid: false }) : receipts[pick % receipts.length];
      if (!receipt.is_paid) pay(receipt, at);
      else if (action === 'ship') builder.ship(receipt, { at, label: 460 });
      else builder.refund(receipt, { at, amount: action === 'cancel' ? undefined : 300 });
    }

    const received = [];
    function afterPage(pages) {
      const { orders, completeFrom, calls } = pages.at(-1);
      expect(calls).toBeLessThanOrEqual(MOST_PAGE_CALLS);
      received.push(pages.at(-1));
      const [orderIds, entryIds] = [idsIn(received, 'orders'), idsIn(received, 'entries')];
      const isPromised = (row) => completeFrom !== null && row.created_timestamp * 1000 >= completeFrom;

      const dueRows = [...orders.flatMap((order) => feesByOrder.get(order.id)), ...atStart.rows.filter(isPromised)];
      expect(dueRows.filter((row) => !entryIds.has(entryId(row)))).toEqual([]);
      expect(atStart.receipts.filter((receipt) => isPromised(receipt) && !orderIds.has(idOf(receipt)))).toEqual([]);
      changeShop();
    }

    let { startedAt } = await sync({ from, afterPage });
    while (pending.length > 0) ({ startedAt } = await sync({ from, since: startedAt, afterPage }));
    clock.now += MINUTE;
    await sync({ from, since: startedAt, afterPage });

    const clean = await sync({ from });
    expect([clean.orders.size, clean.entries.size]).toEqual([feesByOrder.size, ledgerEntries.length]);
    for (const table of ['orders', 'entries']) {
      const latest = new Map(received.flatMap((page) => page[table]).map((row) => [row.id, JSON.stringify(row)]));
      expect([...clean[table].values()].filter((row) => latest.get(row.id) !== JSON.stringify(row))).toEqual([]);
    }
  }

  const shops = fc.array(rush, { minLength: 1, maxLength: 5 });
  await fc.assert(fc.asyncProperty(shops, fc.array(change, { maxLength: 10 }), check), { numRuns: 12 });
});

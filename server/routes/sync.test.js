const { Refusal } = require('../../dev/etsy/Refusal');
const { APP_ORIGIN, DAY, HOUR, NOW, sell, startRelay } = require('../test/harness');

test('looks the shop up once when it is not given', async () => {
  const { builder, sync } = await startRelay();
  sell(builder, NOW - DAY);
  const named = await sync();
  const lookedUp = await sync({ shop: '' });
  expect(lookedUp.orders).toEqual(named.orders);
  expect(lookedUp.calls).toBe(named.calls + 1);
});

test.each(['expireAccessTokens', 'revokeTokens'])('is a 401 after %s', async (action) => {
  const { etsy, page } = await startRelay();
  const { accessToken } = etsy.issueTokens();
  etsy[action]();
  expect(await page({ accessToken })).toMatchObject({ status: 401, code: 'unauthorized' });
});

test('blames a wrong key on the relay', async () => {
  const { page } = await startRelay({ env: { ETSY_SHARED_SECRET: 'wrong' } });
  expect(await page()).toMatchObject({ status: 502, code: 'relay_setup' });
});

test('waits out the limit per second', async () => {
  const { builder, page } = await startRelay({ callsPerSecond: 2 });
  sell(builder, NOW - DAY);
  expect((await page()).data.orders).toHaveLength(1);
});

test('hands the daily quota to the app, where a browser can read it', async () => {
  const { etsy, page } = await startRelay();
  etsy.failWith('daily_quota');
  const { status, headers } = await page();
  expect([status, etsy.calls]).toEqual([429, 1]);
  expect(Object.fromEntries(headers)).toMatchObject({
    'retry-after': '3600',
    'access-control-expose-headers': 'Retry-After',
    'access-control-allow-origin': APP_ORIGIN,
  });
});

test.each(['server_error', 'malformed'])('is a 502 on %s', async (mode) => {
  const { etsy, page } = await startRelay();
  etsy.failWith(mode);
  expect(await page()).toMatchObject({ status: 502, success: false });
});

const changeFirst = (changes) => (body) => ({
  ...body,
  results: [{ ...body.results[0], ...changes }, ...body.results.slice(1)],
});
const dropFirst = (body) => ({ ...body, results: body.results.slice(1) });

test.each([
  ['ledger-entries', 'no results', ({ count }) => ({ count })],
  ['ledger-entries', 'a row short', dropFirst],
  ['ledger-entries', 'a row twice', (body) => changeFirst(body.results[1])(body)],
  ['ledger-entries', 'a count that falls', (body, { offset }) => (offset ? { count: 0, results: [] } : body)],
  ['ledger-entries', 'an amount as text', changeFirst({ amount: '1.30' })],
  ['ledger-entries', 'no time', changeFirst({ created_timestamp: null, create_date: null })],
  ['payments', 'a row short', dropFirst],
  ['payments', 'no receipt', changeFirst({ receipt_id: null })],
  ['receipts', 'a row short', dropFirst],
  ['receipts', 'a null row', (body) => ({ ...body, results: body.results.map(() => null) })],
  ['receipts', 'no lines', changeFirst({ transactions: undefined })],
  ['receipts', 'no paid flag', changeFirst({ is_paid: undefined })],
  ['receipts', 'a divisor of 0', changeFirst({ subtotal: { amount: 1, divisor: 0 } })],
])('%s with %s is a 502, never a shorter page', async (endpoint, _fault, spoil) => {
  const { builder, etsy, page } = await startRelay();
  for (let hours = 1; hours <= 25; hours += 1) sell(builder, NOW - hours * HOUR);
  etsy.rewriteReplies((body, { path, query }) => (path.endsWith(endpoint) ? spoil(body, query) : body));
  expect(await page()).toMatchObject({ status: 502, code: 'etsy_malformed' });
});

test('a payment that Etsy has lost leaves the others on their receipts', async () => {
  const { builder, etsy, sync } = await startRelay();
  const [lost] = [1, 2, 3, 4, 5].map((hours) => sell(builder, NOW - hours * HOUR));
  etsy.rewriteReplies((body, { path }) => {
    const hasLost = path.endsWith('payments') && body.results.some((row) => row.receipt_id === lost.receipt_id);
    if (hasLost) throw new Refusal(404, 'Payment not found');
    return body;
  });
  const payments = [...(await sync()).entries.values()].filter((entry) => entry.kind === 'payment');
  expect(payments).toHaveLength(5);
  expect(payments.filter((entry) => entry.receiptId)).toHaveLength(4);
});

test('refuses a cursor that is broken, forged or from another sync, without calling Etsy', async () => {
  const { etsy, page } = await startRelay();
  const { cursor } = (await page()).data;
  const [payload, signature] = cursor.split('.');
  const forged = Buffer.from(JSON.stringify({ ...JSON.parse(Buffer.from(payload, 'base64url')), shopId: '2' }));
  etsy.calls = 0;

  for (const fields of [
    { cursor: 'nonsense' },
    { cursor: cursor.slice(0, -1) },
    { cursor: `${forged.toString('base64url')}.${signature}` },
    { cursor, since: NOW - DAY },
    { cursor, shop: 2 },
  ]) {
    expect(await page(fields)).toMatchObject({ status: 400, code: 'bad_cursor' });
  }
  expect(etsy.calls).toBe(0);
});

test('another copy of the relay resumes a cursor days later', async () => {
  const first = await startRelay();
  sell(first.builder, NOW - 45 * DAY);
  const { cursor } = (await first.page()).data;

  const second = await startRelay({ builder: first.builder });
  second.clock.now += 5 * DAY;
  expect((await second.page({ cursor })).data).toMatchObject({ startedAt: NOW, orders: [{ at: NOW - 45 * DAY }] });
});

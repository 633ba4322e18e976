const { PLACEHOLDER_BUYER } = require('../dev/etsy/newReceipt');
const { Refusal } = require('../dev/etsy/Refusal');
const { createShopBuilder } = require('../dev/etsy/shopBuilder');
const { TEST_KEY } = require('../dev/etsy/testLogin');
const { DAY, NOW, VASE, sell, startRelay } = require('./test/harness');
const { VERIFIER, consent, startPath } = require('./test/signIn');

test('answers a health check, but not to a browser on another origin', async () => {
  const { request } = await startRelay();
  const reply = await request('/health', { headers: { Origin: 'https://elsewhere.example' } });
  expect(reply).toMatchObject({ status: 200, success: true });
  expect(reply.headers.get('access-control-allow-origin')).toBeNull();
});

test('serves 200 sellers at once from one address, each only their own shop', async () => {
  const { etsy, page, sync } = await startRelay();
  const sellers = Array.from({ length: 200 }, (_, index) => {
    const shop = 1000 + index;
    const builder = createShopBuilder({ shopId: shop });
    for (const days of [1, 40]) sell(builder, NOW - days * DAY, { lines: [{ ...VASE, price: shop }], shipping: 0 });
    return { shop, accessToken: etsy.issueTokens(builder.data).accessToken, from: NOW - 50 * DAY };
  });

  const results = await Promise.all(sellers.map(sync));
  results.forEach(({ orders, entries }, index) => {
    const { shop } = sellers[index];
    const payments = [...entries.values()].filter((entry) => entry.kind === 'payment');
    expect([...orders.values()].map((order) => order.grandTotal)).toEqual([shop, shop]);
    expect(payments.map((entry) => entry.amount)).toEqual([shop, shop]);
  });

  const borrowed = { ...sellers[0], cursor: results[0].pages[0].cursor, accessToken: sellers[1].accessToken };
  expect(await page(borrowed)).toMatchObject({ status: 403, code: 'forbidden' });
});

test('refuses oversized and malformed requests without calling Etsy', async () => {
  const { etsy, page, post, request } = await startRelay();
  const cases = [
    [413, post('/oauth/refresh', { refreshToken: 'x'.repeat(100_000) })],
    [431, page({ cursor: 'x'.repeat(20_000) })],
    [400, post('/oauth/refresh', '{"refreshToken":')],
    [400, post('/oauth/refresh', { refreshToken: ['a'] })],
    [400, request('/oauth/refresh', { method: 'POST' })],
    [400, post('/oauth/exchange', { code: { a: 1 }, verifier: VERIFIER })],
    [400, post('/oauth/exchange', { code: 'abc', verifier: 'short' })],
    [400, request(startPath({ challenge: 'short' }))],
    [400, request(startPath({ state: '' }))],
    [400, request(`${startPath()}&returnTo=layertally://connected`)],
    [400, request('/oauth/callback?code=abc')],
    [400, page({ since: 'yesterday' })],
    [400, page({ from: -1 })],
    [400, page({ shop: '1/../2' })],
    [400, request('/sync?since=1&since=2', { headers: { Authorization: 'Bearer a' } })],
    [401, request('/sync')],
    [404, request('/orders')],
  ];
  const replies = await Promise.all(cases.map(([, reply]) => reply));
  expect(replies.map((reply) => reply.status)).toEqual(cases.map(([status]) => status));
  expect(etsy.calls).toBe(0);
});

test('limits one token without stopping another, and then the address', async () => {
  const { etsy, page } = await startRelay({ env: { PAGES_PER_TOKEN_HOUR: '1', PAGES_PER_ADDRESS_MINUTE: '3' } });
  const { accessToken } = etsy.issueTokens();
  await page({ accessToken });

  const refused = await page({ accessToken });
  expect(refused).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await page()).toMatchObject({ status: 200 });
  expect(await page()).toMatchObject({ status: 429 });
});

test('limits sign-ins', async () => {
  const { request } = await startRelay({ env: { SIGN_IN_STEPS_PER_ADDRESS_MINUTE: '1' } });
  expect(await request(startPath())).toMatchObject({ status: 302 });
  expect(await request(startPath())).toMatchObject({ status: 429 });
});

test('keeps tokens, the secret and the buyer’s details out of logs and replies', async () => {
  const relay = await startRelay();
  const receipt = sell(relay.builder, NOW - 2 * DAY, { lines: [{ ...VASE, personalization: 'Private words' }] });
  relay.builder.ship(receipt, { at: NOW - DAY, label: 460 });

  const { code } = await consent(relay);
  const { tokens, shop } = (await relay.post('/oauth/exchange', { code, verifier: VERIFIER })).data;
  const { accessToken, refreshToken } = tokens;
  const secrets = [
    ...[code, VERIFIER, accessToken, refreshToken, TEST_KEY.sharedSecret],
    ...[...Object.values(PLACEHOLDER_BUYER), 'Private words', receipt.shipments[0].tracking_code],
  ];

  const replies = [
    shop,
    (await relay.sync({ accessToken })).pages,
    await relay.post('/oauth/refresh', `{"refreshToken":${refreshToken}}`),
    await relay.page({ since: accessToken }),
    await relay.request(`/${accessToken}`),
  ];
  for (const status of [400, 401, 403, 500]) {
    relay.etsy.rewriteReplies(() => {
      throw new Refusal(status, secrets.join());
    });
    replies.push(await relay.page({ accessToken }));
  }

  expect(relay.logs.join('\n')).toMatch(/GET \/sync 200/);
  for (const secret of secrets) expect(JSON.stringify([relay.logs, replies])).not.toContain(String(secret));
});

const { APP_ORIGIN, HOUR, startRelay } = require('../test/harness');
const { STATE, VERIFIER, consent, startPath } = require('../test/signIn');

describe('signing in', () => {
  test.each(['layertally://connected', `${APP_ORIGIN}/connected.html`])('returns to %s', async (returnTo) => {
    const relay = await startRelay();
    const { address, code, start, callback } = await consent(relay, { returnTo });
    expect(address).toBe(`${returnTo}?state=${STATE}&code=${code}`);
    expect(new URL(start.headers.get('location')).searchParams.get('scope')).toBe('transactions_r shops_r');
    for (const { headers } of [start, callback]) expect(headers.get('cross-origin-opener-policy')).toBeNull();

    const { data } = await relay.post('/oauth/exchange', { code, verifier: VERIFIER });
    expect(data.shop).toEqual({ id: '41000001', name: 'SamplePrints' });
    expect(await relay.page({ accessToken: data.tokens.accessToken })).toMatchObject({ status: 200 });
  });

  test('passes on a denial', async () => {
    const { address } = await consent(await startRelay(), { decision: 'deny' });
    expect(address).toBe(`layertally://connected?state=${STATE}&error=access_denied`);
  });

  test('refuses a wrong verifier, and a code that was used', async () => {
    const relay = await startRelay();
    const refused = { status: 400, code: 'bad_code' };
    const stolen = await consent(relay);
    expect(await relay.post('/oauth/exchange', { code: stolen.code, verifier: 'x'.repeat(43) })).toMatchObject(refused);

    const { code } = await consent(relay);
    await relay.post('/oauth/exchange', { code, verifier: VERIFIER });
    expect(await relay.post('/oauth/exchange', { code, verifier: VERIFIER })).toMatchObject(refused);
  });

  test('says when the account has no shop', async () => {
    const relay = await startRelay({ shop: { shop: { user_id: 7 } } });
    const { code } = await consent(relay);
    const reply = await relay.post('/oauth/exchange', { code, verifier: VERIFIER });
    expect(reply).toMatchObject({ status: 422, success: false, code: 'no_shop' });
  });

  test.each([
    'https://elsewhere.example/connected.html',
    `${APP_ORIGIN}/connected.html/more`,
    `${APP_ORIGIN}/connected.html?next=1`,
    `${APP_ORIGIN}@elsewhere.example/connected.html`,
    'layertally://connected.example',
    '',
  ])('never redirects to "%s"', async (returnTo) => {
    const relay = await startRelay();
    const state = `${Buffer.from(returnTo).toString('base64url')}.${STATE}`;
    for (const path of [startPath({ returnTo }), `/oauth/callback?code=abc&state=${state}`]) {
      const { status, headers } = await relay.request(path);
      expect([status, headers.get('location')]).toEqual([400, null]);
    }
  });
});

describe('refreshing', () => {
  test('replaces a token that has lasted its hour, once', async () => {
    const { etsy, clock, page, post } = await startRelay();
    const { accessToken, refreshToken } = etsy.issueTokens();
    clock.now += HOUR;
    expect(await page({ accessToken })).toMatchObject({ status: 401, code: 'unauthorized' });

    const { data } = await post('/oauth/refresh', { refreshToken });
    expect(await page({ accessToken: data.accessToken })).toMatchObject({ status: 200 });
    expect(await post('/oauth/refresh', { refreshToken })).toMatchObject({ status: 401 });
    expect(await post('/oauth/refresh', { refreshToken: data.refreshToken })).toMatchObject({ status: 200 });
  });

  test.each(['server_error', 'malformed'])('is a 502 on %s, and works afterwards', async (mode) => {
    const { etsy, post } = await startRelay();
    const { refreshToken } = etsy.issueTokens();
    etsy.failWith(mode);
    expect(await post('/oauth/refresh', { refreshToken })).toMatchObject({ status: 502 });
    etsy.failWith(null);
    expect(await post('/oauth/refresh', { refreshToken })).toMatchObject({ status: 200 });
  });

  test('does not end a connection over the relay’s own wrong key', async () => {
    const { etsy, post } = await startRelay({ env: { ETSY_KEYSTRING: 'wrong' } });
    expect(await post('/oauth/refresh', etsy.issueTokens())).toMatchObject({ status: 502, code: 'relay_setup' });
  });
});

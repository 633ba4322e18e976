const { spawnSync } = require('node:child_process');

const { readSettings } = require('./settings');

const ENV = {
  ETSY_KEYSTRING: 'keystring',
  ETSY_SHARED_SECRET: 'very-secret',
  ETSY_API_URL: 'https://etsy.example/v3/application',
  ETSY_CONSENT_URL: 'https://etsy.example/oauth/connect',
  ETSY_TOKEN_URL: 'https://etsy.example/v3/public/oauth/token',
  RELAY_URL: 'https://relay.example/',
  APP_RETURN_URLS: 'layertally://connected, https://app.example/connected.html',
};

test('reads a full set of settings', () => {
  const { settings, problems } = readSettings(ENV);
  expect(problems).toEqual([]);
  expect(settings.etsy.callbackUrl).toBe('https://relay.example/oauth/callback');
  expect(settings.returnUrls).toEqual(['layertally://connected', 'https://app.example/connected.html']);
});

test.each([
  ...Object.keys(ENV).map((name) => [name, ' ']),
  ['RELAY_URL', 'relay.example'],
  ['ALLOWED_ORIGINS', '*'],
  ['PORT', 'eighty'],
])('names %s when it is "%s"', (name, value) => {
  expect(readSettings({ ...ENV, [name]: value }).problems).toEqual([expect.stringContaining(name)]);
});

test('a missing setting stops the relay at start', () => {
  const { status, stderr } = spawnSync(process.execPath, [require.resolve('../server')], {
    env: { ...ENV, ETSY_KEYSTRING: undefined },
    encoding: 'utf8',
    timeout: 60_000,
  });
  expect(status).toBe(1);
  expect(stderr).toContain('ETSY_KEYSTRING is not set');
  expect(stderr).not.toContain(ENV.ETSY_SHARED_SECRET);
});

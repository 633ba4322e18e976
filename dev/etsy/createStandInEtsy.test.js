import { startBackend } from '../backend';
import { createShopBuilder } from './shopBuilder';
import { TEST_KEY } from './testLogin';

const SHOP = '/shops/41000001';
const LEDGER = `${SHOP}/payment-account/ledger-entries`;

let backend;
beforeAll(async () => {
  backend = await startBackend({ shop: createShopBuilder().data });
});
afterAll(() => backend.close());

async function statusOf(path, headers) {
  const response = await fetch(`${backend.etsyUrl}/v3/application${path}`, {
    headers: {
      'x-api-key': `${TEST_KEY.keystring}:${TEST_KEY.sharedSecret}`,
      Authorization: `Bearer ${backend.etsy.issueTokens().accessToken}`,
      ...headers,
    },
  });
  return response.status;
}

test.each([
  [`${SHOP}/receipts?limit=100&offset=12000`, 200],
  [`${SHOP}/receipts?limit=101`, 400],
  [`${SHOP}/receipts?offset=12001`, 400],
  [`${SHOP}/receipts?min_created=0`, 400],
  [`${SHOP}/receipts?min_created=1700000000000`, 400],
  [`${SHOP}/receipts?sort_on=paid`, 400],
  [`${SHOP}/receipts/1`, 404],
  [`${LEDGER}?min_created=1700000000&max_created=1702678400`, 200],
  [`${LEDGER}?min_created=1700000000&max_created=1702678401`, 400],
  [`${LEDGER}?min_created=1700000000`, 400],
  [`${LEDGER}/payments?ledger_entry_ids=${Array(21).fill(1)}`, 400],
  ['/shops/52000002/receipts', 403],
])('%s answers %i', async (path, status) => {
  expect(await statusOf(path)).toBe(status);
});

test('needs the shared secret and a token', async () => {
  expect(await statusOf('/users/me', { 'x-api-key': TEST_KEY.keystring })).toBe(403);
  expect(await statusOf('/users/me', { Authorization: '' })).toBe(401);
});

test('the consent page needs every parameter, and the test login', async () => {
  const start = `${backend.relayUrl}/oauth/start?challenge=${'c'.repeat(43)}&state=s&returnTo=layertally://connected`;
  const page = await fetch(start);
  expect(await page.text()).toContain('This is a stand-in for Etsy');

  for (const name of new URL(page.url).searchParams.keys()) {
    const incomplete = new URL(page.url);
    incomplete.searchParams.delete(name);
    expect([name, (await fetch(incomplete)).status]).toEqual([name, 400]);
  }

  const body = new URLSearchParams({ decision: 'allow', email: 'other@example.com', password: 'wrong' });
  expect(await (await fetch(page.url, { method: 'POST', body })).text()).toContain('Only the test login works');
});

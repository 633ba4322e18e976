import { readFile } from 'node:fs/promises';
import { sellerOn } from '../../dev/browser/chromium';
import { beginningWith } from '../../dev/browser/names';
import { settled } from '../../dev/browser/tour';
import { withBrowser } from './withBrowser';

const open = withBrowser();

async function sellSomethingNew({ tap, type }, name, price) {
  await tap('Sale, add', 'New product');
  await type({ Name: name, 'List price': price });
  await tap('Add to sale', 'Save');
}

test('a new seller connects, links a product, reads a receipt, logs a sale, and finds it all after a reload', async () => {
  const { page, tap, type, see, openTab, control } = await open('/', { reducedMotion: 'no-preference' });
  await tap('Connect your Etsy shop', 'Allow access');
  await control('Synced').waitFor();

  await tap('Link 12 listings', 'Link a product, Crystal Dragon', 'Create a product from it', 'Choose a spool');
  await type({ Color: 'Teal', 'Price per spool': '24.99' });
  await tap('Save spool type');
  await type({ Weight: '160', 'Print time': '2h 15m', Packaging: '1' });
  await tap('Save product', 'The rest make no difference');

  await openTab('Sales');
  await tap('Sale, add', 'Crystal Dragon', 'Save');
  await see('Sale saved. Net profit $23.00.');
  await type({ 'Search products or order numbers': '#3804417201' });
  await tap(/ Shop .*\$/);
  await see('From your ledger');
  await settled(page);
  const receipt = await page.getByRole('main').innerText();

  await page.reload();
  await see('From your ledger');
  expect(await page.getByRole('main').innerText()).toBe(receipt);
  await openTab('Home');
  await see('+$23.00');
  await see('Link 11 listings');
});

test('a refused or forged sign-in connects nothing and says why', async () => {
  const { page, app, tap, see } = await open('/');
  await tap('Connect your Etsy shop', 'Deny');
  await see('Access was not allowed');
  await page.goto(`${app.url}/connected.html?code=stolen&state=guessed`);
  await see('did not match the sign-in');
  await see('Skip for now');
});

test('a German seller at a fair, offline, logs a sale and exports it for their spreadsheet', async () => {
  const seller = await open('/', { locale: 'de-DE' });
  const { page, context, tap, see, openTab } = seller;
  const lastScreenLoaded = page.waitForResponse(/MonthBars/);
  await tap('Skip for now');
  await lastScreenLoaded;
  await context.setOffline(true);
  await sellSomethingNew(seller, '=SUM(A1)', '1.234,5');
  await see(/^1\.234,50\s€$/);

  await openTab('More');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap('Settings', 'Backup and export', 'Export sales'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(`;"'=SUM(A1)";1;EUR;1234,50;`);
});

test('a backup restores the same books after Delete all data', async () => {
  const { page, tap, see, openTab, chooseFile } = await open('/more/finances?sample=pro');
  async function readFinances() {
    await see('Advertising');
    await page.locator('svg').first().waitFor();
    return page.getByRole('main').innerText();
  }
  const before = await readFinances();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap('Back', 'Settings', 'Backup and export', 'Back up now'),
  ]);
  await tap('Back', 'Delete all data', 'Delete everything');
  await chooseFile('Restore a backup', await download.path());
  await tap(/^Restore$/);
  await openTab('More');
  await tap('Finances');
  expect(await readFinances()).toBe(before);
});

test('a screen that was out of sight shows what changed meanwhile, and a double tap stays on its screen', async () => {
  const { page, tap, type, see, openTab, control } = await open('/');
  await tap('Skip for now');
  await see('First steps');
  await page.waitForTimeout(1500);
  await openTab('Sales');
  await tap('Log a sale', 'New product');
  await type({ Name: 'Owl', 'List price': '12' });
  await page.keyboard.press('Enter');
  await control('Save').dblclick();
  await see('Kept at most $12.00');
  await openTab('Products');
  await tap('Owl');
  await type({ Packaging: '2' });
  await tap('Save product');
  await see('Costs $2.00');
  await openTab('Home');
  await see('Kept 83% of $12.00');
});

test('on a small phone all of a long sheet can be reached, and the browser’s Back leaves the app usable', async () => {
  const { page, tap, see, openTab, control } = await open('/home?sample=pro', {
    viewport: { width: 320, height: 568 },
  });
  await openTab('Inventory');
  await tap('Failed print', 'Choose a product');
  await settled(page);
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 5000);
  await page.waitForFunction(
    (button) => button.getBoundingClientRect().bottom <= innerHeight,
    await control('Show more').elementHandle(),
  );
  await page.goBack();
  await tap('Price a print');
  await see('Suggested price');
});

test('a long list goes on as it is scrolled', async () => {
  const { page, see } = await open('/sales?sample=pro');
  const scrolled = () =>
    page.evaluate(() => Math.max(...[...document.querySelectorAll('div')].map((box) => box.scrollTop)));
  await see('Needs a cost');
  await page.mouse.move(200, 500);
  for (let turns = 0; turns < 300 && (await scrolled()) < 12_000; turns += 1) {
    await page.mouse.wheel(0, 800);
    await page.waitForTimeout(50);
  }
  expect(await scrolled()).toBeGreaterThanOrEqual(12_000);
});

test('a second tab waits, and opens with the first one’s changes', async () => {
  const first = await open('/');
  await first.tap('Skip for now');
  const otherPage = await first.context.newPage();
  await otherPage.goto(first.app.url);
  await sellerOn(otherPage).see('open in another tab');
  await sellSomethingNew(first, 'Owl', '12');
  await first.see('+$12.00');
  await settled(first.page);
  await first.page.close();
  await sellerOn(otherPage).see('+$12.00');
});

test('links do not get a free seller past a lock, and a link to nothing says so', async () => {
  const { page, app, see } = await open('/?sample=free');
  await see('Last 7 days');
  const locked = ['pending', 'print-next', 'printer-check', 'printer-note', 'finances/2026-12/revenue'].map((path) => [
    path,
    'with Pro',
  ]);
  for (const [path, text] of [
    ...locked,
    ...['receipt/1', 'product/1', 'item/1'].map((path) => [path, 'is not in your books']),
  ]) {
    await page.goto(`${app.url}/home/${path}`);
    await see(text);
  }
});

test('a sale is logged and its receipt read by keyboard alone', async () => {
  const { page, see } = await open('/products?sample=pro');
  async function press(name, key = 'Enter') {
    const named = (role) => page.getByRole(role, { name: beginningWith(name) });
    const focused = ['tab', 'radio', 'searchbox']
      .reduce((any, role) => any.or(named(role)), named('button'))
      .and(page.locator(':focus'));
    await settled(page);
    for (let presses = 0; !(await focused.count()); presses += 1) {
      expect([name, presses < 150]).toEqual([name, true]);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }
  await see('Book Nook');
  await press('Sales', 'Space');
  await press('Manual', 'Space');
  await press('Sale, add');
  await press('Close', 'Escape');
  await press('Sale, add');
  await press('Search', 'x');
  await press('Desk Fox');
  await press('Save');
  await see('Sale saved');
  await press('Desk Fox');
  await press('1 × Desk Fox');
  await see('Packaging');
});

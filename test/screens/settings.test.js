import { writeBackup } from '../../app/src/domain/backup';
import { catalogOf, HOUR, manualSales, NOW, order, TODAY, withBaseFees } from '../fakes/records';
import { createFakeServices, fileOf, openBooks } from '../fakes/services';
import { dontSee, launch, openApp, see, tap } from '../support/phone';

const books = { catalog: catalogOf(), sales: manualSales([{ day: TODAY }]) };

test('the paywall is silent when cancelled, offers a retry when it fails, and returns to the locked order', async () => {
  const orders = Array.from({ length: 11 }, (_, index) => order({ id: `${index}`, at: NOW - index * HOUR }));
  const { purchases, getState } = await openApp({ books: { catalog: catalogOf() }, delivery: withBaseFees(orders) });
  await tap(/Locked$/, 'See Pro');
  see(/^See the exact fees and profit on all your orders/, '$39.99', /^Free for 7 days, then \$39\.99 a year/);

  purchases.outcome = 'cancelled';
  await tap('Start 7-day free trial');
  dontSee('The purchase did not go through');
  purchases.outcome = 'failed';
  await tap('Start 7-day free trial');
  expect(getState().entitlement.pro).toBe('none');
  purchases.outcome = 'success';
  await tap('Try again');
  see('Order #0', '$10.67');
});

test('Pro keeps working when the store cannot be reached', async () => {
  await openApp({
    plan: 'pro',
    books,
    prepare: ({ services }) => Object.assign(services.purchases, { outcome: 'offline' }),
  });
  await tap('More', 'Finances');
  see('Advertising');
});

test('on Free, each Pro screen is locked, and with no store nothing unlocks', async () => {
  const { purchases } = await openApp({ books });
  await tap('More');
  for (const name of ['Pending orders', 'Print next', 'Insights', 'Printer check', 'Finances']) {
    await tap(name);
    see(/, with Pro$/);
    await tap('Back');
  }
  purchases.outcome = 'offline';
  await tap('Products', 'Desk Fox', 'Bundle');
  see('Stocked products and bundles', 'The store is unavailable');
});

test('with no relay, connecting says so and the rest works', async () => {
  const services = createFakeServices();
  services.syncClient.isConfigured = false;
  await launch(services);
  await tap('Connect your Etsy shop');
  see(/has no relay address/);
  await tap('Skip for now');
  see('First steps');
});

test('with permission denied, alerts say "Notifications off" and link to the system’s settings', async () => {
  const { openSystemSettings } = await openApp({
    prepare: ({ services }) => Object.assign(services.notifier, { allowed: false, answer: false }),
  });
  await tap('More', 'Settings', 'Alerts', 'Open system settings');
  see('Notifications off');
  expect(openSystemSettings).toHaveBeenCalled();
});

test('changing the currency asks first, and relabels without converting', async () => {
  await openApp({ books });
  await tap('More', 'Settings', 'Numbers and currency', '1.234,56', 'EUR', 'Switch to EUR', 'Home');
  see(/^13,50\s€$/);
});

test('a backup is made, a broken file is refused, and after Delete all data the backup restores', async () => {
  const { files } = await openApp({ books });
  await tap('More', 'Settings', 'Backup and export', 'Back up now', /^No$/);
  see('None yet');
  await tap('Back up now', 'Yes, it is saved');
  const [[{ text }]] = files.share.mock.calls;
  files.pick.mockResolvedValueOnce(fileOf(text.slice(0, 300))).mockResolvedValueOnce(fileOf(text));
  await tap('Restore a backup');
  see('Today', /^It is cut short/);

  await tap('Back', 'Delete all data', 'Delete everything', 'Restore a backup');
  see(/^It holds 1 sale, 1 product and 1 spool type\./);
  await tap(/^Restore$/);
  see('$13.50');
});

test('books that will not open offer the raw data, and a backup repairs them', async () => {
  const services = createFakeServices();
  services.storage.values.set('books', '{"version":1,"outl');
  services.files.pick.mockResolvedValue(fileOf(writeBackup((await openBooks({ books })).getState(), NOW)));
  await launch(services);
  await tap('Try again', 'Save the raw data');
  expect(JSON.parse(services.files.share.mock.calls[0][0].text)).toEqual({ books: '{"version":1,"outl' });
  await tap('Restore a backup', /^Restore$/);
  see('$13.50');
});

test('a save that fails is shown until it works', async () => {
  const { storage } = await openApp({ books });
  const fullDisk = jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk is full'));
  await tap('Sale, add', 'Desk Fox', 'Save');
  see('Your latest changes are not saved yet');
  fullDisk.mockRestore();
  await tap('Save again');
  dontSee('Your latest changes are not saved yet');
});

test('a screen that fails says so, and leaves the rest of the app working', async () => {
  console.error.mockImplementation(() => {});
  await openApp({ books: { ...books, printers: [{ id: 'broken' }] } });
  await tap('More', 'Settings', 'Printers');
  see('This screen could not be shown');
  await tap('Back', 'Home');
  see('$13.50');
  console.error.mockClear();
});

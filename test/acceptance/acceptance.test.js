import { act } from '@testing-library/react-native';
import { addDays, momentOn } from '../../app/src/domain/dates';
import { OFFER_IDS } from '../../app/src/services/purchaseService';
import { recount } from '../../app/src/store/actions/stock';
import { openStore } from '../../app/src/store/openStore';
import {
  catalogOf,
  entriesFor,
  entry,
  FREE_SHIPPING_LEDGER,
  HOUR,
  manualSales,
  NOW,
  order,
  part,
  product,
  TODAY,
  withBaseFees,
} from '../fakes/records';
import { createFakeServices } from '../fakes/services';
import { controls, dontSee, field, launch, openApp, pullToSync, see, settle, tap, type } from '../support/phone';

const books = { catalog: catalogOf() };
const NOTHING = { orders: [], entries: [] };

test('acceptance 1: an empty app shows the empty Sales tab', async () => {
  await launch(createFakeServices());
  await tap('Skip for now', 'Sales');
  see('No sales yet — log one or connect your shop');
});

test('acceptance 2: a quick sale at 20 that costs 6.50 nets 13.50, a margin of 67.5%', async () => {
  await openApp({ books });
  await tap('Sale, add', 'Desk Fox', 'Save', 'Desk Fox');
  see('Manual sale', '$13.50', '67.5% margin');
});

test('acceptance 3: a synced receipt lists its three ledger fees', async () => {
  const { syncClient } = await openApp({ books, delivery: NOTHING });
  syncClient.delivery = {
    orders: [order()],
    entries: entriesFor(order(), { item_fee: -131, processing_fee: -97, offsite_ads_fee: -375 }),
  };
  await tap('Sales');
  await pullToSync();
  await tap('Desk Fox');
  expect(controls(/^(Transaction, −\$1.31|Payment processing, −\$0.97|Offsite Ads, −\$3.75)$/)).toHaveLength(3);
  see('−$6.03');
});

test('acceptance 4: with free shipping, a label of 4 lowers the net profit by 4', async () => {
  const shipped = order({ shippingCharged: 0, shippedAt: NOW - HOUR });
  const { syncClient } = await openApp({
    books,
    delivery: { orders: [shipped], entries: entriesFor(shipped, FREE_SHIPPING_LEDGER) },
  });
  await tap('Desk Fox');
  see('at most $11.15', 'Label not known');
  syncClient.delivery = { orders: [], entries: [entry('label', -400, { at: shipped.shippedAt })] };
  await tap('Back', 'Synced', 'Desk Fox');
  see('$7.15', 'Free shipping, so the label is a cost');
});

test('acceptance 5: a free seller’s fourth scan opens the paywall', async () => {
  const { camera } = await openApp();
  camera.lines = ['Total time: 2h 15m', 'Total filament: 120 g'];
  await tap('Price a print');
  for (const left of ['3 free scans left', '2 free scans left', '1 free scan left']) {
    await tap('Scan slicer', 'Take a photo');
    see(left);
    await tap('Use these values');
  }
  await tap('Scan slicer');
  see('Layertally Pro', 'Unlimited scans');
  expect(controls('Take a photo')).toEqual([]);
});

test('acceptance 6: in German, a scan of "12,345 g" reads as 12.345 g', async () => {
  const { camera } = await openApp({ region: 'DE' });
  camera.lines = ['12,345 g'];
  await tap('Price a print', 'Scan slicer', 'Take a photo');
  expect(controls('12.345 g')).toHaveLength(1);
  await tap('Use these values');
  expect(field('Weight')).toHaveDisplayValue('12,345');
  see(/0,25\s€ cost/);
});

test('acceptance 7: of a free seller’s 12 orders this month, 10 are imported and 2 are locked', async () => {
  const { syncClient } = await openApp({ books, delivery: NOTHING });
  syncClient.delivery = withBaseFees(
    Array.from({ length: 12 }, (_, index) => order({ id: `${index + 1}`, at: NOW - (12 - index) * HOUR })),
  );
  await pullToSync();
  see('$106.70', /10 of 12 orders/);
  await tap('Sales');
  see('Kept $106.70 · 2 locked');
  expect(controls(/^Desk Fox, Shop, [^$]*Locked$/)).toHaveLength(2);
});

test('acceptance 8: a new barcode saved as a type counts 1, and scanning it again makes 2', async () => {
  const { camera, clock } = await openApp();
  await tap('Inventory', 'Scan barcode');
  act(() => camera.report('036000291452'));
  await settle();
  await tap('New spool type');
  await type({ Color: 'Teal', 'Price per spool': '18,49' });
  await tap('Save spool type');
  see('Teal PLA: 1 spool on hand');

  clock.set(NOW + HOUR);
  act(() => camera.report('0036000291452'));
  await tap('Done');
  see('2 sealed', '$18.49');
});

test('acceptance 9: a part with 10 on hand, used 10 a week, shows "about a week" and alerts', async () => {
  const catalog = catalogOf({
    spoolTypes: [],
    parts: [part({ lowStockWeeks: 2 })],
    products: [product({ recipe: [], parts: [{ partId: 'magnet', qty: 1 }] })],
  });
  const sales = manualSales(
    Array.from({ length: 8 }, (_, week) => ({ day: addDays(TODAY, -1 - 7 * week), qty: 10 })),
    catalog,
  );
  const { notifier } = await openApp({
    plan: 'pro',
    books: { catalog, sales },
    prepare: ({ dispatch }) => dispatch(recount('magnet', 10)),
  });
  await tap('Inventory', 'Parts');
  see(/^about a week$/i, '10 on hand');
  expect(notifier.shown).toMatchObject([{ title: 'Magnet is running low', body: 'About a week left · 10 on hand' }]);
});

test('acceptance 10: the pending order due on the 3rd comes before the one due on the 5th', async () => {
  const due = (id, day) => order({ id, shipBy: momentOn(day, 12) });
  await openApp({ plan: 'pro', books, delivery: withBaseFees([due('1', '2027-02-05'), due('2', '2027-02-03')]) });
  await tap('More', 'Pending orders');
  expect(controls('Desk Fox').map(({ props }) => /Ship by [^,]+/.exec(props.accessibilityLabel)[0])).toEqual([
    'Ship by Feb 3',
    'Ship by Feb 5',
  ]);
});

test('acceptance 11: after a reinstall, restoring a lifetime purchase makes Pro active', async () => {
  const services = createFakeServices();
  await services.purchases.purchase(OFFER_IDS.lifetime);
  await services.purchases.reinstall();
  await launch(services);
  await tap('Skip for now', 'More', 'Settings', 'Purchases');
  see('Free');
  await tap('Restore purchases');
  see('Pro, lifetime');
  await tap('Back', 'Back', 'Insights');
  see('No print hours yet');
});

test('acceptance 12: offline, a sale is saved and the sync says "Will retry"', async () => {
  const { syncClient, services } = await openApp({ books, delivery: NOTHING });
  syncClient.failure = 'timeout';
  await tap('Sale, add', 'Desk Fox', 'Save', 'Sales');
  dontSee('Will retry');
  await pullToSync();
  see('Will retry', '+$13.50');
  expect((await openStore({ ...services })).getState().sales['2027-01']).toHaveLength(1);
});

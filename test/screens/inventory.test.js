import { act } from '@testing-library/react-native';
import { recount } from '../../app/src/store/actions/stock';
import { catalogOf, manualSales, NOW, product, spoolType, TODAY } from '../fakes/records';
import { openApp, see, settle, tap, type } from '../support/phone';

const books = { catalog: catalogOf({ spoolTypes: [spoolType({ barcodes: ['0036000291452'] })] }) };

test('one code reported five times in 50 ms adds one spool, which can be undone', async () => {
  const { camera, clock } = await openApp({ books });
  await tap('Inventory', 'Scan barcode');
  for (let elapsed = 0; elapsed < 50; elapsed += 10) {
    clock.set(NOW + 60_000 + elapsed);
    act(() => camera.report('036000291452'));
  }
  see('Teal PLA: 1 spool on hand');
  await tap('Undo', 'Done');
  see('None left');
});

test('a QR label is unknown and counts nothing, until it is added to a type', async () => {
  const { camera, clock, getState } = await openApp({ books });
  async function show(minutesLater) {
    clock.set(NOW + minutesLater * 60_000);
    act(() => camera.report('https://example.com/spool/77'));
    await settle();
  }
  await tap('Inventory', 'Scan barcode');
  await show(1);
  see('Unknown code');
  await tap('Close');
  expect(getState().movements).toEqual({});
  await show(2);
  await tap('Teal PLA');
  await show(3);
  see('Teal PLA: 2 spools on hand');
});

test('with the camera denied, a code is typed', async () => {
  const { camera } = await openApp({ books });
  camera.isDenied = true;
  await tap('Inventory', 'Scan barcode');
  see('The camera is not available', 'Open settings');
  await tap('Type the code');
  await type({ Barcode: '0 36000 29145 2' });
  await tap('Add spool');
  see('Teal PLA: 1 spool on hand');
});

test('a zero net weight or pack size is refused at the field, and a part is restocked by the pack', async () => {
  await openApp({ plan: 'pro' });
  await tap('Inventory', 'Add spool');
  await type({ 'Price per spool': '20', 'Net weight': '0' });
  await tap('Save spool type');
  see('This must be more than 0');
  await tap('Close', 'Discard', 'Parts', 'Add part');
  await type({ 'Part name': 'Magnet', 'Pieces in a pack': '0', 'Price per pack': '4' });
  await tap('Save part');
  see('This must be more than 0');
  await type({ 'Pieces in a pack': '50' });
  await tap('Save part', 'Magnet', 'Add a pack', 'Plus, Packs', 'Add to stock');
  see('100 on hand');
});

test('weighing and a failed print show in a spool’s history, and deleting it names its products', async () => {
  await openApp({ books });
  await tap('Inventory', 'Teal PLA', 'Weigh or recount');
  await type({ 'Sealed spools': '2', 'On the open one': '820' });
  await tap('Save count', 'Back', 'Failed print');
  await type({ 'How far it got': '50' });
  await tap('Log failed print', 'Teal PLA');
  see('2 sealed + 750 g open', '= 2,820 g', '−70 g');
  await tap('Delete');
  see(/^It goes into Desk Fox\./);
  await tap('Delete it', 'Products');
  see('Costs $6.50');
});

test('Print next logs its suggested batch', async () => {
  const catalog = catalogOf({ products: [product({ type: 'stocked' })] });
  await openApp({
    plan: 'pro',
    books: { catalog, sales: manualSales([{ day: TODAY, qty: 16 }], catalog) },
    prepare: ({ dispatch }) => dispatch(recount('fox', 2)),
  });
  await tap('More', 'Print next');
  see('Print 6', 'Sells 2 a week. 2 on hand, enough for about a week.', 'Teal PLA: 840 g short');
  await tap('Log the batch', 'Log batch');
  see('Enough');
});

test('an alert that started the app opens its subject', async () => {
  await openApp({
    books,
    prepare: ({ services }) => Object.assign(services.notifier, { onOpen: (open) => void open('inventory/item/teal') }),
  });
  see('Spool type', 'History');
});

test('tapping a low-stock alert opens its item', async () => {
  const { notifier } = await openApp({ books });
  act(() => notifier.tap(notifier.shown[0]));
  await settle();
  see('Spool type', 'History');
});

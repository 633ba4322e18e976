import { catalogOf, manualSales, TODAY } from '../fakes/records';
import { controls, dontSee, field, openApp, see, tap, type } from '../support/phone';

const PLATE = ['Total time: 9h30m', 'Total filament: 186 g'];

test('with no spool saved, a price is worked out live and saved as a product with all its costs', async () => {
  const { getState } = await openApp();
  await tap('Price a print');
  await type({
    'Filament price per kg': '25',
    Weight: '120',
    'Print time': '4:15',
    Packaging: '1',
    Labor: '$2',
    Parts: '0,50',
  });
  see(
    '$13.77',
    'Keep $5.51 after $1.76 fees and $6.50 cost',
    'US defaults until your shop syncs',
    'An Offsite Ads order would leave $3.44',
  );
  await tap('Save as product');
  await type({ Name: 'Owl' });
  await tap('Save product', 'Products');
  see('Owl', 'Costs $6.50');
  expect(getState().catalog.products).toMatchObject([{ listPrice: 1377, printMinutes: 255, recipe: [{ grams: 120 }] }]);
});

test('a margin that fees make impossible, or text that is no number, gives no price', async () => {
  await openApp();
  await tap('Price a print', 'Other');
  await type({ Weight: '120', 'Your margin': '90,5' });
  see('Margin not reachable');
  await type({ 'Your margin': '40', Labor: 'some' });
  await tap('Save as product');
  see('Enter an amount, like 12.50', '—');
});

test('only a confirmed scan is counted, its plate is divided, and no photo is kept', async () => {
  const { camera, photos, getState } = await openApp();
  camera.lines = ['Banana bread', 'Serves 8'];
  await tap('Price a print', 'Scan slicer', 'Take a photo');
  see('No print time or weight found');
  camera.lines = PLATE;
  await tap('Take a photo', 'Retake', 'Choose a screenshot');
  see('Print time · from “Total time”', '3 free scans left');
  await tap('Plus', 'Plus', 'Use these values');
  expect([field('Weight').props.value, field('Print time').props.value]).toEqual(['62', '3 h 10 min']);
  expect([getState().entitlement.scansUsed, photos.discard.mock.calls.length]).toEqual([1, 3]);
});

test('over 10,000 g needs confirming', async () => {
  const { camera } = await openApp();
  camera.lines = ['Total time: 2h', 'Total filament: 12,345 g'];
  await tap('Price a print', 'Scan slicer', 'Take a photo', 'Use these values');
  see('Is 12,345 g right?');
  await tap('Let me fix it', '12.345 g', 'Use these values');
  expect(field('Weight')).toHaveDisplayValue('12.345');
});

test('a denied camera offers typing and the system’s settings', async () => {
  const { camera, openSystemSettings } = await openApp();
  camera.isDenied = true;
  await tap('Price a print', 'Scan slicer', 'Take a photo', 'Open settings', 'Type the values instead');
  expect(openSystemSettings).toHaveBeenCalled();
  see('Pricing calculator');
});

test('from the product form, each scanned color becomes a recipe row', async () => {
  const { camera } = await openApp();
  const table = [
    ['Filament', 'Model', 'Flushed', 'Total'],
    ['1', '96.20 g', '38.10 g', '134.30 g'],
    ['2', '23.80 g', '27.90 g', '51.70 g'],
    ['Total', '120.00 g', '66.00 g', '186.00 g'],
    ['Total time:', '9h30m'],
  ];
  camera.lines = table.flatMap((row, y) =>
    row.map((text, x) => ({ text, box: { x: x * 110, y: y * 30, width: text.length * 9, height: 18 } })),
  );
  await tap('Add a product', 'Scan slicer', 'Take a photo', 'Use these values');
  expect([1, 2].map((row) => field(`Weight, Filament ${row}`).props.value)).toEqual(['134.3', '51.7']);
});

test('a bundle is made of other products, and is never offered itself', async () => {
  await openApp({ plan: 'pro', books: { catalog: catalogOf() } });
  await tap('Products', 'Product, add', 'Bundle', 'Choose a product', 'Desk Fox');
  await type({ Name: 'Fox Pair', Quantity: '2', Packaging: '1' });
  await tap('Save product');
  see('Costs $14.00');
  await tap('Fox Pair', 'Desk Fox');
  expect(controls(/Fox/).map(({ props }) => props.accessibilityLabel)).toEqual(['Desk Fox, Chosen']);
});

test('a product that was briefly a bundle saves without one’s rows', async () => {
  await openApp({ plan: 'pro' });
  await tap('Add a product', 'Bundle', 'Stocked');
  await type({ Name: 'Owl', 'On hand now': '4' });
  await tap('Save product', 'Products');
  see('4 in stock');
});

test('a product form asks before dropping changes, and corrects past sales only when asked', async () => {
  await openApp({ books: { catalog: catalogOf(), sales: manualSales([{ day: TODAY }]) } });
  await tap('Products', 'Desk Fox');
  await type({ Labor: '3' });
  await tap('Back', 'Keep editing', 'Save product', 'Only new sales', 'Home');
  see('$13.50');
  await tap('Products', 'Desk Fox');
  await type({ Labor: '4' });
  await tap('Save product', 'Correct 1 past sale', 'Home');
  see('$11.50');
});

test('a product is duplicated, and a deleted one keeps its sales', async () => {
  await openApp({ books: { catalog: catalogOf(), sales: manualSales([{ day: TODAY }]) } });
  await tap('Products', 'Desk Fox', 'Duplicate');
  await type({ Name: 'Large Fox', Weight: '280' });
  await tap('Save product', 'Desk Fox', 'Delete');
  see('Large Fox', 'Costs $10.00');
  dontSee('Desk Fox');
  await tap('Home');
  see('Desk Fox (deleted)', '+$13.50');
});

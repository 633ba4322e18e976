import { createFormat } from '../../app/src/domain/format';
import { noteHtml } from '../../app/src/screens/note/noteHtml';
import { checkOf, printers, printShop } from '../fakes/printShop';
import { catalogOf, entry, manualSales, order, product, TODAY, withBaseFees } from '../fakes/records';
import { openApp, see, tap, type } from '../support/phone';

test('printers are added from the check, which answers, and its note has the same figures', async () => {
  const { files } = await openApp({ plan: 'pro', books: printShop({ fleet: [] }) });
  await tap('More', 'Printer check', 'Add a printer');
  await type({ Name: 'P1S', 'Hours a day': '25', 'How many alike': '3' });
  await tap('Save printer');
  see('This can’t be more than 24 h', 'Choose when it started printing');
  await type({ 'Hours a day': '18' });
  await tap('A year ago', 'Save printer', 'Add the printer’s price');
  await type({ Price: '699' });
  await tap('Save');
  see(
    'Yes, you’re at 92%',
    '92% → 69%',
    'about 9 weeks',
    '246 print hours',
    '+37% on last year',
    /1\.5 hours longer a day/,
  );

  await tap('Export note');
  await type({ 'A line in your own words': 'Before the spring fairs?' });
  await tap('Share PDF');
  const html = noteHtml(checkOf(), { ownLine: 'Before the spring fairs?' }, createFormat({ today: TODAY }));
  expect(files.sharePdf.mock.calls).toEqual([
    [{ name: 'Printer note 2027-01-08.pdf', html, paper: { width: 612, height: 792 } }],
  ]);
});

test.each([
  ['retired', [...printers(2), ...printers(2, { retiredOn: TODAY })], 'From now on, yes', 'We need 2 more printers.'],
  ['added', [...printers(3), ...printers(2, { activeFrom: TODAY })], 'Not any more', 'We now have enough printers.'],
])('with printers just %s, the screen and the note agree', async (verb, fleet, onScreen, inNote) => {
  const { files } = await openApp({ plan: 'pro', books: printShop({ fleet }) });
  await tap('More', 'Printer check');
  see(onScreen, new RegExp(`^You ${verb} 2 printers lately`));
  await tap('Export note', 'Share PDF');
  expect(files.sharePdf.mock.calls[0][0].html).toContain(inNote);
});

test('a shop that loses money is sent to its prices, not to a new printer', async () => {
  const { files } = await openApp({ plan: 'pro', books: printShop({ unitPrice: 1500 }) });
  await tap('More', 'Insights');
  see('These sales made no profit');
  await tap('Do you need another printer?', 'Export note', 'Share PDF');
  expect(files.sharePdf.mock.calls[0][0].html).toContain('We are full, but prices come first.');
});

test('Insights says why the figure changed, and one tap lists a slow earner at its break-even price', async () => {
  const catalog = catalogOf({ products: [product(), product({ id: 'clip', name: 'Clip', printMinutes: 30 })] });
  const sales = manualSales(
    [{ day: '2026-09-05' }, { day: TODAY }, { day: TODAY, productId: 'clip', qty: 4 }],
    catalog,
  );
  const { getState } = await openApp({ plan: 'pro', books: { catalog, sales } });
  await tap('$6.75 / hour');
  see(
    'From $1.69 in September to $6.75 in January.',
    'You sold more of your better earners.',
    'Add your printers first',
  );
  await tap('List at $60.50');
  expect(getState().catalog.products[0].listPrice).toBe(6050);
});

test('a line of Finances opens to its entries, and an expense lowers Home’s figure too', async () => {
  const { orders, entries } = withBaseFees([order()]);
  await openApp({
    plan: 'pro',
    books: { catalog: catalogOf() },
    delivery: { orders, entries: [...entries, entry('unknown', -67, { type: 'NEW_LEVY' })] },
  });
  await tap('More', 'Finances', 'Other shop charges, −$0.67');
  see('Other · NEW_LEVY');
  await tap('Back', 'Expenses, $0.00', 'Add an expense');
  await type({ 'What for': 'Booth', Amount: '35' });
  await tap('Save expense', 'Back');
  see('−$25.00');
  await tap('Home');
  see('−$25.00');
});

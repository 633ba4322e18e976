import { checkOf, printers, printShop } from '../../../test/fakes/printShop';
import { TODAY } from '../../../test/fakes/records';
import { checkPrinters, printersAlike } from './capacity';
import { capacityWords, TO_SELLER } from './capacityWords';
import { createFormat } from './format';
import { changeRecords } from './monthly';

const wordsFor = (options) => capacityWords(checkOf(options), createFormat({ today: TODAY }), TO_SELLER);

test('the worked figures', () => {
  const check = checkOf();
  expect(check).toMatchObject({
    verdict: 'yes',
    available: 1512,
    perHour: 284,
    window: { hours: 1391, firstDay: '2026-12-11', lastDay: '2027-01-07' },
    lastYear: { hours: 1012 },
    following: { hours: 640 },
    longerDay: { hours: 1.5 },
    plan: { printersNeeded: 1 },
  });
  expect(check.window.weeks.map(({ hours }) => hours)).toEqual([318, 347, 371, 355]);
  expect(Math.round(check.plan.costInPrintHours)).toBe(246);

  const words = wordsFor();
  expect([words.load(check.load), words.load(check.plan.load), words.growth, words.payback.value]).toEqual([
    '92%',
    '69%',
    '+37%',
    'about 9 weeks',
  ]);
  expect(words.nextWeeks).toBe('Last year, the next four weeks needed 640 hours, 37% less than the four before.');
});

test('exactly 85% is no, and any more is yes', () => {
  const at = (needed) => ({ hours: { 28: needed }, fleet: printers(1, { hoursPerDay: 20 }) });
  expect(checkOf(at(476))).toMatchObject({ verdict: 'no', hoursOver: 0, plan: { printersNeeded: 0 } });
  expect(checkOf(at(477))).toMatchObject({ verdict: 'yes', plan: { printersNeeded: 1 } });
  expect(wordsFor().load(checkOf(at(477)).load)).toBe('just over 85%');
});

test('the window leaves out today, the 29th day back and cancelled orders', () => {
  const books = printShop({ hours: { 0: 100, 1: 10, 5: 7, 28: 1, 29: 100 } });
  const sales = changeRecords(books.sales, (sale) =>
    sale.lines[0].qty === 7 ? { ...sale, status: 'cancelled' } : sale,
  );
  expect(checkPrinters({ ...books, sales, today: TODAY }).window.hours).toBe(11);
});

test.each([
  ['clocks go forward', '2027-03-20', '2027-02-20', '2026-02-21'],
  ['clocks go back', '2027-11-10', '2027-10-13', '2026-10-14'],
  ['the window holds February 29', '2028-03-10', '2028-02-11', '2027-02-12'],
  ['the year before held it', '2029-01-15', '2028-12-18', '2027-12-20'],
])('the figures are the same when %s', (_, today, firstDay, firstDayLastYear) => {
  expect(checkOf({ today })).toMatchObject({
    available: 1512,
    window: { firstDay, hours: 1391 },
    lastYear: { firstDay: firstDayLastYear, hours: 1012 },
  });
});

test('a printer added or retired in the window counts for its days, and the load from now on is given', () => {
  const added = checkOf({ fleet: [...printers(3), ...printers(1, { activeFrom: '2027-01-05' })] });
  expect(added).toMatchObject({
    verdict: 'yes',
    available: 1512 + 54,
    added: 1,
    loadFromNow: 1391 / 2016,
    hoursOver: 0,
  });
  const retired = checkOf({ fleet: [...printers(3), ...printers(1, { retiredOn: '2027-01-05' })] });
  expect(retired).toMatchObject({ verdict: 'no', available: 1512 + 450, loadFromNow: 1391 / 1512 });
  expect(checkOf({ fleet: [...printers(3), ...printers(1, { retiredOn: '2026-06-01' })] }).retired).toBe(0);
});

test('over 100%, payback counts at most the hours added, and longer days may not be enough', () => {
  const check = checkOf({ fleet: printers(1) });
  expect(check).toMatchObject({ longerDay: null, plan: { hoursGained: 504, printersNeeded: 3 } });
  expect(checkOf({ fleet: printers(1), plan: { count: undefined } }).plan.count).toBe(3);
  expect(check.plan.paybackWeeks).toBeCloseTo(699 / ((504 * 2.84) / 4));
});

const STEADY = Object.fromEntries(Array.from({ length: 28 }, (_, ago) => [ago + 1, 10]));

test.each([
  ['no_printers', { fleet: [] }],
  ['no_sales', { hours: {} }],
  ['not_running', { fleet: printers(1, { activeFrom: TODAY }) }],
  ['too_early', { hours: { 9: 200 } }],
  ['yes', { hours: { 9: 1400 }, untimed: 1 }],
  ['untimed', { hours: { 28: 1000 }, untimed: 2 }],
  ['untimed', { hours: {}, untimed: 2 }],
  ['probably_not', { hours: STEADY, untimed: 2 }],
  ['no', { hours: STEADY }],
])('thin data gives the verdict %s, and no sentence breaks', (verdict, shop) => {
  expect(checkOf(shop).verdict).toBe(verdict);
  expect(JSON.stringify(wordsFor(shop))).not.toMatch(/NaN|Infinity|undefined|—/);
});

test.each([
  [{ unitPrice: 1000 }, 'Not at these prices'],
  [{ plan: { price: null } }, 'Needs a price'],
  [{ hours: STEADY }, 'Not at this load'],
])('there is no payback for %j', (shop, value) => {
  expect(checkOf(shop).plan.paybackWeeks).toBeNull();
  expect(wordsFor(shop).payback.value).toBe(value);
});

test('with no history a year ago, it says so', () => {
  expect(wordsFor({ hours: STEADY })).toMatchObject({
    growth: null,
    lastYear: 'There are no figures for these weeks last year.',
  });
});

test('printers alike are numbered on from their namesakes', () => {
  const names = (count, existing) => printersAlike({ name: 'A1', count }, existing).map(({ name }) => name);
  expect([names(1, []), names(2, [{ name: 'A1' }, { name: 'A1 mini' }])]).toEqual([['A1'], ['A1 #2', 'A1 #3']]);
});

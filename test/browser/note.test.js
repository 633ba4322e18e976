import { PDFDocument } from 'pdf-lib';
import { createFormat } from '../../app/src/domain/format';
import { LONGEST_OWN_LINE, noteHtml } from '../../app/src/screens/note/noteHtml';
import { checkOf, printers, WORKED_HOURS } from '../fakes/printShop';
import { TODAY } from '../fakes/records';
import { withBrowser } from './withBrowser';

const open = withBrowser();

const MARKUP = '<b>Tom & "Jerry"</b>';
const LONG_NAMES = Array.from({ length: 9 }, (_, index) =>
  `${index} Articulated Crystal Dragon with Egg, Personalized Fidget Toy, `.repeat(3).slice(0, 140),
);
const FARM_HOURS = { ...WORKED_HOURS, ...Object.fromEntries(Array.from({ length: 28 }, (_, ago) => [ago + 1, 850])) };
const SMALLEST_PAGE = { width: 744, height: 990 };

const NOTES = [
  [
    'a yes',
    { names: [MARKUP] },
    { ownLine: MARKUP },
    ['We need another printer.', 'about 9 weeks', `${MARKUP}\n1,391 h`],
  ],
  ['a no', { fleet: printers(5) }, {}, ['We don’t need another printer yet.', 'The room that is left']],
  [
    'one printer',
    { fleet: printers(1), hours: { 3: 250, 28: 210 } },
    {},
    ['our printer could run 504', 'no figures for these weeks last year'],
  ],
  [
    'fifty printers, with every text at its longest',
    {
      fleet: [...printers(49), ...printers(1, { activeFrom: '2027-01-01' })],
      hours: FARM_HOURS,
      names: LONG_NAMES,
      untimed: 12,
    },
    { shopName: LONG_NAMES[0], ownLine: 'W'.repeat(LONGEST_OWN_LINE) },
    ['We need 6 more printers.', '5 other products'],
  ],
];

test.each(NOTES)('the note for %s is one page, on any paper', async (_, shop, words, texts) => {
  const { page } = await open(null, { viewport: SMALLEST_PAGE });
  await page.setContent(noteHtml(checkOf(shop), words, createFormat({ today: TODAY })));
  for (const text of texts) expect(await page.innerText('main')).toContain(text);
  expect(
    await page.evaluate(() => ({
      width: document.documentElement.scrollWidth,
      height: document.documentElement.scrollHeight,
    })),
  ).toEqual(SMALLEST_PAGE);
  for (const format of ['A4', 'Letter'])
    expect((await PDFDocument.load(new Uint8Array(await page.pdf({ format })))).getPageCount()).toBe(1);
});

test('in a browser, the note goes to the print dialog with the seller’s own line', async () => {
  const { page, context, app, tap, type } = await open();
  const printed = new Promise((resolve) => context.exposeFunction('reportPrint', resolve));
  await context.addInitScript(() => (window.print = () => top.reportPrint(document.body.textContent)));
  await page.goto(`${app.url}/more/printer-check?sample=pro`);
  await tap('Export note');
  await type({ 'A line in your own words': 'Before the spring fairs?' });
  await tap('Print or save as PDF');
  expect(await printed).toContain('Before the spring fairs?');
});

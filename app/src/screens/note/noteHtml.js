// The one-page note, for a reader who has never seen the app. It loads nothing, and every text in it is escaped.
import escapeHtml from 'escape-html';
import { logoSvg } from '../../constants/logo';
import { PALETTES } from '../../constants/theme';
import { topProducts } from '../../domain/capacity';
import { capacityWords, FOR_SELLER } from '../../domain/capacityWords';
import { sentencesOf, UNKNOWN } from '../../domain/format';
import { gaugeSvg, weeksSvg } from './noteCharts';
import { NOTE_STYLES } from './noteStyles';

export const LONGEST_OWN_LINE = 160;
/** In CSS pixels, as the note is previewed. */
export const PAGE = { width: 794, height: 1040 };

const PRODUCTS_NAMED = 4;
// In points.
const [LETTER, A4] = [
  { width: 612, height: 792 },
  { width: 595, height: 842 },
];

export const paperFor = (country) => (['US', 'CA', 'MX', 'PH'].includes(country) ? LETTER : A4);

const sentences = (...texts) => escapeHtml(sentencesOf(texts));
const tile = ([figure, caption]) =>
  `<div><b>${escapeHtml(figure)}</b><span class="quiet">${escapeHtml(caption)}</span></div>`;
const line = ([label, value]) =>
  `<div class="line"><span>${escapeHtml(label)}</span><span>${escapeHtml(value)}</span></div>`;
const table = (title, rows) =>
  `<section><h2>${escapeHtml(title)}</h2>${rows.filter(Boolean).map(line).join('')}</section>`;

function headline({ verdict, hoursOver, perHour, plan }, format) {
  if (hoursOver > 0 && perHour !== null && perHour <= 0) return 'We are full, but prices come first.';
  if (hoursOver > 0)
    return plan.printersNeeded > 1
      ? `We need ${format.number(plan.printersNeeded)} more printers.`
      : 'We need another printer.';
  if (verdict === 'yes') return 'We now have enough printers.';
  return verdict === 'no' ? 'We don’t need another printer yet.' : 'We likely have enough printers.';
}

function purchaseTable({ plan, hoursOver, perHourIsCeiling }, words, format) {
  return table(`With ${plan.count === 1 ? 'one more printer' : `${format.number(plan.count)} more printers`}`, [
    plan.cost !== null && ['Price', format.money(plan.cost)],
    ['Load falls to', words.load(plan.load)],
    [`Hours above ${words.full}, per 4 weeks`, format.hours(hoursOver)],
    [
      plan.hoursGained < hoursOver ? `Profit on the ${format.hours(plan.hoursGained)} added` : 'Profit on those hours',
      format.profit(plan.profit, perHourIsCeiling),
    ],
    ['Pays for itself in', words.payback.value],
  ]);
}

function roomTable({ plan, loadFromNow, hoursOfRoom, roomToGrow }, words, format) {
  return table('The room that is left', [
    ['Load now', words.load(loadFromNow)],
    [`With ${format.count(plan.count, 'more printer')}`, words.load(plan.load)],
    plan.cost !== null && ['Which would cost', format.money(plan.cost)],
    [`Hours below ${words.full}, per 4 weeks`, format.hours(hoursOfRoom)],
    ['Sales can grow by', format.percent(roomToGrow)],
  ]);
}

export function noteHtml(check, { shopName, ownLine = '' }, format) {
  const words = capacityWords(check, format, FOR_SELLER);
  const { window, hoursOver } = check;
  const products = topProducts(check, PRODUCTS_NAMED, format).map(({ name, hours }) => [name, format.hours(hours)]);
  const tiles = [
    [format.hours(window.hours), `needed, ${format.shortDay(window.firstDay)} to ${format.shortDay(window.lastDay)}`],
    words.growth
      ? [words.growth, 'on these weeks last year']
      : [format.hours(check.available), 'that the printers could run'],
    check.perHour === null
      ? [UNKNOWN, 'profit per hour not known']
      : [format.money(check.perHour), `profit per print hour${check.perHourIsCeiling ? ', at most' : ''}`],
  ];

  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <meta name="viewport" content="width=${PAGE.width}">
  <title>Printer note ${check.today}</title>
  <style>${NOTE_STYLES}</style>
</head>
<body><main aria-label="Printer note">
  <header><b>${escapeHtml(shopName ?? 'Our print shop')}</b><span class="quiet">${format.longDay(check.today)}</span></header>
  <h1>${headline(check, format)}</h1>
  <p class="lead">${sentences(words.basis, `That is ${words.load(check.load)} full. Above ${words.full}, one breakdown or one busy week makes orders late.`, words.fleetChange)}</p>
  ${ownLine.trim() && `<blockquote>${escapeHtml(ownLine.slice(0, LONGEST_OWN_LINE))}</blockquote>`}
  ${gaugeSvg(check.load, words)}
  <div class="tiles">${tiles.map(tile).join('')}</div>
  <div class="chart-title">
    <h2>Print hours needed each week</h2>
    ${check.lastYear ? '<span class="quiet small"><i class="key now"></i>This year<i class="key"></i>Same weeks last year</span>' : ''}
  </div>
  ${weeksSvg(check, format)}
  <p>${sentences(words.lastYear, words.nextWeeks)}</p>
  <div class="columns">
    ${(hoursOver > 0 ? purchaseTable : roomTable)(check, words, format)}
    ${table('What fills the printers', [...products, ['Total', format.hours(window.hours)]])}
  </div>
  <p class="quiet small"><b>How this was worked out.</b> ${sentences(words.method, words.untimed, hoursOver > 0 && words.payback.reason, words.cheaperWay)}</p>
  <footer class="quiet small">${logoSvg({ ground: PALETTES.light.brand, bars: PALETTES.light.onBrand })}Made with Layertally</footer>
</main></body>
</html>`;
}

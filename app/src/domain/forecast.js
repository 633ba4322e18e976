import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { groupBy, remember } from './collections';
import { addDays, dayOf, daysBetween, monthOf, startOfDay } from './dates';
import { sum } from './money';
import { monthsIn } from './monthly';
import { goodsCameBack } from './receipt';
import { cameFromShelf } from './saleLines';
import { amountText, DEFAULT_LOW_STOCK_WEEKS, isSpool, itemsTouched, levelOf, stockLog } from './stock';

dayjs.extend(relativeTime);

const WEEKS_OBSERVED = 8;
const LAST_SPOOL_LOW = 1 / 4;

// Scans, steppers and recounts are not usage, and neither is the product that a batch adds.
const usedBy = ({ kind, amount }) =>
  kind === 'sold' || kind === 'restored' || ((kind === 'printed' || kind === 'failed') && amount < 0) ? -amount : 0;

const usedInRun = remember((run) => sum(run, usedBy));

// Sales from before a product was stocked took nothing off its shelf, yet they show how fast it sells.
const madeToOrderIn = remember((sales) =>
  groupBy(
    sales
      .filter((sale) => !goodsCameBack(sale))
      .flatMap((source) =>
        source.lines
          .filter((line) => line.unit && !cameFromShelf(line))
          .map(({ productId, qty }) => ({ kind: 'sold', productId, amount: -qty, source })),
      ),
    (event) => event.productId,
  ),
);

function usageMeter(sales, today) {
  const firstDay = addDays(today, 1 - WEEKS_OBSERVED * 7);
  const start = startOfDay(firstDay);
  const usedInWindow = (run) => {
    const month = monthOf(run[0].source.day);
    if (month !== monthOf(firstDay)) return month > monthOf(firstDay) ? usedInRun(run) : 0;
    return sum(run, (event) => (event.source.day >= firstDay ? usedBy(event) : 0));
  };

  const months = monthsIn(sales).filter((month) => month >= monthOf(firstDay));
  const madeToOrder = (id) => months.map((month) => madeToOrderIn(sales[month]).get(id)).filter(Boolean);

  return (item, moves) => {
    const runs = item.type === 'stocked' ? [...moves, ...madeToOrder(item.id)] : moves;
    const used = sum(runs, usedInWindow);
    if (used < 1e-6) return 0;
    const added = item.createdAt < start ? firstDay : dayOf(item.createdAt);
    const firstSeen = runs.reduce((first, [{ source }]) => (source.day < first ? source.day : first), added);
    return used / (firstSeen > firstDay ? Math.max(1, (daysBetween(firstSeen, today) + 1) / 7) : WEEKS_OBSERVED);
  };
}

/**
 * Map(id → { item, level, weeklyUsage, weeksLeft }) for every spool type, part and stocked product.
 * Given an `earlier` { books, today, stock }, only the items that changed since are counted again.
 */
export function stockOf(books, today, earlier) {
  const { spoolTypes, parts, products } = books.catalog;
  const touched = earlier?.today === today ? itemsTouched(earlier.books, books) : null;
  const runsOf = stockLog(books);
  const weeklyUsageOf = usageMeter(books.sales, today);

  function rowOf(item) {
    const known = touched && !touched.has(item.id) && earlier.stock.get(item.id);
    if (known?.item === item) return known;
    const runs = runsOf(item.id);
    const [level, weeklyUsage] = [levelOf(item, runs), weeklyUsageOf(item, runs)];
    return { item, level, weeklyUsage, weeksLeft: weeklyUsage ? Math.max(level, 0) / weeklyUsage : null };
  }

  const items = [...spoolTypes, ...parts, ...products.filter(({ type }) => type === 'stocked')];
  return new Map(items.filter((item) => !item.deleted).map((item) => [item.id, rowOf(item)]));
}

/** With a forecast, low is under the item's own number of weeks. Without, it is a last spool under a quarter full. */
export function isLow({ item, level, weeksLeft }, hasForecast) {
  if (!hasForecast) return isSpool(item) && level < item.netGrams * LAST_SPOOL_LOW;
  return level < 0 || (weeksLeft !== null && weeksLeft < (item.lowStockWeeks ?? DEFAULT_LOW_STOCK_WEEKS));
}

/** A span in a seller's words. It is counted in weeks up to `weeksUpTo`, then in months and years. */
export function weeksInWords(weeks, weeksUpTo = 8) {
  if (weeks < 0.5) return 'a few days';
  if (weeks <= 1.5) return 'about a week';
  if (weeks < weeksUpTo) return `about ${Math.round(weeks)} weeks`;
  if (weeks > 520) return 'over 10 years';
  return `about ${dayjs(0).to(dayjs(0).add(Math.round(weeks * 7), 'day'), true)}`;
}

/** How much of a low item is left: "about a week left · 640 g". */
export function lowStockText({ item, level, weeksLeft }, hasForecast, format) {
  if (level <= 0) return level < 0 ? `${amountText(item, -level, format)} short` : 'none left';
  const amount = amountText(item, level, format);
  return hasForecast
    ? `${weeksInWords(weeksLeft)} left · ${amount}${isSpool(item) ? '' : ' on hand'}`
    : `${amount} left on the last spool`;
}

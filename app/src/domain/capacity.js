// The printer check. The screen and the note both read the one result that `checkPrinters` gives.
import { remember } from './collections';
import { addDays, daysBetween } from './dates';
import { allocate, ratio, roundMoney, sum } from './money';
import { monthsIn, recordsBetween } from './monthly';
import { earningsOf } from './profitPerHour';
import { lineMinutes, statusOf } from './receipt';

export const FULL_LOAD = 0.85;
export const WINDOW_DAYS = 28;
const WEEKS = WINDOW_DAYS / 7;
// 52 weeks, so that weekdays match.
const YEAR_DAYS = 364;
// A "no" holds only if orders with no print time could take this many times the usual and still fit.
const UNTIMED_ALLOWANCE = 3;
const NOISE = 1e-9;

export const isOverFull = (load) => load > FULL_LOAD + NOISE;

const demandOf = remember((sale) => {
  const times = sale.lines.map(lineMinutes);
  return { minutes: sum(times, (minutes) => minutes ?? 0), isUntimed: times.includes(null) };
});

const hoursOf = (sales) => sum(sales, (sale) => demandOf(sale).minutes) / 60;

/** Whole hours that still add up to their rounded total. */
const wholeHours = (hours) => allocate(Math.round(sum(hours)), hours);

function periodFrom(allSales, firstDay) {
  const lastDay = addDays(firstDay, WINDOW_DAYS - 1);
  const sales = recordsBetween(allSales, firstDay, lastDay).filter((sale) => statusOf(sale) !== 'cancelled');
  const starts = Array.from({ length: WEEKS + 1 }, (_, week) => addDays(firstDay, week * 7));
  const byWeek = starts
    .slice(1)
    .map((end, week) => hoursOf(sales.filter(({ day }) => day >= starts[week] && day < end)));
  return {
    firstDay,
    lastDay,
    sales,
    hours: hoursOf(sales),
    untimed: sales.filter((sale) => demandOf(sale).isUntimed).length,
    weeks: wholeHours(byWeek).map((hours, week) => ({ firstDay: starts[week], hours })),
  };
}

function hoursByProduct(sales) {
  const products = new Map();
  for (const line of sales.flatMap((sale) => sale.lines).filter(lineMinutes)) {
    const hours = (products.get(line.productId)?.hours ?? 0) + lineMinutes(line) / 60;
    products.set(line.productId, { id: line.productId, name: line.unit.name, hours });
  }
  const ranked = [...products.values()].sort((a, b) => b.hours - a.hours);
  const whole = wholeHours(ranked.map(({ hours }) => hours));
  return ranked.map((row, at) => ({ ...row, hours: whole[at] }));
}

/** The `most` products that fill the printers, and the rest as one row: [{ id, name, hours, share }]. */
export function topProducts({ products, window }, most, format) {
  const rest = products.slice(most);
  const others = {
    id: 'others',
    name: format.count(rest.length, 'other product'),
    hours: sum(rest, (row) => row.hours),
  };
  const rows = rest.length > 1 ? [...products.slice(0, most), others] : products;
  return rows.map((row) => ({ ...row, share: row.hours / window.hours }));
}

/** A printer runs from `activeFrom` until the day before `retiredOn`. */
export const isRunning = (printer, day) =>
  printer.activeFrom <= day && !(printer.retiredOn && printer.retiredOn <= day);

function daysRunning({ activeFrom, retiredOn }, firstDay, today) {
  const [from, until] = [
    activeFrom > firstDay ? activeFrom : firstDay,
    retiredOn && retiredOn < today ? retiredOn : today,
  ];
  return Math.max(0, daysBetween(from, until));
}

/** The least extra time a day on each printer, in tenths of an hour, that is enough. Null when 24 hours are not. */
function longerDay(fleet, needed) {
  for (let tenths = 1; tenths <= 240; tenths += 1) {
    const daily = sum(fleet, ({ hoursPerDay }) => Math.min(24, hoursPerDay + tenths / 10));
    if (daily > 0 && !isOverFull(needed / (daily * WINDOW_DAYS))) {
      return { hours: tenths / 10, isCapped: fleet.some(({ hoursPerDay }) => hoursPerDay + tenths / 10 > 24) };
    }
  }
  return null;
}

function verdictOf({ window, available, daysOfHistory }, printers) {
  if (printers.length === 0) return 'no_printers';
  if (window.sales.length === 0) return 'no_sales';
  if (available === 0) return 'not_running';
  // What is missing can only add hours, so it never weakens a yes.
  if (isOverFull(window.hours / available)) return 'yes';
  const usual = ratio(window.hours, window.sales.length - window.untimed) || Infinity;
  const couldTip =
    window.untimed > 0 && isOverFull((window.hours + usual * UNTIMED_ALLOWANCE * window.untimed) / available);
  if (couldTip) return 'untimed';
  if (daysOfHistory < WINDOW_DAYS) return 'too_early';
  return window.untimed > 0 ? 'probably_not' : 'no';
}

/** `syncedFrom` is the day that the shop's history reaches back to: from then on, a day with no sale really had none. */
export function checkPrinters({ sales, printers, today, syncedFrom = null }) {
  const firstDay = addDays(today, -WINDOW_DAYS);
  const window = periodFrom(sales, firstDay);
  const firstSale = sales[monthsIn(sales)[0]]?.[0].day ?? today;
  const knownFrom = syncedFrom && syncedFrom < firstSale ? syncedFrom : firstSale;
  const ifKnown = (period) =>
    knownFrom <= period.firstDay && firstSale <= period.lastDay && (period.hours > 0 || period.untimed === 0)
      ? period
      : null;
  const lastYear = ifKnown(periodFrom(sales, addDays(firstDay, -YEAR_DAYS)));
  const following = ifKnown(periodFrom(sales, addDays(today, -YEAR_DAYS)));
  const growth = (later, earlier) =>
    later && earlier?.hours && !later.untimed && !earlier.untimed ? later.hours / earlier.hours - 1 : null;

  const running = printers.map((printer) => ({ ...printer, days: daysRunning(printer, firstDay, today) }));
  const fleet = printers.filter((printer) => isRunning(printer, today));
  const available = sum(running, ({ hoursPerDay, days }) => hoursPerDay * days);
  const availableFromNow = sum(fleet, ({ hoursPerDay }) => hoursPerDay) * WINDOW_DAYS;
  const spare = availableFromNow * FULL_LOAD - window.hours;
  const daysOfHistory = Math.min(WINDOW_DAYS, Math.max(0, daysBetween(firstSale, today)));
  const earnings = earningsOf(recordsBetween(sales, firstDay, window.lastDay));

  return {
    today,
    verdict: verdictOf({ window, available, daysOfHistory }, printers),
    window,
    daysOfHistory,
    ran: running.filter(({ days }) => days > 0),
    fleet,
    available,
    load: ratio(window.hours, available),
    added: running.filter((printer) => isRunning(printer, today) && printer.days < WINDOW_DAYS).length,
    retired: running.filter((printer) => !isRunning(printer, today) && printer.days > 0).length,
    availableFromNow,
    loadFromNow: ratio(window.hours, availableFromNow),
    hoursOver: spare < -NOISE ? -spare : 0,
    hoursOfRoom: Math.max(0, spare),
    roomToGrow: ratio(Math.max(0, spare), window.hours),
    longerDay: spare < -NOISE ? longerDay(fleet, window.hours) : null,
    lastYear,
    following,
    growth: growth(window, lastYear),
    followingChange: growth(following, lastYear),
    untimedLine: window.sales
      .find((sale) => demandOf(sale).isUntimed)
      ?.lines.find((line) => lineMinutes(line) === null),
    products: hoursByProduct(window.sales),
    perHour: earnings.perHour === null ? null : roundMoney(earnings.perHour),
    perHourIsCeiling: earnings.ceilings > 0,
  };
}

/** The check with `plan`: what adding `count` printers, or as many as it takes, would do. */
export function withAddedPrinters(check, { count: chosen, price, hoursPerDay }) {
  const hoursEach = hoursPerDay * WINDOW_DAYS;
  const printersNeeded = Math.max(0, Math.ceil(check.hoursOver / FULL_LOAD / hoursEach - NOISE));
  const count = chosen ?? (printersNeeded || 1);
  const cost = price === null ? null : price * count;
  const hoursGained = Math.min(check.hoursOver, hoursEach * count);
  const profit = check.perHour === null ? null : roundMoney(hoursGained * check.perHour);
  const plan = {
    count,
    price,
    hoursPerDay,
    cost,
    load: check.window.hours / (check.availableFromNow + hoursEach * count),
    hoursGained,
    profit,
    paybackWeeks: cost === null ? null : ratio(cost, profit / WEEKS),
    costInPrintHours: cost === null ? null : ratio(cost, check.perHour),
    printersNeeded,
  };
  return { ...check, plan };
}

/** Each week beside the same week last year, for a chart: `now` and `then` are { hours, share of the tallest }. */
export function weeksSideBySide({ window, lastYear }) {
  const tallest = Math.max(1, ...[...window.weeks, ...(lastYear?.weeks ?? [])].map(({ hours }) => hours));
  const bar = (week) => week && { hours: week.hours, share: week.hours / tallest };
  return window.weeks.map((week, at) => ({ firstDay: week.firstDay, now: bar(week), then: bar(lastYear?.weeks[at]) }));
}

/** Several printers alike, numbered on from any namesakes. */
export function printersAlike({ name, count, ...printer }, existing) {
  const taken = existing.filter((each) => each.name === name || each.name.startsWith(`${name} #`)).length;
  if (count + taken === 1) return [{ ...printer, name }];
  return Array.from({ length: count }, (_, at) => ({ ...printer, name: `${name} #${taken + at + 1}` }));
}

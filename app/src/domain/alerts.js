// What each alert says, and when. An alert is { id, kind, at?, title, body, link }, where `link` is a path in the app.
// `books` is { sales, shop }.
import { addDays, dayOf, momentOn, mondayOf, startOfDay } from './dates';
import { lowStockText } from './forecast';
import { capitalize, sentencesOf } from './format';
import { recordsBetween } from './monthly';
import { itemName } from './stock';
import { gapsIn, openOrdersText, totalsOf } from './totals';

const ALERT_HOUR = 8;
const ITEMS_NAMED = 3;

// Later ones are scheduled too, since the phone may not wake the app again before they are due.
const SUMMARIES = {
  dailySummary: { period: 'Yesterday', days: 1, ahead: 14, dueOn: (day) => day },
  mondayRecap: { period: 'Last week', days: 7, ahead: 4, dueOn: mondayOf },
};

function describe(totals, period, format) {
  const sales = totals.count + totals.locked + totals.rateUnknown;
  if (sales === 0) return { title: `${period}: no sales`, body: 'Nothing came in, and nothing was logged.' };
  const kept = `You kept ${format.profit(totals.net, totals.isCeiling)} of ${format.money(totals.revenue)}`;
  const withLocked =
    totals.count > 0
      ? `${kept}, counting ${openOrdersText(totals, format)}`
      : 'That is past this month’s free orders. Pro shows what you kept';
  const body = sentencesOf([
    totals.locked > 0 ? withLocked : totals.count > 0 && kept,
    ...gapsIn(totals, format).map(({ text }) => text),
  ]);
  return { title: `${period}: ${format.count(sales, 'sale')}`, body };
}

function summaryOn(day, kind, { sales, shop }, format) {
  const { period, days } = SUMMARIES[kind];
  const [from, to] = [addDays(day, -days), addDays(day, -1)];
  // A shop's figures are whole only once a sync has run after the period ended.
  const isStale = shop.state !== 'disconnected' && !(shop.since >= startOfDay(day));
  const words = isStale
    ? { title: `How did ${period.toLowerCase()} go?`, body: 'Open Layertally to sync your shop and see what you kept.' }
    : describe(totalsOf(recordsBetween(sales, from, to)), period, format);
  return { id: `${kind}-${day}`, kind, at: momentOn(day, ALERT_HOUR), link: `sales?from=${from}&to=${to}`, ...words };
}

function lastDueDay(kind, now) {
  const { dueOn, days } = SUMMARIES[kind];
  const day = dueOn(dayOf(now));
  return momentOn(day, ALERT_HOUR) <= now ? day : addDays(day, -days);
}

const switchedOn = (switches) => Object.keys(SUMMARIES).filter((kind) => switches[kind]);

export const latestSummaries = (books, switches, now, format) =>
  switchedOn(switches).map((kind) => summaryOn(lastDueDay(kind, now), kind, books, format));

export const upcomingSummaries = (books, switches, now, format) =>
  switchedOn(switches).flatMap((kind) => {
    const { days, ahead } = SUMMARIES[kind];
    const dueDays = Array.from({ length: ahead }, (_, at) => addDays(lastDueDay(kind, now), days * (at + 1)));
    // With no shop, nothing can arrive while the app is closed, so a period with no sale has nothing to tell.
    const hasNews = (day) =>
      books.shop.state !== 'disconnected' ||
      recordsBetween(books.sales, addDays(day, -days), addDays(day, -1)).length > 0;
    return dueDays.filter(hasNews).map((day) => summaryOn(day, kind, books, format));
  });

/** One alert for all the items that have just run low. */
export function lowStockAlert(rows, hasForecast, format) {
  const [{ item }] = rows;
  const alert = { id: `lowStock-${item.id}`, kind: 'lowStock' };
  const left = (row) => lowStockText(row, hasForecast, format);
  if (rows.length === 1) {
    return {
      ...alert,
      title: `${itemName(item)} is running low`,
      body: capitalize(left(rows[0])),
      link: `inventory/item/${item.id}`,
    };
  }
  const named = rows.slice(0, ITEMS_NAMED).map((row) => `${itemName(row.item)}: ${left(row)}`);
  return {
    ...alert,
    title: `${format.count(rows.length, 'item')} are running low`,
    body: named.join('\n'),
    link: 'inventory',
  };
}

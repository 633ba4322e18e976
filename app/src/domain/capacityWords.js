// The printer check in sentences. The screen speaks to the seller, and the note for them, so each takes a voice.
import { FULL_LOAD, isOverFull, WINDOW_DAYS } from './capacity';
import { weeksInWords } from './forecast';
import { capitalize, listOf } from './format';

export const TO_SELLER = { our: 'your', we: 'you' };
export const FOR_SELLER = { our: 'our', we: 'we' };

const PAYBACK_IN_WEEKS_UP_TO = 26;

export function capacityWords(check, format, { our, we }) {
  const { window, plan, lastYear, following, fleet, ran, longerDay } = check;
  const full = format.percent(FULL_LOAD);
  const hours = (value, places = value < 10 ? 1 : 0) =>
    `${format.number(value, places)} ${format.number(value, places) === '1' ? 'hour' : 'hours'}`;
  const needed = (period) => `${period.untimed > 0 ? 'at least ' : ''}${hours(period.hours)}`;
  const printers = (count) => (count === 1 ? 'printer' : `${format.number(count)} printers`);
  const signed = (share) => `${Math.round(share * 100) > 0 ? '+' : ''}${format.percent(share)}`;

  // Rounded, a load just past the mark would seem to contradict its own verdict.
  const load = (share) =>
    isOverFull(share) && format.percent(share) === full ? `just over ${full}` : format.percent(share);

  function nextWeeks() {
    if (!following) return 'What came next last year is not known, so a seasonal peak cannot be ruled out.';
    const change = Math.round(check.followingChange * 100);
    const comparison = change
      ? `, ${format.percent(Math.abs(check.followingChange))} ${change < 0 ? 'less' : 'more'} than the four before`
      : '';
    return `Last year, the next four weeks needed ${needed(following)}${comparison}.`;
  }

  function cheaperWay() {
    if (check.hoursOver === 0 || fleet.length === 0) return null;
    const each = fleet.length === 1 ? 'the printer' : 'each printer';
    if (!longerDay) return `Running ${each} around the clock would not bring the load under ${full}.`;
    return `Running ${each} ${hours(longerDay.hours, 1)} longer a day${longerDay.isCapped ? ', up to 24,' : ''} would bring the load under ${full} without buying anything.`;
  }

  function room() {
    if (check.hoursOver > 0 || check.roomToGrow === null) return null;
    return `There is room for ${window.untimed > 0 ? 'at most ' : ''}${hours(check.hoursOfRoom)} more in four weeks. Sales could grow ${format.percent(check.roomToGrow)} before the load reaches ${full}.`;
  }

  function payback() {
    if (check.hoursOver === 0)
      return { value: 'Not at this load', reason: `No hours are above ${full}, so more printers would add no sales.` };
    if (check.perHour === null)
      return { value: 'Not known', reason: 'These sales have no costs yet, so their profit is not known.' };
    if (check.perHour <= 0)
      return {
        value: 'Not at these prices',
        reason: 'These sales made no profit, so printing more would not pay. Prices come first.',
      };
    if (plan.price === null) return { value: 'Needs a price', reason: 'The payback needs the printer’s price.' };
    if (plan.paybackWeeks === null)
      return { value: 'Not at this load', reason: `Too little is above ${full} to earn anything back.` };
    return {
      value: `${weeksInWords(plan.paybackWeeks, PAYBACK_IN_WEEKS_UP_TO)}${check.perHourIsCeiling ? ' or more' : ''}`,
      reason: `Payback assumes that demand holds, and that the hours above ${full} would otherwise be lost.`,
    };
  }

  function method() {
    const isUniform = ran.every(({ hoursPerDay, days }) => hoursPerDay === ran[0].hoursPerDay && days === WINDOW_DAYS);
    const available =
      isUniform && ran.length > 0
        ? `${format.count(ran.length, 'printer')} at ${hours(ran[0].hoursPerDay, 2)} a day for ${WINDOW_DAYS} days`
        : 'each printer’s hours a day times the days that it was in use';
    return `Hours needed are the items sold times their print time. Hours available are ${available}.`;
  }

  const changes = ['added', 'retired']
    .filter((verb) => check[verb] > 0)
    .map((verb) => `${verb} ${format.count(check[verb], 'printer')}`);
  const fromNow =
    check.loadFromNow === null
      ? 'None is running now.'
      : `From now on, the same sales would fill ${load(check.loadFromNow)}.`;
  return {
    full,
    load,
    growth: check.growth === null ? null : signed(check.growth),
    basis: `In the last four weeks ${our} sales needed ${needed(window)} of printing, and ${our} ${printers(ran.length)} could run ${hours(check.available)}.`,
    untimed:
      window.untimed > 0
        ? `${format.count(window.untimed, 'order has', 'orders have')} no print time, and ${window.untimed === 1 ? 'is' : 'are'} not counted in full.`
        : null,
    fleetChange: changes.length > 0 ? `${capitalize(we)} ${listOf(changes)} lately. ${fromNow}` : null,
    lastYear: lastYear
      ? `The same weeks last year needed ${needed(lastYear)}.`
      : 'There are no figures for these weeks last year.',
    nextWeeks: nextWeeks(),
    cheaperWay: cheaperWay(),
    room: room(),
    payback: payback(),
    method: method(),
  };
}

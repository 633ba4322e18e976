// A moment is epoch milliseconds. A day is 'YYYY-MM-DD' and a month 'YYYY-MM', both on the seller's own calendar.
// Records keep their day, since keys compare as text and date objects are slow on phones.
import dayjs from 'dayjs';

const DAY = 'YYYY-MM-DD';

export const isDay = (text) => Boolean(text) && dayjs(text).format(DAY) === text;
export const dayOf = (moment) => dayjs(moment).format(DAY);
export const monthOf = (day) => day.slice(0, 7);
export const startOfDay = (day) => dayjs(day).valueOf();
export const momentOn = (day, hour) => dayjs(day).hour(hour).valueOf();

export const addDays = (day, count) => dayjs(day).add(count, 'day').format(DAY);
export const daysBetween = (from, to) => dayjs(to).diff(from, 'day');

export const firstDayOf = (month) => `${month}-01`;
export const lastDayOf = (month) => dayjs(firstDayOf(month)).endOf('month').format(DAY);
export const addMonths = (month, count) => dayjs(firstDayOf(month)).add(count, 'month').format('YYYY-MM');

/** The Monday on or before a day. */
export const mondayOf = (day) => addDays(day, -((dayjs(day).day() + 6) % 7));

/** The `count` days, or months, that end with `last`, oldest first. */
export const daysEnding = (last, count) => Array.from({ length: count }, (_, at) => addDays(last, at + 1 - count));
export const monthsEnding = (last, count) => Array.from({ length: count }, (_, at) => addMonths(last, at + 1 - count));

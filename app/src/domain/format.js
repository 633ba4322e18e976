// Every amount, weight, duration and date that a seller reads is written here.
import dayjs from 'dayjs';
import { dayOf, daysBetween, firstDayOf } from './dates';
import { roundMoney } from './money';

const NO_BREAK = '\u00a0';
const MINUS = '−';
export const UNKNOWN = '—';

/** Number styles, each named by how it writes 1234.56. */
export const NUMBER_STYLES = {
  '1,234.56': { group: ',', decimal: '.' },
  '1.234,56': { group: '.', decimal: ',' },
  '1 234,56': { group: NO_BREAK, decimal: ',' },
  '1’234.56': { group: '’', decimal: '.' },
};

export function numberStyleFor({ decimal, group }) {
  if (decimal === ',') return group === '.' ? '1.234,56' : '1 234,56';
  return /['’]/.test(group) ? '1’234.56' : '1,234.56';
}

// prettier-ignore
const SYMBOLS = {
  USD: '$', EUR: '€', GBP: '£', CAD: '$', AUD: '$', NZD: '$', CHF: 'CHF', SGD: '$', HKD: '$', MXN: '$', JPY: '¥',
  INR: '₹', TRY: '₺', ILS: '₪', PHP: '₱', PLN: 'zł', CZK: 'Kč', SEK: 'kr', NOK: 'kr', DKK: 'kr', BRL: 'R$', ZAR: 'R',
};

export const COMMON_CURRENCIES = Object.keys(SYMBOLS);

/** `a`, `a and b`, `a, b and c`. Hermes has no Intl.ListFormat. */
export const listOf = (words) =>
  words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}`;

/** Texts as sentences, each ended once. Those that are not there are left out. */
export const sentencesOf = (texts) =>
  texts
    .filter(Boolean)
    .map((text) => (/[.?]$/.test(text) ? text : `${text}.`))
    .join(' ');

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

const orUnknown =
  (write) =>
  (value, ...rest) =>
    Number.isFinite(value) ? write(value, ...rest) : UNKNOWN;

export function createFormat({ numberStyle = '1,234.56', currency = 'USD', today, uses24HourClock = false }) {
  const { group, decimal } = NUMBER_STYLES[numberStyle];
  const symbolAfter = decimal === ',';

  function digits(value, places, { trim = false, grouped = true } = {}) {
    const scaled = roundMoney(value * 10 ** places);
    const text = String(Math.abs(scaled)).padStart(places + 1, '0');
    const whole = text.slice(0, text.length - places).replace(/\B(?=(\d{3})+$)/g, grouped ? group : '');
    const fraction = text.slice(text.length - places);
    const shown = trim ? fraction.replace(/0+$/, '') : fraction;
    return `${scaled < 0 ? MINUS : ''}${whole}${shown && decimal}${shown}`;
  }

  const number = orUnknown((value, places = 0) => digits(value, places, { trim: true }));

  const money = orUnknown((amount, code = currency) => {
    // Another currency goes by its code, since several share one sign.
    const symbol = code === currency ? (SYMBOLS[code] ?? code) : code;
    const figure = digits(Math.abs(amount) / 100, 2);
    const gap = /[a-z]$/i.test(symbol) ? NO_BREAK : '';
    return (roundMoney(amount) < 0 ? MINUS : '') + (symbolAfter ? figure + NO_BREAK + symbol : symbol + gap + figure);
  });

  const duration = orUnknown((value) => {
    const [hours, minutes] = [Math.floor(Math.round(value) / 60), Math.round(value) % 60];
    if (hours === 0) return `${minutes} min`;
    return minutes === 0 ? `${number(hours)} h` : `${number(hours)} h ${minutes} min`;
  });

  const day = (key) => dayjs(key).format(key.slice(0, 4) === today?.slice(0, 4) ? 'MMM D' : 'MMM D, YYYY');
  const time = (moment) => dayjs(moment).format(uses24HourClock ? 'H:mm' : 'h:mm A');

  function relativeDay(key) {
    const ago = daysBetween(key, today);
    if (Math.abs(ago) <= 1) return ['Tomorrow', 'Today', 'Yesterday'][ago + 1];
    return ago > 1 && ago < 7 ? dayjs(key).format('dddd') : day(key);
  }

  return {
    decimal,
    currency,
    symbol: SYMBOLS[currency] ?? currency,
    symbolAfter,
    number,
    /** At most four characters, for the top of a bar. */
    shortNumber: (value) => (value < 1000 ? number(value) : `${number(value / 1000, value < 9950 ? 1 : 0)}k`),
    /** A number as a field holds it: no grouping, so that it reads back the same. */
    plain: (value, places, { trim = true } = {}) => digits(value, places, { trim, grouped: false }),
    count: (value, one, many = `${one}s`) => `${number(value)} ${value === 1 ? one : many}`,
    money,
    /** Without cents that are zero, for a chart's axis. */
    shortMoney: (amount) => money(amount).replace(`${decimal}00`, ''),
    /** A profit that lacks a cost is only a ceiling, and says so. */
    profit: (amount, isCeiling) => `${isCeiling ? 'at most ' : ''}${money(amount)}`,
    signedMoney: (amount) => (amount > 0 ? '+' : '') + money(amount),
    percent: orUnknown((share, places = 0) => `${number(share * 100, places)}%`),
    grams: orUnknown((value, places = 1) => `${number(value, places)} g`),
    duration,
    hours: orUnknown((value, places = 0) => `${number(value, places)} h`),
    day,
    relativeDay,
    dayRange: (from, to) => (from === to ? day(from) : `${dayjs(from).format('MMM D')} to ${day(to)}`),
    shortDay: (key) => dayjs(key).format('MMM D'),
    longDay: (key) => dayjs(key).format('MMMM D, YYYY'),
    month: (key, pattern = 'MMMM YYYY') => dayjs(firstDayOf(key)).format(pattern),
    time,
    moment: (moment) => `${relativeDay(dayOf(moment))}, ${time(moment)}`,
  };
}

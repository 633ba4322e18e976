// What each kind of typed number means, and its limits. A value is a number, null when empty, or NaN when unreadable.
import { roundMoney } from './money';
import { readGrams, readMinutes, readNumber } from './numbers';

const scaled = (scale) => (text, decimalMark) => {
  const value = readNumber(text, decimalMark);
  return value === null ? null : scale(value);
};

export const FIELD_KINDS = {
  money: {
    read: scaled((value) => roundMoney(value * 100)),
    write: (value, format) => format.plain(value / 100, 2, { trim: false }),
    noun: 'an amount',
    example: 1250,
    max: 1_000_000_000,
  },
  grams: {
    read: readGrams,
    write: (value, format) => format.plain(value, 3),
    unit: 'g',
    noun: 'a weight',
    example: 120,
    max: 1_000_000,
  },
  minutes: {
    read: readMinutes,
    write: (value, format) => format.duration(value),
    noun: 'a time',
    example: 135,
    max: 43_200,
  },
  count: {
    read: scaled((value) => (Number.isInteger(value) ? value : null)),
    write: String,
    noun: 'a whole number',
    example: 3,
    max: 1_000_000,
  },
  percent: {
    read: scaled((value) => value / 100),
    write: (value, format) => format.plain(value * 100, 2),
    unit: '%',
    noun: 'a percentage',
    example: 0.4,
    max: 1,
  },
  hoursADay: {
    read: readNumber,
    write: (value, format) => format.plain(value, 2),
    unit: 'h',
    noun: 'hours',
    example: 18,
    max: 24,
  },
};

export const readField = (kind, text, format) =>
  text.trim() === '' ? null : (FIELD_KINDS[kind].read(text, format.decimal) ?? NaN);

export const writeField = (kind, value, format) =>
  Number.isFinite(value) ? FIELD_KINDS[kind].write(value, format) : '';

/** What is wrong with a value, in words for its field, or null. */
export function fieldProblem(kind, value, { required, aboveZero, max = FIELD_KINDS[kind].max }, format) {
  const { noun, example, unit } = FIELD_KINDS[kind];
  const ask = `Enter ${noun}, like ${writeField(kind, example, format)}`;
  if (value === null || value === undefined) return required ? ask : null;
  if (Number.isNaN(value)) return ask;
  if (value < 0) return 'This can’t be below 0';
  if (aboveZero && value === 0) return 'This must be more than 0';
  return value > max
    ? `This can’t be more than ${[writeField(kind, max, format), unit].filter(Boolean).join(' ')}`
    : null;
}

/** A field's value for working with while the seller is still typing. */
export const usable = (value) => (value >= 0 ? value : null);

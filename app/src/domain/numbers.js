// The one reader for every typed or scanned number.

const SPACING = /[\s'’`´]/g;
// A unit or currency may stand on either side of the figure, but never inside it.
const FIGURE = /^(?:[a-z]{2,3}\.)?([^\d.,]*)([.,]?\d[\d.,]*)\D*$/i;
const TWO_NUMBERS = /\d\s+(?!\d{3}(?!\d))\d/;
// These would change the figure: a fraction, "k" for thousands, or a letter typed for a digit.
const NOT_A_UNIT = /[¼-¾⅐-⅞]|\d[.,]?(k|[oil]+)\b|\b[oil]+[.,]?\d/i;

const isGrouped = (groups) =>
  /^[1-9]\d{0,2}$/.test(groups[0]) &&
  groups[groups.length - 1].length === 3 &&
  // India groups by two above the thousands.
  groups.slice(1).every((group) => group.length === 3 || group.length === 2);

function readDigits(digits, decimalMark) {
  const marks = digits.match(/[.,]/g) ?? [];
  const groups = digits.split(/[.,]/);
  if (marks.length === 0) return [Number(digits)];

  const lastMark = marks[marks.length - 1];
  const asWhole = Number(groups.join(''));
  const asDecimal = Number(`${groups.slice(0, -1).join('')}.${groups[groups.length - 1]}`);
  if (marks.length === 1) {
    if (!isGrouped(groups)) return [asDecimal];
    return lastMark === decimalMark ? [asDecimal, asWhole] : [asWhole, asDecimal];
  }
  if (marks.every((mark) => mark === lastMark)) return isGrouped(groups) ? [asWhole] : [];
  return marks.indexOf(lastMark) === marks.length - 1 && isGrouped(groups.slice(0, -1)) ? [asDecimal] : [];
}

/**
 * Every way to read a text as one number, the region's way first.
 * Only one mark before three digits, as in `12,345`, has two readings. Unreadable text has none.
 */
export function numberReadings(text, decimalMark) {
  if (TWO_NUMBERS.test(text) || NOT_A_UNIT.test(text)) return [];
  const match = FIGURE.exec(text.replace(SPACING, ''));
  if (!match) return [];
  const sign = /[-−–]/.test(match[1]) ? -1 : 1;
  return readDigits(match[2].replace(/[.,]$/, ''), decimalMark).map((value) => sign * value + 0);
}

/** The number in a text, or null. Never 0 for text that it cannot read. */
export const readNumber = (text, decimalMark) => numberReadings(text, decimalMark)[0] ?? null;

/** A scanned weight above this is more likely a misread decimal mark, and needs confirming. */
export const HEAVIEST_LIKELY_GRAMS = 10_000;

export const GRAMS_PER_UNIT = { g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 };

/** To the milligram, which also clears floating-point noise. */
export const roundGrams = (grams) => Math.round(grams * 1000) / 1000 + 0;

const WEIGHT_NAMES = { kg: /kg|kilo/i, oz: /oz|ounce/i, lb: /lb|pound/i };

/** A weight in grams. A typed `kg`, `oz` or `lb` is converted, since ignoring it would be wrong many times over. */
export function readGrams(text, decimalMark) {
  const value = readNumber(text, decimalMark);
  const unit = Object.keys(WEIGHT_NAMES).find((name) => WEIGHT_NAMES[name].test(text)) ?? 'g';
  return value === null ? null : roundGrams(value * GRAMS_PER_UNIT[unit]);
}

const TIME_UNITS = [
  { minutes: 1440, name: /^(d|days?|t|tage?|j)$/ },
  { minutes: 60, name: /^(h|hrs?|hours?|std|stunden?|heures?|horas?)$/ },
  { minutes: 1, name: /^(m|mn|mins?|minut[a-z]*)$/ },
  { minutes: 1 / 60, name: /^(s|se[ck][a-z]*)$/ },
];

/** Whole minutes from `2h 15m`, `2:15`, `2,25 h`, `2h15` or `135`, or null. */
export function readMinutes(text, decimalMark) {
  const plain = text.trim().toLowerCase();
  const clock = /^(\d+):([0-5]\d)(?::([0-5]\d))?\s*(?:h|hrs?)?$/.exec(plain);
  if (clock) return Math.round(clock[1] * 60 + Number(clock[2]) + (clock[3] ?? 0) / 60);

  const compact = plain.replace(/([a-z])[.,](?!\d)/g, '$1').replace(/ and /g, ' ');
  const terms = [...compact.matchAll(/([\d.,]+)\s*([a-z]*)\s*/g)];
  if (terms.length === 0 || terms.map(([term]) => term).join('') !== compact) return null;

  let minutes = 0;
  let previous = -1;
  for (const [, digits, name] of terms) {
    // A bare number is minutes, or the next smaller unit after another, as in `2h15`.
    const bareUnit = terms.length === 1 ? 2 : previous >= 0 ? previous + 1 : -1;
    const unit = name ? TIME_UNITS.findIndex((candidate) => candidate.name.test(name)) : bareUnit;
    const value = readNumber(digits, decimalMark);
    if (value === null || unit <= previous || !TIME_UNITS[unit]) return null;
    minutes += value * TIME_UNITS[unit].minutes;
    previous = unit;
  }
  return Math.round(minutes);
}

import { sum } from '../money';
import { readNumber } from '../numbers';
import { editDistance } from './text';
import { TIME_UNITS } from './vocabulary';

const [DAYS, HOURS, MINUTES, SECONDS] = [0, 1, 2, 3];
const MOST_AFTER_A_LARGER_UNIT = [Infinity, 23, 59, 59];
const TERM = /(\d+(?:[.,]\d+)?)( ?)([a-z]+|小时|时间|分钟|[天日时分秒])/g;
const DIGIT_LOOKALIKES = { o: '0', i: '1', l: '1', t: '1', '|': '1', z: '2', s: '5', b: '8' };
const COMPACT =
  /(^|[^a-z\d.,])((?:[\doiltzsb|]{1,2}[dh]){1,2}[\doiltzsb|]{1,2}m|[\doiltzsb|]{1,2}m[\doiltzsb|]{1,2}[s5])(?![a-z\d.,%])/g;

function unitOfWord(word) {
  const exact = TIME_UNITS.findIndex(({ words }) => words.includes(word));
  if (exact >= 0 || word.length < 4) return exact;
  return TIME_UNITS.findIndex(({ words }) =>
    words.some((known) => known.length > 4 && editDistance(word, known, 1) <= 1),
  );
}

function unitOf({ name }, next) {
  // Alone, `g` is grams. Before hours it is an Italian day, and before minutes a Polish hour.
  if (name === 'g') return next?.isWhole ? ({ h: DAYS, m: HOURS }[next.name] ?? -1) : -1;
  const byLetter = TIME_UNITS.findIndex(({ letters }) => letters.includes(name));
  return byLetter >= 0 ? byLetter : unitOfWord(name);
}

function termsIn(text) {
  const terms = [...text.matchAll(TERM)].map(({ 0: whole, 1: digits, 2: space, 3: name, index }) => ({
    count: readNumber(digits, '.'),
    isWhole: /^\d+$/.test(digits),
    isSpaced: space !== '',
    digits,
    name,
    start: index,
    end: index + whole.length,
  }));
  return terms
    .map((term, index) => {
      const next = terms[index + 1];
      return {
        ...term,
        unit: unitOf(
          term,
          next && !term.isSpaced && next.start - term.end <= 1 && next.digits.length <= 2 ? next : null,
        ),
      };
    })
    .filter(({ unit, isWhole }) => unit >= 0 && (isWhole || unit === HOURS))
    .filter(({ name, digits }) => name !== 'm' || digits.length <= 2); // Meters that lost their decimal mark.
}

function toDuration(terms) {
  const last = terms[terms.length - 1];
  const skipsUnit = terms.some(({ unit }, index) => index > 0 && unit !== terms[index - 1].unit + 1);
  const inWords = terms.some(({ name }) => !/^[a-z]$/.test(name));
  return {
    start: terms[0].start,
    end: last.end,
    seconds: sum(terms, ({ count, unit }) => count * TIME_UNITS[unit].seconds),
    precision: last.unit === SECONDS ? 1 : TIME_UNITS[MINUTES].seconds,
    terms: terms.length,
    inWords,
    overflows: terms[0].count > MOST_AFTER_A_LARGER_UNIT[terms[0].unit],
    flawed:
      terms.slice(1).some(({ count, unit }) => count > MOST_AFTER_A_LARGER_UNIT[unit]) ||
      (!inWords && last.isWhole && (skipsUnit || last.unit < MINUTES)),
  };
}

/** Puts digits in place of the letters that resemble them in a time such as `1hBm`, and an s for a final 5. */
const mend = (text) =>
  text.replace(COMPACT, (whole, before, time) => {
    if (!/\d/.test(time)) return whole;
    const digits = time.slice(0, -1).replace(/[oiltzsb|]/g, (letter) => DIGIT_LOOKALIKES[letter]);
    return before + digits + time.slice(-1).replace('5', 's');
  });

/** Whether a stray figure or unit stands against a time, as when one of its terms is misread. */
function hasLooseEnd({ start, end, inWords }, text) {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  if (!inWords) return /\d[^\d\s:+]{0,2}$|(^|[^a-z])[a-z]?[dhm]$/.test(before) || /^\d/.test(after);
  const [, word = ''] = /([a-z]+|小时|[天日]) ?$/.exec(before) ?? [];
  return (
    /\d ?[^\d\s:+]{0,8} ?$/.test(before) ||
    /^ ?\d/.test(after) ||
    unitOfWord(word) >= 0 ||
    unitOfWord(word.slice(1)) >= 0
  );
}

/** Every length of time in a folded text. A `flawed` one was mended, or is not as a slicer writes it. */
export function findDurations(text) {
  const mended = mend(text);
  const runs = [];
  let previous = null;
  for (const term of termsIn(mended)) {
    const continues =
      previous && term.unit > previous.unit && /^[ ,.]{0,2}$/.test(mended.slice(previous.end, term.start));
    if (continues) runs[runs.length - 1].push(term);
    else runs.push([term]);
    previous = term;
  }
  // An o is no other digit than 0, so that repair leaves no doubt.
  const wasGuessed = ({ start, end }) =>
    text
      .slice(start, end)
      .split('')
      .some((letter, at) => letter !== 'o' && letter !== mended[start + at]);
  return runs.map(toDuration).map((duration) => ({
    ...duration,
    flawed: duration.flawed || wasGuessed(duration) || hasLooseEnd(duration, text),
    // A printer counts down with a minus sign.
    isNegative: /(^|\s)-$/.test(text.slice(0, duration.start)),
  }));
}

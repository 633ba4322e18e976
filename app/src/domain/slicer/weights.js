import { sum } from '../money';
import { GRAMS_PER_UNIT, numberReadings, roundGrams } from '../numbers';
import { drop, gap, indent, lowest } from './geometry';
import { isBeside, ofKind } from './layout';

// From ABS to PETG with a little to spare, for 1.75 mm and for 2.85 mm filament.
const GRAMS_PER_METER = [
  [2.35, 3.3],
  [6.3, 8.6],
];
const GRAMS_PER_MILLILITER = [[1, 1.3]];
const METERS_PER_INCH = 0.0254;

const decimalsOf = (digits) => /[.,](\d*)$/.exec(digits)?.[1].length ?? 0;
export const hasTwoDecimals = ({ digits }) => decimalsOf(digits) === 2;

const withMark = (digits, decimals = 2) =>
  /^\d+$/.test(digits) && digits.length > decimals ? [`${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`] : [];

/** What a figure may have said if its decimal mark was lost, its g became a 9 or nothing, or an icon became a digit. */
function mendedDigits({ digits, unit, unitInLabel, followsIcon, isResin }) {
  const marked = (each) => (isResin ? [1, 3] : [2]).flatMap((decimals) => withMark(each, decimals));
  if (unit || unitInLabel)
    return [...marked(digits), ...(followsIcon && /^\d\d/.test(digits) ? [digits.slice(1)] : [])];
  const shortened = digits.slice(0, -1);
  const hasDigitTooMany = /[.,]\d{3,4}$|^\d{3,}9$/.test(digits);
  const guesses = hasDigitTooMany ? [shortened, digits] : /\d9$/.test(digits) ? [digits, shortened] : [digits];
  return guesses.flatMap((each) => [...marked(each), each]);
}

/** Every weight that a figure may be, as `{ grams, step, mended }`, the ones that it plainly says first. */
export function weightReadings(figure, decimalMark) {
  const perUnit = GRAMS_PER_UNIT[figure.unit ?? 'g'];
  const read = (mended) => (digits) =>
    numberReadings(digits, decimalMark).map((value) => ({
      grams: roundGrams(value * perUnit),
      step: perUnit / 10 ** decimalsOf(digits),
      mended,
    }));
  const isPlain = (figure.unit || figure.unitInLabel) && !/^0\d/.test(figure.digits);
  return [...(isPlain ? read(false)(figure.digits) : []), ...mendedDigits(figure).flatMap(read(true))];
}

/** The filament's length that belongs to a weight: beside it, or above it in a table's cell. */
export function lengthFor(weight, screen) {
  const lengths = ofKind(screen.figures, 'length');
  const above = lowest(
    lengths.filter(
      (length) => Math.abs(indent(length, weight)) < 1.2 && drop(length, weight) > 0.4 && drop(length, weight) < 1.7,
    ),
    (length) => Math.abs(indent(length, weight)),
  );
  const beside = lengths.filter((length) => isBeside(length, weight, 4));
  return (
    beside.find(({ line }) => line === weight.line && beside.length === 1) ??
    above ??
    lowest(beside, (length) => Math.abs(gap(length, weight)))
  );
}

/** A test of whether a weight suits the length or volume shown for it, or null when there is none to test by. */
export function densityCheck(amount) {
  if (!amount) return null;
  const ranges = amount.kind === 'volume' ? GRAMS_PER_MILLILITER : GRAMS_PER_METER;
  const [digits = amount.digits] = amount.kind === 'volume' ? [] : withMark(amount.digits);
  const sizes = numberReadings(digits, '.').map((size) => size * (amount.unit === 'in' ? METERS_PER_INCH : 1));
  return ({ grams, step }) =>
    sizes.some((size) =>
      ranges.some(([low, high]) => grams + step >= (size - 0.005) * low && grams - step <= (size + 0.005) * high),
    );
}

/** A test of whether a weight is the sum of rounded parts, or null when there are none. */
export function sumCheck(parts) {
  if (parts.length === 0) return null;
  const total = sum(parts.map(({ grams }) => grams));
  const rounding = parts.length === 1 ? 0 : sum(parts.map(({ step }) => step / 2));
  return ({ grams, step }) => Math.abs(grams - total) <= rounding + step / 2 + 1e-6;
}

/**
 * Chooses among a figure's readings. A mended one needs a check that passes, or it stays `doubtful`.
 * `proven` means that other figures add up to it, which vouches for every digit.
 */
export function settleWeight(figure, decimalMark, { density = null, sums = [] } = {}) {
  const readings = weightReadings(figure, decimalMark);
  if (readings.length === 0) return null;
  const proven = readings.find((reading) => sums.some((check) => check?.(reading)));
  const supported = proven ?? (density && readings.find(density));
  const [first, second] = readings;
  const isAmbiguous = second?.mended === false || (/^\d{4,}$/.test(figure.digits) && figure.unit !== 'kg');
  const chosen = supported ?? first;
  return {
    ...chosen,
    figure,
    proven: Boolean(proven),
    doubtful: !supported && (first.mended || isAmbiguous || Boolean(density)),
    otherReadings: readings.filter((reading) => reading !== chosen),
  };
}

import { findDurations } from './durations';
import { matchLabel } from './labels';
import { fold, lettersOf } from './text';
import { MATERIALS } from './vocabulary';

const FIGURE =
  /((?:\d\d? (?=\d{3}(?:[.,]\d+)? ?g))?\d+(?:[.,:]\d+|[.,] \d\d(?= ?[gm]\b))*) ?(?:\(?(g\/cm|kg|oz|mm|ml|in|g|m|%)(?![a-z])\)?)?/g;
const KIND_OF_UNIT = {
  g: 'weight',
  kg: 'weight',
  oz: 'weight',
  m: 'length',
  in: 'length',
  ml: 'volume',
  '%': 'percent',
};

const blankOut = (text, spans) =>
  spans.reduce((rest, { start, end }) => rest.slice(0, start) + '\n'.repeat(end - start) + rest.slice(end), text);

const spansOf = (text, pattern, describe) =>
  [...text.matchAll(pattern)].map((match) => ({
    start: match.index,
    end: match.index + match[0].trimEnd().length,
    ...describe(match),
  }));

function describeFigure([, digits, unit = null]) {
  if (!unit) return { kind: digits.includes(':') ? 'clock' : 'number', digits, unit };
  return { kind: KIND_OF_UNIT[unit] ?? 'other', digits: digits.replace(':', '.').replace(' ', ''), unit };
}

function describeWords([words]) {
  // PrusaSlicer puts the unit in the label.
  const [, name = words, bracketed, halfBracketed] = /^(.{2,}?)(?:\(([^(]*)|(g|m+)\)\W*)$/.exec(words) ?? [];
  const unit = bracketed ?? halfBracketed ?? '';
  const label = matchLabel(name) ?? matchLabel(words);
  const letters = lettersOf(words);
  const inGrams = unit ? /^ ?[gq]\b/.test(unit) : letters.endsWith('g');
  return {
    kind: 'words',
    letters,
    role: null,
    ...label,
    hasUnit: Boolean(unit),
    inGrams,
    inMeters: /^ ?m(?!m)/.test(unit),
  };
}

const spaces = ({ length }) => ' '.repeat(length);

/** Blanks out names of files and materials, and undoes usual misreads of units, without changing the length. */
const tidy = (text) =>
  text
    .replace(/\S*(_\S*_|\.(gcode|stl|3mf))\S*/g, spaces)
    .replace(MATERIALS, (_match, before, name, after) => before + spaces(name) + after)
    .replace(/\(9\)/g, '(g)')
    .replace(/\(mm\d/g, '(mm ')
    .replace(/(\d ?g)(ram+e?s?)\b/g, (_match, figure, rest) => figure + spaces(rest))
    .replace(/\b0z\b/g, 'oz');

/** Splits a line into times, figures and runs of words, each with its `kind` and its place in the text. */
export function tokenize(line) {
  const text = tidy(fold(line));
  const times = findDurations(text).map((time) => ({ ...time, kind: 'time' }));
  const withoutTimes = blankOut(text, times);
  const figures = spansOf(withoutTimes, FIGURE, describeFigure).filter(
    // A digit inside a word is a misread letter.
    ({ start, end, unit }) => unit || !/^[a-z\u4e00-\u9fff]\d[a-z×]$/.test(withoutTimes.slice(start - 1, end + 1)),
  );
  const words = spansOf(blankOut(withoutTimes, figures), /[^\s:][^\n:]*/g, describeWords).filter(
    ({ role, letters, inGrams, hasUnit }) => role || letters.length > 2 || (inGrams && hasUnit),
  );
  return [...times, ...figures, ...words].sort((a, b) => a.start - b.start);
}

import { remember } from '../collections';
import { drop, gap, leftOf, lowest, sameRow } from './geometry';
import { stripsFromOrder } from './plainText';
import { stripsFromBoxes, stripsFromCorners } from './tilt';
import { tokenize } from './tokens';

const FARTHEST_LABEL = 22;

export const tokensOf = remember(({ text }) => tokenize(text));

const hasBox = ({ box }) => box?.width > 0 && box?.height > 0;

function stripsOf(lines) {
  if (lines.every(({ corners }) => corners)) return stripsFromCorners(lines.map(({ corners }) => corners));
  const tokenized = lines.map((line) => ({ ...line, tokens: tokensOf(line) }));
  return lines.every(hasBox) ? stripsFromBoxes(tokenized) : stripsFromOrder(tokenized);
}

function place(token, line, strip) {
  const width = (strip.width * (token.end - token.start)) / line.text.length;
  const x = leftOf(strip) + (strip.width * token.start) / line.text.length + width / 2;
  const y = strip.y + (x - strip.x) * strip.slope;
  const height = strip.height + width * Math.abs(strip.slope);
  const box = {
    x: Math.round(x - width / 2),
    y: Math.round(y - height / 2),
    width: Math.round(width),
    height: Math.round(height),
  };
  return { ...token, ...strip, x, y, width, line, box: hasBox(line) ? box : null };
}

/** Being in the same row matters far more than being close. */
export const remoteness = (label, figure) => Math.abs(drop(label, figure)) + gap(label, figure) / 25;

function labelOf(figure, words) {
  const inLine = words.filter(({ line, start }) => line === figure.line && start < figure.start).pop();
  if (inLine) return inLine;
  const before = words.filter(
    (label) =>
      label.line !== figure.line &&
      label.x < figure.x &&
      gap(label, figure) > -1.5 &&
      gap(label, figure) < FARTHEST_LABEL &&
      Math.abs(drop(label, figure)) < 0.6,
  );
  return lowest(before, (label) => remoteness(label, figure)) ?? null;
}

/** Every token on the screen with its place. Each figure has the `label` on its left, and that label's `role`. */
export function layOut(givenLines) {
  const all = givenLines
    .map((line) => (typeof line === 'string' ? { text: line } : line))
    .filter(({ text }) => text?.trim());
  const boxed = all.filter(hasBox);
  const lines = boxed.length > 0.8 * all.length ? boxed : all;
  const strips = stripsOf(lines);
  const tokens = lines.flatMap((line, index) => tokensOf(line).map((token) => place(token, line, strips[index])));
  const words = tokens.filter(({ kind }) => kind === 'words');
  const figures = tokens
    .filter(({ kind }) => kind !== 'words')
    .map((figure) => {
      const label = labelOf(figure, words);
      return { ...figure, label, role: label?.role ?? null };
    });
  return { lines, words, figures };
}

export const withRole = (tokens, ...roles) => tokens.filter(({ role }) => roles.includes(role));
export const ofKind = (tokens, ...kinds) => tokens.filter(({ kind }) => kinds.includes(kind));
export const shows = (screen, ...roles) => withRole(screen.words, ...roles).length > 0;

export const isBeside = (a, b, farthest) => sameRow(a, b) && Math.max(gap(a, b), gap(b, a)) < farthest;
export const follows = (a, b, farthest) => b.x > a.x && isBeside(a, b, farthest);

/** Rows for walls, infill and the like carry a percentage. */
export const isFeatureRow = (figure, screen) =>
  ofKind(screen.figures, 'percent').some((percent) => isBeside(figure, percent, 7));

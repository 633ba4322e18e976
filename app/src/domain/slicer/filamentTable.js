// The Filament view of Bambu Studio, OrcaSlicer and their forks: a row for each spool, a column for each use.
import { sum } from '../money';
import { roundGrams } from '../numbers';
import { drop, gap, indent, leftOf, lowest, rightOf, sameRow } from './geometry';
import { matchLabel } from './labels';
import { isFeatureRow, ofKind, withRole } from './layout';
import { fold, lettersOf } from './text';
import { LABELS } from './vocabulary';
import { densityCheck, lengthFor, settleWeight, sumCheck } from './weights';

const FOOTER_ROLES = ['changes', 'cost', 'heading', 'prepareTime', 'modelTime', 'totalTime'];
const COLUMN_NAMES = ['filament', 'model', 'extra', 'total'].flatMap((role) =>
  LABELS[role].map((name) => ({ role, letters: lettersOf(fold(name)) })),
);

const last = (items) => items[items.length - 1];

/** The columns that a run of words names. Engines often join neighboring headings into one. */
function columnsIn({ role, letters, line, start, end }) {
  const byWord = fold(line.text)
    .slice(start, end)
    .split(' ')
    .map((word) => matchLabel(word)?.role);
  return [role, ...byWord, ...COLUMN_NAMES.filter((name) => letters.includes(name.letters)).map((name) => name.role)];
}

function findHeaders({ words, figures }) {
  const namesModel = ({ role, letters }) =>
    role === 'model' || COLUMN_NAMES.some((name) => name.role === 'model' && letters.includes(name.letters));
  const hasValue = (word) => ofKind(figures, 'weight', 'length', 'time').some(({ label }) => label === word);
  return words
    .filter(
      (word) =>
        namesModel(word) && word.role !== 'modelTime' && (['model', 'columns'].includes(word.role) || !hasValue(word)),
    )
    .map((model) => {
      const row = words.filter(
        (word) => Math.abs(drop(model, word)) < 0.8 && gap(model, word) < 26 && gap(word, model) < 14,
      );
      const naming = (role) => row.filter((word) => columnsIn(word).includes(role));
      return {
        model,
        first: lowest([model, ...naming('filament')], leftOf),
        total: naming('total')[0],
        hasFilament: naming('filament').length > 0,
        hasExtras: naming('extra').length > 0,
      };
    })
    .filter(({ total, hasFilament, hasExtras }) => total || hasFilament || hasExtras);
}

function findFooter({ first, model }, { words }) {
  const below = withRole(words, ...FOOTER_ROLES).filter(
    (word) => drop(model, word) > 1 && indent(first, word) > -10 && indent(model, word) < 3,
  );
  return lowest(below, (word) => drop(model, word));
}

function findCells(header, footer, screen) {
  const { model, total } = header;
  // A figure that lost its g is still a weight if its length stands with it.
  const isWeight = (figure) => {
    if (figure.kind === 'weight') return true;
    const length = figure.kind === 'number' && figure.digits.length > 3 && lengthFor(figure, screen);
    return Boolean(length) && (total ? !sameRow(length, figure) : length.x < figure.x);
  };
  return screen.figures.filter(
    (figure) =>
      drop(model, figure) > 0.4 &&
      (!footer || drop(footer, figure) < -0.4) &&
      indent(header.first, figure) > -3 &&
      (total ? gap(total, figure) < 3 || !figure.box : gap(model, figure) < 24) &&
      isWeight(figure) &&
      !isFeatureRow(figure, screen),
  );
}

/** Each cell joins the row of its nearest neighbor on the left, which follows a row through any perspective. */
function intoRows(cells) {
  const rows = [];
  for (const cell of [...cells].sort((a, b) => a.x - b.x)) {
    const offset = (row) => Math.abs(drop(last(row), cell));
    const row = lowest(
      rows.filter((each) => offset(each) < 0.6 && rightOf(last(each)) < cell.x),
      offset,
    );
    if (row) row.push(cell);
    else rows.push([cell]);
  }
  return rows.sort((a, b) => drop(last(b), last(a)));
}

/** Every cell has two decimals. A part may be mended on that ground alone, since the sum then tests it. */
const asPart = (weight) => ({
  ...weight,
  ...(weight.step === 1 && weight.otherReadings[0] && { ...weight.otherReadings[0], doubtful: true }),
});

function endsUnderTotal(row, { total, hasExtras }) {
  if (!total?.box) return Boolean(total) || !hasExtras;
  const rightEdge = (token) => ({ ...token, x: rightOf(token), width: 0 });
  return indent(rightEdge(total), rightEdge(last(row))) > -1.5 - 0.1 * drop(total, last(row));
}

const addedUp = (weights) => roundGrams(sum(weights.map(({ grams }) => grams)));

function fromCorner({ corner, parts, spools }, mayHaveMoreRows) {
  const addends = [parts, spools].filter(({ length }) => length > 1);
  const failedSums = corner.proven ? [] : addends;
  return {
    ...corner,
    doubtful: corner.doubtful || failedSums.length > 0 || mayHaveMoreRows,
    colors: spools.length > 1 && sumCheck(spools)(corner) ? spools.map(({ grams }) => grams) : [],
    alternatives: [
      ...parts.slice(0, 1).map((model) => ({ ...model, caption: 'model only', label: 'Model' })),
      ...failedSums.map((weights) => ({ grams: addedUp(weights), caption: 'parts added up' })),
    ],
  };
}

/** OrcaSlicer's table for all plates has no Total row, so its spools are added up. */
function fromSpools({ corner, parts, spools }, lostTotalRow) {
  const all = [...spools, corner];
  return {
    grams: addedUp(all),
    figure: corner.figure,
    covers: all.map(({ figure }) => figure),
    proven: all.every(({ proven }) => proven),
    doubtful: lostTotalRow || all.some(({ doubtful, proven }) => doubtful || (parts.length > 0 && !proven)),
    colors: all.map(({ grams }) => grams),
  };
}

/** The bottom right weight, the `parts` in its row, and the totals of the `spools` above it. */
function weigh(rows, settle) {
  const partsOf = (row) => row.slice(0, -1).map((cell) => asPart(settle(cell)));
  const totalOf = (row, above = []) =>
    settle(last(row), [partsOf(row), above].filter(({ length }) => length > 1).map(sumCheck));
  const spools = rows.slice(0, -1).map((row) => asPart(totalOf(row)));
  return { corner: totalOf(last(rows), spools), parts: partsOf(last(rows)), spools };
}

function readTable(header, screen, decimalMark) {
  const footer = findFooter(header, screen);
  const settle = (cell, sums) =>
    settleWeight(cell, decimalMark, { density: densityCheck(lengthFor(cell, screen)), sums });
  const rows = intoRows(findCells(header, footer, screen).filter((cell) => settle(cell)));
  if (rows.length === 0) return null;

  const bottom = last(rows);
  const weights = weigh(rows, settle);
  const isSumOf = (addends) => addends.length > 1 && sumCheck(addends)(weights.corner);
  // Without its last column the table is cut off, and shows only parts.
  if (!endsUnderTotal(bottom, header) && !isSumOf(weights.parts)) return null;

  const totalLabels = withRole(screen.words, 'total').filter(
    (word) => word.x < bottom[0].x && drop(header.model, word) > 1 && (!footer || drop(footer, word) < -0.5),
  );
  const totalLabel = totalLabels.find((word) => drop(word, bottom[0]) > -0.6 && drop(word, bottom[0]) < 1.7);
  const about = {
    label:
      withRole([totalLabel ?? header.total ?? header.model], 'total', 'model')[0]?.name ??
      (header.total ? 'Total' : 'Model'),
    withPurge: header.hasExtras,
  };
  const endsAtFooter = Boolean(footer) && drop(bottom[0], footer) < 3;
  if (totalLabel || isSumOf(weights.spools)) return { ...fromCorner(weights, false), ...about };
  if (rows.length === 1) return { ...fromCorner(weights, !endsAtFooter || totalLabels.length > 0), ...about };
  return footer && { ...fromSpools(weights, footer.role === 'changes' || totalLabels.length > 0), ...about };
}

/** The table's grand total with each spool's share, or null when there is no table or only part of one. */
export const readFilamentTable = (screen, decimalMark) =>
  findHeaders(screen)
    .map((header) => readTable(header, screen, decimalMark))
    .find(Boolean) ?? null;

// The Filament view of Bambu Studio, OrcaSlicer and their forks: a row for each spool, a column for each use.
import { drop, gap, indent, leftOf, lowest, rightOf, sameRow, sum } from './geometry';
import { matchLabel } from './labels';
import { isFeatureRow, ofKind, withRole } from './layout';
import { fold, lettersOf } from './text';
import { LABELS } from './vocabulary';
import { densityCheck, lengthFor, roundGrams, settleWeight, sumCheck } from './weights';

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
    .filter((word) => namesModel(word) && word.role !== 'modelTime' && !hasValue(word))
    .map((model) => {
      const row = words.filter((word) => sameRow(model, word) && gap(model, word) < 26 && gap(word, model) < 14);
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
function intoRows(cells, { model }) {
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
  return rows.sort(
    (a, b) => drop(model, a[0]) * (model.height + a[0].height) - drop(model, b[0]) * (model.height + b[0].height),
  );
}

function readTable(header, screen, decimalMark) {
  const footer = findFooter(header, screen);
  const settle = (cell, sums) =>
    settleWeight(cell, decimalMark, { density: densityCheck(lengthFor(cell, screen)), sums });
  const rows = intoRows(
    findCells(header, footer, screen).filter((cell) => settle(cell)),
    header,
  );
  if (rows.length === 0) return null;

  const partsOf = (row) => row.slice(0, -1).map((cell) => settle(cell));
  const totalOf = (row, ...sums) =>
    settle(last(row), [row.length > 2 && sumCheck(partsOf(row)), ...sums].filter(Boolean));
  const hasColumns = Boolean(header.total) || header.hasExtras;
  const bottom = last(rows);
  const spools = rows.slice(0, -1).map((row) => totalOf(row));
  const columnSum = spools.length > 1 ? sumCheck(spools) : null;
  const corner = totalOf(bottom, columnSum);
  const reachesTotal = (row) =>
    header.total
      ? !header.total.box ||
        gap(last(row), { ...header.total, x: rightOf(header.total), width: 0 }) +
          ((header.total.y - last(row).y) * header.total.slope) / header.total.height <
          1.2
      : !hasColumns;
  // Without its last column the table is cut off, and shows only parts.
  if (!reachesTotal(bottom) && !(bottom.length > 2 && sumCheck(partsOf(bottom))(corner))) return null;

  const totalLabel = withRole(screen.words, 'total').find(
    (word) =>
      word.x < bottom[0].x &&
      drop(header.model, word) > 1 &&
      drop(word, bottom[0]) > -0.6 &&
      drop(word, bottom[0]) < 1.7,
  );
  const label = (totalLabel ?? (hasColumns ? header.total : header.model))?.name;
  const shared = { label: hasColumns || totalLabel ? (label ?? 'Total') : 'Model', withPurge: header.hasExtras };

  if (rows.length === 1 || totalLabel || columnSum?.(corner)) {
    const canBeChecked = bottom.length > 2 || spools.length > 1;
    const sumOf = (parts) =>
      parts.length > 1 && !corner.proven
        ? [{ grams: roundGrams(sum(parts.map(({ grams }) => grams))), caption: 'parts added up' }]
        : [];
    return {
      ...corner,
      ...shared,
      doubtful:
        corner.doubtful ||
        (canBeChecked && !corner.proven) ||
        (rows.length === 1 && !totalLabel && (!footer || drop(bottom[0], footer) > 2.6)),
      colors: columnSum?.(corner) ? spools.map(({ grams }) => grams) : [],
      alternatives: [
        ...(bottom.length > 1 ? [{ ...settle(bottom[0]), caption: 'model only', label: 'Model' }] : []),
        ...sumOf(partsOf(bottom)),
        ...sumOf(spools),
      ],
    };
  }
  if (!footer) return null;

  // OrcaSlicer's table for all plates has no Total row. Every other table of several spools has one.
  const colors = [...spools, corner];
  const lostTotalRow =
    footer.role === 'changes' ||
    withRole(screen.words, 'total').some((word) => drop(header.model, word) > 1 && drop(footer, word) < -0.5);
  return {
    ...shared,
    grams: roundGrams(sum(colors.map(({ grams }) => grams))),
    figure: corner.figure,
    covers: colors.map(({ figure }) => figure),
    proven: colors.every(({ proven }) => proven),
    doubtful: lostTotalRow || colors.some(({ doubtful, proven }) => doubtful || (hasColumns && !proven)),
    colors: colors.map(({ grams }) => grams),
  };
}

/** The table's grand total with each spool's share, or null when there is no table or only part of one. */
export const readFilamentTable = (screen, decimalMark) =>
  findHeaders(screen)
    .map((header) => readTable(header, screen, decimalMark))
    .find(Boolean) ?? null;

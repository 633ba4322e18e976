// A spot is a box of text, `{ corners, x, y, width, height, slope }`, which gains a `line` once it is read.
import { sum } from '../../money';
import { drop, gap, holds, indent, lowest } from '../geometry';
import { isBeside, ofKind, tokensOf, withRole } from '../layout';

const RESULT_ROLES = [
  'totalTime',
  'normalMode',
  'stealthMode',
  'printTime',
  'modelTime',
  'prepareTime',
  'totalFilament',
  'modelFilament',
  'withSpool',
  'extruder',
  'length',
  'changes',
  'heading',
  'sendDialog',
];
// Other words are easily misread as something close to these.
const SHORT_RESULT_ROLES = ['weight', 'total', 'cost'];

const shapeOf = ({ width, height }) => width / height;
const apart = (a, b) => Math.max(0, gap(a, b), gap(b, a));
// Rows are wide, so the same panel reaches further sideways than up and down.
const distance = (a, b) => Math.hypot(apart(a, b) / 2.5, drop(a, b));
const inRow = (a, b) => Math.abs(drop(a, b)) < 0.7 && apart(a, b) < 16;
const isStackedOn = (a, b) => Math.abs(drop(a, b)) < 4 && Math.abs(indent(a, b)) < 1.5;

/** Icons are about square, and sentences are longer than any label. */
const isWorthReading = (spot) => !spot.line && shapeOf(spot) > 1.45 && shapeOf(spot) < 45;

/** The unread spots, less those in the rows for walls, infill and the like. */
export function worthReading(spots) {
  const shares = spots.filter(({ line }) => /^[^a-z]*\d[.,]\d%/i.test(line?.text));
  return spots.filter((spot) => isWorthReading(spot) && !shares.some((share) => isBeside(share, spot, 7)));
}

/** Whether a spot has something that stands only among a slicer's results. */
export function isLandmark({ line }) {
  const tokens = line ? tokensOf(line) : [];
  const isCuraLine = tokens.some(
    ({ kind, digits }, index) => kind === 'weight' && /^\d+$/.test(digits) && tokens[index + 1]?.kind === 'length',
  );
  return (
    isCuraLine ||
    tokens.some(
      ({ role, isExact, hasUnit, inWords }) =>
        RESULT_ROLES.includes(role) ||
        (isExact && SHORT_RESULT_ROLES.includes(role)) ||
        inWords ||
        (role === 'usedFilament' && hasUnit),
    )
  );
}

export const hasMeasure = ({ line }) =>
  Boolean(line) && ofKind(tokensOf(line), 'time', 'weight', 'length', 'volume').length > 0;

const hasRole = ({ line }, ...roles) => Boolean(line) && withRole(tokensOf(line), ...roles).length > 0;

/** A column, with the whole row of headings if it ends in a table's heading. */
function withHeadings(column, spots) {
  const headings = column.filter((spot) => hasRole(spot, 'total', 'model', 'extra', 'columns'));
  return [
    ...column,
    ...spots.filter((spot) =>
      headings.some((heading) => Math.abs(drop(heading, spot)) < 0.8 && apart(heading, spot) < 26),
    ),
  ];
}

/** A table of spools is settled by its last column and its headings, so its other cells can stay unread. */
function tableEdges(spots) {
  if (!spots.some((spot) => hasRole(spot, 'changes'))) return [];
  const endsRow = (spot) =>
    !spots.some(
      (other) =>
        other.x > spot.x &&
        Math.abs(drop(spot, other)) < 0.5 &&
        gap(spot, other) < 4 &&
        (isWorthReading(other) || hasMeasure(other)),
    );
  const weights = spots.filter(
    (spot) => spot.line && ofKind(tokensOf(spot.line), 'weight').length > 0 && endsRow(spot),
  );
  return withHeadings(columnOf(weights, spots), spots);
}

/** How promising each unread spot is: near a landmark or a measure, and away from what turned out to be other text. */
export function promiseIn(spots, size) {
  const read = spots.filter(({ line }) => line);
  const landmarks = read.filter(isLandmark);
  const measures = read.filter(hasMeasure);
  const others = read.filter((spot) => !isLandmark(spot));
  const edges = new Set(tableEdges(spots));
  return (spot) => {
    const nearLandmark = landmarks.map(
      (landmark) =>
        6 * Math.exp(-distance(landmark, spot) / 4) +
        (inRow(landmark, spot) ? 2 : 0) +
        (isStackedOn(landmark, spot) ? 1 : 0),
    );
    // Totals stand under the rows that they sum.
    const nearMeasure = measures.map(
      (measure) => (drop(measure, spot) > -0.7 ? 2 : 1) * Math.exp(-distance(measure, spot) / 20),
    );
    const explored = sum(others.map((other) => 0.7 * Math.exp(-distance(other, spot) / 5)));
    const usualShape = -0.7 * Math.abs(Math.log(shapeOf(spot) / 5));
    return (
      Math.max(edges.has(spot) ? 6 : 0, ...nearLandmark) +
      Math.max(0, ...nearMeasure) -
      Math.min(explored, 2 + explored / 10) +
      usualShape +
      spot.x / size.width
    );
  };
}

export function spotAt(box, spots) {
  const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  return lowest(
    spots.filter(({ line }) => line && holds(line.box, middle)),
    (spot) => Math.abs(drop(spot, { ...spot, ...middle })),
  );
}

/** The spots above and below the given ones, for as long as they hold figures. */
function columnOf(starts, spots) {
  const column = new Set(starts);
  for (const spot of column) {
    const tokens = spot.line ? tokensOf(spot.line) : [];
    if (ofKind(tokens, 'weight', 'length', 'number').length === 0) continue;
    for (const next of spots)
      if (Math.abs(drop(spot, next)) < 3.2 && Math.max(gap(spot, next), gap(next, spot)) < -1) column.add(next);
  }
  return [...column];
}

/** The figures that a value is checked against: those in its row and the rows next to it. */
export const witnessesOf = (value, spots) =>
  spots.filter(
    (spot) => /\d ?[a-z]/.test(spot.line?.text) && Math.abs(drop(value, spot)) < 3.5 && apart(value, spot) < 1,
  );

/** The unread spots that could check or overturn a reading: the rows around each value, and the weight's column. */
export function unreadEvidence({ time, weight }, spots) {
  const [timeSpot, weightSpot] = [time, weight].map((value) => value && spotAt(value.box, spots));
  const around = (center, above, below) =>
    center
      ? spots.filter((spot) => drop(center, spot) > -above && drop(center, spot) < below && apart(center, spot) < 16)
      : [];
  return [
    ...around(timeSpot, 3.8, 2.2),
    ...around(weightSpot, 0.8, 2),
    ...(weightSpot ? withHeadings(columnOf([weightSpot], spots), spots) : []),
  ].filter(isWorthReading);
}

// PrusaSlicer's "Sliced Info": the units are in the labels, and a figure in brackets includes the spool.
import { drop, gap, lowest, NEXT_ROW, standsUnder } from './geometry';
import { ofKind, remoteness, shows, withRole } from './layout';
import { densityCheck, settleWeight, sumCheck } from './weights';

const isBracketed = ({ line, start }) => /\d\W*[(（]\s*$/.test(line.text.slice(0, start));

/** The bare figures to the right of a label, from its row down. A label of two lines has its value between them. */
function valuesFrom(label, screen) {
  const values = ofKind(screen.figures, 'number')
    .filter((figure) => figure.digits.length > 1 && !isBracketed(figure))
    .filter((figure) => drop(label, figure) > -0.55 && gap(label, figure) > -0.5 && gap(label, figure) < 16);
  const inRow = values.filter((figure) => drop(label, figure) < (figure.role === 'withSpool' ? 1.5 : 0.9));
  const first = lowest(inRow, (figure) => remoteness(label, figure));
  if (!first) return [];
  const below = values.filter((figure) => standsUnder(first, figure, Infinity, figure.box ? 2.5 : Infinity));
  return [first, ...below.sort((a, b) => a.y - b.y)].map((figure) => ({ ...figure, unitInLabel: true }));
}

/** The row for grams, known by its unit, or else by the rows that come under it. */
function findGramsLabel({ words }) {
  const used = withRole(words, 'usedFilament');
  const isAbove = (others, depth) => (label) => others.some((other) => standsUnder(label, other, depth, 2.5));
  const inMeters = used.filter((label) => label.inMeters);
  const anyInGrams = words.filter(({ inGrams, hasUnit }) => inGrams && hasUnit);
  return (
    used.find(({ inGrams }) => inGrams) ??
    used.find(isAbove(withRole(words, 'withSpool'), NEXT_ROW)) ??
    used.filter((label) => !label.inMeters).find(isAbove(inMeters.slice(0, 1), Infinity)) ??
    anyInGrams.find(isAbove(withRole(words, 'withSpool', 'usedFilament'), NEXT_ROW))
  );
}

export function readSlicedInfo(screen, decimalMark) {
  const label = findGramsLabel(screen);
  const [total, ...below] = label ? valuesFrom(label, screen) : [];
  if (!total) return null;

  const lengthLabel = lowest(
    withRole(screen.words, 'usedFilament').filter((other) => standsUnder(label, other, Infinity, 2)),
    ({ y }) => y,
  );
  const extruders = below
    .filter((figure) =>
      lengthLabel ? drop(lengthLabel, figure) < -0.55 : ['extruder', 'withSpool'].includes(figure.role),
    )
    .map((figure) => settleWeight(figure, decimalMark))
    .filter(Boolean);
  const length = lengthLabel && below.find((figure) => Math.abs(drop(lengthLabel, figure)) <= 0.55);
  const extruderSum = extruders.length > 1 ? sumCheck(extruders) : null;
  const unit = /\(in\b/.test(lengthLabel?.line.text) ? 'in' : 'm';
  const weight = settleWeight(total, decimalMark, {
    density: densityCheck(length && { ...length, unit }),
    sums: [extruderSum],
  });
  return (
    weight && {
      ...weight,
      // This slicer always writes two decimals.
      doubtful: weight.doubtful || (weight.step === 1 && !length),
      label: `${label.name ?? 'Used filament'} (g)`,
      colors: extruderSum?.(weight) ? extruders.map(({ grams }) => grams) : [],
      withPurge: shows(screen, 'wipeTower'),
    }
  );
}

// PrusaSlicer's "Sliced Info": the units are in the labels, and a figure in brackets includes the spool.
import { drop, gap, indent, lowest } from './geometry';
import { ofKind, shows, withRole } from './layout';
import { densityCheck, settleWeight, sumCheck } from './weights';

const isBracketed = ({ line, start }) => /\d\W*[(（]\s*$/.test(line.text.slice(0, start));

/** The bare figures to the right of a label, from its row down. A label of two lines has its value between them. */
function valuesFrom(label, screen) {
  const values = ofKind(screen.figures, 'number')
    .filter(
      (figure) =>
        drop(label, figure) > -0.55 && gap(label, figure) > -0.5 && gap(label, figure) < 16 && !isBracketed(figure),
    )
    .filter(({ digits }) => digits.length > 1);
  const first = lowest(
    values.filter((figure) => drop(label, figure) < 0.9 || (figure.role === 'withSpool' && drop(label, figure) < 1.5)),
    (figure) => Math.abs(drop(label, figure)) + gap(label, figure) / 25,
  );
  if (!first) return [];
  const below = values.filter(
    (figure) => drop(first, figure) > 0.4 && (!figure.box || Math.abs(indent(first, figure)) < 2.5),
  );
  return [first, ...below.sort((a, b) => a.y - b.y)].map((figure) => ({ ...figure, unitInLabel: true }));
}

function findGramsLabel({ words }) {
  const used = withRole(words, 'usedFilament');
  const isAbove = (others) => (label) =>
    others.some(
      (other) => drop(label, other) > 0.4 && drop(label, other) < 2.1 && Math.abs(indent(label, other)) < 2.5,
    );
  return (
    used.find(({ inGrams }) => inGrams) ??
    used.find(isAbove(withRole(words, 'withSpool'))) ??
    used.find((label) =>
      used.some(
        (other) => other.inMeters && drop(label, other) > 0.4 && Math.abs(indent(label, other)) < 2 && !label.inMeters,
      ),
    ) ??
    words
      .filter(({ inGrams, hasUnit }) => inGrams && hasUnit)
      .find(isAbove(withRole(words, 'withSpool', 'usedFilament')))
  );
}

export function readSlicedInfo(screen, decimalMark) {
  const label = findGramsLabel(screen);
  const [total, ...below] = label ? valuesFrom(label, screen) : [];
  if (!total) return null;

  const lengthLabel = lowest(
    withRole(screen.words, 'usedFilament').filter(
      (other) => drop(label, other) > 0.5 && Math.abs(indent(label, other)) < 2,
    ),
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

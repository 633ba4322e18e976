import { HEAVIEST_LIKELY_GRAMS } from '../numbers';
import { chooseTime } from './chooseTime';
import { chooseWeight } from './chooseWeight';
import { boxAround } from './geometry';
import { hintFor } from './hints';
import { layOut } from './layout';

/** Under this score from the engine, a figure is sure only when other figures prove it. */
const LEAST_CONFIDENCE = 0.8;
const MOST_MINUTES = 14 * 24 * 60;

const toMinutes = ({ seconds }) => (seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0);
const toGrams = ({ grams }) => grams;

function boxOf({ figure, covers = [figure] }) {
  if (!figure?.box) return null;
  return boxAround(
    covers.flatMap(({ box }) => [
      [box.x, box.y],
      [box.x + box.width, box.y + box.height],
    ]),
  );
}

function present(found, valueOf, most) {
  // A slicer shows zero when it lacks the filament's density.
  if (!found || !(valueOf(found) > 0)) return null;
  const describe = (each) => ({ value: valueOf(each), label: each.label ?? null, box: boxOf(each) });
  const isLegible = (found.covers ?? [found.figure]).every(({ line }) => (line.confidence ?? 1) >= LEAST_CONFIDENCE);
  const sure = !found.doubtful && Boolean(found.proven || isLegible) && valueOf(found) <= most;
  const readings = (found.otherReadings ?? [])
    .filter(({ mended }) => !mended || !sure)
    .map((reading) => ({ ...found, ...reading, caption: 'other reading' }));
  const others = [...readings, ...found.alternatives]
    .map((other) => ({ ...describe(other), caption: other.caption }))
    .filter(
      ({ value }, index, all) =>
        value > 0 && value !== valueOf(found) && all.findIndex((other) => other.value === value) === index,
    );
  return { ...describe(found), sure, others };
}

/**
 * The total time (whole minutes) and weight (grams) on a slicer's screen; either is null when it is not shown.
 * Lines are strings or `{ text, confidence?, box?, corners? }`. `decimalMark` is the region's, for figures like 12,345.
 */
export function readSlicerScreen(lines, decimalMark) {
  const screen = layOut(lines);
  const foundWeight = chooseWeight(screen, decimalMark);
  const time = present(chooseTime(screen), toMinutes, MOST_MINUTES);
  const grams = present(foundWeight, toGrams, HEAVIEST_LIKELY_GRAMS);
  const weight = grams && { ...grams, colors: foundWeight.colors, withPurge: foundWeight.withPurge };
  return {
    time,
    weight,
    sure: Boolean(time?.sure && weight?.sure),
    hint: Boolean(time) === Boolean(weight) ? null : hintFor(time ? 'weight' : 'time', screen),
  };
}

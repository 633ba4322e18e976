// Screens whose totals have icons in place of labels, and so are known by their shape.
import { drop, gap, indent, lowest } from './geometry';
import { isBeside, isFeatureRow, ofKind, shows, withRole } from './layout';
import { fold } from './text';
import { MATERIALS } from './vocabulary';
import { densityCheck, weightReadings } from './weights';

const looseTimes = (screen) =>
  ofKind(screen.figures, 'time').filter(
    (time) =>
      !time.isNegative &&
      !(time.role && time.label.line === time.line) &&
      !['timeLeft', 'modelTime', 'prepareTime', 'firstLayer'].includes(time.role) &&
      !isFeatureRow(time, screen),
  );

/** Cura: a time in words above `64g · 21.62m`. Either half may be missing from the result. */
export function findCuraCard(screen) {
  const cards = ofKind(screen.figures, 'weight', 'number').flatMap((weight) => {
    const length = ofKind(screen.figures, 'length').find((each) => each.x > weight.x && isBeside(weight, each, 2));
    if (!length || weight.start > 3 || !/^\d+$/.test(weight.digits) || isFeatureRow(weight, screen)) return [];
    const time = looseTimes(screen).find(
      (each) =>
        each.inWords && drop(each, weight) > 0.5 && drop(each, weight) < 4 && Math.abs(indent(each, weight)) < 5,
    );
    const suitsLength = weightReadings(weight, '.').some(densityCheck(length));
    const standsAlone =
      weight.unit &&
      suitsLength &&
      /[.,]\d\d$/.test(length.digits) &&
      weight.line === length.line &&
      /[^\s]/.test(weight.line.text.slice(weight.end, length.start));
    return (time && (weight.unit || suitsLength)) || standsAlone
      ? [{ time, weight: { ...weight, followsIcon: true }, length, isCertain: !time?.overflows }]
      : [];
  });
  return cards.find(({ time }) => time) ?? cards[0] ?? null;
}

/** The send dialog of Bambu Studio and OrcaSlicer: one short time and then one weight, with nothing else in the row. */
export function findSendDialog(screen) {
  const isDialog =
    shows(screen, 'sendDialog', 'filament') || screen.lines.some(({ text }) => MATERIALS.test(fold(text)));
  const weights = screen.figures.filter(
    ({ kind, digits }) => kind === 'weight' || (kind === 'number' && /\d[.,]?\d\d9$/.test(digits)),
  );
  const pairs = looseTimes(screen).flatMap((time) => {
    const follows = (each) =>
      time.box ? each.x > time.x && isBeside(time, each, 10) : drop(time, each) >= 0 && drop(time, each) < 1.5;
    const weight = lowest(weights.filter(follows), (each) => gap(time, each));
    if (!weight || time.inWords) return [];
    const isCrowded = [...screen.figures, ...screen.words].some(
      (other) => other.x > time.x && other.x < weight.x && isBeside(time, other, 10) && other.end - other.start > 1,
    );
    const isSlicerStyle = /[.,]\d\d$/.test(weight.digits) && time.terms > 1;
    const hasLength = ofKind(screen.figures, 'length').some((length) => isBeside(length, weight, 3));
    return !isCrowded && !hasLength && (isDialog || isSlicerStyle)
      ? [{ time, weight, isCertain: isDialog && /[.,]/.test(weight.digits) }]
      : [];
  });
  const isListed = ({ time }) =>
    ofKind(screen.figures, 'time').some(
      (other) => other !== time && Math.abs(drop(time, other)) < 3 && Math.abs(indent(time, other)) < 2,
    );
  return pairs.length === 1 && !isListed(pairs[0]) ? pairs[0] : null;
}

/** MakerWorld: each print profile's time stands before its number of plates. */
export const findProfileTimes = (screen) =>
  looseTimes(screen).filter((time) =>
    withRole(screen.words, 'plate').some((plates) => plates.x > time.x && isBeside(time, plates, 5)),
  );

/** The only figure of its kind, on a picture cropped so tightly that it has no words to judge by. */
export function findLoneFigure(kind, screen) {
  const [figure, ...others] = ofKind(screen.figures, kind);
  const isBare =
    screen.words.every(({ role }) => ['time', 'weight', 'total', 'totalTime'].includes(role)) &&
    screen.figures.length <= 3;
  return figure && isBare && others.length === 0 && !figure.isNegative && !isFeatureRow(figure, screen) ? figure : null;
}

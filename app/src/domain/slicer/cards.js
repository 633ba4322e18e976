// Screens whose totals have icons in place of labels, and so are known by their shape.
import { drop, gap, lowest, standsUnder } from './geometry';
import { follows, isBeside, isFeatureRow, ofKind, shows, withRole } from './layout';
import { fold } from './text';
import { MATERIALS } from './vocabulary';
import { densityCheck, hasTwoDecimals, weightReadings } from './weights';

const PARTIAL_TIMES = ['timeLeft', 'modelTime', 'prepareTime', 'firstLayer'];

/** Times that no label claims. Words further off in the same row may belong to another panel. */
const looseTimes = (screen) =>
  ofKind(screen.figures, 'time')
    .filter(({ role, label, line }) => !PARTIAL_TIMES.includes(role) && !(role && label.line === line))
    .filter((time) => !time.isNegative && !isFeatureRow(time, screen));

function curaCardAt(figure, screen) {
  const isWholeGrams = /^\d+$/.test(figure.digits) && figure.start <= 3 && !isFeatureRow(figure, screen);
  const length = isWholeGrams && ofKind(screen.figures, 'length').find((each) => follows(figure, each, 2));
  if (!length) return null;

  const weight = { ...figure, followsIcon: true };
  const suitsLength = weightReadings(figure, '.').some(densityCheck(length));
  const time = looseTimes(screen).find((each) => each.inWords && standsUnder(each, figure, 4, 5));
  if (time) return figure.unit || suitsLength ? { time, weight, length, isCertain: !time.overflows } : null;

  const isDotted = figure.line === length.line && /\S/.test(figure.line.text.slice(figure.end, length.start));
  return figure.unit && suitsLength && isDotted && hasTwoDecimals(length) ? { time: null, weight, length } : null;
}

/** Cura: a time in words above `64g · 21.62m`. The time is null when only the second line is legible. */
export function findCuraCard(screen) {
  const cards = ofKind(screen.figures, 'weight', 'number').map((figure) => curaCardAt(figure, screen));
  return cards.find((card) => card?.time) ?? cards.find(Boolean) ?? null;
}

/** Cura's time when the line under it is illegible, known by the button that ends the card. */
export const findTimeAboveSaveButton = (screen) =>
  looseTimes(screen).find(
    (time) => time.inWords && withRole(screen.words, 'saveToDisk').some((button) => standsUnder(time, button, 7, 14)),
  );

function weightAfter(time, screen) {
  const isNext = (figure) =>
    time.box ? follows(time, figure, 10) : drop(time, figure) >= 0 && drop(time, figure) < 1.5;
  const mayBeWeight = ({ kind, digits }) => kind === 'weight' || (kind === 'number' && /\d[.,]?\d\d9$/.test(digits));
  const weight = lowest(screen.figures.filter(mayBeWeight).filter(isNext), (figure) => gap(time, figure));
  if (!weight) return null;

  // One character between them is the weight's icon.
  const standsBetween = (token) => follows(time, token, 10) && token.x < weight.x && token.end - token.start > 1;
  const hasLength = ofKind(screen.figures, 'length').some((length) => isBeside(length, weight, 3));
  return hasLength || [...screen.figures, ...screen.words].some(standsBetween) ? null : weight;
}

/** The send dialog of Bambu Studio and OrcaSlicer: one short time and then one weight, with nothing else in the row. */
export function findSendDialog(screen) {
  const pairs = looseTimes(screen)
    .filter(({ inWords }) => !inWords)
    .map((time) => ({ time, weight: weightAfter(time, screen) }))
    .filter(({ weight }) => weight);
  if (pairs.length !== 1) return null;

  const [{ time, weight }] = pairs;
  const isInList = ofKind(screen.figures, 'time').some(
    (other) => standsUnder(time, other, 3, 2) || standsUnder(other, time, 3, 2),
  );
  const isDialog =
    shows(screen, 'sendDialog', 'filament') || screen.lines.some(({ text }) => MATERIALS.test(fold(text)));
  const isSlicerStyle = hasTwoDecimals(weight) && time.terms > 1;
  if (isInList || !(isDialog || isSlicerStyle)) return null;
  return { time, weight, isCertain: isDialog && /[.,]\d\d/.test(weight.digits) };
}

/** Chitubox, whose dim labels are often lost: a volume, under it a weight that suits it, and lower down a time. */
export function findResinPanel(screen) {
  const [volume] = ofKind(screen.figures, 'volume');
  if (!volume) return null;
  const weight = ofKind(screen.figures, 'weight')
    .map((figure) => ({ ...figure, isResin: true }))
    .find((figure) => standsUnder(volume, figure, 3.5, 4) && weightReadings(figure, '.').some(densityCheck(volume)));
  const time = ofKind(screen.figures, 'time').find(
    (each) => standsUnder(volume, each, 10.5, 4) && each.terms > 1 && !each.inWords,
  );
  return weight && time ? { time, weight, volume, isCertain: time.terms === 3 } : null;
}

/** MakerWorld: each print profile's time stands before its number of plates. */
export const findProfileTimes = (screen) =>
  looseTimes(screen).filter((time) => withRole(screen.words, 'plate').some((plates) => follows(time, plates, 5)));

/** The only figure of its kind, on a picture cropped so tightly that it has no words to judge by. */
export function findLoneFigure(kind, screen) {
  const [figure, ...others] = ofKind(screen.figures, kind);
  const isBare =
    screen.words.every(({ role }) =>
      ['time', 'weight', 'total', 'totalTime', 'printTime', 'material'].includes(role),
    ) && screen.figures.length <= 3;
  return figure && isBare && others.length === 0 && !figure.isNegative && !isFeatureRow(figure, screen) ? figure : null;
}

import { findCuraCard, findLoneFigure, findResinPanel, findSendDialog } from './cards';
import { readFilamentTable } from './filamentTable';
import { drop, gap, indent, lowest } from './geometry';
import { follows, isBeside, isFeatureRow, ofKind, shows, withRole } from './layout';
import { readSlicedInfo } from './slicedInfo';
import { densityCheck, lengthFor, settleWeight, sumCheck } from './weights';

/** The weight beside a label: a figure with a unit, or else a bare one that may have lost it. */
function figureFor(role, screen) {
  const figures = withRole(screen.figures, role).filter((figure) => !isFeatureRow(figure, screen));
  const isWeightLabel = ['totalFilament', 'modelFilament', 'weight'].includes(role);
  const followsLength = (figure) => ofKind(figures, 'length').some((length) => follows(length, figure, 3));
  const bare = ofKind(figures, 'number')
    .filter((figure) => figure.digits.length > 2 && gap(figure.label, figure) < 12)
    .filter((figure) => followsLength(figure) || (isWeightLabel && figures.length <= 2));
  return ofKind(figures, 'weight')[0] ?? bare.sort((a, b) => b.x - a.x)[0];
}

function labelledWeight(role, screen, decimalMark) {
  const settle = (figure, sums) => {
    if (!figure) return null;
    const amount = role === 'weight' ? ofKind(screen.figures, 'volume')[0] : lengthFor(figure, screen);
    const weight = settleWeight({ ...figure, isResin: amount?.kind === 'volume' }, decimalMark, {
      density: densityCheck(amount),
      sums,
    });
    return weight && { ...weight, figure, label: figure.label.name };
  };
  const model = settle(figureFor('modelFilament', screen));
  const isModelSound = model && !model.doubtful;
  const total = settle(figureFor(role, screen), isModelSound && model.step < 1 ? [sumCheck([model])] : []);
  if (!total) return null;
  const rivals = ofKind(withRole(screen.figures, role), 'weight')
    .map((figure) => settle(figure))
    .filter((other) => other && other.figure !== total.figure && other.grams !== total.grams);
  // "Filament: 1 kg" is as likely a spool's sticker as a print's weight.
  const isVague =
    role === 'filament' && !lengthFor(total.figure, screen) && ofKind(screen.figures, 'time').length === 0;
  if (isVague && (total.figure.unit === 'kg' || screen.words.some((word) => !word.role))) return null;
  const clashesWithModel = model
    ? isModelSound && model.grams > total.grams
    : role === 'totalFilament' && shows(screen, 'modelFilament');
  return {
    ...total,
    doubtful: total.doubtful || isVague || rivals.length > 0 || clashesWithModel,
    withPurge: Boolean(isModelSound && model.grams < total.grams) || shows(screen, 'wipeTower'),
    alternatives: [
      ...(model ? [{ ...model, caption: 'model only' }] : []),
      ...rivals.map((rival) => ({ ...rival, caption: 'also shown' })),
    ],
  };
}

const byLabel = (role) => (screen, decimalMark) => labelledWeight(role, screen, decimalMark);

/** Parcels and groceries have a "Weight" too, so it counts only among a slicer's other labels. */
function plainWeight(screen, decimalMark) {
  const isResin =
    shows(screen, 'volume') && (shows(screen, 'resin') || (shows(screen, 'time') && shows(screen, 'cost')));
  return isResin || shows(screen, 'printTime') ? labelledWeight('weight', screen, decimalMark) : null;
}

function resinWeight(screen, decimalMark) {
  const panel = findResinPanel(screen);
  return panel && settleWeight(panel.weight, decimalMark, { density: densityCheck(panel.volume) });
}

function curaWeight(screen, decimalMark) {
  const card = findCuraCard(screen);
  const total = card && settleWeight(card.weight, decimalMark, { density: densityCheck(card.length) });
  if (!total) return null;
  // The pop-up above the card lists each extruder, to a tenth of a gram.
  const extruders = ofKind(screen.figures, 'weight')
    .filter(
      (figure) =>
        /[.,]\d$/.test(figure.digits) &&
        Math.abs(drop(figure, card.weight)) < 14 &&
        Math.abs(indent(figure, card.weight)) < 22,
    )
    .sort((a, b) => a.y - b.y)
    .map((figure) => settleWeight(figure, decimalMark))
    .filter(Boolean);
  const addUp = sumCheck(extruders.map((extruder) => ({ ...extruder, step: 1 })))?.(total);
  return {
    ...total,
    colors: addUp && extruders.length > 1 ? extruders.map(({ grams }) => grams) : [],
    alternatives: addUp && extruders.length === 1 ? [{ ...extruders[0], caption: 'before rounding' }] : [],
  };
}

function dialogWeight(screen, decimalMark) {
  const dialog = findSendDialog(screen);
  const weight = dialog && settleWeight(dialog.weight, decimalMark);
  return weight && { ...weight, doubtful: weight.doubtful || !dialog.isCertain };
}

/** Where its label is unreadable, the total is the first weight in the footer that ends with the times. */
function footerWeight(screen, decimalMark) {
  const [modelTime] = withRole(screen.words, 'modelTime');
  const isInFooter = (length) =>
    drop(length, modelTime) > 0.5 &&
    drop(length, modelTime) < 7.5 &&
    indent(modelTime, length) > 2 &&
    indent(modelTime, length) < 18;
  const lengths =
    modelTime && !shows(screen, 'changes', 'model') ? ofKind(screen.figures, 'length').filter(isInFooter) : [];
  const length = lowest(lengths, ({ y }) => y);
  if (!length || lengths.length > 2 || length.role === 'modelFilament' || isFeatureRow(length, screen)) return null;
  const figure = ofKind(screen.figures, 'weight', 'number').find((each) => follows(length, each, 4));
  const weight = figure && settleWeight(figure, decimalMark, { density: densityCheck(length) });
  return weight && { ...weight, doubtful: true };
}

/** A printer's own display: `Material PLA/202 g/67.61 m`. */
const materialWeight = (screen, decimalMark) =>
  shows(screen, 'printTime') && labelledWeight('material', screen, decimalMark);

/** Bambu Studio's Summary: `Total 12.34 m / 36.80 g`. */
function summaryWeight(screen, decimalMark) {
  const weight = labelledWeight('total', screen, decimalMark);
  const length = weight && lengthFor(weight.figure, screen);
  const isTableRow =
    weight &&
    ofKind(screen.figures, 'weight').some((other) => other !== weight.figure && isBeside(other, weight.figure, 12));
  return length && isBeside(length, weight.figure, 4) && !isTableRow ? weight : null;
}

function loneWeight(screen, decimalMark) {
  const figure = findLoneFigure('weight', screen);
  const weight = figure && settleWeight(figure, decimalMark);
  return weight && { ...weight, label: figure.label?.name, doubtful: true };
}

const SOURCES = [
  byLabel('totalFilament'),
  readSlicedInfo,
  readFilamentTable,
  summaryWeight,
  byLabel('filament'),
  materialWeight,
  byLabel('usedFilament'),
  plainWeight,
  resinWeight,
  curaWeight,
  dialogWeight,
  footerWeight,
  loneWeight,
];

/** The print's total weight in grams with the figure that it came from, or null. */
export function chooseWeight(screen, decimalMark) {
  const found = SOURCES.map((find) => find(screen, decimalMark)).filter(Boolean);
  if (found.length === 0) return null;
  const best = found[0].doubtful ? (found.find(({ proven, doubtful }) => proven && !doubtful) ?? found[0]) : found[0];
  const others = found.filter(({ figure }) => figure.line !== best.figure.line);
  // Creality Print shows the total twice, and only its table has the colors.
  const twin = others.find(({ grams }) => grams === best.grams);
  return {
    ...best,
    proven: best.proven || Boolean(twin),
    doubtful: twin
      ? best.doubtful && twin.doubtful
      : best.doubtful || others.some(({ proven, doubtful }) => proven && !doubtful),
    colors: [best.colors, twin?.colors].find((colors) => colors?.length > 0) ?? [],
    withPurge: Boolean(best.withPurge || twin?.withPurge),
    alternatives: [
      ...(best.alternatives ?? []),
      ...(twin?.alternatives ?? []),
      ...others.map((other) => ({ ...other, caption: 'also shown' })),
    ],
  };
}

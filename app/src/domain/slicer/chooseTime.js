import { sum } from '../money';
import {
  findCuraCard,
  findLoneFigure,
  findProfileTimes,
  findResinPanel,
  findSendDialog,
  findTimeAboveSaveButton,
} from './cards';
import { drop, gap, indent, lowest, NEXT_ROW, standsUnder } from './geometry';
import { matchLabel } from './labels';
import { isFeatureRow, ofKind, shows, withRole } from './layout';
import { fold } from './text';
import { hasTwoDecimals } from './weights';

const CAPTIONS = { modelTime: 'model only', stealthMode: 'stealth mode', plate: 'one plate' };
const TOTAL_ROLES = ['totalTime', 'normalMode', 'printTime', 'total'];
const SLICER_ROLES = [
  'modelTime',
  'totalFilament',
  'modelFilament',
  'usedFilament',
  'filament',
  'changes',
  'heading',
  'printTime',
  'firstLayer',
  'stealthMode',
  'resin',
];

const fromFigure = (figure, more) => ({
  seconds: figure.seconds,
  figure,
  label: figure.label?.name,
  doubtful: figure.flawed,
  ...more,
});
const secondsIn = (times) => sum(times.map(({ seconds }) => seconds));
const agree = (a, b) => Math.abs(a.seconds - b.seconds) < Math.max(a.precision, b.precision);
const suitsStealth = (normal, stealth) =>
  stealth.seconds >= 0.98 * normal.seconds && stealth.seconds <= 1.6 * normal.seconds;

function timesOn(screen) {
  // Only a label tells a length of time such as 02:15 from the time of day.
  const clocks = withRole(ofKind(screen.figures, 'clock'), 'totalTime', 'printTime').map((clock) => {
    const [hours, minutes, seconds = 0] = clock.digits.split(':').map(Number);
    return {
      ...clock,
      seconds: hours * 3600 + minutes * 60 + seconds,
      precision: 60,
      flawed: !/^\d+(:[0-5]\d){2}$/.test(clock.digits),
    };
  });
  const written = ofKind(screen.figures, 'time');
  // The s of a few seconds is often read as a 5.
  const seconds = withRole(ofKind(screen.figures, 'number'), 'normalMode', 'stealthMode', 'prepareTime')
    .filter((figure) => /^[1-5]?\d5$/.test(figure.digits) && gap(figure.label, figure) < 10)
    .filter((figure) => !written.some(({ label }) => label === figure.label))
    .map((figure) => ({ ...figure, seconds: Number(figure.digits.slice(0, -1)), precision: 1, flawed: true }));
  return [...written, ...clocks, ...seconds].filter(({ isNegative, seconds }) => !isNegative && seconds >= 0);
}

/** The times that add up to the total: preparation and model, or every plate. */
function partsOf(times) {
  const [model] = withRole(times, 'modelTime');
  const plates = withRole(times, 'plate');
  return model ? [...withRole(times, 'prepareTime'), model] : plates;
}

function addsUp(parts, total) {
  // A timelapse puts the total a few seconds off its parts.
  const rounding = Math.max(total.precision, sum(parts.map(({ precision }) => precision))) + 3;
  return parts.length > 0 && Math.abs(secondsIn(parts) - total.seconds) <= rounding;
}

/** PrusaSlicer's legend names the mode in its heading, and calls either time "Total". */
const isStealthLegend = (total, { lines }) =>
  total.role === 'total' &&
  lines.some(({ text }) => text.includes('[') && matchLabel(fold(text.split('[')[1]))?.role === 'stealthMode');

/** Times whose label may mean the total, the likeliest first. Recipes and journeys have a total time too. */
function labelledTimes(times, screen) {
  const showsAll = (...roles) => roles.every((role) => shows(screen, role));
  const isResin = shows(screen, 'resin') || showsAll('volume', 'weight', 'cost');
  const measuresFilament = ['length', 'weight'].every((kind) => ofKind(screen.figures, kind).some(hasTwoDecimals));
  if (!isResin && !measuresFilament && !shows(screen, ...SLICER_ROLES)) return [];
  const takesPlainLabel = isResin || shows(screen, 'totalFilament', 'filament', 'usedFilament');
  return [...TOTAL_ROLES, ...(takesPlainLabel ? ['time'] : [])]
    .flatMap((role) => withRole(times, role))
    .filter((time) => time.role === 'totalTime' || !isFeatureRow(time, screen));
}

function clashesWithNeighbors(total, times, screen) {
  const [stealth] = withRole(times, 'stealthMode');
  if (stealth) return !suitsStealth(total, stealth);
  // A label with no time of its own means that the rows may be paired one off.
  const neighbor = total.role === 'normalMode' ? 'stealthMode' : 'modelTime';
  return shows(screen, neighbor) && withRole(times, neighbor).length === 0;
}

function labelledTotal(times, screen) {
  const candidates = labelledTimes(times, screen);
  if (candidates.length === 0) return null;

  const parts = partsOf(times);
  const best =
    candidates.find((time) => addsUp(parts, time)) ??
    candidates.find(({ flawed, role }) => !flawed && role === candidates[0].role) ??
    candidates[0];
  const rivals = candidates.filter((time) => time !== best);
  const proven =
    addsUp(parts, best) || [...rivals, ...withRole(times, 'stealthMode')].some((time) => agree(time, best));
  const hasAllParts = withRole(parts, 'prepareTime').length > 0 || withRole(parts, 'plate').length > 1;
  const isContradicted =
    hasAllParts ||
    secondsIn(parts) > best.seconds ||
    rivals.some(({ role }) => role === best.role) ||
    clashesWithNeighbors(best, times, screen);
  return fromFigure(best, {
    proven,
    doubtful: isStealthLegend(best, screen) || (!proven && (best.flawed || isContradicted)),
    alternatives: [
      ...(hasAllParts && !proven ? [{ seconds: secondsIn(parts), caption: 'parts added up' }] : []),
      ...rivals.map((time) =>
        fromFigure(time, { caption: isStealthLegend(time, screen) ? CAPTIONS.stealthMode : 'also shown' }),
      ),
    ],
  });
}

/** Where the total's label is unreadable, its place under the model's time and the sum of the parts still tell it. */
function totalFromParts(times, screen) {
  const parts = partsOf(times);
  const [model] = withRole(parts, 'modelTime');
  if (!model) {
    if (parts.length === 0 || !shows(screen, 'heading')) return null;
    return parts.length === 1
      ? fromFigure(parts[0])
      : { seconds: secondsIn(parts), figure: parts[0], covers: parts, doubtful: true };
  }
  const under = times.filter((time) => standsUnder(model, time, NEXT_ROW, 3));
  const total = lowest(under, (time) => drop(model, time));
  if (total) return fromFigure(total, { label: null, proven: addsUp(parts, total), doubtful: !addsUp(parts, total) });
  return fromFigure(model, { seconds: secondsIn(parts), covers: parts, doubtful: true });
}

/** PrusaSlicer lists the normal time first under its heading, whether or not the mode's name can be read. */
function timeUnderHeading(times, screen) {
  const isUnder = (time) => (heading) => standsUnder(heading, time, NEXT_ROW, 18) && indent(heading, time) > -1;
  const unnamed = withRole(times, null).filter((time) => !isFeatureRow(time, screen));
  const [stealth] = withRole(times, 'stealthMode');
  const aboveStealth = stealth && unnamed.find((time) => standsUnder(time, stealth, NEXT_ROW, 1));
  if (aboveStealth)
    return fromFigure(aboveStealth, { doubtful: aboveStealth.flawed || !suitsStealth(aboveStealth, stealth) });
  const first =
    lowest(
      unnamed.filter((time) => withRole(screen.words, 'printTime', 'heading', 'firstLayer').some(isUnder(time))),
      ({ y }) => y,
    ) ?? stealth;
  return first ? fromFigure(first, { doubtful: true }) : null;
}

function cardTime(_times, screen) {
  const card = [findCuraCard(screen), findSendDialog(screen), findResinPanel(screen)].find((each) => each?.time);
  return card ? fromFigure(card.time, { label: null, doubtful: card.time.flawed || !card.isCertain }) : null;
}

function unlabelledTime(_times, screen) {
  const [time = findTimeAboveSaveButton(screen) ?? findLoneFigure('time', screen), ...profiles] =
    findProfileTimes(screen);
  const alternatives = profiles.map((profile) => fromFigure(profile, { caption: 'other profile', label: null }));
  return time ? fromFigure(time, { doubtful: true, alternatives }) : null;
}

/** The print's total time in seconds with the figure that it came from, or null. */
export function chooseTime(screen) {
  const times = timesOn(screen);
  for (const find of [labelledTotal, cardTime, totalFromParts, timeUnderHeading, unlabelledTime]) {
    const found = find(times, screen);
    if (!found) continue;
    const lesser = withRole(times, ...Object.keys(CAPTIONS)).map((time) =>
      fromFigure(time, { caption: CAPTIONS[time.role] }),
    );
    return { ...found, alternatives: [...lesser, ...(found.alternatives ?? [])] };
  }
  return null;
}

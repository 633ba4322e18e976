import { findCuraCard, findLoneFigure, findProfileTimes, findSendDialog } from './cards';
import { drop, indent, lowest, sum } from './geometry';
import { isFeatureRow, ofKind, shows, withRole } from './layout';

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
const agree = (a, b) => Math.abs(a.seconds - b.seconds) < Math.max(a.precision, b.precision);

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
  return [...ofKind(screen.figures, 'time'), ...clocks].filter(
    ({ isNegative, seconds }) => !isNegative && seconds >= 0,
  );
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
  return parts.length > 0 && Math.abs(sum(parts.map(({ seconds }) => seconds)) - total.seconds) <= rounding;
}

/** PrusaSlicer's legend names the mode in its heading, and calls either time "Total". */
const isStealthLegend = (total, { lines }) =>
  total.role === 'total' &&
  lines.some(({ text }) => /\[\s*(stealth|silen|mod\S+ silen|stille|tryb st|tich|静音|隐身)/i.test(text));

function labelledTotal(times, screen) {
  const isSlicer = shows(screen, ...SLICER_ROLES);
  const isResin =
    shows(screen, 'resin') || (shows(screen, 'volume') && shows(screen, 'weight') && shows(screen, 'cost'));
  // Recipes have a total time too, but do not write it as 2h15m.
  const candidates = [
    ...TOTAL_ROLES,
    ...(isResin || shows(screen, 'totalFilament', 'filament', 'usedFilament') ? ['time'] : []),
  ]
    .flatMap((role) => withRole(times, role))
    .filter((time) => isSlicer || isResin)
    .filter((time) => time.role === 'totalTime' || !isFeatureRow(time, screen));
  if (candidates.length === 0) return null;

  const parts = partsOf(times);
  const best =
    candidates.find((time) => addsUp(parts, time)) ??
    candidates.find(({ flawed, role }) => !flawed && role === candidates[0].role) ??
    candidates[0];
  const rivals = candidates.filter((time) => time !== best);
  const proven =
    addsUp(parts, best) || [...rivals, ...withRole(times, 'stealthMode')].some((time) => agree(time, best));
  const partSum = sum(parts.map(({ seconds }) => seconds));
  const hasAllParts = withRole(parts, 'prepareTime').length > 0 || withRole(parts, 'plate').length > 1;
  const [stealth] = withRole(times, 'stealthMode');
  const isContradicted =
    hasAllParts ||
    partSum > best.seconds ||
    rivals.some(({ role }) => role === best.role) ||
    (stealth && (stealth.seconds < 0.9 * best.seconds || stealth.seconds > 2 * best.seconds));
  return fromFigure(best, {
    proven,
    doubtful: isStealthLegend(best, screen) || (!proven && (best.flawed || Boolean(isContradicted))),
    alternatives: [
      ...(hasAllParts && !proven ? [{ seconds: partSum, caption: 'parts added up' }] : []),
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
      : { seconds: sum(parts.map(({ seconds }) => seconds)), figure: parts[0], covers: parts, doubtful: true };
  }
  const under = times.filter(
    (time) => drop(model, time) > 0.4 && drop(model, time) < 2.1 && Math.abs(indent(model, time)) < 3,
  );
  const total = lowest(under, (time) => drop(model, time));
  if (total) return fromFigure(total, { label: null, proven: addsUp(parts, total), doubtful: !addsUp(parts, total) });
  return fromFigure(model, { seconds: sum(parts.map(({ seconds }) => seconds)), covers: parts, doubtful: true });
}

/** PrusaSlicer lists the normal time first under its heading, whether or not the mode's name can be read. */
function timeUnderHeading(times, screen) {
  const isUnder = (time) => (heading) =>
    drop(heading, time) > 0.4 && drop(heading, time) < 2.1 && indent(heading, time) > -1 && indent(heading, time) < 18;
  const unnamed = withRole(times, null).filter((time) => !isFeatureRow(time, screen));
  const [stealth] = withRole(times, 'stealthMode');
  const aboveStealth = stealth && unnamed.find((time) => isUnder(stealth)(time) && indent(time, stealth) < 1);
  if (aboveStealth)
    return fromFigure(aboveStealth, {
      doubtful: aboveStealth.flawed || Math.abs(stealth.seconds / aboveStealth.seconds - 1.1) > 0.11,
    });
  const first =
    lowest(
      unnamed.filter((time) => withRole(screen.words, 'printTime', 'heading').some(isUnder(time))),
      ({ y }) => y,
    ) ?? stealth;
  return first ? fromFigure(first, { doubtful: true }) : null;
}

function cardTime(_times, screen) {
  const card = [findCuraCard(screen), findSendDialog(screen)].find((each) => each?.time);
  return card ? fromFigure(card.time, { label: null, doubtful: card.time.flawed || !card.isCertain }) : null;
}

function unlabelledTime(_times, screen) {
  const [time = findLoneFigure('time', screen), ...profiles] = findProfileTimes(screen);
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

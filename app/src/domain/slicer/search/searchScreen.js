// Reading every box on a slicer's screen takes many seconds, so this reads toward the results and stops when sure.
import { boxAround, holds, lowest, median } from '../geometry';
import { readSlicerScreen } from '../readSlicerScreen';
import { stripsFromCorners } from '../tilt';
import { isSideways, mostLegibleTurn } from './orientation';
import { hasMeasure, isLandmark, isWorthReading, promiseIn, spotAt, unreadEvidence } from './readingOrder';
import { secondLook } from './secondLook';

// Finding boxes costs time by the pixel.
const GLANCE_PIXELS = 500_000;
const THOROUGH_PIXELS = 1_600_000;
// A height of text and a window's size, in the pixels that the detector sees.
const TOO_SMALL = 10;
const ZOOM_WINDOW = { width: 704, height: 576 };
const MOST_ZOOMS = 3;
const NEAR_RESULTS = 1.5;
const BEYOND_DOUBT = 0.97;

const area = ({ width, height }) => width * height;
const scaleFor = (size, pixels) => Math.min(2, Math.sqrt(pixels / area(size)));
const isTooSmall = ({ size }, { height }) => height * scaleFor(size, GLANCE_PIXELS) < TOO_SMALL;
const linesOf = ({ spots }) => spots.map(({ line }) => line).filter((line) => line?.text);
const readingOf = (search) => readSlicerScreen(linesOf(search), '.');
const isComplete = ({ time, weight }) => Boolean(time && weight);

async function findSpots({ picture, size }, scale, region = { x: 0, y: 0, ...size }) {
  const allCorners = await picture.findBoxes(region, scale);
  return stripsFromCorners(allCorners).map((strip, index) => ({ ...strip, corners: allCorners[index] }));
}

async function glance(search, quarterTurns) {
  search.size = await search.picture.turn(quarterTurns);
  search.quarterTurns = (search.quarterTurns + quarterTurns) % 4;
  search.spots = await findSpots(search, scaleFor(search.size, GLANCE_PIXELS));
  search.zoomed = [];
  search.advance(0.25);
}

/** A window on the picture around a spot, moved to fit inside it. */
function windowAround(spot, size, scale) {
  const [width, height] = ['width', 'height'].map((side) => Math.min(size[side], ZOOM_WINDOW[side] / scale));
  const x = Math.min(size.width - width, Math.max(0, spot.x - 0.45 * width));
  const y = Math.min(size.height - height, Math.max(0, spot.y - 0.55 * height));
  return { x, y, width, height };
}

/** Shrinks a region, except at the picture's edges. */
function inset({ x, y, width, height }, size, across, down) {
  const [right, bottom] = [x + width, y + height];
  return boxAround([
    [x < 1 ? -size.width : x + across, y < 1 ? -size.height : y + down],
    [right > size.width - 1 ? 2 * right : right - across, bottom > size.height - 1 ? 2 * bottom : bottom - down],
  ]);
}

/** Swaps in the old spot wherever the same box was already read well. */
function keepWellRead(found, spots) {
  const wellRead = spots.filter((spot) => spot.line?.confidence > BEYOND_DOUBT && !hasMeasure(spot));
  const sameAs = (spot) =>
    wellRead.find(
      (old) =>
        holds(old.line.box, spot) && Math.abs(old.width - spot.width) < spot.height && old.height < 1.5 * spot.height,
    );
  return found.map((spot) => {
    const line = sameAs(spot)?.line;
    return line ? { ...spot, line: { ...line, box: boxAround(spot.corners), corners: spot.corners } } : spot;
  });
}

/** Finds the boxes around a spot again at a better size. Those that the window's edge cuts keep their old box. */
async function zoomInOn(search, spot) {
  const scale = scaleFor(search.size, GLANCE_PIXELS) * (isTooSmall(search, spot) ? 2.3 : 1.6);
  const region = windowAround(spot, search.size, scale);
  const uncut = inset(region, search.size, 4 / scale, 4 / scale);
  const isInside = ({ corners }) => corners.every(([x, y]) => holds(uncut, { x, y }));
  const found = (await findSpots(search, scale, region)).filter(isInside);
  const outside = search.spots.filter(
    (old) => !isInside(old) && !found.some(({ corners }) => holds(boxAround(corners), old)),
  );
  search.spots = [...outside, ...keepWellRead(found, search.spots)];
  search.zoomed.push(inset(region, search.size, 40 / scale, 30 / scale));
  search.advance(0.15);
}

const canZoomOn = ({ zoomed }, spot) => zoomed.length < MOST_ZOOMS && !zoomed.some((region) => holds(region, spot));

async function read(search, spot) {
  spot.line = { ...(await search.picture.readBox(spot.corners)), box: boxAround(spot.corners), corners: spot.corners };
  search.advance(0.04);
}

/** Takes a second look at a chosen value that is in doubt. False when none is left to look at. */
async function lookAgain(search, { time, weight }) {
  const doubted = [time, weight]
    .filter(Boolean)
    .map(({ box, sure }) => ({ sure, spot: spotAt(box, search.spots) }))
    .find(({ sure, spot }) => spot && !spot.lookedTwice && !(sure && spot.line.confidence > BEYOND_DOUBT));
  if (doubted) await reread(search, doubted.spot);
  return Boolean(doubted);
}

async function reread(search, spot) {
  Object.assign(spot, { line: await secondLook(search.picture, spot), lookedTwice: true });
}

async function readUntilSettled(search) {
  for (;;) {
    const reading = readingOf(search);
    const [evidence] = isComplete(reading) ? unreadEvidence(reading, search.spots) : [];
    if (!evidence && (await lookAgain(search, isComplete(reading) ? reading : {}))) continue;
    if (!evidence && reading.sure) return reading;

    const promiseOf = promiseIn(search.spots, search.size);
    const spot = evidence ?? lowest(search.spots.filter(isWorthReading), (each) => -promiseOf(each));
    if (!spot || (!evidence && isComplete(reading) && promiseOf(spot) < NEAR_RESULTS)) {
      if (await lookAgain(search, reading)) continue;
      return reading;
    }
    await read(search, spot);
    if (isLandmark(spot) && isTooSmall(search, spot) && canZoomOn(search, spot)) await zoomInOn(search, spot);
  }
}

/** A value may be missing or doubtful because its box was missed, cut short or joined to another. */
async function zoomInOnDoubts(search, { time, weight }) {
  const values = [time, weight].filter(Boolean).sort((a, b) => a.sure - b.sure);
  const leads = [
    ...values.map(({ box }) => spotAt(box, search.spots)),
    ...search.spots.filter(isLandmark),
    ...search.spots.filter(hasMeasure),
  ];
  const lead = leads.find(Boolean);
  if (lead && canZoomOn(search, lead)) await zoomInOn(search, lead);
}

async function lookThoroughly(search) {
  search.spots = keepWellRead(await findSpots(search, scaleFor(search.size, THOROUGH_PIXELS)), search.spots);
  search.advance(0.25);
}

/**
 * Reads as much of a picture as the scan needs, turning it upright first if it is not.
 * `picture` has three asynchronous methods: `turn(quarterTurns)` gives its new size, `findBoxes(region, scale)` gives
 * each line's four corners, and `readBox(corners, look)` gives `{ text, confidence }`.
 */
export async function searchScreen(picture, { quarterTurns = 0, onProgress } = {}) {
  let progress = 0;
  // The amount of work is not known beforehand, so each step covers a share of what is left.
  const advance = (share) => onProgress?.((progress += (1 - progress) * share));
  const search = { picture, advance, quarterTurns: 0 };
  const allCorners = () => search.spots.map(({ corners }) => corners);

  await glance(search, ((quarterTurns % 4) + 4) % 4);
  if (isSideways(allCorners())) await glance(search, await mostLegibleTurn(picture, allCorners(), [1, 3]));
  let reading = await readUntilSettled(search);

  const isEmpty = () => !reading.time && !reading.weight;
  if (isEmpty() && (await mostLegibleTurn(picture, allCorners(), [0, 2])) === 2) {
    await glance(search, 2);
    reading = await readUntilSettled(search);
  }
  if (!reading.sure) {
    await zoomInOnDoubts(search, reading);
    reading = await readUntilSettled(search);
  }
  if (isEmpty() && isTooSmall(search, { height: median(search.spots.map(({ height }) => height)) ?? 0 })) {
    await lookThoroughly(search);
    await readUntilSettled(search);
  }

  advance(1);
  const lines = linesOf(search).sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x);
  return { ...search.size, quarterTurns: search.quarterTurns, lines };
}

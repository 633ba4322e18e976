// Reading every box on a slicer's screen takes many seconds, so this reads toward the results and stops when sure.
import { sum } from '../../money';
import { boxAround, holds, lowest, median } from '../geometry';
import { readSlicerScreen } from '../readSlicerScreen';
import { stripsFromCorners } from '../tilt';
import { isSideways, mostLegibleTurn } from './orientation';
import { hasMeasure, isLandmark, promiseIn, spotAt, unreadEvidence, witnessesOf, worthReading } from './readingOrder';
import { secondLook } from './secondLook';

// Finding boxes costs time by the pixel.
const GLANCE_PIXELS = 500_000;
const THOROUGH_PIXELS = 1_300_000;
// A height of text and a window's size, in the pixels that the detector sees.
const TOO_SMALL = 10;
const ZOOM_WINDOW = { width: 704, height: 576 };
const MOST_ZOOMS = 5;
const FEW_BOXES = 10;
// The least promise of a spot in the same panel as a landmark.
const NEAR_RESULTS = 1.5;
const BEYOND_DOUBT = 0.97;

const area = ({ width, height }) => width * height;
const scaleFor = (size, pixels) => Math.min(2, Math.sqrt(pixels / area(size)));
const isTooSmall = ({ size }, { height }) => height * scaleFor(size, GLANCE_PIXELS) < TOO_SMALL;
const linesOf = ({ spots }) =>
  spots
    .map(({ line }) => line)
    .filter((line) => line?.text)
    .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x);
const readingOf = (search) => readSlicerScreen(linesOf(search), '.');
const isComplete = ({ time, weight }) => Boolean(time && weight);
const worthOf = ({ time, weight }) => sum([time, weight].filter(Boolean).map(({ sure }) => (sure ? 3 : 2)));

async function findSpots({ picture, size }, look, region = { x: 0, y: 0, ...size }) {
  const allCorners = await picture.findBoxes(region, look);
  return stripsFromCorners(allCorners).map((strip, index) => ({ ...strip, corners: allCorners[index] }));
}

async function glance(search, quarterTurns) {
  search.size = await search.picture.turn(quarterTurns);
  search.quarterTurns = (search.quarterTurns + quarterTurns) % 4;
  search.spots = await findSpots(search, { scale: scaleFor(search.size, GLANCE_PIXELS) });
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

/** Swaps in the old spot wherever the same box was already read well, with no sign of a lost decimal mark. */
function keepWellRead(found, spots) {
  const wellRead = spots.filter(
    (spot) => spot.line?.confidence > BEYOND_DOUBT && !spot.lookedTwice && !/(^|[^\d.,])\d{3}/.test(spot.line.text),
  );
  const sameAs = (spot) =>
    wellRead.find(
      (old) =>
        holds(old.line.box, spot) &&
        Math.abs(old.width - spot.width) < 0.7 * spot.height &&
        old.height < 1.5 * spot.height,
    );
  return found.map((spot) => {
    const line = sameAs(spot)?.line;
    return line ? { ...spot, line: { ...line, box: boxAround(spot.corners), corners: spot.corners } } : spot;
  });
}

/** Finds the boxes around a spot again at a better size. Those that the window's edge cuts keep their old box. */
async function zoomInOn(search, spot, asPhotographed = false) {
  const scale = scaleFor(search.size, GLANCE_PIXELS) * (isTooSmall(search, spot) ? 2.3 : 1.6);
  const region = windowAround(spot, search.size, scale);
  const uncut = inset(region, search.size, 4 / scale, 4 / scale);
  const isInside = ({ corners }) => corners.every(([x, y]) => holds(uncut, { x, y }));
  const found = (await findSpots(search, { scale, asPhotographed }, region)).filter(isInside);
  const overlap = (a, b) => holds(boxAround(a.corners), b) || holds(boxAround(b.corners), a);
  const notFoundAgain = search.spots.filter((old) => !found.some((each) => overlap(old, each)));
  search.spots = [...notFoundAgain, ...keepWellRead(found, search.spots)];
  search.zoomed.push(inset(region, search.size, 40 / scale, 30 / scale));
  search.advance(0.15);
}

const canZoomOn = ({ zoomed }, spot) => zoomed.length < MOST_ZOOMS && !zoomed.some((region) => holds(region, spot));

async function read(search, spot) {
  spot.line = { ...(await search.picture.readBox(spot.corners)), box: boxAround(spot.corners), corners: spot.corners };
  search.advance(0.04);
}

function spotsInDoubt({ box, sure, label }, spots) {
  const spot = spotAt(box, spots);
  if (!spot) return [];
  if (!sure) return [spot, ...witnessesOf(spot, spots)];
  // A value without a label has nothing else on the screen to check it.
  return label === null || spot.line.confidence < BEYOND_DOUBT ? [spot] : [];
}

/** Takes a second look at one spot that leaves a value in doubt. False when none is left to look at. */
async function lookAgain({ picture, spots }, { time, weight }) {
  const spot = [time, weight]
    .flatMap((value) => (value ? spotsInDoubt(value, spots) : []))
    .find(({ lookedTwice }) => !lookedTwice);
  if (spot) Object.assign(spot, { line: await secondLook(picture, spot), lookedTwice: true });
  return Boolean(spot);
}

const outcome = (search, reading) => ({
  reading,
  result: { ...search.size, quarterTurns: search.quarterTurns, lines: linesOf(search) },
});

function mostPromising({ spots, size }, leastPromise) {
  const promiseOf = promiseIn(spots, size);
  const spot = lowest(worthReading(spots), (each) => -promiseOf(each));
  return spot && promiseOf(spot) >= leastPromise ? spot : null;
}

async function readUntilSettled(search) {
  for (;;) {
    const reading = readingOf(search);
    let [spot] = isComplete(reading) ? unreadEvidence(reading, search.spots) : [mostPromising(search, -Infinity)];
    if (!spot && (await lookAgain(search, reading))) continue;
    if (!spot && !reading.sure) spot = mostPromising(search, NEAR_RESULTS);
    if (!spot) return outcome(search, reading);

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
  if (lead) await zoomInOn(search, lead, true);
}

const mayHideText = (search) =>
  search.spots.length < FEW_BOXES || isTooSmall(search, { height: median(search.spots.map(({ height }) => height)) });

async function lookThoroughly(search) {
  search.spots = keepWellRead(
    await findSpots(search, { scale: scaleFor(search.size, THOROUGH_PIXELS), asPhotographed: true }),
    search.spots,
  );
  search.advance(0.25);
}

/**
 * Reads as much of a picture as the scan needs, turning it upright first if it is not.
 * `picture` has three asynchronous methods: `turn(quarterTurns)` gives its new size, `findBoxes(region, look)` gives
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
  let best = await readUntilSettled(search);
  const readOn = async () => {
    const next = await readUntilSettled(search);
    if (worthOf(next.reading) >= worthOf(best.reading)) best = next;
  };

  const isLost = worthOf(best.reading) === 0 && !search.spots.some(isLandmark);
  if (isLost && (await mostLegibleTurn(picture, allCorners(), [0, 2])) === 2) {
    await glance(search, 2);
    await readOn();
  }
  if (!best.reading.sure) {
    await zoomInOnDoubts(search, best.reading);
    await readOn();
  }
  if (worthOf(best.reading) === 0 && mayHideText(search)) {
    await lookThoroughly(search);
    await readOn();
  }
  advance(1);
  return best.result;
}

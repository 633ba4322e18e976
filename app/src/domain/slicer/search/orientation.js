import { sum } from '../../money';
import { boxAround, lowest } from '../geometry';

const PROBES = 3;

const lengthOf = ({ width, height }) => Math.max(width, height) / Math.min(width, height);
const turned = (corners, quarterTurns) => corners.map((_, index) => corners[(index + 4 - quarterTurns) % 4]);

export function isSideways(allCorners) {
  const lines = allCorners.map(boxAround).filter((box) => lengthOf(box) > 2);
  return lines.filter(({ width, height }) => height > width).length > 0.6 * lines.length;
}

/** Of the given numbers of clockwise turns, the one after which a few lines read best. */
export async function mostLegibleTurn(picture, allCorners, choices) {
  const unusualLength = (corners) => Math.abs(lengthOf(boxAround(corners)) - 5);
  const probes = [...allCorners].sort((a, b) => unusualLength(a) - unusualLength(b)).slice(0, PROBES);
  const legibility = {};
  for (const quarterTurns of choices) {
    const lines = [];
    for (const corners of probes) lines.push(await picture.readBox(turned(corners, quarterTurns)));
    legibility[quarterTurns] = sum(lines.map(({ text, confidence }) => text.length * confidence ** 4));
  }
  // Noise reads about equally badly both ways up, and then the picture stays as it is.
  return lowest(choices, (quarterTurns) => (quarterTurns === 0 ? -1.5 * legibility[0] - 3 : -legibility[quarterTurns]));
}

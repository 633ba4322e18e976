import { sum } from '../money';
import { drop, gap, indent, lowest, median, stripOf } from './geometry';

const SLOPES = Array.from({ length: 81 }, (_, step) => (step % 2 ? -1 : 1) * Math.ceil(step / 2) * 0.01);
const NEIGHBORS = 6;

/** Strips for tilted corners. Short lines give a poor angle, and perspective varies it, so long near lines decide. */
export function stripsFromCorners(allCorners) {
  const strips = allCorners.map(stripOf);
  return strips.map((strip) => {
    const weights = strips.map((other) => {
      const heightsAway = Math.hypot((other.x - strip.x) / 3, other.y - strip.y) / strip.height;
      const isUsable = Math.abs(other.slope) < 0.5;
      return isUsable ? Math.min(other.width / other.height, 10) ** 3 / (1 + (heightsAway / 4) ** 3) : 0;
    });
    return { ...strip, slope: sum(strips.map(({ slope }, index) => slope * weights[index])) / (sum(weights) || 1) };
  });
}

const stripAt = (slope, { x, y, width, height }) => ({
  x: x + width / 2,
  y: y + height / 2,
  width,
  height: Math.max(height - width * Math.abs(slope), height / 5),
  slope,
});

const KINDS_BESIDE = {
  totalTime: ['time'],
  modelTime: ['time'],
  prepareTime: ['time'],
  normalMode: ['time'],
  stealthMode: ['time'],
  totalFilament: ['length', 'weight'],
  modelFilament: ['length', 'weight'],
  filament: ['length', 'weight'],
  cost: ['number'],
};

/** A label that meets the kind of value it names says more about the slope than any two lines do. */
const worthInRow = (left, right) =>
  left.tokens.length === 1 && KINDS_BESIDE[left.tokens[0].role]?.includes(right.tokens[0]?.kind) ? 3 : 1;

/** For each strip, the indexes of the nearest others that pass a test. */
function nearestPairs(strips, isNeighbor) {
  const indexes = strips.map((_, index) => index);
  return strips.map((strip) => {
    const distanceTo = (index) => Math.abs(strips[index].x - strip.x) / 4 + Math.abs(strips[index].y - strip.y);
    return indexes
      .filter((index) => strips[index] !== strip && isNeighbor(strip, strips[index]))
      .sort((a, b) => distanceTo(a) - distanceTo(b))
      .slice(0, NEIGHBORS);
  });
}

/**
 * Strips for lines with upright boxes, which hide the tilt. The right slope lines neighbors up in rows and columns,
 * and explains why wide boxes are taller than narrow ones, which tells it from a slope that is one row off.
 */
export function stripsFromBoxes(lines) {
  const stripsAt = (slope) => lines.map(({ box }) => stripAt(slope, box));
  const letterCounts = lines.map(({ text }) => text.replace(/[\u3040-\u9fff]/g, 'xx').length);
  const level = stripsAt(0);
  const inRows = nearestPairs(level, (a, b) => gap(a, b) > -0.5 && gap(a, b) < 16 && Math.abs(drop(a, b)) < 5);
  const inColumns = nearestPairs(level, (a, b) => drop(a, b) > 2 && drop(a, b) < 10 && Math.abs(indent(a, b)) < 3);
  const misfit = (slope) => {
    const strips = stripsAt(slope);
    const aligned = (pairs, offset, worthOf) =>
      sum(
        pairs.map((partners, index) =>
          Math.max(
            0,
            ...partners.map(
              (other) => worthOf(lines[index], lines[other]) * (1 - 2 * Math.abs(offset(strips[index], strips[other]))),
            ),
          ),
        ),
      );
    const usualHeight = median(strips.map(({ height }) => height));
    const unevenness = sum(strips.map(({ height }) => Math.min(1, Math.abs(Math.log(height / usualHeight)))));
    // Letters are taller than they are wide.
    const squashed = strips.filter(({ width, height }, index) => height < (1.2 * width) / letterCounts[index]).length;
    return (
      2 * (unevenness + squashed) -
      aligned(inRows, drop, worthInRow) -
      aligned(inColumns, indent, () => 0.3) +
      5 * Math.abs(slope)
    );
  };
  return stripsAt(lowest(SLOPES, misfit));
}

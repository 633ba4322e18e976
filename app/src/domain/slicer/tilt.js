import { drop, gap, lowest, median, stripOf, sum } from './geometry';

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

function neighborPairs(strips) {
  return strips.flatMap((left, from) =>
    strips
      .map((right, to) => ({ from, to, across: gap(left, right), down: Math.abs(drop(left, right)) }))
      .filter(({ to, across, down }) => to !== from && across > -0.5 && across < 16 && down < 5)
      .sort((a, b) => a.across / 4 + a.down - (b.across / 4 + b.down))
      .slice(0, NEIGHBORS),
  );
}

/**
 * Strips for upright boxes, which hide the tilt. The right slope lines up the most neighbors in rows,
 * and explains why wide boxes are taller than narrow ones, which tells it from a slope that is one row off.
 */
export function stripsFromBoxes(boxes) {
  const stripsAt = (slope) => boxes.map((box) => stripAt(slope, box));
  const pairs = neighborPairs(stripsAt(0));
  const misfit = (slope) => {
    const strips = stripsAt(slope);
    const usualHeight = median(strips.map(({ height }) => height));
    const unevenness = sum(strips.map(({ height }) => Math.min(1, Math.abs(Math.log(height / usualHeight)))));
    const alignments = strips.map(() => 0);
    for (const { from, to } of pairs) {
      alignments[to] = Math.max(alignments[to], 1 - Math.abs(drop(strips[from], strips[to])) / 0.5);
    }
    return 2 * unevenness - sum(alignments) + Math.abs(slope);
  };
  return stripsAt(lowest(SLOPES, misfit));
}

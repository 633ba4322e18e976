export const median = (values) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** The item with the lowest measure, the first of equals, or undefined. */
export function lowest(items, measure) {
  const measures = items.map(measure);
  return items[measures.indexOf(Math.min(...measures))];
}

export function boxAround(corners) {
  const [xs, ys] = [0, 1].map((axis) => corners.map((corner) => corner[axis]));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export const holds = (box, { x, y }) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

/** A line of text as a strip: its middle, its width, the height of its letters and its slope. */
export function stripOf([topLeft, topRight, bottomRight, bottomLeft]) {
  const width = Math.max(1, topRight[0] - topLeft[0]);
  return {
    x: (topLeft[0] + bottomRight[0]) / 2,
    y: (topLeft[1] + bottomRight[1]) / 2,
    width,
    height: Math.max(1, Math.hypot(bottomLeft[0] - topLeft[0], bottomLeft[1] - topLeft[1])),
    slope: (topRight[1] - topLeft[1]) / width,
  };
}

export const leftOf = ({ x, width }) => x - width / 2;
export const rightOf = ({ x, width }) => x + width / 2;

// Distances between strips are in text heights, so that they hold at any size.
const inHeights = (pixels, a, b) => (2 * pixels) / (a.height + b.height);

/** How far `b` lies below the row that runs through `a`. */
export const drop = (a, b) => inHeights(b.y - a.y - ((b.x - a.x) * (a.slope + b.slope)) / 2, a, b);

/** The space between the end of `a` and the start of `b`. */
export const gap = (a, b) => inHeights(leftOf(b) - rightOf(a), a, b);

/** How far `b` starts to the right of the column that `a` starts. */
export const indent = (a, b) => inHeights(leftOf(b) - leftOf(a) + (b.y - a.y) * a.slope, a, b);

export const sameRow = (a, b) => Math.abs(drop(a, b)) < 0.5;

/** Whether `b` is in a lower row than `a`, by less than `depth`, and starts within `offset` of the same column. */
export const standsUnder = (a, b, depth, offset) =>
  drop(a, b) > 0.4 && drop(a, b) < depth && Math.abs(indent(a, b)) < offset;

export const NEXT_ROW = 2.1;

/** A recognition result for the same picture at another size. */
export function resized(result, { width, height }) {
  const scale = (value) => Math.round((value * width) / result.width);
  const lines = result.lines.map(({ box, corners, ...line }) => ({
    ...line,
    ...(box && { box: { x: scale(box.x), y: scale(box.y), width: scale(box.width), height: scale(box.height) } }),
    ...(corners && { corners: corners.map((corner) => corner.map(scale)) }),
  }));
  return { ...result, width, height, lines };
}

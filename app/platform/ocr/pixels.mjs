// A picture is { width, height, data }, with four bytes (RGBA) a pixel.

/** A larger picture is shrunk to this long side as it is decoded. */
export const LONGEST_SIDE = 3200;
const BACKGROUND_RADIUS = 7;
const INK_GAIN = 2.8;
const NOISE = 3;

export const distance = ([ax, ay], [bx, by]) => Math.hypot(bx - ax, by - ay);

export function turnClockwise({ width, height, data }) {
  const source = new Uint32Array(data.buffer, data.byteOffset, width * height);
  const turned = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) turned[x * height + height - 1 - y] = source[y * width + x];
  }
  return { width: height, height: width, data: new Uint8Array(turned.buffer) };
}

/** Cuts out a tilted rectangle and scales it in one step, so that small text is blurred only once. Gives RGB. */
export function cutOut(picture, [topLeft, topRight, , bottomLeft], { width, height }) {
  const { data } = picture;
  const tones = new Float32Array(3 * width * height);
  // Shrinking averages several points a pixel, or a monitor's pixel grid would turn into stripes.
  const taps = Math.max(1, Math.round(distance(topLeft, bottomLeft) / height));
  const [acrossX, acrossY] = [0, 1].map((axis) => (topRight[axis] - topLeft[axis]) / (width * taps));
  const [downX, downY] = [0, 1].map((axis) => (bottomLeft[axis] - topLeft[axis]) / (height * taps));
  const [lastX, lastY] = [picture.width - 1, picture.height - 1];
  const share = 1 / taps ** 2;

  for (let row = 0; row < height * taps; row++) {
    const startX = topLeft[0] + (row + 0.5) * downX - 0.5;
    const startY = topLeft[1] + (row + 0.5) * downY - 0.5;
    const rowStart = Math.floor(row / taps) * width;
    for (let column = 0; column < width * taps; column++) {
      const x = Math.min(lastX, Math.max(0, startX + (column + 0.5) * acrossX));
      const y = Math.min(lastY, Math.max(0, startY + (column + 0.5) * acrossY));
      const partX = x - (x | 0);
      const partY = y - (y | 0);
      const from = 4 * ((y | 0) * picture.width + (x | 0));
      const right = x < lastX ? 4 : 0;
      const below = y < lastY ? 4 * picture.width : 0;
      const to = 3 * (rowStart + ((column / taps) | 0));
      for (let channel = 0; channel < 3; channel++) {
        const at = from + channel;
        const upper = data[at] + (data[at + right] - data[at]) * partX;
        const lower = data[at + below] + (data[at + below + right] - data[at + below]) * partX;
        tones[to + channel] += (upper + (lower - upper) * partY) * share;
      }
    }
  }
  return { width, height, data: new Uint8ClampedArray(tones) };
}

/** The mean of the square around each value, from running sums. */
function localMeans(values, width, height, radius) {
  const sums = new Float64Array((width + 1) * (height + 1));
  for (let y = 0; y < height; y++) {
    let rowSum = 0;
    for (let x = 0; x < width; x++) {
      rowSum += values[y * width + x];
      sums[(y + 1) * (width + 1) + x + 1] = sums[y * (width + 1) + x + 1] + rowSum;
    }
  }
  const means = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    const top = Math.max(0, y - radius);
    const bottom = Math.min(height, y + radius + 1);
    for (let x = 0; x < width; x++) {
      const left = Math.max(0, x - radius);
      const right = Math.min(width, x + radius + 1);
      const upToBottom = sums[bottom * (width + 1) + right] - sums[bottom * (width + 1) + left];
      const upToTop = sums[top * (width + 1) + right] - sums[top * (width + 1) + left];
      means[y * width + x] = (upToBottom - upToTop) / ((bottom - top) * (right - left));
    }
  }
  return means;
}

/**
 * Redraws an RGB image in gray, as dark ink on white paper. The detector misses dim text on a noisy ground.
 * Ink is whichever of light and dark is the rarer nearby, so light and dark panels can share a picture.
 */
export function asInkOnPaper({ width, height, data }) {
  const grays = new Float32Array(width * height).map(
    (_, at) => (data[3 * at] + 2 * data[3 * at + 1] + data[3 * at + 2]) / 4,
  );
  const ground = localMeans(grays, width, height, BACKGROUND_RADIUS);
  const relief = grays.map((gray, at) => gray - ground[at]);
  // Over a wider square, the two sides of a panel's edge cancel out.
  const skew = localMeans(
    relief.map((value) => value * value * value),
    width,
    height,
    3 * BACKGROUND_RADIUS,
  );
  const paper = relief.map((value, at) => 255 - INK_GAIN * (value * Math.sign(skew[at]) - NOISE));
  return { width, height, data: new Uint8ClampedArray(paper) };
}

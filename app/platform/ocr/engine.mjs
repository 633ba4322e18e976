// PP-OCRv4 on ONNX Runtime. The libraries arrive as arguments, so Node and the browser's worker run the same code.
import { decodeLine } from './decode.mjs';
import { asInkOnPaper, cutOut, distance, turnClockwise } from './pixels.mjs';

// Optimizing the models takes longer than it saves in one scan.
const SESSION_OPTIONS = { logSeverityLevel: 3, graphOptimizationLevel: 'disabled' };
const LINE_HEIGHT = 48;
const DETECTOR_STEP = 32;
// The detector pads a line by this share of its height above and below, and the recognizer expects as much.
const MARGIN = 0.2;

const toDetectorSize = (side) => Math.max(1, Math.round(side / DETECTOR_STEP)) * DETECTOR_STEP;

/** Grows a box by shares of its height: `margin` above and below, and `reach` at each end. */
function grown(corners, margin, reach = 0) {
  const [topLeft, , , bottomLeft] = corners;
  const [downX, downY] = [bottomLeft[0] - topLeft[0], bottomLeft[1] - topLeft[1]];
  return corners.map(([x, y], index) => {
    const down = index < 2 ? -margin : margin;
    const across = index % 3 === 0 ? -reach : reach;
    return [x + down * downX + across * downY, y + down * downY - across * downX];
  });
}

/** Loads the models. Resolves to a function that opens a picture for `searchScreen`. */
export async function loadEngine({ ort, paddle, detectionModel, recognitionModel, dictionary }) {
  ort.env.wasm.numThreads = 1; // More would need cross-origin isolation.
  const detection = await ort.InferenceSession.create(detectionModel, SESSION_OPTIONS);
  const recognition = await ort.InferenceSession.create(recognitionModel, SESSION_OPTIONS);
  const detector = new paddle.DetectionService(ort, detection, {
    channelOrder: 'bgr',
    limitType: 'resize_long',
    textPixelThreshold: 0.25,
    boxScoreThreshold: 0.4,
    unclipRatio: 1.8,
  });
  const alphabet = ['', ...dictionary.split('\n'), ' '];

  async function findBoxes(picture, { x, y, width, height }, { scale, asPhotographed }) {
    const size = { width: toDetectorSize(width * scale), height: toDetectorSize(height * scale) };
    const corners = [
      [x, y],
      [x + width, y],
      [x + width, y + height],
      [x, y + height],
    ];
    const cut = cutOut(picture, corners, size);
    const image = paddle.normalizeInputToRgb(asPhotographed ? cut : asInkOnPaper(cut));
    const boxes = await detector.run(image, { maxSideLength: Math.max(size.width, size.height) });
    const inPicture = (point) => [
      x + ((point.x + 0.5) * width) / size.width,
      y + ((point.y + 0.5) * height) / size.height,
    ];
    return boxes.map(({ points }) => grown(points.map(inPicture), -MARGIN / (1 + 2 * MARGIN)));
  }

  async function readBox(picture, box, { stretch = 1, margin = MARGIN, reach = 0, contrast = 1 } = {}) {
    const corners = grown(box, margin, reach);
    const shape = distance(corners[0], corners[1]) / Math.max(1, distance(corners[0], corners[3]));
    const width = Math.round(LINE_HEIGHT * Math.max(0.5, stretch * shape));
    const tones = paddle.normalizeInputToRgb(cutOut(picture, corners, { width, height: LINE_HEIGHT })).tensor({
      mean_values: Array(3).fill(127.5),
      norm_values: Array(3).fill(contrast / 127.5),
      channel_order: 'bgr',
    });
    const outputs = await recognition.run({ x: new ort.Tensor('float32', tones, [1, 3, LINE_HEIGHT, width]) });
    const { data, dims } = outputs[recognition.outputNames[0]];
    const slices = Array.from({ length: dims[1] }, (_, at) => data.subarray(at * dims[2], (at + 1) * dims[2]));
    return decodeLine(slices, alphabet);
  }

  return function openPicture(pixels) {
    let picture = pixels;
    return {
      async turn(quarterTurns) {
        for (let turn = 0; turn < quarterTurns; turn++) picture = turnClockwise(picture);
        return { width: picture.width, height: picture.height };
      },
      findBoxes: (region, look) => findBoxes(picture, region, look),
      readBox: (box, look) => readBox(picture, box, look),
    };
  };
}

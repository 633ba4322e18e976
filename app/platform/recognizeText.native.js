import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { recognizeText as recognizeFile } from 'expo-mlkit-ocr';
import { resized } from '../src/domain/slicer/geometry';

const LONGEST_SIDE = 3200;

const cancellation = () => Object.assign(new Error('The scan was cancelled.'), { name: 'AbortError' });

/** Apple's Vision takes only files and misplaces the boxes of a photo with EXIF rotation, so it gets a plain copy. */
async function saveUprightCopy(uri, quarterTurns) {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    if (quarterTurns) context.rotate(90 * quarterTurns);
    images.push(await context.renderAsync());
    const [{ width, height }] = images;
    const scale = LONGEST_SIDE / Math.max(width, height);
    if (scale < 1) images.push(await context.resize({ width: Math.round(width * scale) }).renderAsync());
    const copy = await images.at(-1).saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
    return { copy, fullSize: { width, height } };
  } finally {
    for (const nativeObject of [context, ...images]) nativeObject.release();
  }
}

// On Android a line's box can be empty.
const toLine = ({ text, boundingBox }) => (boundingBox?.width ? { text, box: boundingBox } : { text });

async function recognize(uri, quarterTurns, onProgress, signal) {
  const { copy, fullSize } = await saveUprightCopy(uri, quarterTurns);
  try {
    if (signal?.aborted) throw cancellation();
    onProgress?.(0.4);
    const { blocks } = await recognizeFile(copy.uri);
    const lines = blocks.flatMap((block) => block.lines).map(toLine);
    return resized({ width: copy.width, height: copy.height, quarterTurns, lines }, fullSize);
  } finally {
    new File(copy.uri).delete();
  }
}

/**
 * The lines of text in a picture, as `{ width, height, quarterTurns, lines }`.
 * Boxes are in pixels of the picture after its EXIF rotation and the clockwise turns.
 */
export async function recognizeText(uri, { quarterTurns = 0, onProgress, signal } = {}) {
  if (signal?.aborted) throw cancellation();
  // The platform's engine cannot be interrupted, so a cancelled call finishes and cleans up unseen.
  const cancelled = new Promise((_resolve, reject) => signal?.addEventListener('abort', () => reject(cancellation())));
  const result = await Promise.race([cancelled, recognize(uri, ((quarterTurns % 4) + 4) % 4, onProgress, signal)]);
  onProgress?.(1);
  return result;
}

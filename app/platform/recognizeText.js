import { resized } from '../src/domain/slicer/geometry';
import { searchScreen } from '../src/domain/slicer/search/searchScreen';

const LOADING_SHARE = 0.2;

/**
 * The lines of a slicer's screen that its totals depend on, as `{ width, height, quarterTurns, lines }`.
 * Boxes are in pixels of the picture after its EXIF rotation and the returned clockwise turns.
 */
export async function recognizeText(uri, { quarterTurns = 0, onProgress, signal } = {}) {
  const blob = await (await fetch(uri, { signal })).blob();
  // One worker a scan, since WebAssembly frees its memory, and the photo, only when the worker ends.
  const worker = new Worker('/ocr/worker.mjs', { type: 'module' });
  const stopped = new Promise((_resolve, reject) => {
    worker.onerror = (event) => reject(new Error(event.message || 'The text reader could not start.'));
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => reject(signal.reason), { once: true });
  });
  const inWorker =
    (method) =>
    (...args) => {
      const answered = new Promise((resolve, reject) => {
        worker.onmessage = ({ data }) => (data.error ? reject(new Error(data.error)) : resolve(data.result));
      });
      worker.postMessage({ method, args });
      return Promise.race([stopped, answered]);
    };

  try {
    const { width, height } = await inWorker('open')(blob);
    onProgress?.(LOADING_SHARE);
    const found = await searchScreen(
      { turn: inWorker('turn'), findBoxes: inWorker('findBoxes'), readBox: inWorker('readBox') },
      { quarterTurns, onProgress: (share) => onProgress?.(LOADING_SHARE + (1 - LOADING_SHARE) * share) },
    );
    return resized(found, found.quarterTurns % 2 ? { width: height, height: width } : { width, height });
  } finally {
    worker.terminate();
  }
}

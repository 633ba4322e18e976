// Served as a static file beside the libraries and models that copyScanEngine puts in public/ocr/.
import { loadEngine } from './engine.mjs';
import { LONGEST_SIDE } from './pixels.mjs';

const beside = (name) => new URL(name, import.meta.url);

async function download(name) {
  const response = await fetch(beside(name));
  if (!response.ok) throw new Error(`${name} could not be loaded (HTTP ${response.status}).`);
  return new Uint8Array(await response.arrayBuffer());
}

async function startEngine() {
  const [ort, paddle, detectionModel, recognitionModel, dictionary] = await Promise.all([
    import(beside('ort.wasm.bundle.min.mjs')),
    import(beside('paddleocr.mjs')),
    ...['detection.onnx', 'recognition.onnx', 'dictionary.txt'].map(download),
  ]);
  return loadEngine({
    ort,
    paddle,
    detectionModel,
    recognitionModel,
    dictionary: new TextDecoder().decode(dictionary),
  });
}

function pixelsOf(bitmap) {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.max(1, Math.round(side * scale)));
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  context.fillStyle = '#fff';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return { width, height, data: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer) };
}

const methods = {
  /** Gives the picture's full size, and adds the methods that read it. */
  async open(blob) {
    // Decoding applies the EXIF rotation.
    const [bitmap, openPicture] = await Promise.all([createImageBitmap(blob), startEngine()]);
    const { width, height } = bitmap;
    Object.assign(methods, openPicture(pixelsOf(bitmap)));
    bitmap.close();
    return { width, height };
  },
};

self.onmessage = async ({ data: { method, args } }) => {
  try {
    self.postMessage({ result: await methods[method](...args) });
  } catch (error) {
    self.postMessage({ error: String(error) });
  }
};

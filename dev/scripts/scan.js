// Reads slicer screens with the browser's engine and the app's parser, and prints one line of JSON for each.
import { readFileSync } from 'node:fs';
import * as ort from 'onnxruntime-web';
import * as paddle from 'paddleocr';
import sharp from 'sharp';
import { loadEngine } from '../../app/platform/ocr/engine.mjs';
import { LONGEST_SIDE } from '../../app/platform/ocr/pixels.mjs';
import { ENGINE_FILES } from '../../app/scripts/copyScanEngine';
import { readSlicerScreen } from '../../app/src/domain/slicer/readSlicerScreen';
import { searchScreen } from '../../app/src/domain/slicer/search/searchScreen';

export async function decode(file) {
  const { data, info } = await sharp(file)
    .autoOrient()
    .flatten({ background: '#fff' })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

export const loadNodeEngine = () =>
  loadEngine({
    ort,
    paddle,
    detectionModel: readFileSync(ENGINE_FILES['detection.onnx']),
    recognitionModel: readFileSync(ENGINE_FILES['recognition.onnx']),
    dictionary: readFileSync(ENGINE_FILES['dictionary.txt'], 'utf8'),
  });

export async function main(files) {
  if (files.length === 0) {
    console.error('Usage: npm run scan -- IMAGE...');
    process.exitCode = 2;
    return;
  }
  const openPicture = await loadNodeEngine();
  for (const file of files) {
    try {
      const { lines } = await searchScreen(openPicture(await decode(file)));
      const { time, weight, sure } = readSlicerScreen(lines, '.');
      console.log(JSON.stringify({ file, minutes: time?.value ?? null, grams: weight?.value ?? null, sure }));
    } catch (error) {
      console.log(JSON.stringify({ file, minutes: null, grams: null, sure: false }));
      console.error(`${file}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

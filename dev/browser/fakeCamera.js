import { mkdtemp, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { SAMPLE_BARCODE } from '../sample/catalog';

const CARDBOARD = { width: 640, height: 480, channels: 3, background: 'burlywood' };

/** Chromium's flags for a camera that is pointed at a box with the sample spool's barcode. */
export async function cameraShowingBarcode() {
  prepareZXingModule({
    overrides: { wasmBinary: await readFile(require.resolve('zxing-wasm/writer/zxing_writer.wasm')) },
  });
  const { svg } = await writeBarcode(SAMPLE_BARCODE, { format: 'EAN13', scale: 3 });
  const frame = path.join(await mkdtemp(path.join(tmpdir(), 'layertally-')), 'box.mjpeg');
  await sharp({ create: CARDBOARD })
    .composite([{ input: Buffer.from(svg), left: 150, top: 130 }])
    .jpeg()
    .toFile(frame);
  return [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${frame}`,
  ];
}

import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, expo-camera would fetch its decoder from a CDN. */
export async function prepareBarcodeReader() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}

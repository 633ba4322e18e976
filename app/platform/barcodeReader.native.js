// A phone's camera reads barcodes by itself.
export async function prepareBarcodeReader() {}

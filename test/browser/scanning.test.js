import sharp from 'sharp';
import { slicerSamplePath } from '../../dev/browser/tour';
import { SLICER_SAMPLES } from '../../dev/menu/slicerSamples';
import { withBrowser } from './withBrowser';

const open = withBrowser();
const [sample] = SLICER_SAMPLES;
const upload = (buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

test('a slicer’s screen goes through the real engine to a saved product', async () => {
  const { tap, type, see, field, chooseFile } = await open('/');
  await tap('Skip for now', 'Price a print', 'Scan slicer');
  await chooseFile('Choose a screenshot', slicerSamplePath(sample));
  await tap('Use these values', 'Save as product · $');
  await type({ Name: 'Gear' });
  await tap('Save product', 'View');
  await see('Edit product');
  expect([await field('Weight').inputValue(), await field('Print time').inputValue()]).toEqual([
    sample.grams,
    sample.time,
  ]);
});

test('a blank or corrupt picture uses no scan, and one of 48 megapixels, on its side, is read', async () => {
  const { tap, see, chooseFile } = await open('/');
  await tap('Skip for now', 'Price a print', 'Scan slicer');
  await chooseFile(
    'Choose a screenshot',
    upload(
      await sharp({ create: { width: 900, height: 600, channels: 3, background: 'gray' } })
        .jpeg()
        .toBuffer(),
    ),
  );
  await see('No print time or weight found');
  await chooseFile('Choose a screenshot', upload(Buffer.from('not a picture')));
  await see('That picture could not be read');
  await chooseFile(
    'Choose a screenshot',
    upload(await sharp(slicerSamplePath(sample)).rotate(270).resize(6000, 8000, { fit: 'contain' }).jpeg().toBuffer()),
  );
  await see(`${sample.grams} g`);
  await see('3 free scans left');
});

test('a real barcode from the camera counts once while it stays in view, and again on the next visit', async () => {
  const { page, tap, type, see, openTab } = await open('/');
  await tap('Skip for now');
  await openTab('Inventory');
  await tap('Scan barcode', 'New spool type');
  await type({ Color: 'Teal', 'Price per spool': '18,49' });
  await tap('Save spool type');
  // The camera reports the code ten more times.
  await page.waitForTimeout(3000);
  await see('Teal PLA: 1 spool on hand');
  await tap('Done', 'Scan barcode');
  await see('Teal PLA: 2 spools on hand');
});

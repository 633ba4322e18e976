import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { launchChromium, openPhone } from '../browser/chromium';
import { exportWeb } from '../browser/exportApp';
import { cameraShowingBarcode } from '../browser/fakeCamera';
import { serveDevApp } from '../browser/serveApp';
import { SELLERS, settled, takeTour } from '../browser/tour';

async function saveNote(browser, page, file) {
  const sheet = await browser.newPage();
  await sheet.setContent(await page.getByTitle('Preview of the note').getAttribute('srcdoc'));
  await sheet.pdf({ path: file, format: 'Letter' });
}

/** Writes NAME-light.png and NAME-dark.png of every screen, or of those whose name matches a pattern, and note.pdf. */
export async function main([folder = 'build/screens', pattern = '.']) {
  await Promise.all([exportWeb('dev'), mkdir(folder, { recursive: true })]);
  const [app, browser] = await Promise.all([serveDevApp(), launchChromium(await cameraShowingBarcode())]);

  async function photograph(plan) {
    const { page } = await openPhone(browser);
    await takeTour({ app, page, plan, only: new RegExp(pattern) }, async (name) => {
      await page.evaluate(() => document.activeElement.blur());
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await settled(page);
        await page.screenshot({ path: path.join(folder, `${name}-${colorScheme}.png`) });
      }
      if (name === 'printer-note') await saveNote(browser, page, path.join(folder, 'note.pdf'));
    });
  }

  await Promise.all(SELLERS.map(photograph)).finally(() => Promise.all([browser.close(), app.close()]));
  console.log(`Wrote the screens to ${folder}`);
}

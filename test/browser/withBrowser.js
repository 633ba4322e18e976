import { launchChromium, openPhone, sellerOn } from '../../dev/browser/chromium';
import { cameraShowingBarcode } from '../../dev/browser/fakeCamera';
import { serveDevApp } from '../../dev/browser/serveApp';

/**
 * Gives a test file the dev entry's build and a Chromium with every outside address blocked. Returns `open(path)`,
 * for a new profile. A test fails on any warning or error in the console, and on any request to the outside.
 */
export function withBrowser() {
  let app, browser;
  const phones = [];

  beforeAll(async () => {
    [app, browser] = await Promise.all([serveDevApp(), cameraShowingBarcode().then(launchChromium)]);
  });
  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map(({ context }) => context.close()));
    expect(used.flatMap(({ problems }) => problems)).toEqual([]);
  });
  afterAll(() => Promise.all([browser.close(), app.close()]));

  return async function open(path, options) {
    const phone = await openPhone(browser, options);
    phones.push(phone);
    if (path) await phone.page.goto(app.url + path);
    return { ...phone, ...sellerOn(phone.page), app };
  };
}

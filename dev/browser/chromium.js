import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { beginningWith } from './names';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PHONE = { width: 390, height: 844 };

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

/** Every address but localhost is blocked. */
export const launchChromium = (args = []) =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
      '--no-proxy-server',
      '--font-render-hinting=none',
      ...args,
    ],
  });

/** A phone-sized page in a new profile. `problems` gathers console warnings, errors and requests to outside addresses. */
export async function openPhone(browser, options = {}) {
  const context = await browser.newContext({ viewport: PHONE, locale: 'en-US', reducedMotion: 'reduce', ...options });
  context.setDefaultTimeout(30_000);
  const problems = [];
  context.on('console', (message) => ['warning', 'error'].includes(message.type()) && problems.push(message.text()));
  context.on('weberror', (failure) => problems.push(String(failure.error().stack)));
  context.on(
    'request',
    (request) => /^https?:\/\/(?!localhost:)/.test(request.url()) && problems.push(`Asked for ${request.url()}`),
  );
  return { page: await context.newPage(), context, problems };
}

/** What a seller does, by the names that they see. An open sheet or dialog covers the screen behind it. */
export function sellerOn(page) {
  const front = page.locator('[role=dialog], body:not(:has([aria-modal]))');
  const control = (name) =>
    ['radio', 'tab', 'switch']
      .reduce(
        (found, role) => found.or(front.getByRole(role, { name: beginningWith(name) })),
        front.getByRole('button', { name: beginningWith(name) }),
      )
      .first();
  const field = (label) => front.getByLabel(label, { exact: true }).and(page.locator('input:visible'));
  return {
    control,
    field,
    async tap(...names) {
      for (const name of names) await control(name).click();
    },
    openTab: (name) => page.getByRole('tab', { name }).click(),
    async type(values) {
      for (const [label, text] of Object.entries(values)) await field(label).fill(text);
    },
    see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async chooseFile(name, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control(name).click()]);
      await chooser.setFiles(file);
    },
  };
}

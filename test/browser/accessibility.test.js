import axe from 'axe-core';
import { SELLERS, settled, takeTour } from '../../dev/browser/tour';
import { withBrowser } from './withBrowser';

const open = withBrowser();

async function axeFindings() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'], iframes: false });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

/** Controls whose name does not begin with their visible text, which voice control would miss. */
function misnamedControls() {
  const firstText = (control) =>
    control.innerText
      .replace(/\p{Private_Use}/gu, '')
      .trim()
      .split('\n')[0];
  return [...document.querySelectorAll(':is(button, [role=radio], [role=tab])[aria-label]')]
    .filter((control) => control.checkVisibility() && !control.ariaLabel.startsWith(firstText(control)))
    .map((control) => `misnamed: ${control.ariaLabel}`);
}

/** Texts that run past the window or out of their own box. Rows that scroll sideways are meant to. */
function clippedTexts() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return (
        text.checkVisibility() &&
        !scrollsSideways(text) &&
        (left < 0 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1)
      );
    })
    .map((text) => `clipped: ${text.textContent}`);
}

async function enlarged(page, inspect) {
  const usual = page.viewportSize();
  const resize = async (viewport, fontSize) => {
    await page.setViewportSize(viewport);
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
  };
  await resize({ width: 320, height: 640 }, '200%');
  await settled(page);
  return page.evaluate(inspect).finally(() => resize(usual, ''));
}

test.each(SELLERS)(
  'every screen of a %s seller passes axe in both themes, and fits 320 wide at 200%% text',
  async (plan) => {
    const { app, page } = await open();
    const findings = [];
    await takeTour({ app, page, plan }, async (name) => {
      const note = (found) => findings.push(...found.map((finding) => `${name}: ${finding}`));
      await page.evaluate(axe.source);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await settled(page);
        note(await page.evaluate(axeFindings));
      }
      note(await page.evaluate(misnamedControls));
      note(await enlarged(page, clippedTexts));
    });
    expect([...new Set(findings)]).toEqual([]);
  },
);

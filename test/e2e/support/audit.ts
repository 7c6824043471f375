import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { scaleText } from './largeText';
import type { Phone } from './phone';

const VIEWS = [
  { view: 'large-320', colorScheme: 'light', width: 320, height: 640, textScale: 2 },
  { view: 'light-320', colorScheme: 'light', width: 320, height: 640, textScale: 1 },
  { view: 'dark-390', colorScheme: 'dark', width: 390, height: 844, textScale: 1 },
] as const;

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

/** Text that leaves its box or the side of the screen, outside anything that scrolls sideways. */
function clippedText() {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('div[dir=auto], h1[dir=auto]')]
    .filter((text) => text.checkVisibility() && !scrollsSideways(text.parentElement))
    .filter((text) => !text.closest('[aria-hidden=true], [role=tab], [role=img]'))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const box = text.parentElement.getBoundingClientRect();
      return left < -1 || right > Math.min(box.right, window.innerWidth) + 1;
    })
    .map((text) => text.textContent);
}

/**
 * Checks the open screen in both themes, at both widths and at 200% text. With SCREENSHOTS set to a
 * folder, it also saves a picture of each view.
 */
export async function audit({ page }: Phone, screen: string) {
  for (const { view, colorScheme, width, height, textScale } of VIEWS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.evaluate(scaleText, textScale);
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    const name = `${screen}-${view}`;
    await expect.soft
      .poll(() => page.evaluate(clippedText), { message: name, timeout: 3000 })
      .toEqual([]);
    if (textScale === 1) expect.soft(await seriousViolations(page), name).toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
  }
}

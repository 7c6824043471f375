import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import type { Phone } from './phone';

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

/** Text that runs off the side of the screen, outside anything that scrolls sideways. */
function textOffScreen() {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility() && !scrollsSideways(text.parentElement))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .map((text) => text.textContent);
}

/**
 * Checks the open screen in both themes and at both widths. With SCREENSHOTS set to a folder, it
 * also saves a picture of each.
 */
export async function audit({ page }: Phone, name: string) {
  const views = [
    { colorScheme: 'light', width: 320, height: 640 },
    { colorScheme: 'dark', width: 390, height: 844 },
  ] as const;
  for (const { colorScheme, width, height } of views) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    const view = `${name}-${colorScheme}-${width}`;
    expect.soft(await seriousViolations(page), view).toEqual([]);
    expect.soft(await page.evaluate(textOffScreen), view).toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${view}.png` });
  }
}

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Only the colours differ between the themes, so one of them is checked for contrast alone. */
const RULES = { dark: { runOnly: ['color-contrast'] }, light: {} };

async function seriousViolations(page: Page, colorScheme: keyof typeof RULES) {
  // The legacy mode runs in the page itself, where the default opens a second one for every check.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], ...RULES[colorScheme] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Resolves once React has drawn whatever the last event changed. */
function nextPaint(page: Page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Fails on any serious or critical axe violation, dark and then light, and leaves the page light. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await nextPaint(page);
    // Polled, because text that is still fading in has too little contrast.
    await expect
      .poll(() => seriousViolations(page, colorScheme), {
        message: `axe, in the ${colorScheme} theme`,
      })
      .toEqual([]);
  }
}

import { expect, type Locator } from '@playwright/test';

/**
 * Use this in place of `toBeDisabled`, which any button passes in its first half second, while it
 * guards against a double tap. Only a button that cannot be used is dimmed too.
 */
export async function expectUnavailable(control: Locator) {
  await expect(control).not.toHaveCSS('opacity', '1');
  await expect(control).toBeDisabled();
}

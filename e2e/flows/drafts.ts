import { expect, type Page } from '@playwright/test';

/** Waits until a draft with this text has reached the device's storage, so that it survives a reload. */
export async function expectStored(page: Page, text: string) {
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain(text);
}

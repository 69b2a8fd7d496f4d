import { expect, type Locator, type Page, type Route } from '@playwright/test';

/** A device for `openAs` whose calls can be intercepted, which a service worker would prevent. */
export const noWorker = { serviceWorkers: 'block' } as const;

export async function onNextWrite(
  page: Page,
  url: string,
  handle: (route: Route) => Promise<void>,
) {
  let isSpent = false;
  await page.route(url, (route) => {
    if (isSpent || route.request().method() === 'GET') return route.fallback();
    isSpent = true;
    return handle(route);
  });
}

/** The next write to `url`, a glob, never reaches the server. */
export const failNextWrite = (page: Page, url: string) =>
  onNextWrite(page, url, (route) => route.abort());

/** The server carries out the next write to `url`, but its reply never arrives. */
export const loseNextReply = (page: Page, url: string) =>
  onNextWrite(page, url, async (route) => {
    await route.fetch();
    await route.abort();
  });

/** Lets `act` happen while the next write to `url` is on its way, so that no socket can warn of it. */
export const beforeNextWrite = (page: Page, url: string, act: () => Promise<unknown>) =>
  onNextWrite(page, url, async (route) => {
    await act();
    await route.continue();
  });

/**
 * Taps a control, and 250 ms later whatever is then in its place. The page keeps the time, so that
 * a busy machine cannot turn the second tap into a deliberate one.
 */
export async function doubleTap(control: Locator) {
  await expect(control).toBeEnabled();
  await control.scrollIntoViewIfNeeded();
  await control.evaluate(async (element: HTMLElement) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const gap = new Promise((resolve) => setTimeout(resolve, 250));
    element.click();
    await gap;
    document
      .elementFromPoint(x + width / 2, y + height / 2)
      ?.closest('button')
      ?.click();
  });
}

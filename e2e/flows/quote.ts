import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const priceField = (page: Page) => page.getByRole('textbox', { name: 'Price (KRW)' });
export const noExtras = (page: Page) => page.getByRole('checkbox', { name: /^No extra charges/ });
/** An extra charge can bear the same name, and stands above. */
export const included = (page: Page, name: string) => page.getByRole('checkbox', { name }).last();

/** From an open request view, fills in the quote form and sends it. */
export async function fillInQuote(page: Page, price: string | number, leaveOut: string[] = []) {
  await button(page, 'Write a quote').click();
  await priceField(page).fill(String(price));
  await noExtras(page).check();
  for (const name of leaveOut) await included(page, name).click();
  await button(page, 'Submit quote').click();
}

export async function sendQuote(page: Page, requestId: string, price: string | number) {
  await page.goto(`/partner/requests/${requestId}`);
  await fillInQuote(page, price);
  await expect(page.getByTestId('own-quote')).toContainText('Submitted');
}

export async function markCompleted(page: Page, requestId: string) {
  await page.goto('/partner/jobs');
  const job = page.getByTestId(`job-${requestId}`);
  await job.getByRole('button', { name: 'Mark completed' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark completed' }).click();
  await expect(job.getByText('Completed', { exact: true })).toBeVisible();
}

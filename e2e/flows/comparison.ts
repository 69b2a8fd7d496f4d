import { expect, type Page } from '@playwright/test';
import { button } from './quote';

// Screens further down the stack stay in the page, hidden.
const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

export const requestStatus = (page: Page) => shown(page, 'request-status');
export const quoteCards = (page: Page) => shown(page, 'quote-card');
export const quoteCard = (page: Page, businessName: string) =>
  quoteCards(page).filter({ hasText: businessName });

/** From a request's detail, opens the side-by-side table and returns it. */
export async function compareQuotes(page: Page) {
  await button(page, 'Compare').click();
  const table = page.getByRole('table', { name: 'Compare quotes' });
  await expect(table).toBeVisible();
  return table;
}

/** From the detail or the table, opens the confirmation for one business and returns it. */
export async function startChoosing(page: Page, businessName: string) {
  await button(page, `Choose ${businessName}`).click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(businessName);
  return dialog;
}

/** From the detail or the table, chooses a business. Ends on the matched request's detail. */
export async function chooseQuote(page: Page, businessName: string) {
  const dialog = await startChoosing(page, businessName);
  await dialog.getByRole('button', { name: 'Choose', exact: true }).click();
  await expect(requestStatus(page)).toContainText('Matched');
}

/** From a request's detail, opens the profile of a business that quoted. */
export async function openProfile(page: Page, businessName: string) {
  await quoteCard(page, businessName).getByText(businessName).click();
  await expect(page.getByRole('heading', { name: businessName })).toBeVisible();
}

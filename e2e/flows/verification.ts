import { expect, type Page } from '@playwright/test';
import { uniqueRegistrationNumber } from '../../apps/server/test/support/samples';
import { pickPhoto } from '../support/photos';
import { button } from './quote';

export const CERTIFICATE = 'Business registration certificate';
export const PERMIT = 'Transport permit';
export const REQUIRED_TICKS = [
  'Business registration matches',
  'Business is active',
  'Transport permit matches',
];

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const verificationStatus = (page: Page) =>
  page.getByTestId('verification-status').filter({ visible: true });

/** Leaves the step, once any upload has finished. */
export async function next(page: Page) {
  await button(page, 'Next').click();
}

export async function fillInBusiness(page: Page, businessName: string) {
  await field(page, 'Business name').fill(businessName);
  const bizRegNo = uniqueRegistrationNumber();
  await field(page, 'Business registration number').fill(bizRegNo);
  await field(page, 'Representative’s name').fill('박도윤');
  await field(page, 'Opening date').fill('2019년 3월 5일');
  await field(page, 'Business phone').fill('02-123-4567');
  await field(page, 'Permit number').fill(`제2019-${bizRegNo}호`);
  await page.getByRole('radio', { name: 'Carrier' }).click();
}

/** Searches the picker for a region, and ticks it. */
export async function chooseRegion(page: Page, typed: string, name: string) {
  await button(page, 'Choose regions').click();
  await page.getByRole('searchbox', { name: 'Search regions' }).fill(typed);
  await page.getByRole('dialog').getByRole('checkbox', { name, exact: true }).click();
  await button(page, 'Done').click();
}

export async function fillInService(page: Page) {
  await page.getByRole('radio', { name: '1 t truck' }).click();
  await page.getByRole('checkbox', { name: 'Small' }).click();
  await page.getByRole('checkbox', { name: 'Home' }).click();
  await chooseRegion(page, '서울', 'All of Seoul');
}

/** Puts a photo into a document's slot, and waits until the server holds it. */
export async function uploadDocument(
  page: Page,
  name: string,
  action = 'Upload',
  file?: Parameters<typeof pickPhoto>[1],
) {
  const uploaded = page.waitForResponse((reply) => reply.url().endsWith('/uploads') && reply.ok());
  await pickPhoto(button(page, `${action}: ${name}`), file);
  await uploaded;
  await expect(page.getByRole('progressbar', { name: `Uploading ${name}` })).toBeHidden();
}

export async function send(page: Page, outcome = 'Pending') {
  await button(page, 'Send for review').click();
  await expect(verificationStatus(page)).toContainText(outcome);
}

/** From a new partner's feed or status screen to Pending, serving all of Seoul. */
export async function apply(page: Page, businessName: string) {
  await button(page, 'Apply for verification').click();
  await fillInBusiness(page, businessName);
  await next(page);
  await fillInService(page);
  await next(page);
  await uploadDocument(page, CERTIFICATE);
  await uploadDocument(page, PERMIT);
  await next(page);
  await send(page);
}

export const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false };
export const STATUS = '/partner/verification';
export const INSURANCE = 'Cargo insurance policy';
export const reviewOf = ({ submissionId }: { submissionId: string }) =>
  `/operator/verifications/${submissionId}`;

/** Opens the operator's queue, and gives the business's row in it. */
export async function findInQueue(page: Page, businessName: string) {
  if (!page.url().endsWith('/operator')) await page.goto('/operator');
  const row = page.getByRole('button', { name: businessName });
  // The queue draws only the rows in view, and a new application is the last.
  await expect(async () => {
    await page
      .getByRole('button', { name: /Waiting/ })
      .last()
      .scrollIntoViewIfNeeded();
    expect(await row.isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  return row;
}

/** The operator rejects the transport permit as unreadable. */
export async function rejectPermit(page: Page, businessName: string, reason: string) {
  await (await findInQueue(page, businessName)).click();
  await button(page, 'Reject').click();
  const sheet = page.getByRole('dialog');
  await field(page, 'Reason').fill(reason);
  await sheet.getByRole('button', { name: PERMIT }).click();
  await sheet.getByRole('checkbox', { name: 'Cannot be read' }).click();
  await button(page, 'Send rejection').click();
  await expect(page.getByText(`Rejected: ${businessName}`)).toBeVisible();
}

/** From the rejected partner's status screen or feed back to Pending, with a new permit photo. */
export async function fixPermitAndResubmit(page: Page) {
  await button(page, 'Fix and resubmit').click();
  await expect(page.getByTestId('slot-transport_permit')).toContainText('Cannot be read');
  await uploadDocument(page, PERMIT, 'Replace');
  await next(page);
  await send(page);
}

export async function tickRequiredChecks(page: Page) {
  for (const name of REQUIRED_TICKS) await page.getByRole('checkbox', { name }).click();
}

export async function approve(page: Page, businessName: string) {
  await (await findInQueue(page, businessName)).click();
  await tickRequiredChecks(page);
  await button(page, 'Approve').click();
  await expect(page.getByText(`Approved: ${businessName}`)).toBeVisible();
}

import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { samplePdf } from '../apps/server/test/support/sample-pdf';
import { button } from './flows/quote';
import {
  CERTIFICATE,
  DESKTOP,
  field,
  fillInBusiness,
  fillInService,
  findInQueue,
  next,
  PERMIT,
  reviewOf,
  send,
  STATUS,
  tickRequiredChecks,
  uploadDocument,
  verificationStatus,
} from './flows/verification';
import { expect, expectAccessible, loseNextReply, noWorker, sampleImage, test } from './support';

async function pickPdf(page: Page, control: string, pages: number) {
  const [picker] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, control).click(),
  ]);
  const buffer = await samplePdf({ pages });
  await picker.setFiles({ name: '사업자등록증.pdf', mimeType: 'application/pdf', buffer });
}

/** Whether the sample's red seal is on screen. */
async function showsSeal(area: Locator) {
  const pixels = await sharp(await area.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  return pixels.some((red, at) => at % 3 === 0 && red > 180 && pixels[at + 1]! < 25);
}

test("a PDF goes from the form to the operator's screen", async ({ make, openAs }) => {
  const phone = await openAs(await make.newPartner(), '/partner/apply');
  await fillInBusiness(phone, '피디에프 이사');
  await next(phone);
  await fillInService(phone);
  await next(phone);
  await pickPdf(phone, `Upload: ${CERTIFICATE}`, 6);
  await expect(phone.getByTestId('slot-business_registration')).toContainText('5 pages');
  await pickPdf(phone, `Replace: ${CERTIFICATE}`, 2);
  await expect(button(phone, CERTIFICATE)).toBeVisible();
  await uploadDocument(phone, PERMIT);
  await next(phone);
  await send(phone);

  const desk = await openAs(await make.operator(), '/operator', { ...DESKTOP, ...noWorker });
  const row = await findInQueue(desk, '피디에프 이사');
  await desk.route('**/uploads/*', (route) => route.abort());
  await row.click();
  const sheet = desk.getByTestId('document-business_registration');
  await expect(sheet.getByRole('button', { name: 'Retry' })).toBeVisible();
  await desk.unroute('**/uploads/*');
  await sheet.getByRole('button', { name: 'Retry' }).click();
  await sheet.getByRole('button', { name: 'Rotate' }).click();
  await expect.poll(() => showsSeal(sheet)).toBe(true);
});

test('a borrowed permit is caught, and an impostor is revoked so that the owner is approved', async ({
  make,
  openAs,
}) => {
  const permit = await sampleImage({ color: '#c9b458' });
  async function applyWithPermit(name: string, changes: Parameters<typeof make.application>[1]) {
    const partner = await make.newPartner(name);
    const body = await make.application(partner, changes);
    body.documents[1]!.url = await make.upload(partner, permit);
    return { ...partner, profile: await partner.call('submitVerification', { body }) };
  }
  const impostor = await make.approve(
    await applyWithPermit('최사칭', { permitNo: '2018 송파 0044' }),
  );
  const { bizRegNo, businessName } = impostor.profile;
  const owner = await applyWithPermit('박도윤', {
    bizRegNo,
    businessName: '진짜 이사',
    permitNo: '제2018-송파-0044호',
  });
  const phone = await openAs(impostor, STATUS);

  const device = { ...DESKTOP, ...noWorker, permissions: ['clipboard-read', 'clipboard-write'] };
  const desk = await openAs(await make.operator(), reviewOf(owner.profile), device);
  const other = desk.getByRole('button', { name: businessName });
  await expect(other).toContainText('Same: Business registration number, Permit number');
  await expect(other).toContainText(`Identical file: ${PERMIT}`);
  await expect(desk.getByText(/Account: 박도윤\s+Verified mobile 010-/)).toBeVisible();
  await expectAccessible(desk);

  await desk.evaluate(() => (window.open = (url) => ((document.title = String(url)), null)));
  await button(desk, 'Copy number and open Hometax').click();
  await expect(desk).toHaveTitle(/^https:\/\/hometax\.go\.kr\//);
  expect(await desk.evaluate(() => navigator.clipboard.readText())).toBe(bizRegNo);

  await other.click();
  await expect(desk.getByText('Account name differs')).toBeVisible();
  await button(desk, 'Revoke').click();
  await field(desk, 'Reason').fill('다른 사업자의 서류');
  await desk.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(verificationStatus(phone)).toHaveText(/Revoked.*다른 사업자의 서류/);

  await desk.goBack();
  await expect(other).toContainText('Revoked');
  await tickRequiredChecks(desk);
  await loseNextReply(desk, '**/approve');
  await button(desk, 'Approve').click();
  await expect(desk.getByText('Approved: 진짜 이사')).toBeVisible();
  expect((await owner.call('getVerification')).verification).toBe('approved');
});

test("a partner's record shows the approved documents, and its history opens each submission", async ({
  make,
  openAs,
}) => {
  const partner = await make.approvedPartner();
  const body = await make.application(partner, { bizRegNo: partner.profile.bizRegNo });
  const url = await make.upload(partner);
  body.documents.push({ kind: 'vehicle_registration', url });
  const change = await make.reject({
    ...partner,
    profile: await partner.call('submitVerification', { body }),
  });

  const page = await openAs(await make.operator(), `/operator/partners/${partner.id}`, noWorker);
  await expect(page.getByText('Approved documents')).toBeVisible();
  await expect(button(page, 'Vehicle registration')).toBeHidden();

  await loseNextReply(page, '**/recheck');
  await button(page, 'Confirm still active').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Confirm still active' }).click();
  await expect(page.getByRole('listitem').last()).toContainText('Business rechecked');
  await page.getByRole('button', { name: 'Application rejected' }).click();
  await expect(page).toHaveURL(reviewOf(change.profile));
  await expect(page.getByTestId('document-vehicle_registration')).toBeVisible();
});

test('the console counts its queues live, and its log names a deleted partner in Korean', async ({
  make,
  openAs,
}) => {
  const leaver = await make.approvedPartner();
  const operator = await make.operator();
  const page = await openAs(operator, '/operator', { ...DESKTOP, locale: 'ko-KR' });
  const { verifications } = await operator.call('getQueueCounts');
  const queue = page.getByRole('tab').first();
  await expect(queue).toContainText(String(verifications));
  await make.applicant();
  await expect(queue).toContainText(String(verifications + 1));

  await leaver.call('deleteAccount');
  await page.getByRole('tab', { name: '처리 기록' }).click();
  await expect(page.getByText('탈퇴한 사용자').first()).toBeVisible();
  await expect(page.getByRole('button', { name: '탈퇴한 사용자' })).toHaveCount(0);
});

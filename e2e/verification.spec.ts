import { randomUUID } from 'node:crypto';
import { button } from './flows/quote';
import {
  CERTIFICATE,
  chooseRegion,
  field,
  fillInBusiness,
  fillInService,
  fixPermitAndResubmit,
  INSURANCE,
  next,
  PERMIT,
  rejectPermit,
  send,
  STATUS,
  verificationStatus,
  uploadDocument,
} from './flows/verification';
import { expect, expectAccessible, noWorker, pickPhoto, test } from './support';

test('a partner applies, is told of each mistake, and keeps the draft over a reload', async ({
  make,
  openAs,
}) => {
  const partner = await make.newPartner();
  const page = await openAs(partner, STATUS);
  await expect(page.getByText('What to have ready')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Apply for verification').click();

  await field(page, 'Business registration number').fill('124-81-00999');
  await expect(page.getByText('The check digit does not match')).toBeVisible();
  await field(page, 'Opening date').fill('2999.1.1');
  await next(page);
  await expect(page.getByText('The opening date cannot be in the future.')).toBeVisible();
  await expect(field(page, 'Business name')).toBeFocused();
  await expectAccessible(page);
  await fillInBusiness(page, '새봄 <이사> 🚚');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await next(page);

  await next(page);
  await expect(page.getByRole('group', { name: 'Service regions' })).toContainText('at least one');
  await fillInService(page);
  await button(page, 'Choose regions').click();
  await button(page, 'Gyeonggi-do').click();
  await page.getByRole('checkbox', { name: 'Bundang-gu' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expectAccessible(page);
  await next(page);

  await uploadDocument(page, CERTIFICATE);
  await uploadDocument(page, INSURANCE);
  await next(page);
  await expect(page.getByTestId('slot-transport_permit')).toContainText('Add the transport permit');
  await expect(page.getByTestId('slot-cargo_insurance')).toContainText('This is required.');
  await expectAccessible(page);
  await field(page, 'Insurance expiry date').fill('20991231');

  await page.reload();
  await expect(field(page, 'Insurance expiry date')).toHaveValue('20991231');
  await uploadDocument(page, PERMIT);
  await next(page);
  await expect(page.getByText('Mar 5, 2019')).toBeVisible();
  await expectAccessible(page);
  await send(page);

  expect((await partner.call('getVerification')).submission).toMatchObject({
    businessName: '새봄 <이사> 🚚',
    openedOn: '2019-03-05',
    businessPhone: '+8221234567',
    permitType: 'carrier',
    regions: ['11', '41135'],
    documents: [
      { kind: 'business_registration' },
      { kind: 'transport_permit' },
      { kind: 'cargo_insurance', expiresOn: '2099-12-31' },
    ],
  });
});

test('a rejection arrives live, and only the faulty document is sent again', async ({
  make,
  openAs,
}) => {
  const partner = await make.applicant();
  const before = partner.profile.submission;
  const page = await openAs(partner, STATUS);
  await expect(verificationStatus(page)).toContainText('Pending');

  const desk = await openAs(await make.operator(), '/operator');
  await rejectPermit(desk, before.businessName, '사진이 흐려요.');
  await expect(verificationStatus(page)).toContainText('Rejected');
  await expect(verificationStatus(page)).toContainText('사진이 흐려요.');
  await expect(verificationStatus(page).getByRole('alert')).toHaveText(
    /Transport permit.*Cannot be read/,
  );
  await expectAccessible(page);

  await fixPermitAndResubmit(page);
  const profile = await partner.call('getVerification');
  expect(profile.bizRegNo).toBe(before.bizRegNo);
  expect(profile.submission.documents[0]).toEqual(before.documents[0]);
  expect(profile.submission.documents[1]).not.toEqual(before.documents[1]);

  await make.approve({ ...partner, profile });
  await expect(verificationStatus(page)).toContainText('You are verified');
  await expect(page.getByRole('listitem')).toHaveText([/sent/, /rejected/, /sent/, /approved/]);
});

test('a faulty field reopens its step, and stays marked until it is edited', async ({
  make,
  openAs,
}) => {
  const partner = await make.applicant();
  const issues = [{ target: 'representativeName', code: 'name_mismatch' } as const];
  const body = { reason: '대표자가 달라요.', issues };
  await (
    await make.operator()
  ).call('rejectSubmission', { id: partner.profile.submissionId, body });

  const page = await openAs(partner, '/partner/apply');
  const name = field(page, 'Representative’s name');
  await expect(name).toBeFocused();
  await expect(name).toHaveAccessibleDescription('Needs a fix: Name does not match');
  await expect(field(page, 'Business name')).toHaveValue(partner.profile.businessName);
  await name.fill('박도현');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a refused upload keeps the draft and can be retried', async ({ make, openAs }) => {
  const partner = await make.reject(await make.applicant());
  const page = await openAs(partner, '/partner/apply', noWorker);
  const slot = page.getByTestId('slot-transport_permit');
  await page.route(
    '**/uploads',
    (route) => route.fulfill({ status: 503, json: { code: 'unavailable', message: '' } }),
    { times: 1 },
  );

  await pickPhoto(button(page, `Replace: ${PERMIT}`));
  await expect(slot).toContainText('briefly unavailable');
  await button(page, `Retry ${PERMIT}`).click();
  await expect(slot.getByRole('alert')).toHaveCount(0);
  await next(page);
  await expect(page.getByText(partner.profile.businessName)).toBeVisible();
  await expect(page.getByText('Changed', { exact: true })).toHaveCount(1);
  await send(page);
});

test('a document that the server no longer holds is named', async ({ make, openAs }) => {
  const page = await openAs(await make.reject(await make.applicant()), '/partner/apply', noWorker);
  await page.route('**/uploads', (route) =>
    route.fulfill({ json: { url: `/uploads/${randomUUID()}` } }),
  );
  await uploadDocument(page, PERMIT, 'Replace');
  await next(page);
  await button(page, 'Send for review').click();

  await expect(page.getByRole('alert').first()).toHaveText(/Transport permit.*no longer stored/);
  await expect(button(page, `Upload: ${PERMIT}`)).toBeVisible();
  await expect(button(page, `Replace: ${CERTIFICATE}`)).toBeVisible();
});

test('an approved partner changes regions at once, and their name only through review', async ({
  make,
  openAs,
}) => {
  const partner = await make.approvedPartner();
  const page = await openAs(partner, STATUS);

  await button(page, 'Edit: Service').click();
  await chooseRegion(page, '해운대', 'Haeundae-gu, Busan');
  await button(page, 'Save').click();
  await expect(page.getByText('Seoul · Haeundae-gu, Busan')).toBeVisible();
  await expect(verificationStatus(page)).toContainText('You are verified');

  await button(page, 'Edit: Business').click();
  await field(page, 'Business name').fill('새이름 익스프레스');
  await next(page);
  await expect(page.getByText('Add your documents')).toBeVisible();
  await next(page);
  await send(page, 'Your changes are under review');

  const profile = await partner.call('getVerification');
  expect(profile).toMatchObject({
    businessName: partner.profile.businessName,
    regions: ['11', '26350'],
    submission: { businessName: '새이름 익스프레스' },
  });
  await make.reject({ ...partner, profile });
  await expect(verificationStatus(page)).toHaveText(/Approved.*Your changes need a fix/);

  await button(page, 'Drop this change').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Drop this change' }).click();
  await expect(verificationStatus(page)).toContainText('You are verified');
  await expect(page.getByText('새이름 익스프레스')).toBeHidden();
});

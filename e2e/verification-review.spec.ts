import { button } from './flows/quote';
import {
  CERTIFICATE,
  DESKTOP,
  reviewOf,
  field,
  findInQueue,
  PERMIT,
  REQUIRED_TICKS,
  verificationStatus,
  tickRequiredChecks,
} from './flows/verification';
import {
  beforeNextWrite,
  expect,
  expectAccessible,
  expectUnavailable,
  noWorker,
  test,
} from './support';

test('approving with insurance takes 6 taps from the queue, and opens the next', async ({
  make,
  openAs,
}) => {
  const partner = await make.newPartner();
  const body = await make.application(partner);
  const url = await make.upload(partner);
  body.documents.push({ kind: 'cargo_insurance', url, expiresOn: '2099-12-31' });
  await partner.call('submitVerification', { body });
  const following = await make.applicant();

  const page = await openAs(await make.operator(), '/operator');
  const row = await findInQueue(page, body.businessName);
  await expectAccessible(page);
  const ticks = [...REQUIRED_TICKS, 'Cargo insurance is valid'];
  const sixTaps = [
    row,
    ...ticks.map((name) => page.getByRole('checkbox', { name })),
    button(page, 'Approve'),
  ];
  for (const target of sixTaps) await target.click();

  await expect(page.getByText(`Approved: ${body.businessName}`)).toBeVisible();
  expect(await partner.call('getVerification')).toMatchObject({
    verification: 'approved',
    insuredUntil: '2099-12-31',
  });
  await expect(page).toHaveURL(reviewOf(following.profile));
  await expect(page.getByRole('heading', { name: following.profile.businessName })).toBeVisible();
  await expectUnavailable(button(page, 'Approve'));
  await expectAccessible(page);

  await button(page, 'Reject').click();
  await button(page, 'Send rejection').click();
  await expect(page.getByRole('dialog')).toContainText('This is required.');
  await expectAccessible(page);
});

test('the review marks changes, a duplicate and an expired policy beside the documents', async ({
  make,
  openAs,
}) => {
  const holder = await make.approvedPartner();
  const partner = await make.applicant({ representativeName: '김이전' });
  const body = await make.application(partner, { bizRegNo: holder.profile.bizRegNo });
  const url = await make.upload(partner);
  body.documents.push({ kind: 'cargo_insurance', url, expiresOn: '2020-01-31' });
  const profile = await partner.call('submitVerification', { body });

  const page = await openAs(await make.operator(), reviewOf(profile), DESKTOP);
  await expect(page.getByText('Was 김이전')).toBeVisible();
  await expect(page.getByTestId('document-transport_permit')).toContainText('Changed');
  await expect(page.getByRole('button', { name: holder.profile.businessName })).toBeVisible();
  await expect(page.getByText('Insurance expired Jan 31, 2020')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(REQUIRED_TICKS.length);
  await expect(page.getByRole('img', { name: CERTIFICATE })).toBeInViewport();
  await expect(page.getByRole('heading', { name: body.businessName })).toBeInViewport();
  await expect(page.getByRole('checkbox').last()).toBeInViewport({ ratio: 1 });

  await button(page, `Enlarge: ${PERMIT}`).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Zoom in' }).click();
  await button(page, 'Close').click();

  await tickRequiredChecks(page);
  await button(page, 'Approve').click();
  await expect(page.getByText('Another verified partner holds this')).toBeVisible();
});

test('an operator is told when the application is replaced, or another decides first', async ({
  make,
  openAs,
}) => {
  const partner = await make.applicant();
  const page = await openAs(await make.operator(), reviewOf(partner.profile), noWorker);
  await tickRequiredChecks(page);

  const body = await make.application(partner);
  const profile = await partner.call('submitVerification', { body });
  await expect(page.getByText('replaced this application with a newer one')).toBeVisible();
  await button(page, 'Open the newest application').click();
  await expect(page.getByRole('heading', { name: body.businessName })).toBeVisible();
  await expectUnavailable(button(page, 'Approve'));

  await tickRequiredChecks(page);
  await beforeNextWrite(page, '**/approve', () => make.reject({ ...partner, profile }));
  await button(page, 'Approve').click();
  await expect(page.getByText('Another operator has already decided')).toBeVisible();
  await expect(page.getByText('Already decided: Rejected')).toBeVisible();
});

test('suspending and reinstating need reasons, reach the partner live and are logged', async ({
  make,
  openAs,
}) => {
  const partner = await make.approvedPartner();
  const { businessName, bizRegNo } = partner.profile;
  const phone = await openAs(partner, '/partner/verification');
  const page = await openAs(await make.operator(), '/operator/partners');

  await page.getByRole('searchbox', { name: 'Search partners' }).fill(bizRegNo);
  await page.getByRole('radio', { name: 'Suspended' }).click();
  await expect(page.getByText('No partner matches')).toBeVisible();
  await page.getByRole('radio', { name: 'Approved' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: businessName }).click();
  await expect(button(page, 'Suspend')).toBeVisible();
  await expectAccessible(page);

  const rule = async (name: string, reason: string) => {
    const dialog = page.getByRole('dialog');
    await button(page, name).click();
    await dialog.getByRole('button', { name }).click();
    await expect(dialog).toContainText('This is required.');
    await field(page, 'Reason').fill(reason);
    await dialog.getByRole('button', { name }).click();
  };

  await rule('Suspend', '허가증 대여 신고');
  await expect(verificationStatus(phone)).toHaveText(/Suspended.*허가증 대여 신고/);
  await expect(phone.getByRole('button', { name: 'Edit' })).toHaveCount(0);

  await rule('Reinstate', '소명 확인');
  await expect(verificationStatus(phone)).toContainText('You are verified');

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Decision log' }).click();
  await expect(page.getByRole('button', { name: businessName })).toHaveText([
    /reinstated.*소명 확인/,
    /suspended.*허가증 대여 신고/,
    /approved.*Business is active/s,
  ]);
  await expectAccessible(page);
});

test("a small phone's tabs are whole, and More leads to the rest of the console", async ({
  make,
  openAs,
}) => {
  const viewport = { width: 320, height: 568 };
  const page = await openAs(await make.operator(), '/operator/more', { viewport });
  const labels = page.getByRole('tab').getByText(/^[A-Z]/);
  await expect(labels).toHaveText(['Queue', 'Partners', 'Inquiries', 'More']);
  expect(
    await labels.evaluateAll((all) => all.some((one) => one.scrollWidth > one.clientWidth)),
  ).toBe(false);
  await expectAccessible(page);

  for (const name of ['Rechecks', 'Reports', 'Deletions', 'Settings']) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    if (name !== 'Settings') await button(page, 'Back').click();
  }
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(button(page, 'Delete my account')).toHaveCount(0);
});

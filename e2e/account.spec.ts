import { button } from './flows/quote';
import { expect, expectAccessible, test } from './support';

// A Saturday, when customer service is closed.
test.use({ serverEnv: { DEMO_NOW: '2027-03-06T11:00:00+09:00' } });

test('12. Account deletion', async ({ make, openAs }) => {
  const [customer, partner] = await Promise.all([make.customer(), make.approvedPartner()]);
  const request = await make.openRequest(customer);
  await make.quote(partner, request);
  const page = await openAs(customer, '/customer/settings');

  await button(page, 'Delete my account').click();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete my account' }).click();

  await expect(page).toHaveURL('/sign-in');
  expect((await partner.call('getRequest', { id: request.id })).status).toBe('cancelled');
  const operator = await openAs(await make.operator(), '/operator/deletions');
  const record = operator.getByTestId(`deletion-${customer.id}`);
  await expect(record).toContainText('Apr 3, 2027');
  await expectAccessible(operator);

  await record.getByRole('button', { name: 'Erase now' }).click();
  await operator.getByRole('dialog').getByRole('button', { name: 'Erase now' }).click();
  await expect(record).toHaveCount(0);
});

test('settings change the name, toggles and language, and keep them', async ({ make, openAs }) => {
  const customer = await make.customer('김하늘');
  const page = await openAs(customer, '/customer/settings');
  await page.getByRole('button', { name: '김하늘' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('<b>하늘</b> 🚚');
  await expectAccessible(page);
  await button(page, 'Save').click();

  const toggle = page.getByRole('switch', { name: 'New and changed quotes' });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(button(page, '로그아웃')).toBeVisible();
  await page.reload();

  await expect(button(page, '로그아웃')).toBeVisible();
  await expect(page.getByText('<b>하늘</b> 🚚')).toBeVisible();
  expect((await customer.call('getMe')).notifications.quotes).toBe(false);
});

test('an inquiry out of hours is accepted, and its reply can be read', async ({ make, openAs }) => {
  const page = await openAs(await make.customer(), '/settings/inquiries');
  await expect(page.getByText("We'll reply next business day.")).toBeVisible();
  await page.getByRole('textbox', { name: 'How can we help?' }).fill('날짜를 바꿀 수 있나요?');
  await button(page, 'Send inquiry').click();
  await expect(page.getByText('Waiting for a reply')).toBeVisible();

  const operator = await openAs(await make.operator(), '/operator/inquiries');
  await button(operator, 'Write a reply').click();
  await operator.getByRole('textbox', { name: 'Reply' }).fill('취소한 뒤 다시 올려 주세요.');
  await expectAccessible(operator);
  await button(operator, 'Send reply').click();
  await expect(operator.getByText('Every inquiry is answered')).toBeVisible();

  await button(page, 'Refresh').click();
  await expect(page.getByText('취소한 뒤 다시 올려 주세요.')).toBeVisible();
  await expectAccessible(page);
});

test('an operator hides one reported review and dismisses another report', async ({
  make,
  openAs,
}) => {
  const partner = await make.approvedPartner();
  for (const stars of [1, 5]) {
    const { customer, request } = await make.completedJob({ partner });
    const { id } = await customer.call('createReview', {
      body: { requestId: request.id, stars, text: `별 ${stars}개를 드리는 후기입니다.` },
    });
    await partner.call('reportReview', { id, body: { reason: '사실과 달라요.' } });
  }
  const operator = await openAs(await make.operator(), '/operator/reports');
  await expect(operator.getByTestId('report')).toHaveCount(2);
  await expectAccessible(operator);

  await button(operator, 'Hide review').first().click();
  await operator.getByRole('dialog').getByRole('button', { name: 'Hide review' }).click();
  await expect(operator.getByTestId('report')).toHaveCount(1);
  await button(operator, 'Dismiss report').click();

  await expect(operator.getByText('No reported reviews')).toBeVisible();
  expect(await partner.call('getPartner', { id: partner.id })).toMatchObject({
    ratingAvg: 5,
    ratingCount: 1,
  });
});

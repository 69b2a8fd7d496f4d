import { formatPhone } from '@moving-quotes/core';
import { button } from './flows/quote';
import {
  doubleTap,
  expect,
  expectAccessible,
  failNextWrite,
  loseNextReply,
  noWorker,
  test,
} from './support';

// A Saturday, when customer service is closed.
test.use({ serverEnv: { DEMO_NOW: '2027-03-06T11:00:00+09:00' } });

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
  await operator.mouse.click(2, 2);
  await expect(operator.getByRole('dialog')).toBeVisible();
  await operator.keyboard.press('Escape');
  await button(operator, 'Write a reply').click();
  await button(operator, 'Send reply').click();
  await expect(operator.getByText('Every inquiry is answered')).toBeVisible();
  await operator.getByRole('radio', { name: 'Answered' }).click();
  await expect(operator.getByTestId('inquiry')).toContainText('김하늘');

  await button(page, 'Refresh').click();
  await expect(page.getByText('취소한 뒤 다시 올려 주세요.')).toBeVisible();
  await expectAccessible(page);
});

test('an operator hides one reported review, dismisses another report, and restores the review', async ({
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

  await operator.getByRole('radio', { name: 'Closed' }).click();
  await expect(operator.getByTestId('report')).toContainText(['Still shown', 'Hidden']);
  await operator.getByRole('radio', { name: 'Hidden' }).click();
  await button(operator, 'Restore review').click();
  await operator.getByRole('dialog').getByRole('button', { name: 'Restore review' }).click();
  await expect(operator.getByText('No hidden reviews')).toBeVisible();
  expect((await partner.call('getPartner', { id: partner.id })).ratingCount).toBe(2);
});

test('an inquiry outlasts going back, a failed call and a lost reply', async ({ make, openAs }) => {
  const customer = await make.customer();
  const page = await openAs(customer, '/customer/settings', noWorker);
  const message = page.getByRole('textbox', { name: 'How can we help?' });
  await page.getByRole('button', { name: 'Customer service' }).click();
  await message.fill('틀린 문의');
  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Customer service' }).click();
  await expect(message).toHaveValue('틀린 문의');

  await failNextWrite(page, '**/inquiries');
  await button(page, 'Send inquiry').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await message.fill('고친 문의');
  await button(page, 'Retry').click();
  await expect(message).toHaveValue('');

  await loseNextReply(page, '**/inquiries');
  await message.fill('둘째 문의');
  await button(page, 'Send inquiry').click();
  await expect(message).toHaveValue('');
  await expect(button(page, 'Retry')).toHaveCount(0);
  expect((await customer.call('listInquiries')).items).toMatchObject([
    { body: '둘째 문의' },
    { body: '고친 문의' },
  ]);
});

test('a no-show is reported, and the operator cancels the move', async ({ make, openAs }) => {
  const { customer, partner, request } = await make.completedJob();
  const page = await openAs(customer, `/settings/inquiries?requestId=${request.id}`);
  await page.getByRole('textbox', { name: 'What went wrong' }).fill('업체가 오지 않았어요.');
  await button(page, 'Send inquiry').click();
  await expect(page.getByText('About a move')).toBeVisible();

  const operator = await openAs(await make.operator(), '/operator/inquiries');
  const inquiry = operator.getByTestId('inquiry').filter({ hasText: '업체가 오지 않았어요.' });
  for (const fact of [
    '250,000',
    formatPhone(customer.user.phone),
    formatPhone(partner.user.phone),
  ]) {
    await expect(inquiry).toContainText(fact);
  }
  await expectAccessible(operator);
  await inquiry.getByRole('button', { name: 'Cancel the move' }).click();
  await operator.getByRole('textbox', { name: 'Reason' }).fill('양쪽에 전화로 확인했어요.');
  await operator.getByRole('dialog').getByRole('button', { name: 'Cancel the move' }).click();

  await expect(inquiry).toContainText('Cancelled');
  expect((await customer.call('getPartner', { id: partner.id })).jobsCompleted).toBe(0);
});

test('a double tap dismisses one report, and a deleted mover is no dead link', async ({
  make,
  openAs,
}) => {
  const [partner, reporter] = [await make.approvedPartner(), await make.customer('이바다')];
  for (const text of ['첫 번째로 남기는 후기입니다.', '두 번째로 남기는 후기입니다.']) {
    const { customer, request } = await make.completedJob({ partner });
    const { id } = await customer.call('createReview', {
      body: { requestId: request.id, stars: 3, text },
    });
    await reporter.call('reportReview', { id, body: { reason: '광고 같아요.' } });
  }
  const operator = await make.operator();
  const page = await openAs(operator, '/operator/reports');
  await expect(page.getByTestId('report')).toContainText(['이바다', '이바다']);
  await doubleTap(button(page, 'Dismiss report').first());
  await expect(page.getByTestId('report')).toContainText(['두 번째']);
  expect((await operator.call('listReviewReports')).items).toHaveLength(1);

  await partner.call('deleteAccount');
  const korean = await openAs(operator, '/operator/reports', { locale: 'ko-KR' });
  await expect(korean.getByTestId('report')).toContainText('탈퇴한 사용자');
  await expect(korean.getByRole('button', { name: '탈퇴한 사용자' })).toHaveCount(0);
});

import { openProfile, quoteCard, requestStatus } from './flows/comparison';
import { button, markCompleted } from './flows/quote';
import { expect, expectAccessible, test } from './support';

const TEXT = '시간 맞춰 오셔서 조심히 옮겨 주셨어요.';

test('10. Review after the move', async ({ make, openAs }) => {
  const { customer, partner, request } = await make.matchedJob();
  const { businessName } = partner.profile;
  const page = await openAs(customer, `/customer/requests/${request.id}`);
  await expect(quoteCard(page, businessName)).toContainText('New');
  await expect(button(page, 'Write review')).toHaveCount(0);

  await markCompleted(await openAs(partner), request.id);
  await button(page, 'Write review').click();
  await expect(page.getByText(new RegExp(`${businessName}\\s+Gangnam`))).toBeVisible();
  const text = page.getByRole('textbox', { name: 'Your review' });
  await text.fill('좋아요');
  await button(page, 'Post review').click();
  await expect(page.getByText('Choose 1 to 5 stars.')).toBeVisible();
  await expect(page.getByText('Write 10 to 500 characters.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await text.fill(TEXT);
  await button(page, 'Back').click();
  await button(page, 'Write review').click();
  await expect(text).toHaveValue(TEXT);
  await button(page, 'Post review').click();

  await expect(requestStatus(page)).toContainText('Thank you for your review.');
  await expect(page.getByTestId('own-review')).toContainText(TEXT);
  await expect(quoteCard(page, businessName)).toContainText('4.0(1 review)');
  await expect(button(page, 'Write review')).toHaveCount(0);
  await button(page, 'Dismiss').click();
  await openProfile(page, businessName);
  await expect(page.getByRole('progressbar', { name: '4 stars: 1 review' })).toBeVisible();
  await expect(page.getByTestId('review')).toContainText(TEXT);
  await expectAccessible(page);
});

test('a partner reads a review about them and reports it, once', async ({ make, openAs }) => {
  const { customer, partner, request } = await make.completedJob();
  await customer.call('createReview', { body: { requestId: request.id, stars: 1, text: TEXT } });
  await customer.call('deleteAccount');
  const page = await openAs(partner, '/partner/reviews');
  const report = button(page, 'Report the review by Former user');
  const reason = page.getByRole('textbox', { name: 'Reason' });
  await expect(page.getByTestId('review')).toContainText('Former user');
  await expectAccessible(page);

  await report.click();
  await button(page, 'Report').click();
  await expect(reason).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await reason.fill('사실과 달라요.');
  await button(page, 'Report').click();
  await expect(page.getByText('The review was reported.')).toBeVisible();

  await report.click();
  await reason.fill('한 번 더 신고해요.');
  await button(page, 'Report').click();
  await expect(page.getByText('You have already reported this review.')).toBeVisible();

  // The server is shared, and another test expects the queue to hold only its own reports.
  const operator = await make.operator();
  const { items } = await operator.call('listReviewReports');
  const ours = items.filter(({ review }) => review.partnerId === partner.id);
  expect(ours).toMatchObject([{ reason: '사실과 달라요.' }]);
  await operator.call('dismissReport', { id: ours[0]!.id });
});

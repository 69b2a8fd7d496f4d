import type { Locator } from '@playwright/test';
import { button } from './flows/quote';
import { expect, expectAccessible, failNextWrite, loseNextReply, noWorker, test } from './support';

async function edges(locator: Locator) {
  const { y, height } = (await locator.boundingBox())!;
  return { top: y, bottom: y + height };
}

test('Retry sends what the review holds now, and its toast covers nothing and stays behind', async ({
  make,
  openAs,
}) => {
  const { customer, partner, request } = await make.completedJob();
  const page = await openAs(customer, `/customer/requests/${request.id}/review`, noWorker);
  const text = page.getByRole('textbox', { name: 'Your review' });
  const toast = page.getByTestId('toast');
  await page.getByRole('radio', { name: '1 star' }).click();
  await text.fill('처음에 쓰다가 만 후기예요.');

  await failNextWrite(page, '**/reviews');
  await button(page, 'Post review').click();
  await expect(toast).toContainText('Could not reach the server');
  await expectAccessible(page);
  await page.context().setOffline(true);
  const banner = await edges(page.getByText('Offline', { exact: true }));
  expect((await edges(toast)).top).toBeGreaterThan(banner.bottom);
  await page.context().setOffline(false);
  await button(page, 'Back').click();
  await expect(button(page, 'Write review')).toBeVisible();
  expect(await toast.count()).toBe(0);

  await button(page, 'Write review').click();
  await failNextWrite(page, '**/reviews');
  await button(page, 'Post review').click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await text.fill('다시 생각하니 정말 좋았어요.');
  await button(page, 'Retry').click();

  await expect(toast).toContainText('Your review was posted');
  const { items } = await customer.call('listPartnerReviews', { id: partner.id });
  expect(items).toMatchObject([{ stars: 5, text: '다시 생각하니 정말 좋았어요.' }]);
});

test('a review whose reply was lost is shown as posted', async ({ make, openAs }) => {
  const { customer, request } = await make.completedJob();
  const page = await openAs(customer, `/customer/requests/${request.id}/review`, noWorker);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('시간 맞춰 잘 옮겨 주셨어요.');

  await loseNextReply(page, '**/reviews');
  await button(page, 'Post review').click();

  await expect(page.getByTestId('toast')).toContainText('Your review was posted');
  await expect(page).toHaveURL(new RegExp(`${request.id}$`));
});

test('a dialog keeps typed text through a tap outside, and shows its failure inside', async ({
  make,
  openAs,
}) => {
  const { customer, partner, request } = await make.completedJob();
  const body = { requestId: request.id, stars: 1, text: '약속한 시간보다 늦게 왔어요.' };
  await customer.call('createReview', { body });
  const page = await openAs(partner, '/partner/reviews', noWorker);
  await page.getByRole('button', { name: /^Report the review/ }).click();
  const dialog = page.getByRole('dialog');
  const reason = dialog.getByRole('textbox', { name: 'Reason' });
  await reason.fill('사실과 달라요.');
  await expect(button(page, 'Report')).toBeEnabled();

  await page.mouse.click(5, 5);
  await expect(reason).toHaveValue('사실과 달라요.');

  await failNextWrite(page, '**/report*');
  await button(page, 'Report').click();
  await expect(dialog.getByRole('alert')).toContainText('Could not reach the server');
  await expect(dialog.getByRole('button', { name: 'Retry' })).toBeEnabled();
  await expectAccessible(page);

  await button(page, 'Cancel').click();
  await expect(button(page, 'Retry')).toHaveCount(0);
});

test('a draft that no longer fits keeps what does, and says so', async ({ make, openAs }) => {
  const { customer, request } = await make.completedJob();
  const page = await openAs(customer, '/health');
  const draft = { version: 1, value: { stars: 'five', text: '쓰다가 만 후기예요.' } };
  const drafts = { ownerId: customer.id, byName: { [`review:${request.id}`]: draft } };
  const stored = JSON.stringify({ value: JSON.stringify(drafts) });
  await page.evaluate((value) => localStorage.setItem('persist:drafts', value), stored);

  await page.goto(`/customer/requests/${request.id}/review`);

  await expect(page.getByTestId('toast')).toContainText('Part of your saved draft');
  await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue(draft.value.text);
});

test('an earlier inquiry in the same words does not pass for one that failed', async ({
  make,
  openAs,
}) => {
  const customer = await make.customer();
  const body = '날짜를 바꿀 수 있나요?';
  await customer.call('createInquiry', { body: { body } });
  const page = await openAs(customer, '/settings/inquiries', noWorker);
  const message = page.getByRole('textbox', { name: 'How can we help?' });
  await expect(page.getByText('Waiting for a reply')).toBeVisible();
  await message.fill(body);

  await failNextWrite(page, '**/inquiries');
  await button(page, 'Send inquiry').click();

  await expect(button(page, 'Retry')).toBeEnabled();
  await expect(message).toHaveValue(body);
});

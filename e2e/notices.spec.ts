import { noticeTable } from '@moving-quotes/core';
import type { Page } from '@playwright/test';
import { button } from './flows/quote';
import { expect, expectAccessible, test } from './support';

/** Opens Home, and waits until its socket is listening. */
async function listen(page: Page) {
  const connected = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', (frame) => /^40/.test(`${frame.payload}`)),
    );
  await page.goto('/');
  await connected;
  return page;
}

test('a notice leads to its screen without stacking it twice, and waits in the inbox', async ({
  make,
  openAs,
}) => {
  const [customer, first, second] = await Promise.all([
    make.customer(),
    make.approvedPartner(),
    make.approvedPartner(),
  ]);
  const request = await make.openRequest(customer);
  const detail = new RegExp(`/customer/requests/${request.id}$`);
  const page = await listen(await openAs(customer, '/health'));
  const toast = page.getByTestId('toast');

  await make.quote(first, request);
  await expect(toast).toContainText(noticeTable.newQuote.en);
  await page.getByTestId('request-card').click();
  await expect(toast).toHaveCount(0, { timeout: 3000 });
  await page.getByRole('button', { name: first.profile.businessName }).first().click();
  await expect(page).toHaveURL(/partners/);

  await make.quote(second, request);
  await toast.getByRole('button', { name: 'View' }).click();
  await expect(page).toHaveURL(detail);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/customer$/);

  await button(page, 'Inbox, with unread notices').click();
  const rows = page.getByRole('button', { name: noticeTable.newQuote.en });
  await expect(rows.filter({ hasText: /arrived\.New/ })).toHaveCount(2);
  await expectAccessible(page);
  await expect
    .poll(async () => (await customer.call('listNotices')).items.map(({ read }) => read))
    .toEqual([true, true]);
  await rows.first().click();
  await expect(page).toHaveURL(detail);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a partner hears of a new request, a reinstatement and a reply, but not of their own action', async ({
  make,
  openAs,
}) => {
  const { customer, partner, request } = await make.matchedJob();
  const operator = await make.operator();
  const page = await listen(await openAs(partner, '/health'));
  const toast = page.getByTestId('toast');

  await page.getByRole('tab', { name: 'My jobs' }).click();
  const job = page.getByTestId(`job-${request.id}`);
  await expect(job).toContainText('Mark completed');
  await partner.call('completeRequest', { id: request.id });
  await expect(job).not.toContainText('Mark completed');
  expect(await toast.count()).toBe(0);

  const { id } = await make.openRequest(customer);
  await expect(toast).toContainText(noticeTable.newRequest.en);
  await toast.getByRole('button', { name: 'View' }).click();
  await expect(page).toHaveURL(new RegExp(`/partner/requests/${id}$`));

  await make.suspend(partner);
  await operator.call('reinstatePartner', { id: partner.id, body: { reason: '확인을 마쳤어요.' } });
  await expect(toast).toContainText(noticeTable.reinstated.en);
  await toast.getByRole('button', { name: 'View' }).click();
  await expect(page).toHaveURL(/\/partner\/verification$/);
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);

  const inquiry = await partner.call('createInquiry', { body: { body: '정산은 언제 되나요?' } });
  await operator.call('answerInquiry', {
    id: inquiry.id,
    body: { reply: '고객과 직접 정산해요.' },
  });
  await expect(toast).toContainText(noticeTable.answered.en);
  await toast.getByRole('button', { name: 'View' }).click();
  await expect(page.getByText('고객과 직접 정산해요.')).toBeVisible();
});

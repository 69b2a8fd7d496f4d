import { DAY } from '@moving-quotes/core';
import { button } from './flows/quote';
import { expect, expectAccessible, loseNextReply, noWorker, test } from './support';

const shownDate = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeZone: 'Asia/Seoul' });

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
  const staff = await make.operator();
  const { items } = await staff.call('listDeletions', { query: { status: 'pending' } });
  const { requestedAt } = items.find(({ userId }) => userId === customer.id)!;
  const operator = await openAs(staff, '/operator/deletions');
  const record = operator.getByTestId(`deletion-${customer.id}`);
  await expect(record).toContainText(shownDate.format(Date.parse(requestedAt) + 28 * DAY));
  await expectAccessible(operator);

  await record.getByRole('button', { name: 'Erase now' }).click();
  await operator.getByRole('dialog').getByRole('button', { name: 'Erase now' }).click();
  await expect(record).toHaveCount(0);
});

test('a deletion whose reply is lost is shown as done', async ({ make, openAs }) => {
  const page = await openAs(await make.customer(), '/customer/settings', noWorker);
  await loseNextReply(page, '**/account/deletion');
  await button(page, 'Delete my account').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  await expect(page.getByText('Your session has ended')).toHaveCount(0);
});

test('switches flipped while a slow save runs all hold', async ({ make, openAs }) => {
  const customer = await make.customer();
  const page = await openAs(customer, '/customer/settings', noWorker);
  const quotes = page.getByRole('switch', { name: 'New and changed quotes' });
  const status = page.getByRole('switch', { name: 'Status changes' });

  async function flipOnSlowLink(switches: (typeof quotes)[], saved: object) {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await page.route('**/me', (route) => released.then(() => route.fallback()));
    for (const each of switches) await each.click();
    release();
    await expect
      .poll(async () => (await customer.call('getMe')).notifications)
      .toMatchObject(saved);
  }

  await flipOnSlowLink([quotes, status], { quotes: false, status: false });
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
  await flipOnSlowLink([quotes, status, quotes], { quotes: false, status: true });
  await expect(status).toBeChecked();
  await expect(quotes).not.toBeChecked();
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

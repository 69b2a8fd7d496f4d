import type { Page } from '@playwright/test';
import { quoteCard } from './flows/comparison';
import { expectStored } from './flows/drafts';
import { button, noExtras, priceField } from './flows/quote';
import { startSmallMove } from './flows/request';
import {
  beforeNextWrite,
  expect,
  expectAccessible,
  expectUnavailable,
  failNextWrite,
  loseNextReply,
  noWorker,
  test,
} from './support';

async function addItem(page: Page, name: string) {
  await button(page, 'Edit: Belongings').click();
  await button(page, `Add ${name}`).click();
  await button(page, 'Done').click();
}

test('a request is edited under three quotes: one is confirmed, one repriced, one left', async ({
  make,
  openAs,
}) => {
  const customer = await make.customer();
  const { id, quoteDeadline } = await make.openRequest(customer);
  const bid = async (businessName: string, priceKrw: number) => {
    const partner = await make.approvedPartner({ businessName });
    await make.quote(partner, { id }, { priceKrw });
    return partner;
  };
  const [confirming, repricing] = await Promise.all([
    bid('그대로이사', 250_000),
    bid('새가격이사', 260_000),
    bid('무소식이사', 200_000),
  ]);

  const page = await openAs(customer);
  await startSmallMove(page);
  await expectStored(page, 'flexible');
  await page.goto(`/customer/requests/${id}/edit`);
  await expectUnavailable(button(page, 'No changes yet'));
  await addItem(page, 'Sofa');
  await expect(page.getByText('Your 3 quotes become outdated')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Save changes').click();
  await expect(page).toHaveURL(`/customer/requests/${id}`);

  const first = await openAs(confirming, `/partner/requests/${id}`, noWorker);
  await expect(first.getByTestId('move-changes')).toContainText('Sofa: 1 added');
  await expect(first.getByTestId('move-changes')).toBeInViewport();
  await expectAccessible(first);
  await loseNextReply(first, '**/quotes/*');
  await button(first, 'Confirm ₩250,000').click();
  await expect(first.getByTestId('toast')).toContainText('can choose your quote again');
  await expect(first.getByTestId('own-quote')).toContainText('Submitted');

  const second = await openAs(repricing, `/partner/requests/${id}`);
  await button(second, 'Reprice').click();
  await priceField(second).fill('30만');
  await noExtras(second).check();
  await button(second, 'Save changes').click();

  const choose = (name: string) =>
    quoteCard(page, name).getByRole('button', { name: /^Choose/, disabled: false });
  await expect(quoteCard(page, '새가격이사')).toContainText('₩300,000');
  await expect(choose('새가격이사')).toBeVisible();
  await expect(choose('그대로이사')).toBeVisible();
  await expect(quoteCard(page, '무소식이사')).toContainText('Outdated');
  await expect(choose('무소식이사')).toHaveCount(0);
  expect(await customer.call('getRequest', { id })).toMatchObject({ quoteDeadline });

  await page.goto('/');
  await expect(page.getByText('Unfinished request')).toBeVisible();
});

test('an edit is sent only when it changes something, knowingly, and once', async ({
  make,
  openAs,
}) => {
  const customer = await make.customer();
  const { id, revision } = await make.openRequest(customer);
  const page = await openAs(customer, `/customer/requests/${id}/edit`, noWorker);

  await addItem(page, 'Sofa');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await failNextWrite(page, `**/requests/${id}`);
  await button(page, 'Save changes').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Edit: Belongings').click();
  await button(page, 'Remove one: Sofa').click();
  await button(page, 'Done').click();
  await expectUnavailable(button(page, 'No changes yet'));

  await addItem(page, 'Chair');
  await beforeNextWrite(page, `**/requests/${id}`, () =>
    customer.call('editRequest', { id, body: make.requestBody({ timeSlot: 'pm' }) }),
  );
  await button(page, 'Save changes').click();
  await expect(page.getByText('edited on another device')).toBeVisible();
  await button(page, 'Use the latest').click();
  await expect(page.getByText(/Afternoon/).filter({ visible: true })).toBeVisible();

  await addItem(page, 'Chair');
  await loseNextReply(page, `**/requests/${id}`);
  await button(page, 'Save changes').click();
  await expect(page.getByTestId('toast')).toContainText('Your request was updated');
  expect(await customer.call('getRequest', { id })).toMatchObject({
    revision: revision + 2,
    timeSlot: 'pm',
    items: [{}, {}, {}, { catalogId: 'chair' }],
  });
});

test('each request keeps its own unsaved edit', async ({ make, openAs }) => {
  const customer = await make.customer();
  const [first, second] = [await make.openRequest(customer), await make.openRequest(customer)];
  const page = await openAs(customer, `/customer/requests/${first.id}/edit`);
  await addItem(page, 'Sofa');
  await expectStored(page, 'sofa');
  await page.goto(`/customer/requests/${second.id}/edit`);
  await addItem(page, 'Chair');
  await expectStored(page, 'chair');

  await page.goto(`/customer/requests/${first.id}/edit`);
  await button(page, 'Save changes').click();

  await expect(page).toHaveURL(`/customer/requests/${first.id}`);
  const { items } = await customer.call('getRequest', { id: first.id });
  expect(items).toMatchObject([{}, {}, {}, { catalogId: 'sofa' }]);
});

import { button, fillInQuote, sendQuote } from './flows/quote';
import { addresses, expect, expectAccessible, test } from './support';

test('5. Unverified partner blocked', async ({ make, openAs }) => {
  await make.openRequest(await make.customer());
  const page = await openAs(await make.applicant(), '/partner');
  await expect(page.getByTestId('request-card').first()).toBeVisible();
  await expectAccessible(page);

  await page.getByTestId('request-card').first().click();

  await expect(page.getByRole('heading', { name: 'Belongings' })).toBeVisible();
  await expect(page.getByText('Verification pending').filter({ visible: true })).toBeVisible();
  await expect(button(page, 'Write a quote')).toHaveCount(0);
  await expectAccessible(page);
});

test('7. Invalid price', async ({ make, openAs }) => {
  const customer = await make.customer();
  const { id } = await make.openRequest(customer, { wants: ['ladder_truck'] });
  const page = await openAs(await make.approvedPartner(), `/partner/requests/${id}`);

  await fillInQuote(page, '250,050');

  await expect(page.getByText('Enter the price in whole hundreds.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Ladder truck' })).toBeChecked();
  expect((await customer.call('listReceivedQuotes', { id })).items).toEqual([]);
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Price (KRW)' }).fill('25만');
  await expect(page.getByText('₩250,000 (25만 원)')).toBeVisible();
});

test('a partner edits a quote, withdraws it and finds it in My jobs', async ({ make, openAs }) => {
  const { id } = await make.openRequest(await make.customer());
  const page = await openAs(await make.approvedPartner());
  await sendQuote(page, id, '300000');
  await expect(page.getByText(addresses.gangnam.label)).toHaveCount(0);

  await button(page, 'Edit quote').click();
  await page.getByRole('textbox', { name: 'Price (KRW)' }).fill('28만');
  await button(page, 'Save changes').click();
  await expect(page.getByTestId('own-quote')).toContainText('₩280,000');

  await button(page, 'Edit quote').click();
  await button(page, 'Withdraw quote').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw quote' }).click();
  await expect(page.getByTestId('own-quote')).toContainText('Withdrawn');

  await page.goto('/partner/jobs');
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(page.getByTestId(`job-${id}`)).toContainText('Withdrawn');
  await expectAccessible(page);
});

test('a quote on a request cancelled meanwhile is refused with the reason', async ({
  make,
  openAs,
}) => {
  const customer = await make.customer();
  const { id } = await make.openRequest(customer);
  const page = await openAs(await make.approvedPartner(), `/partner/requests/${id}/quote`);
  await page.getByRole('textbox', { name: 'Price (KRW)' }).fill('250000');
  await page.waitForLoadState('networkidle');

  await customer.call('cancelRequest', { id });
  await button(page, 'Submit quote').click();

  await expect(page.getByText('This request was cancelled.')).toBeVisible();
});

test('the feed says when an area is empty, and why a partner sees none', async ({
  make,
  openAs,
}) => {
  const islander = await make.approvedPartner({ regions: ['50'] });
  const page = await openAs(islander, '/partner');
  await expect(page.getByText('No requests in your area')).toBeVisible();

  const { profile } = await make.suspend(islander);
  await expect(page.getByText(profile.suspendReason!)).toBeVisible();

  const newcomer = await openAs(await make.newPartner(), '/partner');
  await expect(button(newcomer, 'Apply for verification')).toBeVisible();
  await expectAccessible(newcomer);
});

import { button } from './flows/quote';
import { pickRole, signInByPhone } from './flows/sign-in';
import { expect, expectAccessible, expectUnavailable, test, uniquePhone } from './support';

test.use({
  serverEnv: { BUSINESS_NAME: '주식회사 샘플', PRIVACY_URL: 'https://example.com/privacy' },
});

test('a new user signs up, and is kept out of the other roles', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('02-123-4567');
  await button(page, 'Send code').click();
  await expect(page.getByText('Enter a Korean mobile number')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Mobile number' }).fill(uniquePhone());
  await button(page, 'Send code').click();
  const code = page.getByRole('textbox', { name: 'Verification code' });
  await expect(code).toBeVisible();
  await page.reload();
  await code.fill('123456');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await expectAccessible(page);
  await code.fill('000 000');

  await expect(page.getByText('What brings you here?')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Partner' }).click();
  await expectUnavailable(button(page, 'Get started'));
  await pickRole(page, 'Partner', '박도윤');
  await expect(button(page, 'Apply for verification')).toBeVisible();

  await page.goto('/operator');
  await expect(page).toHaveURL('/partner');
});

test("the terms and privacy page is read before sign-in, with the owner's details", async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('We are an intermediary')).toBeVisible();
  await button(page, 'Terms and privacy').click();

  await expect(page.getByText('until 7 days after the move is completed')).toBeVisible();
  await expect(page.getByText('주식회사 샘플')).toBeVisible();
  await expect(button(page, 'Read the full privacy policy')).toBeVisible();
  await expect(button(page, 'Read the full terms of service')).toHaveCount(0);
  await expectAccessible(page);
});

test('an account with no consent on record is asked once', async ({ make, openAs }) => {
  const actor = await make.signIn();
  const user = await actor.call('updateMe', { body: { role: 'customer', displayName: '김하늘' } });
  const page = await openAs({ ...actor, user }, '/customer');

  await page.getByRole('checkbox', { name: 'Agree to all' }).click();
  await page.getByRole('checkbox', { name: 'I am 14 or older' }).click();
  await expectUnavailable(button(page, 'Agree and continue'));
  await expect(button(page, 'Delete my account')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'I am 14 or older' }).click();
  await button(page, 'Agree and continue').click();
  await expect(page.getByText('No moves yet')).toBeVisible();

  const otherDevice = await openAs({ ...actor, user });
  await expect(otherDevice.getByText('No moves yet')).toBeVisible();
});

test('an ended session returns to Sign-in', async ({ make, openAs }) => {
  const customer = await make.customer();
  const page = await openAs(customer);
  await expect(page.getByText('No moves yet')).toBeVisible();

  await customer.call('signOut');

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
});

test('signing out holds through an instant reload, and leaves nothing for the next user', async ({
  make,
  openAs,
}) => {
  const customer = await make.customer('김하늘');
  const { id } = await make.openRequest(customer);
  const page = await openAs(customer);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(id);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await page.reload();

  await signInByPhone(page, (await make.customer('이바다')).user.phone);
  await expect(page.getByText('No moves yet')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true }).first()).toBeVisible();
  await expect(page.getByTestId('request-card')).toHaveCount(0);
  expect(await stored()).not.toMatch(new RegExp(`${id}|${customer.token}|김하늘`));
});

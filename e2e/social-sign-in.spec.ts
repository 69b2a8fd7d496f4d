import { startProvider } from '../apps/server/test/support/openid-provider';
import { button } from './flows/quote';
import { pickRole, signInByPhone } from './flows/sign-in';
import { test as base, expect, uniquePhone } from './support';

const test = base.extend({
  serverEnv: [
    async ({}, use) => {
      const { provider, env } = await startProvider({ clientSecret: 'sample-client-secret' });
      await use(env);
      await provider.stop();
    },
    { scope: 'worker' },
  ],
});

test('a social sign-in confirms a phone the first time, and goes straight in after', async ({
  openAs,
}) => {
  const first = await openAs(null);
  await button(first, 'Continue with Mock').click();
  await expect(first.getByText('confirm your mobile number')).toBeVisible();
  await signInByPhone(first, uniquePhone());
  await pickRole(first, 'Customer', '김하늘');
  await expect(first.getByText('No moves yet')).toBeVisible();

  const second = await openAs(null);
  await button(second, 'Continue with Mock').click();
  await second.getByRole('tab', { name: 'Settings' }).click();
  await expect(second.getByText('김하늘')).toBeVisible();
});

test("a link from someone else's sign-in signs nobody in", async ({ make, openAs }) => {
  const { url } = await make.anonymous.call('authorizeSocialSignIn', {
    body: { provider: 'mock', returnTo: 'web' },
  });
  const page = await openAs(null, url);
  await expect(page).toHaveURL(/\/sign-in$/);
  await expect(button(page, 'Continue with Mock')).toBeVisible();
});

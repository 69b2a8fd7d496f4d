import { DAY, limits } from '@moving-quotes/core';
import { expect, test } from 'vitest';
import { notify } from '../../src/services/notices/notify';
import { listen } from '../live/harness';
import type { Actor } from '../support/builders';
import { expectVerdict, serverForFile } from './setup';

const { make, context, clock, runTimers } = await serverForFile();
const tell = ({ id }: Actor) => context.transaction((tx) => notify(tx, 'answered', [id]));
const inboxOf = async (user: Actor) => (await user.call('listNotices')).items;

test('a notice reaches the inbox and the socket of its recipient only', async () => {
  const [customer, bystander] = [await make.customer(), await make.customer()];
  const [own, other] = [await listen(customer), await listen(bystander)];
  const { id: requestId } = await make.openRequest(customer);
  await make.quote(await make.approvedPartner(), { id: requestId });
  await tell(bystander);

  expect(await inboxOf(customer)).toMatchObject([{ kind: 'newQuote', requestId, read: false }]);
  await expect
    .poll(() => own.heard)
    .toContainEqual({ event: 'notice', kind: 'newQuote', requestId });
  await expect.poll(() => other.heard).toEqual([{ event: 'notice', kind: 'answered' }]);
});

test('marking a notice read covers the older ones, and not one that came after', async () => {
  const user = await make.customer();
  for (let count = 0; count < 3; count++) await tell(user);
  const { id } = (await inboxOf(user))[1]!;
  await expectVerdict((await make.customer()).attempt('markNoticesRead', { id }), '404 not_found');
  await user.call('markNoticesRead', { id });
  expect((await inboxOf(user)).map(({ read }) => read)).toEqual([false, true, true]);
});

test('a notice is erased after its 90 days', async () => {
  const user = await make.customer();
  await tell(user);
  clock.advance(DAY);
  await tell(user);
  const [newer] = await inboxOf(user);
  clock.advance((limits.noticeDays - 1) * DAY);
  await runTimers();
  expect(await inboxOf(await make.signIn(user.user.phone))).toEqual([newer]);
});

import { DAY, limits } from '@moving-quotes/core';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { announcements, notices } from '../../src/db/schema';
import { notify } from '../../src/services/notices/notify';
import { MAX_TOLD_AT_ONCE } from '../../src/services/notices/announcements';
import { listen } from '../live/harness';
import type { Actor } from '../support/builders';
import { addresses } from '../support/samples';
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

test('a request that many partners serve is announced to each of them once', async () => {
  const partner = await make.approvedPartner({ regions: ['26'] });
  await context.db.execute(sql`
    with crowd as (
      insert into users (role, created_at)
      select 'partner', now() from generate_series(1, ${MAX_TOLD_AT_ONCE}) returning id
    )
    insert into partners select copy.* from crowd, partners, jsonb_populate_record(partners,
      jsonb_build_object('user_id', crowd.id, 'biz_reg_no', crowd.id)) as copy
    where partners.user_id = ${partner.id}`);
  const { heard } = await listen(partner);

  const { id } = await make.openRequest(await make.customer(), { origin: addresses.haeundae });
  await expect.poll(() => heard).toEqual([{ event: 'notice', kind: 'newRequest', requestId: id }]);
  const told = await context.db.select().from(notices).where(eq(notices.requestId, id));
  expect(new Set(told.map(({ userId }) => userId)).size).toBe(told.length);
  expect(told.length).toBeGreaterThan(MAX_TOLD_AT_ONCE);
  expect(await context.db.$count(announcements)).toBe(0);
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

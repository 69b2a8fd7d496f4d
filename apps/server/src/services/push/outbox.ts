import { noticeKinds, noticeTable } from '@moving-quotes/core';
import { and, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { devices, notices } from '../../db/schema';
import type { Scope } from '../context';
import { lockedInOrder } from '../notices/locking';

/** As many as Expo takes in one call. */
export const BATCH_SIZE = 100;
/** Longer than a call to Expo may take. A killed server's batch comes due again after this. */
const LEASE = sql`interval '15 seconds'`;
/** The wait doubles each time, so these span a little over an hour. */
const MAX_ATTEMPTS = 12;

export type Lane = 'personal' | 'bulk';

/** A new notice's `push_at`. With no device it is null, and the notice costs nothing further. */
export function firstPushAt(userId: SQL): SQL {
  return sql`(select now() from ${devices} where ${devices.userId} = ${userId} limit 1)`;
}

/** Takes the longest-waiting notices of a lane, which no other server then sees as due. */
export async function claimDue({ db }: Scope, lane: Lane): Promise<string[]> {
  const kinds = noticeKinds.filter((kind) => Boolean(noticeTable[kind].bulk) === (lane === 'bulk'));
  const due = db
    .select({ id: notices.id })
    .from(notices)
    .where(and(lte(notices.pushAt, sql`now()`), inArray(notices.kind, kinds)))
    .orderBy(notices.pushAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const claimed = await db
    .update(notices)
    .set({ pushAt: sql`now() + ${LEASE}`, pushAttempts: sql`${notices.pushAttempts} + 1` })
    .where(sql`${notices.id} = any(array(${due}))`)
    .returning({ id: notices.id });
  return claimed.map(({ id }) => id);
}

async function reschedule({ db }: Scope, ids: string[], pushAt: SQL | null): Promise<void> {
  if (ids.length === 0) return;
  await db
    .update(notices)
    .set({ pushAt })
    .where(lockedInOrder(inArray(notices.id, ids)));
}

export function markPushed(scope: Scope, ids: string[]): Promise<void> {
  return reschedule(scope, ids, null);
}

/** Backs off, and in the end gives up. The notice is in its inbox either way. */
export function retryLater(scope: Scope, ids: string[]): Promise<void> {
  return reschedule(
    scope,
    ids,
    sql`case when ${notices.pushAttempts} < ${MAX_ATTEMPTS}
      then now() + interval '1 second' * 2 ^ ${notices.pushAttempts} end`,
  );
}

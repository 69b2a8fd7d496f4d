import { DAY, limits, type InboxNotice, type Page } from '@moving-quotes/core';
import { and, eq, lte, not, sql } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { notices } from '../../db/schema';
import { firstOrNotFound } from '../../errors';
import type { Scope } from '../context';
import { iso } from '../wire-time';
import { lockedInOrder } from './locking';

const ERASED_PER_RUN = 50_000;

export function listNotices(
  { db }: Scope,
  userId: string,
  cursor?: string,
): Promise<Page<InboxNotice>> {
  return pageBySeq(
    { seq: notices.seq, first: 'newest', cursor },
    (afterCursor) =>
      db
        .select()
        .from(notices)
        .where(and(eq(notices.userId, userId), afterCursor)),
    ({ id, kind, requestId, createdAt, read }) => ({
      id,
      kind,
      requestId: requestId ?? undefined,
      createdAt: iso(createdAt),
      read,
    }),
  );
}

/** Stops at the newest notice that the user saw, so that one which has just arrived stays unread. */
export async function markReadThrough({ db }: Scope, userId: string, id: string): Promise<void> {
  const own = eq(notices.userId, userId);
  const { seq } = firstOrNotFound(
    await db
      .select()
      .from(notices)
      .where(and(own, eq(notices.id, id))),
  );
  await db
    .update(notices)
    .set({ read: true })
    .where(lockedInOrder(and(own, lte(notices.seq, seq), not(notices.read))));
}

/** Erases the notices that have passed their age, a bounded number in one run. */
export async function eraseOldNotices({ db, now }: Scope): Promise<void> {
  const old = db
    .select({ place: sql`ctid` })
    .from(notices)
    .where(lte(notices.createdAt, now() - limits.noticeDays * DAY))
    .orderBy(notices.createdAt)
    .limit(ERASED_PER_RUN)
    .for('update', { skipLocked: true });
  await db.delete(notices).where(sql`ctid = any(array(${old}))`);
}

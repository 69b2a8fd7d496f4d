import type { InboxNotice, Page } from '@moving-quotes/core';
import { and, eq, lte, not } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { notices } from '../../db/schema';
import { firstOrNotFound } from '../../errors';
import type { Scope } from '../context';
import { iso } from '../wire-time';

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
    .where(and(own, lte(notices.seq, seq), not(notices.read)));
}

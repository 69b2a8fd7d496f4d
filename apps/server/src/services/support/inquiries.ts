import type { Inquiry, NewInquiry, Page } from '@moving-quotes/core';
import { and, eq, isNull } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { inquiries } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import { isPartyTo } from '../access';
import { lockUser } from '../accounts/users';
import type { Scope, Transaction } from '../context';
import { countTowardsDailyLimit } from '../daily-limits';
import { notify } from '../notices/notify';
import { iso, isoOrNull } from '../wire-time';

export const isUnanswered = isNull(inquiries.answeredAt);

export function inquiryView(row: typeof inquiries.$inferSelect): Inquiry {
  const { id, userId, requestId, body, reply } = row;
  const status = row.answeredAt === null ? 'open' : 'answered';
  return {
    id,
    userId,
    requestId,
    body,
    reply,
    status,
    createdAt: iso(row.createdAt),
    answeredAt: isoOrNull(row.answeredAt),
  };
}

/** Sending an unanswered inquiry again, as a retry does, adds no second one. */
export async function createInquiry(
  tx: Transaction,
  userId: string,
  { body, requestId }: NewInquiry,
): Promise<Inquiry> {
  await lockUser(tx, userId);
  if (requestId && !(await isPartyTo(tx, userId, requestId))) refuse('not_found', 'requestId');

  const aboutSameMove = requestId
    ? eq(inquiries.requestId, requestId)
    : isNull(inquiries.requestId);
  const [same] = await tx.db
    .select()
    .from(inquiries)
    .where(
      and(eq(inquiries.userId, userId), eq(inquiries.body, body), aboutSameMove, isUnanswered),
    );
  if (same) return inquiryView(same);

  await countTowardsDailyLimit(tx, userId, 'inquiry');
  tx.raise({ type: 'queuesChanged' });
  return inquiryView(
    firstOrNotFound(
      await tx.db
        .insert(inquiries)
        .values({ userId, requestId, body, createdAt: tx.now() })
        .returning(),
    ),
  );
}

export function listInquiries(
  { db }: Scope,
  userId: string,
  cursor?: string,
): Promise<Page<Inquiry>> {
  return pageBySeq(
    { seq: inquiries.seq, first: 'newest', cursor },
    (afterCursor) =>
      db
        .select()
        .from(inquiries)
        .where(and(eq(inquiries.userId, userId), afterCursor)),
    inquiryView,
  );
}

/** Giving the same reply again, as a retry does, succeeds. */
export async function answerInquiry(tx: Transaction, id: string, reply: string): Promise<Inquiry> {
  const inquiry = firstOrNotFound(
    await tx.db.select().from(inquiries).where(eq(inquiries.id, id)).for('update'),
  );
  if (inquiry.reply === reply) return inquiryView(inquiry);
  if (inquiry.answeredAt !== null) refuse('already_answered');

  const answer = { reply, answeredAt: tx.now() };
  await tx.db.update(inquiries).set(answer).where(eq(inquiries.id, id));
  await notify(tx, 'answered', [inquiry.userId]);
  tx.raise({ type: 'queuesChanged' });
  return inquiryView({ ...inquiry, ...answer });
}

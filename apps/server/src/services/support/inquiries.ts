import type { Inquiry, OpenInquiry, Page } from '@moving-quotes/core';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { inquiries, users } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import { lockUser, shownName } from '../accounts/users';
import type { Scope, Transaction } from '../context';
import { notify } from '../notices/notify';
import { iso, isoOrNull } from '../wire-time';

const isOpen = isNull(inquiries.answeredAt);

function inquiryView(row: typeof inquiries.$inferSelect): Inquiry {
  const { id, userId, body, reply } = row;
  const status = row.answeredAt === null ? 'open' : 'answered';
  return {
    id,
    userId,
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
  body: string,
): Promise<Inquiry> {
  await lockUser(tx, userId);
  const [same] = await tx.db
    .select()
    .from(inquiries)
    .where(and(eq(inquiries.userId, userId), eq(inquiries.body, body), isOpen));
  return inquiryView(
    same ??
      firstOrNotFound(
        await tx.db.insert(inquiries).values({ userId, body, createdAt: tx.now() }).returning(),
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

export function listOpenInquiries({ db }: Scope, cursor?: string): Promise<Page<OpenInquiry>> {
  return pageBySeq(
    { seq: inquiries.seq, first: 'oldest', cursor },
    (afterCursor) =>
      db
        .select({ ...getTableColumns(inquiries), authorName: shownName })
        .from(inquiries)
        .innerJoin(users, eq(users.id, inquiries.userId))
        .where(and(isOpen, afterCursor)),
    (row) => ({ ...inquiryView(row), authorName: row.authorName }),
  );
}

export async function answerInquiry(tx: Transaction, id: string, reply: string): Promise<Inquiry> {
  const inquiry = firstOrNotFound(
    await tx.db.select().from(inquiries).where(eq(inquiries.id, id)).for('update'),
  );
  if (inquiry.answeredAt !== null) refuse('already_answered');
  const answer = { reply, answeredAt: tx.now() };
  await tx.db.update(inquiries).set(answer).where(eq(inquiries.id, id));
  await notify(tx, 'answered', [inquiry.userId]);
  tx.raise({ type: 'queuesChanged' });
  return inquiryView({ ...inquiry, ...answer });
}

import type { Page, ReviewReport } from '@moving-quotes/core';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { partners, reviewReports, reviews, users } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import type { Scope, Transaction } from '../context';
import { shownBusinessName } from '../partners/summary';
import { iso } from '../wire-time';
import { refreshRating } from '../partners/ratings';
import { authorColumns, byAuthor, reviewView } from './reviews';

export async function reportReview(
  { db, now }: Transaction,
  report: { reviewId: string; reporterId: string; reason: string },
): Promise<void> {
  // The shared lock keeps a report from landing on a review that is being hidden.
  firstOrNotFound(
    await db
      .select({ id: reviews.id })
      .from(reviews)
      .where(and(eq(reviews.id, report.reviewId), isNull(reviews.hiding)))
      .for('share'),
  );
  const filed = await db
    .insert(reviewReports)
    .values({ ...report, createdAt: now() })
    .onConflictDoNothing()
    .returning();
  if (filed.length === 0) refuse('already_reported');
}

export function listReports({ db }: Scope, cursor?: string): Promise<Page<ReviewReport>> {
  return pageBySeq(
    { seq: reviewReports.seq, first: 'oldest', cursor },
    (afterCursor) =>
      db
        .select({
          ...getTableColumns(reviewReports),
          review: reviews,
          author: authorColumns,
          businessName: shownBusinessName,
        })
        .from(reviewReports)
        .innerJoin(reviews, eq(reviews.id, reviewReports.reviewId))
        .innerJoin(users, byAuthor)
        .innerJoin(partners, eq(partners.userId, reviews.partnerId))
        .where(and(isNull(reviewReports.closedAt), afterCursor)),
    ({ id, reason, createdAt, businessName, review, author }) => ({
      id,
      reason,
      businessName,
      createdAt: iso(createdAt),
      review: reviewView(review, author),
    }),
  );
}

export async function dismissReport({ db, now }: Scope, id: string): Promise<void> {
  firstOrNotFound(
    await db
      .update(reviewReports)
      .set({ closedAt: now() })
      .where(eq(reviewReports.id, id))
      .returning(),
  );
}

export async function hideReview(
  tx: Transaction,
  id: string,
  ruling: { operatorId: string; reason: string },
): Promise<void> {
  const { db, now } = tx;
  const hiding = { ...ruling, at: iso(now()) };
  const { partnerId } = firstOrNotFound(
    await db.update(reviews).set({ hiding }).where(eq(reviews.id, id)).returning(),
  );
  await refreshRating(tx, partnerId);
  await db
    .update(reviewReports)
    .set({ closedAt: now() })
    .where(and(eq(reviewReports.reviewId, id), isNull(reviewReports.closedAt)));
}

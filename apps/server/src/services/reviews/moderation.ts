import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { reviewReports, reviews } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import { lockUser } from '../accounts/users';
import type { Transaction } from '../context';
import { countTowardsDailyLimit } from '../daily-limits';
import { refreshRating } from '../partners/ratings';
import { iso } from '../wire-time';

export async function reportReview(
  tx: Transaction,
  report: { reviewId: string; reporterId: string; reason: string },
): Promise<void> {
  const { db, now } = tx;
  await lockUser(tx, report.reporterId);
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
  await countTowardsDailyLimit(tx, report.reporterId, 'report');
  tx.raise({ type: 'queuesChanged' });
}

async function closeReports(tx: Transaction, which: SQL | undefined): Promise<{ id: string }[]> {
  tx.raise({ type: 'queuesChanged' });
  return tx.db
    .update(reviewReports)
    .set({ closedAt: tx.now() })
    .where(which)
    .returning({ id: reviewReports.id });
}

export async function dismissReport(tx: Transaction, id: string): Promise<void> {
  firstOrNotFound(await closeReports(tx, eq(reviewReports.id, id)));
}

async function setHiding(
  tx: Transaction,
  id: string,
  hiding: (typeof reviews.$inferSelect)['hiding'],
): Promise<void> {
  const { partnerId } = firstOrNotFound(
    await tx.db.update(reviews).set({ hiding }).where(eq(reviews.id, id)).returning(),
  );
  await refreshRating(tx, partnerId);
}

export async function hideReview(
  tx: Transaction,
  id: string,
  ruling: { operatorId: string; reason: string },
): Promise<void> {
  await setHiding(tx, id, { ...ruling, at: iso(tx.now()) });
  await closeReports(tx, and(eq(reviewReports.reviewId, id), isNull(reviewReports.closedAt)));
}

/** Its reports stay closed. */
export async function restoreReview(tx: Transaction, id: string): Promise<void> {
  await setHiding(tx, id, null);
  tx.raise({ type: 'queuesChanged' });
}

import { and, count, eq, isNull, type SQL } from 'drizzle-orm';
import { partners, reviews } from '../../db/schema';
import type { Scope, Transaction } from '../context';
import { lockCounts } from './records';

export function visibleReviewsOf(partnerId: string): SQL | undefined {
  return and(eq(reviews.partnerId, partnerId), isNull(reviews.hiding));
}

/** How many visible reviews gave 1, 2, 3, 4 and 5 stars. */
export async function ratingBreakdown({ db }: Scope, partnerId: string): Promise<number[]> {
  const rows = await db
    .select({ stars: reviews.stars, count: count() })
    .from(reviews)
    .where(visibleReviewsOf(partnerId))
    .groupBy(reviews.stars);
  return [1, 2, 3, 4, 5].map((stars) => rows.find((row) => row.stars === stars)?.count ?? 0);
}

/** Locks the partner before counting, so that of two reviews at once the second sees the first. */
export async function refreshRating(tx: Transaction, partnerId: string): Promise<void> {
  await lockCounts(tx, partnerId);
  const breakdown = await ratingBreakdown(tx, partnerId);
  const ratingCount = breakdown.reduce((sum, reviewCount) => sum + reviewCount);
  const stars = breakdown.reduce((sum, reviewCount, index) => sum + reviewCount * (index + 1), 0);
  await tx.db
    .update(partners)
    .set({ ratingCount, ratingAvg: ratingCount && stars / ratingCount })
    .where(eq(partners.userId, partnerId));
}

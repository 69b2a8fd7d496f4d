import {
  FORMER_USER,
  maskPhoneNumbers,
  publicName,
  type NewReview,
  type Page,
  type Review,
} from '@moving-quotes/core';
import { and, eq } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { reviews, users } from '../../db/schema';
import { refuse } from '../../errors';
import { requireOwnRequest } from '../access';
import { lockUser, type UserRow } from '../accounts/users';
import type { Scope, Transaction } from '../context';
import { lockChosenPartner, lockRequest } from '../requests/state';
import { iso } from '../wire-time';
import { refreshRating, visibleReviewsOf } from '../partners/ratings';

export const authorColumns = { displayName: users.displayName, deletedAt: users.deletedAt };
export const byAuthor = eq(users.id, reviews.customerId);

/** A review whole, as its author and the operators see it. */
export function reviewView(
  review: typeof reviews.$inferSelect,
  author: Pick<UserRow, keyof typeof authorColumns>,
): Review {
  const { id, requestId, partnerId, customerId, stars, text } = review;
  const authorDeleted = author.deletedAt !== null;
  return {
    id,
    requestId,
    partnerId,
    customerId,
    stars,
    text,
    authorName: authorDeleted ? FORMER_USER : author.displayName,
    authorDeleted,
    hidden: review.hiding !== null,
    createdAt: iso(review.createdAt),
  };
}

/** Other readers get nothing that leads to the author or to their request. */
function shownTo(readerId: string, review: Review): Review {
  const text = maskPhoneNumbers(review.text);
  if (review.customerId === readerId) return { ...review, text };
  const authorName = review.authorDeleted ? review.authorName : publicName(review.authorName);
  return { ...review, text, authorName, requestId: undefined, customerId: undefined };
}

export async function createReview(
  tx: Transaction,
  customerId: string,
  review: NewReview,
): Promise<Review> {
  const author = await lockUser(tx, customerId);
  const partnerId = await lockChosenPartner(tx, review.requestId);
  const { status } = requireOwnRequest(customerId, await lockRequest(tx, review.requestId));
  if (!partnerId || status !== 'completed') refuse('move_not_completed');

  const [created] = await tx.db
    .insert(reviews)
    .values({ ...review, partnerId, customerId, createdAt: tx.now() })
    .onConflictDoNothing()
    .returning();
  if (!created) refuse('already_reviewed');
  await refreshRating(tx, partnerId);
  return reviewView(created, author);
}

export function listReviews(
  { db }: Scope,
  { partnerId, readerId }: { partnerId: string; readerId: string },
  cursor?: string,
): Promise<Page<Review>> {
  return pageBySeq(
    { seq: reviews.seq, first: 'newest', cursor },
    (afterCursor) =>
      db
        .select({ seq: reviews.seq, review: reviews, author: authorColumns })
        .from(reviews)
        .innerJoin(users, byAuthor)
        .where(and(visibleReviewsOf(partnerId), afterCursor)),
    ({ review, author }) => shownTo(readerId, reviewView(review, author)),
  );
}

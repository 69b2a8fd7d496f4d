import type { HiddenReview, Page, ReviewCase, ReviewReport } from '@moving-quotes/core';
import { and, eq, getTableColumns, isNotNull, isNull, sql } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { partners, reviewReports, reviews, users } from '../../db/schema';
import { loadPeople } from '../accounts/people';
import type { Scope } from '../context';
import { shownBusinessName } from '../partners/summary';
import { iso } from '../wire-time';
import { authorColumns, byAuthor, reviewView } from './reviews';

const byPartner = eq(partners.userId, reviews.partnerId);

const caseColumns = {
  review: reviews,
  author: authorColumns,
  businessName: shownBusinessName,
  partnerDeleted: isNotNull(partners.deletedAt).mapWith(Boolean),
};

type CaseRow = Omit<ReviewCase, 'review'> & {
  review: Parameters<typeof reviewView>[0];
  author: Parameters<typeof reviewView>[1];
};

function caseView({ review, author, businessName, partnerDeleted }: CaseRow): ReviewCase {
  return { review: reviewView(review, author), businessName, partnerDeleted };
}

export async function listReports(
  scope: Scope,
  { status, cursor }: { status: ReviewReport['status']; cursor?: string },
): Promise<Page<ReviewReport>> {
  const isOpen = status === 'open';
  const { items, nextCursor } = await pageBySeq(
    { seq: reviewReports.seq, first: isOpen ? 'oldest' : 'newest', cursor },
    (afterCursor) =>
      scope.db
        .select({ ...getTableColumns(reviewReports), ...caseColumns })
        .from(reviewReports)
        .innerJoin(reviews, eq(reviews.id, reviewReports.reviewId))
        .innerJoin(users, byAuthor)
        .innerJoin(partners, byPartner)
        .where(and((isOpen ? isNull : isNotNull)(reviewReports.closedAt), afterCursor)),
    (row) => row,
  );
  const person = await loadPeople(
    scope,
    items.map(({ reporterId }) => reporterId),
  );

  return {
    nextCursor,
    items: items.map((row) => ({
      ...caseView(row),
      id: row.id,
      reason: row.reason,
      reporter: person(row.reporterId),
      status,
      createdAt: iso(row.createdAt),
    })),
  };
}

/** Listed apart from their reports, since a review can be hidden without one, or outlive it. */
export function listHiddenReviews({ db }: Scope, cursor?: string): Promise<Page<HiddenReview>> {
  return pageBySeq(
    { seq: reviews.seq, first: 'newest', cursor },
    (afterCursor) =>
      db
        .select({
          ...caseColumns,
          seq: reviews.seq,
          reason: sql<string>`${reviews.hiding} ->> 'reason'`,
          hiddenAt: sql<string>`${reviews.hiding} ->> 'at'`,
        })
        .from(reviews)
        .innerJoin(users, byAuthor)
        .innerJoin(partners, byPartner)
        .where(and(isNotNull(reviews.hiding), afterCursor)),
    (row) => ({ ...caseView(row), id: row.review.id, reason: row.reason, hiddenAt: row.hiddenAt }),
  );
}

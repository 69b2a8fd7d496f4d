import {
  customerActions,
  quoteStatusesWhere,
  type Instant,
  type MoveRequest,
  type Page,
} from '@moving-quotes/core';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { pageBySeq, type Sortable } from '../../db/paging';
import { partners, quotes, requests, reviews } from '../../db/schema';
import { requireOwnRequest } from '../access';
import type { Scope } from '../context';
import { mayQuote, oneOf } from '../sql-rules';
import { listingView } from './listing';
import { outcomeView } from './progress';
import { stateAt, type RequestRecord } from './state';

type Row = RequestRecord & {
  priceKrw: number | null;
  partnerSuspended: boolean;
  review: Pick<typeof reviews.$inferSelect, 'stars' | 'text' | 'hiding'> | null;
};

const columns = {
  ...getTableColumns(requests),
  priceKrw: sql<number | null>`(select min(${quotes.priceKrw}) from ${quotes}
    where ${quotes.requestId} = ${requests.id} and ${quotes.requestRevision} = ${requests.revision}
      and ${oneOf(
        quotes.status,
        quoteStatusesWhere(({ binding }) => binding),
      )})`,
  partnerSuspended: sql<boolean>`coalesce(${partners.verification} <> 'approved', false)`,
  review: { stars: reviews.stars, text: reviews.text, hiding: reviews.hiding },
};

function selectRequests(
  { db }: Scope,
  condition: SQL | undefined,
): Sortable<Row> & PromiseLike<Row[]> {
  return db
    .select(columns)
    .from(requests)
    .leftJoin(partners, eq(partners.userId, requests.chosenPartnerId))
    .leftJoin(reviews, eq(reviews.requestId, requests.id))
    .where(condition);
}

function customerView(row: Row, now: Instant): MoveRequest {
  const request = stateAt(row, now);
  const { status, quoteCount, chosenQuoteId, cancelReason, customerId, partnerSuspended, review } =
    request;
  return {
    ...listingView(request, 'contact'),
    ...outcomeView(request),
    status,
    quoteCount,
    chosenQuoteId,
    cancelReason,
    actions: customerActions({ ...request, isReviewed: review !== null }, now),
    customerId,
    priceKrw: status === 'expired' ? null : request.priceKrw,
    partnerSuspended,
    review: review
      ? { stars: review.stars, text: review.text, hidden: review.hiding !== null }
      : undefined,
  };
}

export async function partnersWhoMayQuote(
  { db }: Scope,
  requestId: string,
  most?: number,
): Promise<string[]> {
  const query = db
    .select({ id: partners.userId })
    .from(requests)
    .innerJoin(partners, mayQuote)
    .where(eq(requests.id, requestId));
  return (await (most ? query.limit(most) : query)).map(({ id }) => id);
}

export async function getCustomerRequest(
  scope: Scope,
  customerId: string,
  id: string,
): Promise<MoveRequest> {
  const [row] = await selectRequests(scope, eq(requests.id, id));
  const view = customerView(requireOwnRequest(customerId, row), scope.now());
  if (view.status !== 'open' || view.quoteCount > 0) return view;
  return { ...view, hasMatchingPartner: (await partnersWhoMayQuote(scope, id, 1)).length > 0 };
}

export function listCustomerRequests(
  scope: Scope,
  customerId: string,
  cursor?: string,
): Promise<Page<MoveRequest>> {
  return pageBySeq(
    { seq: requests.seq, first: 'newest', cursor },
    (afterCursor) => selectRequests(scope, and(eq(requests.customerId, customerId), afterCursor)),
    (row) => customerView(row, scope.now()),
  );
}

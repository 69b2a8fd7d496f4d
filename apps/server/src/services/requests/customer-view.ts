import {
  cancelProblem,
  statusAt,
  type Instant,
  type MoveRequest,
  type Page,
  type RequestAction,
} from '@moving-quotes/core';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { pageBySeq, type Sortable } from '../../db/paging';
import { partners, quotes, requests, reviews } from '../../db/schema';
import { firstOrNotFound } from '../../errors';
import type { Scope } from '../context';
import { partnersServing } from '../partners/records';
import { listingView } from './listing';

type Row = typeof requests.$inferSelect & {
  priceKrw: number | null;
  partnerSuspended: boolean;
  isReviewed: boolean;
};

const columns = {
  ...getTableColumns(requests),
  priceKrw: sql<number | null>`(select min(${quotes.priceKrw}) from ${quotes}
    where ${quotes.requestId} = ${requests.id} and ${quotes.status} in ('submitted', 'won'))`,
  partnerSuspended: sql<boolean>`${partners.verification} is not distinct from 'suspended'`,
  isReviewed: sql<boolean>`exists (select from ${reviews} where ${reviews.requestId} = ${requests.id})`,
};

function selectOwn(
  { db }: Scope,
  customerId: string,
  condition: SQL | undefined,
): Sortable<Row> & PromiseLike<Row[]> {
  return db
    .select(columns)
    .from(requests)
    .leftJoin(partners, eq(partners.userId, requests.chosenPartnerId))
    .where(and(eq(requests.customerId, customerId), condition));
}

function customerView(row: Row, now: Instant): MoveRequest {
  const status = statusAt(row, now);
  const actions: RequestAction[] = [];
  if (status === 'open') actions.push('choose');
  if (!cancelProblem({ ...row, status }, now)) actions.push('cancel');
  if (status === 'completed' && !row.isReviewed) actions.push('review');
  if (status === 'cancelled' || status === 'expired') actions.push('repost');

  return {
    ...listingView(row, status, {
      streets: row.streets,
      showsPhotos: true,
      showNote: (note) => note,
    }),
    actions,
    customerId: row.customerId,
    priceKrw: status === 'expired' ? null : row.priceKrw,
    partnerSuspended: row.partnerSuspended,
  };
}

export async function getCustomerRequest(
  scope: Scope,
  customerId: string,
  id: string,
): Promise<MoveRequest> {
  const row = firstOrNotFound(await selectOwn(scope, customerId, eq(requests.id, id)));
  const view = customerView(row, scope.now());
  if (view.status !== 'open' || view.quoteCount > 0) return view;
  const matching = await scope.db
    .select({ id: partners.userId })
    .from(partners)
    .where(partnersServing(row))
    .limit(1);
  return { ...view, hasMatchingPartner: matching.length > 0 };
}

export function listCustomerRequests(
  scope: Scope,
  customerId: string,
  cursor?: string,
): Promise<Page<MoveRequest>> {
  return pageBySeq(
    { seq: requests.seq, first: 'newest', cursor },
    (afterCursor) => selectOwn(scope, customerId, afterCursor),
    (row) => customerView(row, scope.now()),
  );
}

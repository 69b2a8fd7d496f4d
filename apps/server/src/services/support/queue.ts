import {
  statusAt,
  type Inquiry,
  type Page,
  type QueuedInquiry,
  type ReportedMove,
} from '@moving-quotes/core';
import { and, eq, inArray, not } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { inquiries, quotes, requests } from '../../db/schema';
import { findRegion } from '../../geo';
import { loadPeople } from '../accounts/people';
import type { Scope } from '../context';
import { quoteView } from '../quotes/view';
import { inquiryView, isUnanswered } from './inquiries';

/** Settling a dispute takes the agreed terms and both phones, but no street. */
async function loadMoves(scope: Scope, requestIds: string[]): Promise<ReportedMove[]> {
  const rows = await scope.db
    .select({ request: requests, quote: quotes })
    .from(requests)
    .leftJoin(quotes, eq(quotes.id, requests.chosenQuoteId))
    .where(inArray(requests.id, requestIds));
  const person = await loadPeople(
    scope,
    rows.flatMap(({ request, quote }) => [request.customerId, ...(quote ? [quote.partnerId] : [])]),
  );

  return rows.map(({ request, quote }) => {
    const status = statusAt(request, scope.now());
    return {
      id: request.id,
      status,
      moveDate: request.moveDate,
      timeSlot: request.move.timeSlot,
      origin: findRegion(request.originRegion) ?? null,
      destination: findRegion(request.destinationRegion) ?? null,
      customer: person(request.customerId),
      partner: quote && person(quote.partnerId),
      quote: quote && quoteView(quote, { ...request, status }),
    };
  });
}

export async function listInquiryQueue(
  scope: Scope,
  { status, cursor }: { status: Inquiry['status']; cursor?: string },
): Promise<Page<QueuedInquiry>> {
  const isOpen = status === 'open';
  const { items, nextCursor } = await pageBySeq(
    { seq: inquiries.seq, first: isOpen ? 'oldest' : 'newest', cursor },
    (afterCursor) =>
      scope.db
        .select()
        .from(inquiries)
        .where(and(isOpen ? isUnanswered : not(isUnanswered), afterCursor)),
    inquiryView,
  );
  const person = await loadPeople(
    scope,
    items.map(({ userId }) => userId),
  );
  const moves = await loadMoves(
    scope,
    items.flatMap(({ requestId }) => requestId ?? []),
  );

  return {
    nextCursor,
    items: items.map((inquiry) => {
      const author = person(inquiry.userId);
      const move = moves.find(({ id }) => id === inquiry.requestId) ?? null;
      return { ...inquiry, author, authorName: author.displayName, move };
    }),
  };
}

import { nextState, quoteLifecycle, type Quote, type RequestStatus } from '@moving-quotes/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { quotes, requests } from '../../db/schema';
import { firstOrNotFound } from '../../errors';
import type { Scope } from '../context';
import { iso } from '../wire-time';

export type QuoteRecord = typeof quotes.$inferSelect;

export async function findQuote({ db }: Scope, id: string): Promise<QuoteRecord> {
  return firstOrNotFound(await db.select().from(quotes).where(eq(quotes.id, id)));
}

/** Joins a request to one partner's quote on it. */
export function ownQuote(partnerId: string | SQL): SQL | undefined {
  return and(eq(quotes.requestId, requests.id), eq(quotes.partnerId, partnerId));
}

export function isOutdated(quote: QuoteRecord, request: { revision: number }): boolean {
  return quote.requestRevision !== request.revision;
}

/** A quote is lost from its request's deadline on, before the timer has stored that. */
export function quoteView(
  quote: QuoteRecord,
  request: { status: RequestStatus; revision: number },
): Quote {
  const lapsed =
    request.status === 'expired' && nextState(quoteLifecycle, quote.status, 'lose', 'system');
  const createdAt = iso(quote.createdAt);
  return {
    id: quote.id,
    requestId: quote.requestId,
    partnerId: quote.partnerId,
    priceKrw: quote.priceKrw,
    includes: quote.includes,
    note: quote.note,
    crew: quote.crew,
    trucks: quote.trucks,
    extraCharges: quote.extraCharges,
    outdated: isOutdated(quote, request),
    status: lapsed || quote.status,
    lossReason: lapsed ? 'request_expired' : quote.lossReason,
    revision: quote.revision,
    createdAt,
    updatedAt: quote.updatedAt === quote.createdAt ? createdAt : iso(quote.updatedAt),
  };
}

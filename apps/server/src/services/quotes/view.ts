import type { Quote, RequestStatus } from '@moving-quotes/core';
import { eq } from 'drizzle-orm';
import { quotes } from '../../db/schema';
import { firstOrNotFound } from '../../errors';
import type { Scope } from '../context';
import { iso } from '../wire-time';

export type QuoteRecord = typeof quotes.$inferSelect;

export async function findQuote({ db }: Scope, id: string): Promise<QuoteRecord> {
  return firstOrNotFound(await db.select().from(quotes).where(eq(quotes.id, id)));
}

/** A quote is lost from its request's deadline on, before the timer has stored that. */
export function quoteView(quote: QuoteRecord, requestStatus: RequestStatus): Quote {
  const hasLapsed = quote.status === 'submitted' && requestStatus === 'expired';
  return {
    id: quote.id,
    requestId: quote.requestId,
    partnerId: quote.partnerId,
    priceKrw: quote.priceKrw,
    includes: quote.includes,
    note: quote.note,
    status: hasLapsed ? 'lost' : quote.status,
    lossReason: hasLapsed ? 'request_expired' : quote.lossReason,
    revision: quote.revision,
    createdAt: iso(quote.createdAt),
    updatedAt: iso(quote.updatedAt),
  };
}

import {
  limits,
  nextState,
  quoteLifecycle,
  type Quote,
  type QuoteChanges,
  type QuoteTerms,
} from '@moving-quotes/core';
import { and, eq, inArray, sql, type SQL, type WithSubquery } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { arg, prepared } from '../../db/hot-statements';
import { quotes, requests } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import type { Transaction } from '../context';
import { lockRequest, type RequestState } from '../requests/lifecycle';
import { lockBidder, requireApproved, serves } from '../partners/records';
import { findQuote, quoteView, type QuoteRecord } from './view';

const nextRevision = sql`${quotes.revision} + 1`;

/** Changes requests' count of live quotes, within the statement that adds or withdraws one. */
function recount(db: Db, which: SQL, change: 1 | -1): WithSubquery {
  return db.$with('recount').as(
    db
      .update(requests)
      .set({ quoteCount: sql`${requests.quoteCount} + ${change}` })
      .where(which),
  );
}

/** Quoting again after a withdrawal reuses the quote. Beside a live one, no row comes back. */
const insertQuote = prepared((db) => {
  const terms = {
    priceKrw: arg('priceKrw', quotes.priceKrw),
    includes: arg('includes', quotes.includes),
    note: arg('note', quotes.note),
    updatedAt: arg('now', quotes.updatedAt),
  };
  const requestId = arg('requestId', quotes.requestId);
  return db
    .with(recount(db, eq(requests.id, requestId), 1))
    .insert(quotes)
    .values({
      ...terms,
      requestId,
      partnerId: arg('partnerId', quotes.partnerId),
      createdAt: terms.updatedAt,
    })
    .onConflictDoUpdate({
      target: [quotes.requestId, quotes.partnerId],
      set: { ...terms, status: 'submitted', revision: nextRevision },
      setWhere: eq(quotes.status, 'withdrawn'),
    })
    .returning()
    .prepare('insert_quote');
});

function announce(
  tx: Transaction,
  type: 'quoteSubmitted' | 'quoteChanged',
  quote: QuoteRecord,
  request: RequestState,
): Quote {
  const { id: quoteId, requestId, partnerId, status } = quote;
  tx.raise({ type, quoteId, requestId, partnerId, status, customerId: request.customerId });
  return quoteView(quote, request.status);
}

export async function submitQuote(
  tx: Transaction,
  partnerId: string,
  requestId: string,
  terms: QuoteTerms,
): Promise<Quote> {
  const partner = requireApproved(await lockBidder(tx, partnerId));
  const request = await lockRequest(tx, requestId);
  if (!serves(partner, request)) refuse('not_found');
  if (request.status !== 'open') refuse(`request_${request.status}`);
  if (request.quoteCount >= limits.quotesPerRequest) refuse('request_full');

  const [quote] = await insertQuote(tx.db).execute({
    ...terms,
    requestId,
    partnerId,
    now: tx.now(),
  });
  if (!quote) refuse('already_quoted');
  return announce(tx, 'quoteSubmitted', quote, request);
}

/** Withdraws a partner's live quotes from locked, open requests, which frees their places. */
export async function withdrawQuotes(
  tx: Transaction,
  partnerId: string,
  open: RequestState[],
): Promise<Quote[]> {
  const ids = open.map(({ id }) => id);
  const withdrawn = await tx.db
    .with(recount(tx.db, inArray(requests.id, ids), -1))
    .update(quotes)
    .set({ status: 'withdrawn', updatedAt: tx.now() })
    .where(and(inArray(quotes.requestId, ids), eq(quotes.partnerId, partnerId)))
    .returning();
  return open.map((request) => {
    const quote = firstOrNotFound(withdrawn.filter(({ requestId }) => requestId === request.id));
    return announce(tx, 'quoteChanged', quote, request);
  });
}

export async function updateQuote(
  tx: Transaction,
  partnerId: string,
  id: string,
  { status, ...terms }: QuoteChanges,
): Promise<Quote> {
  requireApproved(await lockBidder(tx, partnerId));
  const { requestId, partnerId: ownerId } = await findQuote(tx, id);
  if (ownerId !== partnerId) refuse('not_found');
  const request = await lockRequest(tx, requestId);
  if (request.status !== 'open') refuse(`request_${request.status}`);

  const event = status ? 'withdraw' : 'edit';
  if (!nextState(quoteLifecycle, (await findQuote(tx, id)).status, event, 'partner'))
    refuse('quote_withdrawn');
  if (event === 'withdraw') return firstOrNotFound(await withdrawQuotes(tx, partnerId, [request]));

  const edit = tx.db.update(quotes).set({ ...terms, revision: nextRevision, updatedAt: tx.now() });
  return announce(
    tx,
    'quoteChanged',
    firstOrNotFound(await edit.where(eq(quotes.id, id)).returning()),
    request,
  );
}

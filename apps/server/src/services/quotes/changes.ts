import { isDeepStrictEqual } from 'node:util';
import {
  nextState,
  quoteLifecycle,
  quoteTermNames,
  servesMove,
  type Actor,
  type NoticeKind,
  type Quote,
  type QuoteChanges,
  type QuoteTerms,
} from '@moving-quotes/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { quotes, requests } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import { requireOwnQuote } from '../access';
import type { Transaction } from '../context';
import { countTowardsDailyLimit } from '../daily-limits';
import { notifyEach } from '../notices/notify';
import { lockBidder, requireApproved } from '../partners/records';
import { lockRequest, type RequestState } from '../requests/state';
import { advanceQuotes } from './lifecycle';
import { findQuote, isOutdated, quoteView, type QuoteRecord } from './view';

/** Tells the customers of changed quotes, which belong to the given requests. */
async function announce(
  tx: Transaction,
  kind: NoticeKind,
  changed: QuoteRecord[],
  ofRequests: RequestState[],
): Promise<Quote[]> {
  const pairs = changed.map((quote) => ({
    quote,
    request: firstOrNotFound(ofRequests.filter(({ id }) => id === quote.requestId)),
  }));
  for (const { quote, request } of pairs) {
    const { id: quoteId, requestId, partnerId, status } = quote;
    tx.raise({
      type: 'quoteChanged',
      quoteId,
      requestId,
      partnerId,
      status,
      customerId: request.customerId,
    });
  }
  await notifyEach(
    tx,
    kind,
    pairs.map(({ request }) => ({ userIds: [request.customerId], requestId: request.id })),
  );
  return pairs.map(({ quote, request }) => quoteView(quote, request));
}

/** Withdraws a partner's live quotes from locked, open requests, which frees their places. */
export async function withdrawQuotes(
  tx: Transaction,
  partnerId: string,
  open: RequestState[],
  actor: Actor,
): Promise<Quote[]> {
  const own = and(
    inArray(
      quotes.requestId,
      open.map(({ id }) => id),
    ),
    eq(quotes.partnerId, partnerId),
  );
  const withdrawn = await advanceQuotes(tx, own, 'withdraw', actor);
  await tx.db
    .update(requests)
    .set({ quoteCount: sql`${requests.quoteCount} - 1` })
    .where(
      inArray(
        requests.id,
        withdrawn.map(({ requestId }) => requestId),
      ),
    );
  return announce(tx, 'quoteWithdrawn', withdrawn, open);
}

/** The order in which services or charges were ticked is no part of the terms. */
function comparable(terms: QuoteTerms): QuoteTerms {
  const extraCharges = terms.extraCharges?.toSorted((a, b) => a.kind.localeCompare(b.kind)) ?? null;
  return { ...terms, includes: terms.includes.toSorted(), extraCharges };
}

function hasSameTerms(quote: QuoteTerms, changes: Partial<QuoteTerms>): boolean {
  const [before, after] = [comparable(quote), comparable({ ...quote, ...changes })];
  return quoteTermNames.every((name) => isDeepStrictEqual(before[name], after[name]));
}

export async function updateQuote(
  tx: Transaction,
  partnerId: string,
  id: string,
  { status, revision, requestRevision, ...terms }: QuoteChanges,
): Promise<Quote> {
  // Counted first, as the account's own rows come first in the lock order.
  if (!status) await countTowardsDailyLimit(tx, partnerId, 'edit');
  const partner = requireApproved(await lockBidder(tx, partnerId));
  const request = await lockRequest(
    tx,
    requireOwnQuote(partnerId, await findQuote(tx, id)).requestId,
  );
  const quote = await findQuote(tx, id);

  if (request.status !== 'open') refuse(`request_${request.status}`);
  if (!nextState(quoteLifecycle, quote.status, status ? 'withdraw' : 'edit', 'partner'))
    refuse('quote_withdrawn');
  if ((revision ?? quote.revision) !== quote.revision) refuse('quote_edited_elsewhere');
  if (status) return firstOrNotFound(await withdrawQuotes(tx, partnerId, [request], 'partner'));
  if ((requestRevision ?? request.revision) !== request.revision) refuse('request_changed');

  const isRepriced = (terms.priceKrw ?? quote.priceKrw) !== quote.priceKrw;
  const confirms = isOutdated(quote, request) && (requestRevision !== undefined || isRepriced);
  const isSame = hasSameTerms(quote, terms);
  if (isSame && !confirms) return quoteView(quote, request);
  if (confirms && !servesMove(partner, request)) refuse('move_not_served');

  const changes = {
    ...terms,
    revision: quote.revision + 1,
    ...(confirms && { requestRevision: request.revision }),
  };
  const edited = await advanceQuotes(tx, eq(quotes.id, id), 'edit', 'partner', changes);
  return firstOrNotFound(
    await announce(tx, isSame ? 'quoteConfirmed' : 'quoteChanged', edited, [request]),
  );
}

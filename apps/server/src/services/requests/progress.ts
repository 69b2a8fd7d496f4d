import {
  gateFor,
  matchScore,
  partnerActions,
  regionFit,
  servesMove,
  type Instant,
  type RequestProgress,
} from '@moving-quotes/core';
import type { Bidder } from '../partners/records';
import { quoteView, type QuoteRecord } from '../quotes/view';
import { iso } from '../wire-time';
import type { RequestRecord, RequestState } from './state';

/** How a booking ended, for its two parties. */
export function outcomeView({
  cancelNote,
  completedAt,
}: RequestRecord): Pick<RequestProgress, 'cancelNote' | 'completedAt'> {
  return {
    cancelNote: cancelNote ?? undefined,
    completedAt: completedAt === null ? undefined : iso(completedAt),
  };
}

/** Where a request stands for one partner. It holds nothing private. */
export function partnerProgress(
  partner: Bidder,
  {
    request,
    quote,
    bookedThatDay,
  }: { request: RequestState; quote: QuoteRecord | null; bookedThatDay: boolean },
  now: Instant,
): RequestProgress {
  const myQuote = quote ? quoteView(quote, request) : undefined;
  const fit = regionFit(partner.regions, request);
  return {
    status: request.status,
    quoteCount: request.quoteCount,
    chosenQuoteId: request.chosenQuoteId,
    cancelReason: request.cancelReason,
    actions: gateFor(partner.verification).quoteProblem
      ? []
      : partnerActions(request, { quote: myQuote, isServed: servesMove(partner, request) }, now),
    matchScore: matchScore(partner, fit),
    regionFit: fit,
    myQuote,
    bookedThatDay,
  };
}

import {
  nextState,
  quoteLifecycle,
  requestEventProblem,
  type Choice,
  type MoveRequest,
} from '@moving-quotes/core';
import { refuse, refuseIf } from '../../errors';
import { requireOwnRequest } from '../access';
import type { Transaction } from '../context';
import { lockBidder } from '../partners/records';
import { findQuote, isOutdated } from '../quotes/view';
import { getCustomerRequest } from './customer-view';
import { advanceRequest } from './lifecycle';
import { lockRequest } from './state';

export async function chooseQuote(
  tx: Transaction,
  customerId: string,
  id: string,
  choice: Choice,
): Promise<MoveRequest> {
  const { partnerId, requestId } = await findQuote(tx, choice.quoteId);
  if (requestId !== id) refuse('not_found');
  const partner = await lockBidder(tx, partnerId);
  const request = requireOwnRequest(customerId, await lockRequest(tx, id));
  // Only now that the request is locked can the quote no longer change.
  const quote = await findQuote(tx, choice.quoteId);

  const isRepeat = quote.status === 'won' && quote.revision === choice.revision;
  if (!isRepeat) {
    refuseIf(requestEventProblem(request, 'choose', 'customer', tx.now()));
    const canWin =
      nextState(quoteLifecycle, quote.status, 'win', 'customer') &&
      partner?.verification === 'approved';
    if (!canWin) refuse('quote_withdrawn');
    if (isOutdated(quote, request)) refuse('quote_outdated');
    if (quote.revision !== choice.revision) refuse('quote_changed');
    await advanceRequest(tx, request, { event: 'choose', actor: 'customer', quote });
  }
  return getCustomerRequest(tx, customerId, id);
}

export async function cancelRequest(
  tx: Transaction,
  customerId: string,
  id: string,
): Promise<MoveRequest> {
  const request = requireOwnRequest(customerId, await lockRequest(tx, id));
  await advanceRequest(tx, request, { event: 'cancel', actor: 'customer', reason: 'customer' });
  return getCustomerRequest(tx, customerId, id);
}

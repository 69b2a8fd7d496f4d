import {
  cancelProblem,
  nextState,
  quoteLifecycle,
  type Choice,
  type MoveRequest,
} from '@moving-quotes/core';
import { refuse, refuseIf } from '../../errors';
import type { Transaction } from '../context';
import { findQuote } from '../quotes/view';
import { findPartnerForUpdate, lockBidder, requireApproved } from '../partners/records';
import { getCustomerRequest } from './customer-view';
import { advanceRequest, lockRequest, type RequestState } from './lifecycle';
import { getPartnerRequest } from './partner-view';

async function lockOwnRequest(
  tx: Transaction,
  customerId: string,
  id: string,
): Promise<RequestState> {
  const request = await lockRequest(tx, id);
  return request.customerId === customerId ? request : refuse('not_found');
}

export async function chooseQuote(
  tx: Transaction,
  customerId: string,
  id: string,
  choice: Choice,
): Promise<MoveRequest> {
  const { partnerId, requestId } = await findQuote(tx, choice.quoteId);
  if (requestId !== id) refuse('not_found');
  const partner = await lockBidder(tx, partnerId);
  const request = await lockOwnRequest(tx, customerId, id);
  // Only now that the request is locked can the quote no longer change.
  const quote = await findQuote(tx, choice.quoteId);

  const isRepeat = quote.status === 'won' && quote.revision === choice.revision;
  if (!isRepeat) {
    if (request.status !== 'open') refuse(`request_${request.status}`);
    const canWin =
      nextState(quoteLifecycle, quote.status, 'win', 'customer') &&
      partner?.verification === 'approved';
    if (!canWin) refuse('quote_withdrawn');
    if (quote.revision !== choice.revision) refuse('quote_changed');
    await advanceRequest(tx, request, { event: 'choose', quote, actorId: customerId });
  }
  return getCustomerRequest(tx, customerId, id);
}

export async function cancelRequest(
  tx: Transaction,
  customerId: string,
  id: string,
): Promise<MoveRequest> {
  const request = await lockOwnRequest(tx, customerId, id);
  const { partnerSuspended = false } = await getCustomerRequest(tx, customerId, id);
  refuseIf(cancelProblem({ ...request, partnerSuspended }, tx.now()));
  await advanceRequest(tx, request, { event: 'cancel', actorId: customerId });
  return getCustomerRequest(tx, customerId, id);
}

export async function completeRequest(
  tx: Transaction,
  partnerId: string,
  id: string,
): Promise<MoveRequest> {
  const partner = requireApproved(await findPartnerForUpdate(tx, partnerId));
  const request = await lockRequest(tx, id);
  if (request.chosenPartnerId !== partnerId) refuse('not_found');
  await advanceRequest(tx, request, { event: 'complete', actorId: partnerId });
  return getPartnerRequest(tx, { id: partnerId, partner }, id);
}

import { and, eq, inArray } from 'drizzle-orm';
import { quotes, requests } from '../../db/schema';
import type { Transaction } from '../context';
import { notify } from '../notices/notify';
import { advanceRequest, lockLiveRequests, type RequestState } from '../requests/lifecycle';
import { withdrawQuotes } from './bidding';

/**
 * For a locked partner who is leaving the market: withdraws their live quotes, and returns their
 * matched jobs, locked.
 */
export async function withdrawFromMarket(
  tx: Transaction,
  partnerId: string,
): Promise<RequestState[]> {
  const committed = tx.db
    .select({ id: quotes.requestId })
    .from(quotes)
    .where(and(eq(quotes.partnerId, partnerId), inArray(quotes.status, ['submitted', 'won'])));
  const live = await lockLiveRequests(tx, inArray(requests.id, committed));

  const open = live.filter(({ status }) => status === 'open');
  await withdrawQuotes(tx, partnerId, open);
  // One that was matched while this waited for its lock went to another partner.
  return live.filter((request) => request.chosenPartnerId === partnerId);
}

export async function suspendCommitments(tx: Transaction, partnerId: string): Promise<void> {
  for (const { id: requestId, customerId } of await withdrawFromMarket(tx, partnerId)) {
    tx.raise({ type: 'chosenPartnerSuspended', requestId, customerId });
    await notify(tx, 'partnerSuspended', [customerId], requestId);
  }
}

export async function resumeCommitments(tx: Transaction, partnerId: string): Promise<void> {
  for (const job of await lockLiveRequests(tx, eq(requests.chosenPartnerId, partnerId)))
    await notify(tx, 'partnerReinstated', [job.customerId], job.id);
}

/** Ends a locked customer's open and matched moves, as they delete their account. */
export async function closeCustomerMoves(tx: Transaction, customerId: string): Promise<void> {
  for (const request of await lockLiveRequests(tx, eq(requests.customerId, customerId)))
    await advanceRequest(tx, request, { event: 'cancel', actorId: customerId });
}

/** Ends a locked partner's quotes and jobs, as they delete their account. */
export async function closePartnerMoves(tx: Transaction, partnerId: string): Promise<void> {
  for (const job of await withdrawFromMarket(tx, partnerId))
    await advanceRequest(tx, job, { event: 'cancel', actorId: partnerId });
}

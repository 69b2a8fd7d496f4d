import { and, eq, sql } from 'drizzle-orm';
import { quotes, requests } from '../../db/schema';
import type { Transaction } from '../context';
import { notify } from '../notices/notify';
import { holdJob, releaseJob } from '../requests/holds';
import { advanceRequest } from '../requests/lifecycle';
import { bookedJobsOf } from '../requests/partner-view';
import { lockLiveRequests, type RequestState } from '../requests/state';
import { oneOf } from '../sql-rules';
import { withdrawQuotes } from './changes';
import { quoteTransition } from './lifecycle';

/** Withdraws a locked partner's live quotes, and returns their matched jobs, locked. */
async function withdrawFromMarket(tx: Transaction, partnerId: string): Promise<RequestState[]> {
  const committed = sql`${requests.id} = any(array(
    select request_id from ${quotes}
    where ${eq(quotes.partnerId, partnerId)} and ${quoteTransition('withdraw', 'system').applies}
    union all select id from ${bookedJobsOf(partnerId)}))`;
  const live = await lockLiveRequests(tx, committed);
  await withdrawQuotes(
    tx,
    partnerId,
    live.filter(({ status }) => status === 'open'),
    'system',
  );
  // One that was matched while this waited for its lock went to another partner.
  return live.filter((request) => request.chosenPartnerId === partnerId);
}

/** For a locked partner who has just lost their approval. */
export async function suspendCommitments(tx: Transaction, partnerId: string): Promise<void> {
  for (const job of await withdrawFromMarket(tx, partnerId)) {
    await holdJob(tx, job);
    if (!job.onHold) await notify(tx, 'partnerSuspended', [job.customerId], job.id);
  }
}

/** For a locked partner who is approved again. Withdrawn quotes stay withdrawn. */
export async function resumeCommitments(tx: Transaction, partnerId: string): Promise<void> {
  const held = and(
    eq(requests.chosenPartnerId, partnerId),
    oneOf(requests.status, ['matched']),
    requests.onHold.getSQL(),
  );
  for (const job of await lockLiveRequests(tx, held)) {
    await releaseJob(tx, job);
    await notify(tx, 'partnerReinstated', [job.customerId], job.id);
  }
}

/** Ends a locked customer's open and matched moves, as they delete their account. */
export async function closeCustomerMoves(tx: Transaction, customerId: string): Promise<void> {
  for (const request of await lockLiveRequests(tx, eq(requests.customerId, customerId)))
    await advanceRequest(tx, request, { event: 'cancel', actor: 'system', reason: 'customer' });
}

/** Ends a locked partner's quotes and jobs, as they delete their account. */
export async function closePartnerMoves(tx: Transaction, partnerId: string): Promise<void> {
  for (const job of await withdrawFromMarket(tx, partnerId))
    await advanceRequest(tx, job, { event: 'cancel', actor: 'system', reason: 'partner_left' });
}

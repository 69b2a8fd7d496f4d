import {
  automaticCompletion,
  isBeforeMove,
  nextState,
  requestEventProblem,
  requestLifecycle,
  type Actor,
  type CancelReason,
  type Instant,
  type LossReason,
  type RequestFacts,
} from '@moving-quotes/core';
import { and, eq, sql } from 'drizzle-orm';
import { partners, quotes, requests } from '../../db/schema';
import { refuse, refuseIf } from '../../errors';
import type { Transaction } from '../context';
import { notify } from '../notices/notify';
import { advanceQuotes } from '../quotes/lifecycle';
import type { RequestRecord, RequestState } from './state';

type Step = { actor: Actor } & (
  | { event: 'expire' | 'complete' | 'reopen' }
  | { event: 'choose'; quote: { id: string; partnerId: string } }
  | { event: 'cancel'; reason: CancelReason; note?: string }
);

const lossReasons: Record<Step['event'], LossReason | null> = {
  choose: 'other_chosen',
  cancel: 'request_cancelled',
  expire: 'request_expired',
  complete: null,
  reopen: null,
};

function changesOf(request: RequestState, step: Step, now: Instant): Partial<RequestRecord> {
  const completesAt = automaticCompletion(request.moveDate);
  switch (step.event) {
    case 'choose':
      return {
        chosenQuoteId: step.quote.id,
        chosenPartnerId: step.quote.partnerId,
        lapsesAt: completesAt,
      };
    case 'cancel':
      return { cancelReason: step.reason, cancelNote: step.note, completedAt: null };
    case 'complete':
      return {
        completedAt: step.actor === 'system' ? completesAt : now,
        completedEarly: request.completedEarly || isBeforeMove(request.moveDate, now),
      };
    case 'reopen':
      // Time must not complete at once what the customer has just said did not happen.
      return {
        completedAt: null,
        ...(now < completesAt ? { lapsesAt: completesAt } : { onHold: true }),
      };
    case 'expire':
      return {};
  }
}

/** Settles the quotes that a step decides, and returns the partners who lost. */
async function settleQuotes(tx: Transaction, requestId: string, step: Step): Promise<string[]> {
  const lossReason = lossReasons[step.event];
  const ofRequest = eq(quotes.requestId, requestId);
  const winnerId = step.event === 'choose' ? step.quote.id : undefined;
  if (!lossReason) return [];
  const others = and(ofRequest, winnerId ? sql`${quotes.id} <> ${winnerId}` : undefined);
  const losers = await advanceQuotes(tx, others, 'lose', 'system', { lossReason });
  if (winnerId) await advanceQuotes(tx, eq(quotes.id, winnerId), 'win', step.actor);
  return losers.map(({ partnerId }) => partnerId);
}

/** Tells everyone whom a step concerns, except the one who took it. */
async function announce(
  tx: Transaction,
  request: RequestState,
  step: Step,
  loserIds: string[],
): Promise<void> {
  const { id, status, customerId, chosenPartnerId } = request;
  const userIds = [
    ...new Set([customerId, ...(chosenPartnerId ? [chosenPartnerId] : []), ...loserIds]),
  ];
  tx.raise({ type: 'requestChanged', requestId: id, status, userIds });

  if (step.event === 'choose') {
    await notify(tx, 'won', [step.quote.partnerId], id);
    return notify(tx, 'lost', loserIds, id);
  }
  if (step.event === 'cancel' && step.reason === 'partner_backed_out')
    return notify(tx, 'backedOut', [customerId], id);
  const actorId = { customer: customerId, partner: chosenPartnerId, operator: null, system: null }[
    step.actor
  ];
  const kind = (
    { cancel: 'cancelled', expire: 'expired', complete: 'completed', reopen: 'reopened' } as const
  )[step.event];
  return notify(
    tx,
    kind,
    userIds.filter((userId) => userId !== actorId),
    id,
  );
}

/**
 * Moves a locked request along its lifecycle, with all that follows for its quotes and its partner.
 * To enter or leave Completed, lock the partner first.
 */
export async function advanceRequest(
  tx: Transaction,
  request: RequestState & RequestFacts,
  step: Step,
): Promise<RequestState> {
  const { db } = tx;
  const now = tx.now();
  refuseIf(requestEventProblem(request, step.event, step.actor, now));
  const status =
    nextState(requestLifecycle, request.status, step.event, step.actor) ??
    refuse(`request_${request.status}`);

  const loserIds = await settleQuotes(tx, request.id, step);
  const changes = { status, lapsesAt: null, onHold: false, ...changesOf(request, step, now) };
  await db.update(requests).set(changes).where(eq(requests.id, request.id));

  const jobs = Number(status === 'completed') - Number(request.status === 'completed');
  if (jobs !== 0 && request.chosenPartnerId) {
    await db
      .update(partners)
      .set({ jobsCompleted: sql`${partners.jobsCompleted} + ${jobs}` })
      .where(eq(partners.userId, request.chosenPartnerId));
  }
  const advanced = { ...request, ...changes };
  await announce(tx, advanced, step, loserIds);
  return advanced;
}

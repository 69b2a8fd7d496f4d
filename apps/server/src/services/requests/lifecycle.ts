import {
  automaticCompletion,
  nextState,
  quoteLifecycle,
  requestLifecycle,
  statesBefore,
  statusAt,
  type LossReason,
  type RequestEvent,
} from '@moving-quotes/core';
import { and, asc, eq, gt, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { arg, prepared } from '../../db/hot-statements';
import { partners, quotes, requests } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import type { Transaction } from '../context';

const stateColumns = {
  id: requests.id,
  customerId: requests.customerId,
  status: requests.status,
  lapsesAt: requests.lapsesAt,
  moveType: requests.moveType,
  moveDate: requests.moveDate,
  originRegion: requests.originRegion,
  destinationRegion: requests.destinationRegion,
  quoteCount: requests.quoteCount,
  chosenQuoteId: requests.chosenQuoteId,
  chosenPartnerId: requests.chosenPartnerId,
};

/** The part of a request that writes decide on. */
export type RequestState = Pick<typeof requests.$inferSelect, keyof typeof stateColumns>;

type Step = { actorId?: string } & (
  | { event: Exclude<RequestEvent, 'choose'> }
  | { event: 'choose'; quote: { id: string; partnerId: string } }
);

const lossReasonAfter: Partial<Record<RequestEvent, LossReason>> = {
  choose: 'other_chosen',
  cancel: 'request_cancelled',
  expire: 'request_expired',
};

const selectForUpdate = prepared((db) =>
  db
    .select(stateColumns)
    .from(requests)
    .where(eq(requests.id, arg('id', requests.id)))
    .for('no key update')
    .prepare('lock_request'),
);

/** Locks a request, with the status that is stored for it. Only the timer wants that one. */
export async function lockStoredRequest({ db }: Transaction, id: string): Promise<RequestState> {
  return firstOrNotFound(await selectForUpdate(db).execute({ id }));
}

/** Locks a request, with the status that holds once the lock is won. */
export async function lockRequest(tx: Transaction, id: string): Promise<RequestState> {
  const request = await lockStoredRequest(tx, id);
  return { ...request, status: statusAt(request, tx.now()) };
}

/** Locks those of the given requests that are still open or matched. */
export function lockLiveRequests({ db, now }: Transaction, which: SQL): Promise<RequestState[]> {
  return db
    .select(stateColumns)
    .from(requests)
    .where(and(which, gt(requests.lapsesAt, now())))
    .orderBy(asc(requests.id))
    .for('no key update');
}

async function loseQuotes(
  { db, now }: Transaction,
  requestId: string,
  step: Step,
): Promise<string[]> {
  const lossReason = lossReasonAfter[step.event];
  if (!lossReason) return [];
  const losers = await db
    .update(quotes)
    .set({ status: 'lost', lossReason, updatedAt: now() })
    .where(
      and(
        eq(quotes.requestId, requestId),
        inArray(quotes.status, statesBefore(quoteLifecycle, 'lose')),
        step.event === 'choose' ? ne(quotes.id, step.quote.id) : undefined,
      ),
    )
    .returning({ partnerId: quotes.partnerId });
  return losers.map(({ partnerId }) => partnerId);
}

/**
 * Moves a locked request along its lifecycle, with all that follows for its quotes and its partner.
 * To complete one, lock the partner first.
 */
export async function advanceRequest(
  tx: Transaction,
  request: RequestState,
  step: Step,
): Promise<void> {
  const { db, now } = tx;
  const { id: requestId, customerId } = request;
  const status =
    nextState(
      requestLifecycle,
      request.status,
      step.event,
      step.event === 'expire' || step.event === 'complete' ? 'system' : 'customer',
    ) ?? refuse(`request_${request.status}`);
  const changes: Partial<typeof requests.$inferInsert> = { status, lapsesAt: null };
  const loserIds = await loseQuotes(tx, requestId, step);
  let winnerId: string | undefined;

  if (step.event === 'choose') {
    winnerId = step.quote.partnerId;
    changes.chosenQuoteId = step.quote.id;
    changes.chosenPartnerId = winnerId;
    changes.lapsesAt = automaticCompletion(request.moveDate);
    await db
      .update(quotes)
      .set({ status: 'won', updatedAt: now() })
      .where(eq(quotes.id, step.quote.id));
  } else if (step.event === 'complete' && request.chosenPartnerId) {
    winnerId = request.chosenPartnerId;
    changes.completedAt = Math.min(now(), automaticCompletion(request.moveDate));
    await db
      .update(partners)
      .set({ jobsCompleted: sql`${partners.jobsCompleted} + 1` })
      .where(eq(partners.userId, winnerId));
  }

  await db.update(requests).set(changes).where(eq(requests.id, requestId));
  tx.raise({
    type: 'requestChanged',
    requestId,
    status,
    customerId,
    winnerId,
    loserIds,
    actorId: step.actorId,
  });
}

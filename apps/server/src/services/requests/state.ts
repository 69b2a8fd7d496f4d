import { automaticCompletion, statusAt, type Instant } from '@moving-quotes/core';
import { and, asc, eq, type SQL } from 'drizzle-orm';
import { requests } from '../../db/schema';
import { firstOrNotFound } from '../../errors';
import type { Transaction } from '../context';
import { lockCounts } from '../partners/records';
import { isLive } from '../sql-rules';

export const stateColumns = {
  id: requests.id,
  customerId: requests.customerId,
  revision: requests.revision,
  status: requests.status,
  lapsesAt: requests.lapsesAt,
  onHold: requests.onHold,
  moveType: requests.moveType,
  moveDate: requests.moveDate,
  originRegion: requests.originRegion,
  destinationRegion: requests.destinationRegion,
  quoteCount: requests.quoteCount,
  chosenQuoteId: requests.chosenQuoteId,
  chosenPartnerId: requests.chosenPartnerId,
  completedAt: requests.completedAt,
  completedEarly: requests.completedEarly,
  cancelReason: requests.cancelReason,
};

export type RequestRecord = typeof requests.$inferSelect;

/** The part of a request that rules decide on. */
export type RequestState = Pick<RequestRecord, keyof typeof stateColumns>;

/** A stored request as it stands now, though no timer may have stored that yet. */
export function stateAt<Stored extends RequestState>(stored: Stored, now: Instant): Stored {
  const status = statusAt(stored, now);
  if (status === stored.status) return stored;
  const completedAt = status === 'completed' ? automaticCompletion(stored.moveDate) : null;
  return { ...stored, status, completedAt };
}

/** Locks a request, with the status that is stored for it. */
export async function lockStoredRequest({ db }: Transaction, id: string): Promise<RequestRecord> {
  return firstOrNotFound(
    await db.select().from(requests).where(eq(requests.id, id)).for('no key update'),
  );
}

/** Locks a request, with the status that holds once the lock is won. */
export async function lockRequest(tx: Transaction, id: string): Promise<RequestRecord> {
  return stateAt(await lockStoredRequest(tx, id), tx.now());
}

/** Takes the lock that comes before a request's, for a change to its partner's count of jobs. */
export async function lockChosenPartner(tx: Transaction, id: string): Promise<string | null> {
  const { partnerId } = firstOrNotFound(
    await tx.db
      .select({ partnerId: requests.chosenPartnerId })
      .from(requests)
      .where(eq(requests.id, id)),
  );
  if (partnerId) await lockCounts(tx, partnerId);
  return partnerId;
}

/** Locks those of the given requests that are still open or matched. */
export function lockLiveRequests(
  { db, now }: Transaction,
  which: SQL | undefined,
): Promise<RequestState[]> {
  return db
    .select(stateColumns)
    .from(requests)
    .where(and(which, isLive(now())))
    .orderBy(asc(requests.id))
    .for('no key update');
}

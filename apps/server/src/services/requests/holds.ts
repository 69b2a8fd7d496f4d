// A job is on hold while its partner is not approved. Time does not complete it, and once its date
// has passed the customer is asked what happened.
import { automaticCompletion, endOfDay, lapseEvents } from '@moving-quotes/core';
import { eq } from 'drizzle-orm';
import { requests } from '../../db/schema';
import type { Transaction } from '../context';
import { notify } from '../notices/notify';
import { advanceRequest } from './lifecycle';
import {
  lockChosenPartner,
  lockStoredRequest,
  type RequestRecord,
  type RequestState,
} from './state';

async function updateJob(
  tx: Transaction,
  { id, status, customerId }: RequestState,
  changes: Partial<Pick<RequestRecord, 'onHold' | 'lapsesAt'>>,
  partnerSuspended?: true,
): Promise<void> {
  await tx.db.update(requests).set(changes).where(eq(requests.id, id));
  tx.raise({
    type: 'requestChanged',
    requestId: id,
    status,
    userIds: [customerId],
    partnerSuspended,
  });
}

export function holdJob(tx: Transaction, job: RequestState): Promise<void> {
  // One whose customer has been asked already has no timer left, and gets none.
  return updateJob(
    tx,
    job,
    { onHold: true, lapsesAt: job.lapsesAt && endOfDay(job.moveDate) },
    true,
  );
}

/** A job whose date passed on hold stays there, since nobody knows whether it took place. */
export function releaseJob(tx: Transaction, job: RequestState): Promise<void> {
  const isPast = tx.now() >= endOfDay(job.moveDate);
  return updateJob(
    tx,
    job,
    isPast ? { onHold: true } : { onHold: false, lapsesAt: automaticCompletion(job.moveDate) },
  );
}

/** Stores what time has done to a request. Its lock makes this happen, and be told, only once. */
export async function settleLapsedRequest(tx: Transaction, id: string): Promise<void> {
  const partnerId = await lockChosenPartner(tx, id);
  const request = await lockStoredRequest(tx, id);
  const event = lapseEvents[request.status];
  const isDue = request.lapsesAt !== null && request.lapsesAt <= tx.now();
  if (!event || !isDue || request.chosenPartnerId !== partnerId) return;
  if (!request.onHold) return void (await advanceRequest(tx, request, { event, actor: 'system' }));
  await updateJob(tx, request, { lapsesAt: null });
  await notify(tx, 'outcomeUnknown', [request.customerId], id);
}

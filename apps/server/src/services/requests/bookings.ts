import type { MoveRequest } from '@moving-quotes/core';
import { eq } from 'drizzle-orm';
import { reviews } from '../../db/schema';
import { refuse } from '../../errors';
import { requireOwnJob, requireOwnRequest } from '../access';
import { lockUser } from '../accounts/users';
import type { Transaction } from '../context';
import { findPartnerForUpdate, lockBidder, requireApproved } from '../partners/records';
import { getCustomerRequest } from './customer-view';
import { holdJob } from './holds';
import { advanceRequest } from './lifecycle';
import { getPartnerRequest } from './partner-view';
import { lockChosenPartner, lockRequest, lockStoredRequest } from './state';

async function advanceOwnJob(
  tx: Transaction,
  partnerId: string,
  id: string,
  step: Parameters<typeof advanceRequest>[2],
): Promise<MoveRequest> {
  const partner = requireApproved(await findPartnerForUpdate(tx, partnerId));
  await advanceRequest(tx, requireOwnJob(partnerId, await lockRequest(tx, id)), step);
  return getPartnerRequest(tx, { id: partnerId, partner }, id);
}

export function completeRequest(
  tx: Transaction,
  partnerId: string,
  id: string,
): Promise<MoveRequest> {
  return advanceOwnJob(tx, partnerId, id, { event: 'complete', actor: 'partner' });
}

export function backOut(
  tx: Transaction,
  partnerId: string,
  id: string,
  note: string,
): Promise<MoveRequest> {
  return advanceOwnJob(tx, partnerId, id, {
    event: 'cancel',
    actor: 'partner',
    reason: 'partner_backed_out',
    note,
  });
}

export async function confirmMove(
  tx: Transaction,
  customerId: string,
  id: string,
): Promise<MoveRequest> {
  await lockChosenPartner(tx, id);
  const request = requireOwnRequest(customerId, await lockRequest(tx, id));
  await advanceRequest(tx, request, { event: 'complete', actor: 'customer' });
  return getCustomerRequest(tx, customerId, id);
}

/** Undoes an early completion. The job then fares as its partner's other jobs have meanwhile. */
export async function reopenRequest(
  tx: Transaction,
  customerId: string,
  id: string,
): Promise<MoveRequest> {
  // Writing a review takes the same lock, so none can arrive unseen.
  await lockUser(tx, customerId);
  const partnerId = await lockChosenPartner(tx, id);
  const partner = partnerId ? await lockBidder(tx, partnerId) : undefined;
  const request = requireOwnRequest(customerId, await lockRequest(tx, id));
  if (request.chosenPartnerId !== partnerId) refuse('request_changed');
  const isReviewed = (await tx.db.$count(reviews, eq(reviews.requestId, id))) > 0;

  const job = await advanceRequest(
    tx,
    { ...request, isReviewed },
    { event: 'reopen', actor: 'customer' },
  );
  if (!partner)
    await advanceRequest(tx, job, { event: 'cancel', actor: 'system', reason: 'partner_left' });
  else if (partner.verification !== 'approved') await holdJob(tx, job);
  return getCustomerRequest(tx, customerId, id);
}

export async function cancelAsOperator(tx: Transaction, id: string, note: string): Promise<void> {
  const partnerId = await lockChosenPartner(tx, id);
  // As stored, since a job that time has completed is not counted until the timer says so.
  const request = await lockStoredRequest(tx, id);
  if (request.chosenPartnerId !== partnerId) refuse('request_changed');
  await advanceRequest(tx, request, {
    event: 'cancel',
    actor: 'operator',
    reason: 'operator',
    note,
  });
}

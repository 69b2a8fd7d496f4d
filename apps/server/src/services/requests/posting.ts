import {
  limits,
  moveDateProblem,
  quoteDeadline,
  type MoveRequest,
  type NewRequest,
} from '@moving-quotes/core';
import { and, eq } from 'drizzle-orm';
import { requests } from '../../db/schema';
import { firstOrNotFound, refuse, refuseIf } from '../../errors';
import { lockUser } from '../accounts/users';
import type { Context, Transaction } from '../context';
import { countTowardsDailyLimit } from '../daily-limits';
import { announce } from '../notices/announcements';
import { hasStatus } from '../sql-rules';
import { attachUploads } from '../uploads/storage';
import { getCustomerRequest } from './customer-view';
import { detailsOf } from './details';

/** The request that an earlier call with the same key made, if there was one. */
async function findRepeat(
  { db }: Transaction,
  customerId: string,
  { idempotencyKey, bodyHash }: { idempotencyKey: string; bodyHash: string },
): Promise<string | undefined> {
  const [earlier] = await db
    .select({ id: requests.id, bodyHash: requests.bodyHash })
    .from(requests)
    .where(and(eq(requests.customerId, customerId), eq(requests.idempotencyKey, idempotencyKey)));
  if (earlier && earlier.bodyHash !== bodyHash) refuse('idempotency_mismatch');
  return earlier?.id;
}

async function checkOpenRequestCap({ db, now }: Transaction, customerId: string): Promise<void> {
  const open = await db.$count(
    requests,
    and(eq(requests.customerId, customerId), hasStatus(['open'], now())),
  );
  if (open >= limits.openRequests) refuse('too_many_open_requests');
}

export async function postRequest(
  context: Context,
  customerId: string,
  request: NewRequest,
  key?: string,
): Promise<MoveRequest> {
  const details = await detailsOf(context, request);
  const receipt = key && {
    idempotencyKey: context.hash(key),
    bodyHash: context.hash(JSON.stringify(request)),
  };

  return context.transaction(async (tx) => {
    await lockUser(tx, customerId);
    const repeatedId = receipt && (await findRepeat(tx, customerId, receipt));
    if (repeatedId) return getCustomerRequest(tx, customerId, repeatedId);

    const createdAt = tx.now();
    refuseIf(moveDateProblem(request.moveDate, createdAt), 'moveDate');
    await checkOpenRequestCap(tx, customerId);
    await countTowardsDailyLimit(tx, customerId, 'request');
    await attachUploads(tx, customerId, request.photoUrls, (index) => `photoUrls.${index}`);

    const deadline = quoteDeadline(request.moveDate, createdAt);
    const { id } = firstOrNotFound(
      await tx.db
        .insert(requests)
        .values({
          ...details,
          ...receipt,
          customerId,
          quoteDeadline: deadline,
          lapsesAt: deadline,
          createdAt,
        })
        .returning({ id: requests.id }),
    );
    await announce(tx, id);
    return getCustomerRequest(tx, customerId, id);
  });
}

import {
  limits,
  moveDateProblem,
  quoteDeadline,
  type MoveRequest,
  type NewAddress,
  type NewRequest,
} from '@moving-quotes/core';
import { and, eq, gt } from 'drizzle-orm';
import { requests, type Access, type Street } from '../../db/schema';
import { firstOrNotFound, refuse, refuseIf } from '../../errors';
import { districtAt, measureDistance } from '../../geo';
import { lockUser } from '../accounts/users';
import type { Context, Transaction } from '../context';
import { attachUploads } from '../uploads/storage';
import { getCustomerRequest } from './customer-view';

function locate(
  address: NewAddress,
  field: string,
): { region: string; access: Access; street: Street } {
  const { floor, hasElevator, ...street } = address;
  const district = districtAt(address) ?? refuse('outside_korea', field);
  return { region: district.code, access: { floor, hasElevator }, street };
}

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
    and(
      eq(requests.customerId, customerId),
      eq(requests.status, 'open'),
      gt(requests.quoteDeadline, now()),
    ),
  );
  if (open >= limits.openRequests) refuse('too_many_open_requests');
}

export async function postRequest(
  context: Context,
  customerId: string,
  request: NewRequest,
  key?: string,
): Promise<MoveRequest> {
  const { moveType, moveDate, timeSlot, items, wants, photoUrls } = request;
  const origin = locate(request.origin, 'origin');
  const destination = locate(request.destination, 'destination');
  // Before the transaction, so that a slow router holds no lock.
  const distance = await measureDistance(
    origin.street,
    destination.street,
    context.settings.OSRM_URL,
  );
  const receipt = key && {
    idempotencyKey: context.hash(key),
    bodyHash: context.hash(JSON.stringify(request)),
  };

  return context.transaction(async (tx) => {
    await lockUser(tx, customerId);
    const repeatedId = receipt && (await findRepeat(tx, customerId, receipt));
    if (repeatedId) return getCustomerRequest(tx, customerId, repeatedId);

    const createdAt = tx.now();
    refuseIf(moveDateProblem(moveDate, createdAt), 'moveDate');
    await checkOpenRequestCap(tx, customerId);
    await attachUploads(tx, customerId, photoUrls, (index) => `photoUrls.${index}`);

    const deadline = quoteDeadline(moveDate, createdAt);
    const { id } = firstOrNotFound(
      await tx.db
        .insert(requests)
        .values({
          ...distance,
          ...receipt,
          customerId,
          moveType,
          moveDate,
          originRegion: origin.region,
          destinationRegion: destination.region,
          move: {
            origin: origin.access,
            destination: destination.access,
            timeSlot,
            items,
            wants,
            photoUrls,
          },
          streets: { origin: origin.street, destination: destination.street },
          quoteDeadline: deadline,
          lapsesAt: deadline,
          createdAt,
        })
        .returning({ id: requests.id }),
    );
    tx.raise({ type: 'requestPosted', requestId: id });
    return getCustomerRequest(tx, customerId, id);
  });
}

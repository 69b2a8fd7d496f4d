import { DAY, limits, statusAt } from '@moving-quotes/core';
import { and, eq, isNull, lte, not, or } from 'drizzle-orm';
import {
  deletions,
  requests,
  sentCodes,
  sessions,
  signInCodes,
  socialTickets,
  uploads,
} from '../db/schema';
import { finishDeletion } from './accounts/erasure';
import { endSessions } from './accounts/sessions';
import type { Context, Transaction } from './context';
import { advanceRequest, lockStoredRequest } from './requests/lifecycle';
import { lockCounts } from './partners/records';

/** Stores a lapsed request's new status. Its lock makes this happen, and be told, only once. */
async function settleRequest(tx: Transaction, id: string, partnerId: string | null): Promise<void> {
  if (partnerId) await lockCounts(tx, partnerId);
  const request = await lockStoredRequest(tx, id);
  if (statusAt(request, tx.now()) === request.status) return;
  await advanceRequest(tx, request, { event: request.status === 'open' ? 'expire' : 'complete' });
}

async function dropStaleRows(context: Context): Promise<void> {
  const { db } = context;
  const now = context.now();
  await context.transaction((tx) => endSessions(tx, lte(sessions.expiresAt, now)));
  await db.delete(socialTickets).where(lte(socialTickets.expiresAt, now));
  await db.delete(sentCodes).where(lte(sentCodes.sentAt, now - DAY));
  await db
    .delete(signInCodes)
    .where(
      and(
        lte(signInCodes.issuedAt, now - DAY),
        or(isNull(signInCodes.lockedUntil), lte(signInCodes.lockedUntil, now)),
      ),
    );
  await db
    .delete(uploads)
    .where(
      and(not(uploads.attached), lte(uploads.createdAt, now - limits.unattachedUploadDays * DAY)),
    );
}

/** Does all that has come due. It reads only the database, so it catches up after any outage. */
export async function runDueWork(context: Context): Promise<void> {
  const { db, now, transaction } = context;
  const lapsed = await db
    .select({ id: requests.id, partnerId: requests.chosenPartnerId })
    .from(requests)
    .where(lte(requests.lapsesAt, now()));
  for (const { id, partnerId } of lapsed)
    await transaction((tx) => settleRequest(tx, id, partnerId));

  const due = await db
    .select({ id: deletions.id })
    .from(deletions)
    .where(and(eq(deletions.status, 'pending'), lte(deletions.dueAt, now())));
  for (const { id } of due) await transaction((tx) => finishDeletion(tx, id));

  await dropStaleRows(context);
}

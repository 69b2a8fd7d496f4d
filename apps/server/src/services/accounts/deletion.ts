import { DAY, limits, type DeletionRequest, type Page } from '@moving-quotes/core';
import { and, eq } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { deletions, identities, sessions, users } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import type { Scope, Transaction } from '../context';
import { closeCustomerMoves, closePartnerMoves } from '../quotes/commitments';
import { closeVerification } from '../verification/departure';
import { findPartnerForUpdate } from '../partners/records';
import { iso } from '../wire-time';
import { endSessions } from './sessions';
import { lockUser } from './users';

export function deletionView(row: typeof deletions.$inferSelect): DeletionRequest {
  const { id, userId, role, status } = row;
  return { id, userId, role, status, requestedAt: iso(row.requestedAt), dueAt: iso(row.dueAt) };
}

async function closePartner(tx: Transaction, partnerId: string): Promise<void> {
  const partner = await findPartnerForUpdate(tx, partnerId);
  if (!partner) return;

  await closePartnerMoves(tx, partnerId);
  await closeVerification(tx, partner);
}

/** Closes an account at once, and queues the erasure of its personal data. */
export async function deleteAccount(tx: Transaction, userId: string): Promise<DeletionRequest> {
  const { role } = await lockUser(tx, userId);
  if (role === 'operator') refuse('operator_not_deletable');
  await (role === 'partner' ? closePartner : closeCustomerMoves)(tx, userId);

  const requestedAt = tx.now();
  await tx.db
    .update(users)
    .set({ phone: null, deletedAt: requestedAt })
    .where(eq(users.id, userId));
  await tx.db.delete(identities).where(eq(identities.userId, userId));
  await endSessions(tx, eq(sessions.userId, userId));
  tx.raise({ type: 'queuesChanged' });

  const dueAt = requestedAt + limits.erasureDays * DAY;
  return deletionView(
    firstOrNotFound(
      await tx.db.insert(deletions).values({ userId, role, requestedAt, dueAt }).returning(),
    ),
  );
}

export function listDeletions(
  { db }: Scope,
  { status, cursor }: { status: DeletionRequest['status']; cursor?: string },
): Promise<Page<DeletionRequest>> {
  return pageBySeq(
    { seq: deletions.seq, first: status === 'pending' ? 'oldest' : 'newest', cursor },
    (afterCursor) =>
      db
        .select()
        .from(deletions)
        .where(and(eq(deletions.status, status), afterCursor)),
    deletionView,
  );
}

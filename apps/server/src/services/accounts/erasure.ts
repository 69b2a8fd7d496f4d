import type { DeletionRequest } from '@moving-quotes/core';
import { eq } from 'drizzle-orm';
import {
  dailyUsage,
  deletions,
  inquiries,
  notices,
  reviewReports,
  uploads,
  users,
} from '../../db/schema';
import { firstOrNotFound } from '../../errors';
import type { Transaction } from '../context';
import { eraseMoveData } from '../requests/erasure';
import { eraseVerification } from '../verification/departure';
import { deletionView } from './deletion';

/** Erases a deleted account's personal data. Its reviews stay, as those of a former user. */
export async function finishDeletion(tx: Transaction, id: string): Promise<DeletionRequest> {
  const { db } = tx;
  const deletion = firstOrNotFound(
    await db.update(deletions).set({ status: 'done' }).where(eq(deletions.id, id)).returning(),
  );
  const { userId } = deletion;
  await db.update(users).set({ displayName: '' }).where(eq(users.id, userId));
  await eraseVerification(tx, userId);
  await eraseMoveData(db, userId);
  await db.delete(uploads).where(eq(uploads.ownerId, userId));
  await db.delete(inquiries).where(eq(inquiries.userId, userId));
  await db.delete(reviewReports).where(eq(reviewReports.reporterId, userId));
  await db.delete(notices).where(eq(notices.userId, userId));
  await db.delete(dailyUsage).where(eq(dailyUsage.userId, userId));
  tx.raise({ type: 'queuesChanged' });
  return deletionView(deletion);
}

import type { DeletionRequest } from '@moving-quotes/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import {
  deletions,
  inquiries,
  partners,
  quotes,
  requests,
  reviewReports,
  submissions,
  uploads,
  users,
  verificationLog,
} from '../../db/schema';
import { firstOrNotFound } from '../../errors';
import type { Transaction } from '../context';
import { deletionView } from './deletion';

const NO_OPENING_DATE = '9999-01-01';

async function erasePartner(db: Db, partnerId: string): Promise<void> {
  await db
    .update(partners)
    .set({
      businessName: '',
      bizRegNo: '',
      representativeName: '',
      businessPhone: '',
      openedOn: NO_OPENING_DATE,
      insuredUntil: null,
      suspension: null,
    })
    .where(eq(partners.userId, partnerId));
  await db.delete(submissions).where(eq(submissions.partnerId, partnerId));
  await db
    .update(verificationLog)
    .set({ reason: null })
    .where(eq(verificationLog.partnerId, partnerId));
  await db.update(quotes).set({ note: '' }).where(eq(quotes.partnerId, partnerId));
}

async function eraseRequests(db: Db, customerId: string): Promise<void> {
  for (const { id, move } of await db
    .select()
    .from(requests)
    .where(eq(requests.customerId, customerId))) {
    const items = move.items.map((item) => ({ ...item, note: '' }));
    await db
      .update(requests)
      .set({
        streets: null,
        move: { ...move, items, photoUrls: [] },
        idempotencyKey: null,
        bodyHash: null,
      })
      .where(eq(requests.id, id));
  }
}

/** Erases a deleted account's personal data. Its reviews stay, as those of a former user. */
export async function finishDeletion({ db }: Transaction, id: string): Promise<DeletionRequest> {
  const deletion = firstOrNotFound(
    await db.update(deletions).set({ status: 'done' }).where(eq(deletions.id, id)).returning(),
  );
  const { userId } = deletion;
  await db.update(users).set({ displayName: '' }).where(eq(users.id, userId));
  await erasePartner(db, userId);
  await eraseRequests(db, userId);
  await db.delete(uploads).where(eq(uploads.ownerId, userId));
  await db.delete(inquiries).where(eq(inquiries.userId, userId));
  await db.delete(reviewReports).where(eq(reviewReports.reporterId, userId));
  return deletionView(deletion);
}

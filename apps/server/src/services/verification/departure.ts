import { eq } from 'drizzle-orm';
import { flaggedNumbers, partners, submissions, verificationLog } from '../../db/schema';
import type { Transaction } from '../context';
import type { PartnerRecord } from '../partners/records';
import { supersede } from './submissions';

const NO_OPENING_DATE = '9999-01-01';

/** For a locked partner who deletes their account: frees their number and their place in the queue. */
export async function closeVerification(tx: Transaction, partner: PartnerRecord): Promise<void> {
  const { userId, bizRegNo, verification } = partner;
  await tx.db.update(partners).set({ deletedAt: tx.now() }).where(eq(partners.userId, userId));
  await supersede(tx, userId, { waiting: 'withdrawn' });
  if (verification === 'suspended') {
    await tx.db
      .insert(flaggedNumbers)
      .values({ hash: tx.hash(bizRegNo) })
      .onConflictDoNothing();
  }
  tx.raise({ type: 'queuesChanged' });
}

/** Erases what a deleted account sent. Its counts stay, under a keyed hash of the number it held. */
export async function eraseVerification({ db, hash }: Transaction, userId: string): Promise<void> {
  const byId = eq(partners.userId, userId);
  const [partner] = await db.select().from(partners).where(byId);
  if (!partner) return;

  const { verifiedAt, bizRegNo } = partner;
  await db
    .update(partners)
    .set({
      formerNumberHash: verifiedAt !== null && bizRegNo ? hash(bizRegNo) : undefined,
      businessName: '',
      bizRegNo: '',
      representativeName: '',
      businessPhone: '',
      openedOn: NO_OPENING_DATE,
      insuredUntil: null,
      remindOn: null,
      suspension: null,
    })
    .where(byId);
  await db.delete(submissions).where(eq(submissions.partnerId, userId));
  await db
    .update(verificationLog)
    .set({ reason: null, businessName: null })
    .where(eq(verificationLog.partnerId, userId));
}

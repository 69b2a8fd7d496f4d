import { gateFor } from '@moving-quotes/core';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { arg, prepared } from '../../db/hot-statements';
import { partners } from '../../db/schema';
import { refuse, refuseIf } from '../../errors';
import type { Transaction } from '../context';

export type PartnerRecord = typeof partners.$inferSelect;

export const bidderColumns = {
  verification: partners.verification,
  regions: partners.regions,
  moveTypes: partners.moveTypes,
  ratingAvg: partners.ratingAvg,
  jobsCompleted: partners.jobsCompleted,
};

/** The part of a profile that decides what a partner may see and do. */
export type Bidder = Pick<PartnerRecord, keyof typeof bidderColumns>;

export function isPartner(userId: string | SQL): SQL | undefined {
  return and(eq(partners.userId, userId), isNull(partners.deletedAt));
}

const selectBidderForShare = prepared((db) =>
  db
    .select(bidderColumns)
    .from(partners)
    .where(isPartner(arg('id', partners.userId)))
    .for('share')
    .prepare('lock_bidder'),
);

/** Holds a partner's status until the commit, so that a suspension cannot slip in between. */
export async function lockBidder({ db }: Transaction, id: string): Promise<Bidder | undefined> {
  const [partner] = await selectBidderForShare(db).execute({ id });
  return partner;
}

/** The quote gate. */
export function requireApproved<Partner extends Bidder>(partner: Partner | undefined): Partner {
  refuseIf(gateFor(partner?.verification).quoteProblem);
  return partner ?? refuse('verification_required');
}

export async function findPartnerForUpdate(
  { db }: Transaction,
  id: string,
): Promise<PartnerRecord | undefined> {
  const [partner] = await db.select().from(partners).where(isPartner(id)).for('no key update');
  return partner;
}

export async function lockPartner(tx: Transaction, id: string): Promise<PartnerRecord> {
  return (await findPartnerForUpdate(tx, id)) ?? refuse('not_found');
}

/** Locks the row that holds a partner's job and rating counts, which outlive their account. */
export async function lockCounts({ db }: Transaction, id: string): Promise<void> {
  await db
    .select({ id: partners.userId })
    .from(partners)
    .where(eq(partners.userId, id))
    .for('no key update');
}

import {
  openingDateProblem,
  type Application,
  type Offering,
  type PartnerProfile,
} from '@moving-quotes/core';
import { and, eq } from 'drizzle-orm';
import { partners, submissions } from '../../db/schema';
import { firstOrNotFound, refuse, refuseIf } from '../../errors';
import { findRegion } from '../../geo';
import { lockUser } from '../accounts/users';
import type { Transaction } from '../context';
import { attachUploads } from '../uploads/storage';
import { recordStep } from './history';
import { getOwnProfile, type SubmissionRecord } from './profiles';
import { findPartnerForUpdate, lockPartner, type PartnerRecord } from '../partners/records';
import { statusAfter } from './transitions';

function checkRegions(codes: string[] = []): void {
  if (!codes.every(findRegion)) refuse('unknown_region', 'regions');
}

function kindOf(partner: PartnerRecord | undefined): SubmissionRecord['kind'] {
  if (!partner) return 'first';
  return partner.verification === 'approved' ? 'change' : 'resubmission';
}

export async function submitApplication(
  tx: Transaction,
  partnerId: string,
  application: Application,
): Promise<PartnerProfile> {
  const { documents, vehicleType, moveTypes, regions, ...business } = application;
  await lockUser(tx, partnerId);
  const partner = await findPartnerForUpdate(tx, partnerId);
  const verification = statusAfter(partner, 'submit', 'partner_suspended');

  refuseIf(openingDateProblem(business.openedOn, tx.now()), 'openedOn');
  checkRegions(regions);
  const urls = documents.map(({ url }) => url);
  await attachUploads(tx, partnerId, urls, (index) => `documents.${index}.url`);

  // An approved partner keeps the approved business fields until the new ones are approved too.
  const immediate = { vehicleType, moveTypes, regions, verification };
  await tx.db
    .insert(partners)
    .values({ userId: partnerId, ...business, ...immediate })
    .onConflictDoUpdate({
      target: partners.userId,
      set: verification === 'approved' ? immediate : { ...business, ...immediate },
    });

  await replacePendingSubmission(tx, partnerId);
  const { id: submissionId } = firstOrNotFound(
    await tx.db
      .insert(submissions)
      .values({ partnerId, application, kind: kindOf(partner), submittedAt: tx.now() })
      .returning(),
  );
  await recordStep(tx, verification, { event: 'submit', partnerId, submissionId });
  return getOwnProfile(tx, partnerId);
}

/** Takes a partner's waiting submission out of the queue; a decision on it is then refused. */
export async function replacePendingSubmission(
  { db }: Transaction,
  partnerId: string,
): Promise<void> {
  await db
    .update(submissions)
    .set({ status: 'replaced' })
    .where(and(eq(submissions.partnerId, partnerId), eq(submissions.status, 'pending')));
}

export async function updateOffering(
  tx: Transaction,
  partnerId: string,
  changes: Partial<Offering>,
): Promise<PartnerProfile> {
  const { verification } = await lockPartner(tx, partnerId);
  if (verification === 'suspended') refuse('partner_suspended');
  checkRegions(changes.regions);
  await tx.db
    .update(partners)
    .set({ ...changes, verification })
    .where(eq(partners.userId, partnerId));
  return getOwnProfile(tx, partnerId);
}

import {
  openingDateProblem,
  type Application,
  type Offering,
  type PartnerProfile,
} from '@moving-quotes/core';
import { and, eq, sql } from 'drizzle-orm';
import { partners, submissions } from '../../db/schema';
import { firstOrNotFound, refuse, refuseIf } from '../../errors';
import { findRegion } from '../../geo';
import { lockUser } from '../accounts/users';
import type { Transaction } from '../context';
import { countTowardsDailyLimit } from '../daily-limits';
import { findPartnerForUpdate, lockPartner, type PartnerRecord } from '../partners/records';
import { attachUploads } from '../uploads/storage';
import { digestsOf, fingerprintsOf } from './fingerprints';
import { recordStep } from './history';
import { getOwnProfile } from './profiles';
import { wasEverApproved } from './past-approval';
import {
  approvedSubmissionId,
  businessColumnsOf,
  currentSubmissions,
  supersede,
  type SubmissionRecord,
} from './submissions';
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
  const { documents, vehicleType, moveTypes, regions } = application;
  await lockUser(tx, partnerId);
  const partner = await findPartnerForUpdate(tx, partnerId);
  const verification = statusAfter(partner, 'submit', 'partner');
  const kind = kindOf(partner);

  refuseIf(openingDateProblem(application.openedOn, tx.now()), 'openedOn');
  checkRegions(regions);
  const urls = documents.map(({ url }) => url);
  await attachUploads(tx, partnerId, urls, (index) => `documents.${index}.url`);
  await countTowardsDailyLimit(tx, partnerId, 'application');

  // Customers' quotes and bookings show this row, so approved details give way only to approved ones.
  const immediate = { vehicleType, moveTypes, regions, verification };
  const whole = { ...businessColumnsOf(application), ...immediate };
  await tx.db
    .insert(partners)
    .values({ userId: partnerId, ...whole })
    .onConflictDoUpdate({
      target: partners.userId,
      set: partner && wasEverApproved(partner) ? immediate : whole,
    });

  const keep = kind === 'change' ? await approvedSubmissionId(tx, partnerId) : undefined;
  await supersede(tx, partnerId, { keep });
  const digests = await digestsOf(tx, partnerId, documents);
  const fingerprints = fingerprintsOf(application, digests);
  const { id: submissionId } = firstOrNotFound(
    await tx.db
      .insert(submissions)
      .values({ partnerId, application, kind, digests, fingerprints, submittedAt: tx.now() })
      .returning(),
  );
  await recordStep(tx, verification, { event: 'submit', partnerId, submissionId });
  return getOwnProfile(tx, partnerId);
}

/** Drops an approved partner's pending or rejected change. With none, there is nothing to do. */
export async function withdrawChange(tx: Transaction, partnerId: string): Promise<PartnerProfile> {
  const verification = statusAfter(await lockPartner(tx, partnerId), 'withdraw', 'partner');
  const [change, approved] = await currentSubmissions(tx, partnerId);
  if (change && approved) {
    await supersede(tx, partnerId, { keep: approved.id, waiting: 'withdrawn' });
    await recordStep(tx, verification, { event: 'withdraw', partnerId, submissionId: change.id });
  }
  return getOwnProfile(tx, partnerId);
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

  // The operator decides on what is in force, and the submission records what they saw.
  const waiting = await tx.db
    .update(submissions)
    .set({ application: sql`application || ${JSON.stringify(changes)}::jsonb` })
    .where(and(eq(submissions.partnerId, partnerId), eq(submissions.status, 'pending')))
    .returning({ id: submissions.id });
  if (waiting.length > 0) tx.raise({ type: 'queuesChanged' });
  return getOwnProfile(tx, partnerId);
}

import type { PartnerProfile } from '@moving-quotes/core';
import { eq } from 'drizzle-orm';
import { partners } from '../../db/schema';
import { refuse } from '../../errors';
import type { Transaction } from '../context';
import { lockPartner } from '../partners/records';
import { resumeCommitments, suspendCommitments } from '../quotes/commitments';
import { recordStep } from './history';
import { getProfile } from './profiles';
import { approvedSubmissionId, supersede } from './submissions';
import { statusAfter } from './transitions';

interface Sanction {
  partnerId: string;
  operatorId: string;
  reason: string;
}

export async function suspendPartner(tx: Transaction, sanction: Sanction): Promise<PartnerProfile> {
  const { partnerId, reason } = sanction;
  const partner = await lockPartner(tx, partnerId);
  const verification = statusAfter(partner, 'suspend', 'operator');
  const suspension = { reason, earlier: partner.verification };
  await tx.db
    .update(partners)
    .set({ verification, suspension })
    .where(eq(partners.userId, partnerId));

  await suspendCommitments(tx, partnerId);

  await recordStep(tx, verification, { ...sanction, event: 'suspend' });
  return getProfile(tx, partnerId);
}

/** Suspends the partner and clears the approval, so that its number is free for the real owner. */
export async function revokePartner(tx: Transaction, sanction: Sanction): Promise<PartnerProfile> {
  const { partnerId, reason } = sanction;
  const partner = await lockPartner(tx, partnerId);
  const verification = statusAfter(partner, 'revoke', 'operator');
  if (partner.verifiedAt === null) refuse('not_approved');
  await tx.db
    .update(partners)
    .set({
      verification,
      suspension: { reason, earlier: 'rejected', revoked: true },
      formerNumberHash: tx.hash(partner.bizRegNo),
      verifiedAt: null,
      checks: [],
      insuredUntil: null,
      remindOn: null,
    })
    .where(eq(partners.userId, partnerId));

  const submissionId = await approvedSubmissionId(tx, partnerId);
  await supersede(tx, partnerId, { keep: submissionId, waiting: 'withdrawn' });
  if (partner.verification !== 'suspended') await suspendCommitments(tx, partnerId);

  await recordStep(tx, verification, { ...sanction, event: 'revoke', submissionId });
  return getProfile(tx, partnerId);
}

/** Restores the state before the suspension. Withdrawn quotes stay withdrawn. */
export async function reinstatePartner(
  tx: Transaction,
  sanction: Sanction,
): Promise<PartnerProfile> {
  const { partnerId } = sanction;
  const verification = statusAfter(await lockPartner(tx, partnerId), 'reinstate', 'operator');
  await tx.db
    .update(partners)
    .set({ verification, suspension: null })
    .where(eq(partners.userId, partnerId));
  if (verification === 'approved') await resumeCommitments(tx, partnerId);
  await recordStep(tx, verification, { ...sanction, event: 'reinstate' });
  return getProfile(tx, partnerId);
}

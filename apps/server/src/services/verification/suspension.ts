import type { PartnerProfile } from '@moving-quotes/core';
import { eq } from 'drizzle-orm';
import { partners } from '../../db/schema';
import type { Transaction } from '../context';
import { resumeCommitments, suspendCommitments } from '../quotes/commitments';
import { recordStep } from './history';
import { getProfile } from './profiles';
import { lockPartner } from '../partners/records';
import { statusAfter } from './transitions';

interface Sanction {
  partnerId: string;
  operatorId: string;
  reason: string;
}

export async function suspendPartner(tx: Transaction, sanction: Sanction): Promise<PartnerProfile> {
  const { partnerId, reason } = sanction;
  const partner = await lockPartner(tx, partnerId);
  const verification = statusAfter(partner, 'suspend', 'already_suspended');
  const suspension = { reason, earlier: partner.verification };
  await tx.db
    .update(partners)
    .set({ verification, suspension })
    .where(eq(partners.userId, partnerId));

  await suspendCommitments(tx, partnerId);

  await recordStep(tx, verification, { ...sanction, event: 'suspend' });
  return getProfile(tx, partnerId);
}

/** Restores the state before the suspension. Withdrawn quotes stay withdrawn. */
export async function reinstatePartner(
  tx: Transaction,
  sanction: Sanction,
): Promise<PartnerProfile> {
  const { partnerId } = sanction;
  const verification = statusAfter(await lockPartner(tx, partnerId), 'reinstate', 'not_suspended');
  await tx.db
    .update(partners)
    .set({ verification, suspension: null })
    .where(eq(partners.userId, partnerId));
  await resumeCommitments(tx, partnerId);
  await recordStep(tx, verification, { ...sanction, event: 'reinstate' });
  return getProfile(tx, partnerId);
}

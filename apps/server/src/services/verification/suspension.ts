import type { PartnerProfile } from '@moving-quotes/core';
import { eq } from 'drizzle-orm';
import { partners } from '../../db/schema';
import type { Transaction } from '../context';
import { withdrawFromMarket } from '../quotes/commitments';
import { recordStep } from './history';
import { getProfile } from './profiles';
import { lockPartner } from './standing';
import { statusAfter } from './transitions';

interface Ruling {
  partnerId: string;
  operatorId: string;
  reason: string;
}

export async function suspendPartner(tx: Transaction, ruling: Ruling): Promise<PartnerProfile> {
  const { partnerId, reason } = ruling;
  const partner = await lockPartner(tx, partnerId);
  const verification = statusAfter(partner, 'suspend', 'already_suspended');
  const suspension = { reason, earlier: partner.verification };
  await tx.db
    .update(partners)
    .set({ verification, suspension })
    .where(eq(partners.userId, partnerId));

  for (const { id: requestId, customerId } of await withdrawFromMarket(tx, partnerId)) {
    tx.raise({ type: 'chosenPartnerSuspended', requestId, customerId });
  }

  await recordStep(tx, verification, { ...ruling, event: 'suspend' });
  return getProfile(tx, partnerId);
}

/** Restores the state before the suspension. Withdrawn quotes stay withdrawn. */
export async function reinstatePartner(tx: Transaction, ruling: Ruling): Promise<PartnerProfile> {
  const { partnerId } = ruling;
  const verification = statusAfter(await lockPartner(tx, partnerId), 'reinstate', 'not_suspended');
  await tx.db
    .update(partners)
    .set({ verification, suspension: null })
    .where(eq(partners.userId, partnerId));
  await recordStep(tx, verification, { ...ruling, event: 'reinstate' });
  return getProfile(tx, partnerId);
}

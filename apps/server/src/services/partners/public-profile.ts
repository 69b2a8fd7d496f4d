import { koreanDay, type PublicPartner } from '@moving-quotes/core';
import { partners } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import type { Scope } from '../context';
import { wasEverApproved } from '../verification/past-approval';
import { isoOrNull } from '../wire-time';
import { ratingBreakdown } from './ratings';
import { isPartner } from './records';
import { summaryView } from './summary';

/** Only what an operator has approved is public, so an applicant has no public profile. */
export async function getPublicProfile(scope: Scope, partnerId: string): Promise<PublicPartner> {
  const partner = firstOrNotFound(
    await scope.db.select().from(partners).where(isPartner(partnerId)),
  );
  if (!wasEverApproved(partner)) refuse('not_found');
  const { businessPhone, regions, moveTypes, checks, insuredUntil } = partner;
  return {
    ...summaryView(partner, koreanDay(scope.now())),
    businessPhone,
    regions,
    moveTypes,
    checks,
    insuredUntil,
    verifiedAt: isoOrNull(partner.verifiedAt),
    ratingBreakdown: await ratingBreakdown(scope, partnerId),
  };
}

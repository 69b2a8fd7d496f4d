import {
  addDays,
  DAY,
  INSURANCE_WARNING_DAYS,
  koreanDay,
  limits,
  type Instant,
  type Page,
  type PartnerProfile,
  type Recheck,
} from '@moving-quotes/core';
import { and, between, eq, lte, or, sql, type SQL } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { isInBusiness, partners } from '../../db/schema';
import type { Scope, Transaction } from '../context';
import { partnerRowColumns } from '../partners/directory';
import { lockPartner } from '../partners/records';
import { iso } from '../wire-time';
import { recordStep } from './history';
import { getProfile } from './profiles';
import { statusAfter } from './transitions';

function approvalIsOld(now: Instant): SQL {
  return lte(partners.verifiedAt, now - limits.recheckDays * DAY);
}

/** A policy that has ended earns no badge, and so leaves the operator nothing to check. */
function insuranceEndsSoon(now: Instant): SQL {
  const today = koreanDay(now);
  return between(partners.insuredUntil, today, addDays(today, INSURANCE_WARNING_DAYS));
}

export function isDueForRecheck(now: Instant): SQL | undefined {
  return and(isInBusiness, or(approvalIsOld(now), insuranceEndsSoon(now)));
}

export function listRechecks({ db, now }: Scope, cursor?: string): Promise<Page<Recheck>> {
  const at = now();
  return pageBySeq(
    { seq: partners.seq, first: 'oldest', cursor },
    (afterCursor) =>
      db
        .select({
          ...partnerRowColumns,
          seq: partners.seq,
          verifiedAt: sql<Instant>`${partners.verifiedAt}`.mapWith(partners.verifiedAt),
          approvalIsOld: sql<boolean>`${approvalIsOld(at)}`,
          insuranceEndsOn: sql<
            string | null
          >`case when ${insuranceEndsSoon(at)} then ${partners.insuredUntil} end`.mapWith(
            partners.insuredUntil,
          ),
        })
        .from(partners)
        .where(and(isDueForRecheck(at), afterCursor)),
    ({ seq, verifiedAt, ...row }) => ({ ...row, verifiedAt: iso(verifiedAt) }),
  );
}

/** Records that the business is still active, which moves the date that customers see. */
export async function recheckPartner(
  tx: Transaction,
  check: { partnerId: string; operatorId: string },
): Promise<PartnerProfile> {
  const { partnerId } = check;
  const verification = statusAfter(await lockPartner(tx, partnerId), 'recheck', 'operator');
  await tx.db
    .update(partners)
    .set({ verification, verifiedAt: tx.now() })
    .where(eq(partners.userId, partnerId));
  await recordStep(tx, verification, { ...check, event: 'recheck', checks: ['business_active'] });
  return getProfile(tx, partnerId);
}

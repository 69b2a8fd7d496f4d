import {
  FORMER_USER,
  isInsured,
  wholeYearsBetween,
  type Day,
  type PartnerSummary,
} from '@moving-quotes/core';
import { sql } from 'drizzle-orm';
import { partners } from '../../db/schema';
import type { PartnerRecord } from './records';

/** A joined partner's name as other people see it. */
export const shownBusinessName = sql<string>`case when ${partners.deletedAt} is null then ${partners.businessName} else ${FORMER_USER} end`;

export const summaryColumns = {
  userId: partners.userId,
  businessName: partners.businessName,
  bizRegNo: partners.bizRegNo,
  verification: partners.verification,
  insuredUntil: partners.insuredUntil,
  vehicleType: partners.vehicleType,
  openedOn: partners.openedOn,
  jobsCompleted: partners.jobsCompleted,
  ratingAvg: partners.ratingAvg,
  ratingCount: partners.ratingCount,
  deletedAt: partners.deletedAt,
};

export function summaryView(
  partner: Pick<PartnerRecord, keyof typeof summaryColumns>,
  today: Day,
  insuredOn = today,
): PartnerSummary {
  const former = partner.deletedAt !== null;
  const verified = !former && partner.verification === 'approved';
  return {
    id: partner.userId,
    businessName: former ? FORMER_USER : partner.businessName,
    bizRegNo: former ? '' : partner.bizRegNo,
    former,
    verified,
    insured: verified && isInsured(partner.insuredUntil, insuredOn),
    vehicleType: partner.vehicleType,
    yearsActive: wholeYearsBetween(partner.openedOn, today),
    jobsCompleted: partner.jobsCompleted,
    ratingAvg: partner.ratingAvg,
    ratingCount: partner.ratingCount,
  };
}

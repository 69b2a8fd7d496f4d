import {
  koreanDay,
  matchScore,
  wholeYearsBetween,
  type PartnerProfile,
  type Submission,
} from '@moving-quotes/core';
import { desc, eq } from 'drizzle-orm';
import { partners, submissions } from '../../db/schema';
import { firstOrNotFound } from '../../errors';
import type { Scope } from '../context';
import { iso, isoOrNull } from '../wire-time';
import { historyOf } from './history';
import { isPartner } from '../partners/records';

export type SubmissionRecord = typeof submissions.$inferSelect;

export function submissionView(row: SubmissionRecord): Submission {
  const { id: submissionId, partnerId, status } = row;
  return { ...row.application, submissionId, partnerId, status, submittedAt: iso(row.submittedAt) };
}

/** The whole profile, for operators. */
export async function getProfile(scope: Scope, partnerId: string): Promise<PartnerProfile> {
  const { partners: partner, submissions: newest } = firstOrNotFound(
    await scope.db
      .select()
      .from(partners)
      .innerJoin(submissions, eq(submissions.partnerId, partners.userId))
      .where(isPartner(partnerId))
      .orderBy(desc(submissions.seq))
      .limit(1),
  );
  const history = await historyOf(scope, partnerId);
  const rejection = history.find(
    ({ event, submissionId }) => event === 'reject' && submissionId === newest.id,
  );
  return {
    ...partner,
    verifiedAt: isoOrNull(partner.verifiedAt),
    suspendReason: partner.suspension?.reason ?? null,
    yearsActive: wholeYearsBetween(partner.openedOn, koreanDay(scope.now())),
    matchScore: matchScore(partner, 1),
    submission: submissionView(newest),
    submissionId: newest.id,
    rejectReason: rejection?.reason ?? null,
    issues: rejection?.issues ?? [],
    history,
  };
}

/** A partner is told what was decided and why, but not by whom. */
export async function getOwnProfile(scope: Scope, partnerId: string): Promise<PartnerProfile> {
  const profile = await getProfile(scope, partnerId);
  return { ...profile, history: profile.history.map(({ operator, ...entry }) => entry) };
}

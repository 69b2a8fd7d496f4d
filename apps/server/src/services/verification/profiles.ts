import {
  koreanDay,
  matchScore,
  wholeYearsBetween,
  type PartnerDetail,
  type PartnerProfile,
} from '@moving-quotes/core';
import { and, desc, eq } from 'drizzle-orm';
import { isCurrent, partners, submissions, users } from '../../db/schema';
import { firstOrNotFound } from '../../errors';
import type { Scope } from '../context';
import { isPartner } from '../partners/records';
import { conductOf } from '../quotes/conduct';
import { isoOrNull } from '../wire-time';
import { historyOf } from './history';
import { submissionView } from './submissions';

/** The whole profile, for operators. */
export async function getProfile(scope: Scope, partnerId: string): Promise<PartnerProfile> {
  const rows = await scope.db
    .select({ partner: partners, submission: submissions })
    .from(partners)
    .innerJoin(submissions, eq(submissions.partnerId, partners.userId))
    .where(and(isPartner(partnerId), isCurrent))
    .orderBy(desc(submissions.seq));
  const { partner, submission: newest } = firstOrNotFound(rows);
  const submission = submissionView(newest);
  const approved = rows.find((row) => row.submission.status === 'approved');
  const approvedSubmission =
    approved && partner.verifiedAt !== null ? submissionView(approved.submission) : null;
  const { permitNo, permitType } = approvedSubmission ?? submission;

  const history = await historyOf(scope, partnerId);
  const rejection = history.find(
    ({ event, submissionId }) =>
      (event === 'reject' || event === 'revoke') && submissionId === newest.id,
  );
  return {
    ...partner,
    permitNo,
    permitType,
    verifiedAt: isoOrNull(partner.verifiedAt),
    suspendReason: partner.suspension?.reason ?? null,
    revoked: partner.suspension?.revoked ?? false,
    yearsActive: wholeYearsBetween(partner.openedOn, koreanDay(scope.now())),
    matchScore: matchScore(partner, 1),
    submission,
    submissionId: newest.id,
    approvedSubmission,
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

export async function getPartnerDetail(scope: Scope, partnerId: string): Promise<PartnerDetail> {
  const [profile, conduct, accounts] = await Promise.all([
    getProfile(scope, partnerId),
    conductOf(scope, partnerId),
    scope.db.select().from(users).where(eq(users.id, partnerId)),
  ]);
  const { displayName, phone } = firstOrNotFound(accounts);
  return { ...profile, conduct, account: { displayName, phone: phone ?? '' } };
}

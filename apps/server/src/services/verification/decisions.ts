import {
  coverAfterApproval,
  findDocument,
  insuranceNoticeDays,
  isInsured,
  koreanDay,
  requiredChecks,
  type Application,
  type ApprovalCheck,
  type DecisionOutcome,
  type ProblemCode,
  type Rejection,
  type SubmissionStatus,
  type VerificationStatus,
} from '@moving-quotes/core';
import { and, eq, isNotNull, isNull, ne } from 'drizzle-orm';
import { advisoryLock } from '../../db/database';
import { partners, submissions } from '../../db/schema';
import { refuse, refuseIf } from '../../errors';
import type { Transaction } from '../context';
import { notify } from '../notices/notify';
import { lockPartner, type PartnerRecord } from '../partners/records';
import { resumeCommitments } from '../quotes/commitments';
import { recordStep } from './history';
import { nextInQueue } from './queue';
import { businessColumnsOf, getSubmission, supersede, type SubmissionRecord } from './submissions';
import { statusAfter } from './transitions';

interface Decision {
  submissionId: string;
  operatorId: string;
}

const whyClosed: Record<SubmissionStatus, ProblemCode | undefined> = {
  pending: undefined,
  approved: 'submission_decided',
  rejected: 'submission_decided',
  replaced: 'submission_replaced',
  withdrawn: 'submission_withdrawn',
};

/** Claims a waiting submission. Of two operators deciding at once, the second is refused here. */
async function decide(
  tx: Transaction,
  submissionId: string,
  event: 'approve' | 'reject',
): Promise<{
  partner: PartnerRecord;
  submission: SubmissionRecord;
  verification: VerificationStatus;
}> {
  const partner = await lockPartner(tx, (await getSubmission(tx, submissionId)).partnerId);
  const submission = await getSubmission(tx, submissionId);
  refuseIf(whyClosed[submission.status]);

  const verification = statusAfter(partner, event, 'operator');
  await tx.db
    .update(submissions)
    .set({ status: event === 'approve' ? 'approved' : 'rejected' })
    .where(eq(submissions.id, submissionId));
  return { partner, submission, verification };
}

async function checkNumberIsFree(
  { db }: Transaction,
  partnerId: string,
  bizRegNo: string,
): Promise<void> {
  await advisoryLock(db, 'approval');
  const holders = await db.$count(
    partners,
    and(
      eq(partners.bizRegNo, bizRegNo),
      ne(partners.userId, partnerId),
      isNotNull(partners.verifiedAt),
      isNull(partners.deletedAt),
    ),
  );
  if (holders > 0) refuse('registration_taken');
}

function insuranceAfter(
  partner: PartnerRecord,
  application: Application,
  ticks: ApprovalCheck[],
): Pick<PartnerRecord, 'insuredUntil' | 'remindOn'> {
  const insuredUntil = coverAfterApproval({
    policyEnd: findDocument(application, 'cargo_insurance')?.expiresOn,
    ticked: ticks.includes('insurance_valid'),
    // A policy does not follow an account to another business.
    coverBefore: application.bizRegNo === partner.bizRegNo ? partner.insuredUntil : null,
  });
  if (insuredUntil === partner.insuredUntil) return { insuredUntil, remindOn: partner.remindOn };
  return { insuredUntil, remindOn: insuredUntil && (insuranceNoticeDays(insuredUntil)[0] ?? null) };
}

export async function approveSubmission(
  tx: Transaction,
  decision: Decision,
  ticks: ApprovalCheck[],
): Promise<DecisionOutcome> {
  const { partner, submission, verification } = await decide(tx, decision.submissionId, 'approve');
  const { application } = submission;
  const partnerId = partner.userId;
  await checkNumberIsFree(tx, partnerId, application.bizRegNo);
  await supersede(tx, partnerId, { keep: decision.submissionId });

  const insurance = insuranceAfter(partner, application, ticks);
  const checks: ApprovalCheck[] = [...requiredChecks];
  if (insurance.insuredUntil) checks.push('insurance_valid');
  await tx.db
    .update(partners)
    .set({
      ...businessColumnsOf(application),
      ...insurance,
      verification,
      verifiedAt: tx.now(),
      checks,
    })
    .where(eq(partners.userId, partnerId));
  // Jobs that a revocation put on hold go on.
  if (partner.verifiedAt === null) await resumeCommitments(tx, partnerId);

  const logged = checks.filter((check) => ticks.includes(check));
  await recordStep(tx, verification, { ...decision, event: 'approve', partnerId, checks: logged });
  if (!insurance.insuredUntil && isInsured(partner.insuredUntil, koreanDay(tx.now())))
    await notify(tx, 'insuranceEnded', [partnerId]);
  return { nextSubmissionId: await nextInQueue(tx, submission) };
}

export async function rejectSubmission(
  tx: Transaction,
  decision: Decision,
  rejection: Rejection,
): Promise<DecisionOutcome> {
  const { partner, submission, verification } = await decide(tx, decision.submissionId, 'reject');
  const partnerId = partner.userId;
  await tx.db.update(partners).set({ verification }).where(eq(partners.userId, partnerId));
  await recordStep(tx, verification, { ...decision, ...rejection, event: 'reject', partnerId });
  return { nextSubmissionId: await nextInQueue(tx, submission) };
}

import {
  findDocument,
  type ApprovalCheck,
  type DecisionOutcome,
  type Rejection,
  type VerificationStatus,
} from '@moving-quotes/core';
import { and, eq, isNotNull, isNull, ne } from 'drizzle-orm';
import { advisoryLock } from '../../db/database';
import { partners, submissions } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import type { Transaction } from '../context';
import { recordStep } from './history';
import type { SubmissionRecord } from './profiles';
import { listQueue } from './queue';
import { lockPartner } from '../partners/records';
import { statusAfter } from './transitions';

interface Decision {
  submissionId: string;
  operatorId: string;
}

/** Claims a waiting submission. Of two operators deciding at once, the second is refused here. */
async function decide(
  tx: Transaction,
  submissionId: string,
  event: 'approve' | 'reject',
): Promise<SubmissionRecord & { verification: VerificationStatus }> {
  const byId = eq(submissions.id, submissionId);
  const read = async (): Promise<SubmissionRecord> =>
    firstOrNotFound(await tx.db.select().from(submissions).where(byId));

  const partner = await lockPartner(tx, (await read()).partnerId);
  const submission = await read();
  if (submission.status === 'replaced') refuse('submission_replaced');
  if (submission.status !== 'pending') refuse('submission_decided');

  const verification = statusAfter(partner, event, 'already_suspended');
  await tx.db
    .update(submissions)
    .set({ status: event === 'approve' ? 'approved' : 'rejected' })
    .where(byId);
  return { ...submission, verification };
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

async function outcome(tx: Transaction): Promise<DecisionOutcome> {
  const { items } = await listQueue(tx);
  return { nextSubmissionId: items[0]?.submissionId ?? null };
}

export async function approveSubmission(
  tx: Transaction,
  decision: Decision,
  ticks: ApprovalCheck[],
): Promise<DecisionOutcome> {
  const { partnerId, application, verification } = await decide(
    tx,
    decision.submissionId,
    'approve',
  );
  const { documents, vehicleType, moveTypes, regions, ...business } = application;
  await checkNumberIsFree(tx, partnerId, business.bizRegNo);

  // "Insured" takes both a policy and the operator's tick.
  const policyEnd = findDocument({ documents }, 'cargo_insurance')?.expiresOn;
  const insuredUntil = policyEnd && ticks.includes('insurance_valid') ? policyEnd : null;
  const checks = ticks.filter((check) => check !== 'insurance_valid' || insuredUntil);

  await tx.db
    .update(partners)
    .set({ ...business, verification, verifiedAt: tx.now(), checks, insuredUntil })
    .where(eq(partners.userId, partnerId));
  await recordStep(tx, verification, { ...decision, event: 'approve', partnerId, checks });
  return outcome(tx);
}

export async function rejectSubmission(
  tx: Transaction,
  decision: Decision,
  rejection: Rejection,
): Promise<DecisionOutcome> {
  const { partnerId, verification } = await decide(tx, decision.submissionId, 'reject');
  await tx.db.update(partners).set({ verification }).where(eq(partners.userId, partnerId));
  await recordStep(tx, verification, { ...decision, ...rejection, event: 'reject', partnerId });
  return outcome(tx);
}

import type { Application, Business, Submission } from '@moving-quotes/core';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { isCurrent, submissions } from '../../db/schema';
import { firstOrNotFound } from '../../errors';
import type { Scope, Transaction } from '../context';
import { iso } from '../wire-time';

export type SubmissionRecord = typeof submissions.$inferSelect;

export function submissionView(row: SubmissionRecord): Submission {
  const { id: submissionId, partnerId, status, application } = row;
  return {
    ...application,
    permitNo: application.permitNo ?? null,
    permitType: application.permitType ?? null,
    submissionId,
    partnerId,
    status,
    submittedAt: iso(row.submittedAt),
  };
}

/** The reviewed fields that the partner's own row holds. The permit is read from the submission. */
export function businessColumnsOf(
  application: Application,
): Omit<Business, 'permitNo' | 'permitType'> {
  const { businessName, bizRegNo, representativeName, openedOn, businessPhone } = application;
  return { businessName, bizRegNo, representativeName, openedOn, businessPhone };
}

export async function getSubmission({ db }: Scope, id: string): Promise<SubmissionRecord> {
  return firstOrNotFound(await db.select().from(submissions).where(eq(submissions.id, id)));
}

/** Newest first: at most one that is pending or rejected, then at most one that is approved. */
export function currentSubmissions({ db }: Scope, partnerId: string): Promise<SubmissionRecord[]> {
  return db
    .select()
    .from(submissions)
    .where(and(eq(submissions.partnerId, partnerId), isCurrent))
    .orderBy(desc(submissions.seq));
}

/**
 * Supersedes a partner's current submissions, all but the one to `keep`. One that was waiting
 * leaves the queue with the status `waiting`, and a decision on it is then refused.
 */
export async function supersede(
  { db }: Transaction,
  partnerId: string,
  { keep, waiting = 'replaced' }: { keep?: string; waiting?: 'replaced' | 'withdrawn' },
): Promise<void> {
  await db
    .update(submissions)
    .set({ superseded: true, status: sql`coalesce(nullif(status, 'pending'), ${waiting})` })
    .where(
      and(
        eq(submissions.partnerId, partnerId),
        isCurrent,
        keep ? ne(submissions.id, keep) : undefined,
      ),
    );
}

/** The id of the submission that a partner's approval rests on. */
export async function approvedSubmissionId(
  scope: Scope,
  partnerId: string,
): Promise<string | undefined> {
  const current = await currentSubmissions(scope, partnerId);
  return current.find(({ status }) => status === 'approved')?.id;
}

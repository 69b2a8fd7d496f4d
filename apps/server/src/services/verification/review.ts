import {
  changesBetween,
  isBusinessField,
  isDocumentKind,
  type HistoryEntry,
  type IssueTarget,
  type SubmissionReview,
} from '@moving-quotes/core';
import { and, desc, eq, lt } from 'drizzle-orm';
import { submissions } from '../../db/schema';
import type { Scope } from '../context';
import { duplicatesOf, formerRecordOf, isNumberFlagged } from './duplicates';
import { getPartnerDetail } from './profiles';
import { getSubmission, submissionView, type SubmissionRecord } from './submissions';

/** Newest first. */
function submissionsBefore(
  { db }: Scope,
  { partnerId, seq }: SubmissionRecord,
): Promise<SubmissionRecord[]> {
  return db
    .select()
    .from(submissions)
    .where(and(eq(submissions.partnerId, partnerId), lt(submissions.seq, seq)))
    .orderBy(desc(submissions.seq));
}

/** A dropped change, and those that led up to it, are no baseline for the next. */
function withoutDropped(earlier: SubmissionRecord[], history: HistoryEntry[]): SubmissionRecord[] {
  const lastDropped = earlier.find(({ id }) =>
    history.some(({ event, submissionId }) => event === 'withdraw' && submissionId === id),
  );
  return earlier.filter(
    ({ seq, status }) => status === 'approved' || seq > (lastDropped?.seq ?? 0),
  );
}

function changedTargets(before: SubmissionRecord, after: SubmissionRecord): IssueTarget[] {
  return changesBetween(
    { ...before.application, digests: before.digests },
    { ...after.application, digests: after.digests },
  );
}

/** Compares with the decided submissions too, so that sending a change twice cannot hide it. */
function changesIn(
  submission: SubmissionRecord,
  earlier: SubmissionRecord[],
): SubmissionReview['changes'] {
  const baselines = [
    earlier[0],
    earlier.find(({ status }) => status !== 'replaced'),
    earlier.find(({ status }) => status === 'approved'),
  ].flatMap((baseline) => baseline ?? []);

  // An approved partner's vehicle, move types and regions are not the operator's to review.
  const isReviewed = (target: IssueTarget): boolean =>
    submission.kind !== 'change' || isBusinessField(target) || isDocumentKind(target);
  const changes = baselines.flatMap((baseline) =>
    changedTargets(baseline, submission)
      .filter(isReviewed)
      .map((target) => {
        const before = isBusinessField(target) ? baseline.application[target] : undefined;
        return [target, { target, before: before ?? undefined }] as const;
      }),
  );
  return [...new Map(changes).values()];
}

function unfixedIn(
  submission: SubmissionRecord,
  earlier: SubmissionRecord[],
  history: HistoryEntry[],
): IssueTarget[] {
  const decided = earlier.find(({ status }) => status !== 'replaced');
  if (!decided) return [];
  const faulty = history
    .filter(({ submissionId }) => submissionId === decided.id)
    .flatMap(({ issues }) => issues.map(({ target }) => target));
  const changed = changedTargets(decided, submission);
  return [...new Set(faulty)].filter((target) => !changed.includes(target));
}

export async function getSubmissionReview(scope: Scope, id: string): Promise<SubmissionReview> {
  const submission = await getSubmission(scope, id);
  const { bizRegNo } = submission.application;
  const [partner, before, duplicates, formerRecord, numberFlagged] = await Promise.all([
    getPartnerDetail(scope, submission.partnerId),
    submissionsBefore(scope, submission),
    duplicatesOf(scope, submission),
    formerRecordOf(scope, bizRegNo),
    isNumberFlagged(scope, bizRegNo),
  ]);
  const earlier = withoutDropped(before, partner.history);
  return {
    submission: submissionView(submission),
    partner,
    changes: changesIn(submission, earlier),
    unfixed: unfixedIn(submission, earlier, partner.history),
    duplicates,
    formerRecord,
    numberFlagged,
  };
}

import {
  businessFields,
  changesBetween,
  type Page,
  type QueueEntry,
  type SubmissionReview,
} from '@moving-quotes/core';
import { and, desc, eq, getTableColumns, inArray, isNull, lt, ne, sql } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { flaggedNumbers, partners, submissions } from '../../db/schema';
import { firstOrNotFound } from '../../errors';
import type { Scope } from '../context';
import { partnerRowColumns } from '../partners/directory';
import { getProfile, submissionView, type SubmissionRecord } from './profiles';

const MOST_DUPLICATES_SHOWN = 20;

/** A suspended partner's submission waits outside the queue until they are reinstated. */
export function listQueue({ db }: Scope, cursor?: string): Promise<Page<QueueEntry>> {
  return pageBySeq(
    { seq: submissions.seq, first: 'oldest', cursor },
    (afterCursor) =>
      db
        .select(getTableColumns(submissions))
        .from(submissions)
        .innerJoin(partners, eq(partners.userId, submissions.partnerId))
        .where(
          and(
            eq(submissions.status, 'pending'),
            ne(partners.verification, 'suspended'),
            afterCursor,
          ),
        ),
    (row) => ({ ...submissionView(row), kind: row.kind }),
  );
}

/** Compares with the approved submission too, so that sending a change twice cannot hide it. */
async function changesIn(
  { db }: Scope,
  submission: SubmissionRecord,
): Promise<SubmissionReview['changes']> {
  const earlier = await db
    .select()
    .from(submissions)
    .where(
      and(eq(submissions.partnerId, submission.partnerId), lt(submissions.seq, submission.seq)),
    )
    .orderBy(desc(submissions.seq));
  const baselines = [
    earlier[0],
    earlier.find(({ status }) => status !== 'replaced'),
    earlier.find(({ status }) => status === 'approved'),
  ].flatMap((baseline) => baseline?.application ?? []);

  const changes = baselines.flatMap((baseline) =>
    changesBetween(baseline, submission.application).map((target) => {
      const field = businessFields.find((name) => name === target);
      return [target, { target, before: field && baseline[field] }] as const;
    }),
  );
  return [...new Map(changes).values()];
}

function duplicatesOf(
  { db }: Scope,
  { partnerId, application }: SubmissionRecord,
): Promise<SubmissionReview['duplicates']> {
  const applicants = db
    .select({ id: submissions.partnerId })
    .from(submissions)
    .where(sql`${submissions.application} ->> 'bizRegNo' = ${application.bizRegNo}`);
  return db
    .select(partnerRowColumns)
    .from(partners)
    .where(
      and(
        inArray(partners.userId, applicants),
        ne(partners.userId, partnerId),
        isNull(partners.deletedAt),
      ),
    )
    .orderBy(partners.verifiedAt, partners.seq)
    .limit(MOST_DUPLICATES_SHOWN);
}

export async function getSubmissionReview(scope: Scope, id: string): Promise<SubmissionReview> {
  const { db, hash } = scope;
  const submission = firstOrNotFound(
    await db.select().from(submissions).where(eq(submissions.id, id)),
  );
  const [partner, changes, duplicates, flags] = await Promise.all([
    getProfile(scope, submission.partnerId),
    changesIn(scope, submission),
    duplicatesOf(scope, submission),
    db.$count(flaggedNumbers, eq(flaggedNumbers.hash, hash(submission.application.bizRegNo))),
  ]);
  return {
    submission: submissionView(submission),
    partner,
    changes,
    duplicates,
    numberFlagged: flags > 0,
  };
}

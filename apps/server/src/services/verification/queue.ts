import type { Page, QueueCounts, QueueEntry } from '@moving-quotes/core';
import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { pageBySeq } from '../../db/paging';
import { deletions, inquiries, partners, reviewReports, submissions } from '../../db/schema';
import type { Scope } from '../context';
import { isUnanswered } from '../support/inquiries';
import { isDueForRecheck } from './rechecks';
import { submissionView, type SubmissionRecord } from './submissions';

/** A badge reads "99+" from here on, so counting further would only cost time. */
const MOST_COUNTED = 100;

/** A suspended partner's submission waits outside the queue until they are reinstated. */
const isQueued = and(
  eq(submissions.status, 'pending'),
  sql`(select verification from ${partners} where user_id = partner_id) <> 'suspended'`,
);

export function listQueue({ db }: Scope, cursor?: string): Promise<Page<QueueEntry>> {
  return pageBySeq(
    { seq: submissions.seq, first: 'oldest', cursor },
    (afterCursor) => db.select().from(submissions).where(and(isQueued, afterCursor)),
    (row) => ({ ...submissionView(row), kind: row.kind }),
  );
}

/** The one after this, so that an application which was passed over does not keep coming back. */
export async function nextInQueue(
  { db }: Scope,
  { seq }: SubmissionRecord,
): Promise<string | null> {
  const firstOf = async (which?: SQL): Promise<string | undefined> => {
    const [first] = await db
      .select({ id: submissions.id })
      .from(submissions)
      .where(and(isQueued, which))
      .orderBy(submissions.seq)
      .limit(1);
    return first?.id;
  };
  return (await firstOf(gt(submissions.seq, seq))) ?? (await firstOf()) ?? null;
}

export async function countQueues({ db, now }: Scope): Promise<QueueCounts> {
  const countOf = (table: PgTable, waiting: SQL | undefined): PromiseLike<number> =>
    db.$count(sql`(select from ${table} where ${waiting} limit ${MOST_COUNTED}) as waiting`);
  return {
    verifications: await countOf(submissions, isQueued),
    rechecks: await countOf(partners, isDueForRecheck(now())),
    reports: await countOf(reviewReports, isNull(reviewReports.closedAt)),
    deletions: await countOf(deletions, eq(deletions.status, 'pending')),
    inquiries: await countOf(inquiries, isUnanswered),
  };
}

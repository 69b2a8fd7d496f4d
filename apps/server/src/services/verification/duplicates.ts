import {
  documentKinds,
  sharedDetails,
  type Duplicate,
  type TrackRecord,
} from '@moving-quotes/core';
import { and, arrayOverlaps, count, desc, eq, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';
import { flaggedNumbers, isCurrent, partners, submissions } from '../../db/schema';
import type { Scope } from '../context';
import { partnerRowColumns } from '../partners/directory';
import { fingerprint } from './fingerprints';
import type { SubmissionRecord } from './submissions';

const MOST_SHOWN = 20;

/** Accounts that have the registration number come first, and among them the one that holds it. */
export async function duplicatesOf(
  { db }: Scope,
  { partnerId, application, digests, fingerprints }: SubmissionRecord,
): Promise<Duplicate[]> {
  if (fingerprints.length === 0) return [];
  const number = fingerprint('bizRegNo', application.bizRegNo);
  const sharers = db
    .select({ id: submissions.partnerId })
    .from(submissions)
    .where(and(isCurrent, arrayOverlaps(submissions.fingerprints, fingerprints)));
  const rows = await db
    .select({
      ...partnerRowColumns,
      theirs: sql<string[][]>`json_agg(${submissions.fingerprints})`,
    })
    .from(submissions)
    .innerJoin(partners, eq(partners.userId, submissions.partnerId))
    .where(
      and(
        isCurrent,
        // As a join, PostgreSQL would expect many matches and read every partner.
        sql`${partners.userId} = any(array(${sharers}))`,
        ne(partners.userId, partnerId),
        isNull(partners.deletedAt),
      ),
    )
    .groupBy(partners.userId)
    .orderBy(
      desc(sql`bool_or(${number} = any(${submissions.fingerprints}))`),
      isNull(partners.verifiedAt),
      desc(partners.seq),
    )
    .limit(MOST_SHOWN);

  return rows.map(({ theirs, ...row }) => {
    const common = theirs.flat().filter((print) => fingerprints.includes(print));
    return {
      ...row,
      shared: sharedDetails.filter((detail) =>
        common.some((print) => print.startsWith(fingerprint(detail, ''))),
      ),
      sharedDocuments: documentKinds.filter(
        (kind) => digests[kind] && common.includes(fingerprint('document', digests[kind])),
      ),
    };
  });
}

/** Sums every deleted account that held the number, so that leaving twice clears nothing. */
export async function formerRecordOf(
  { db, hash }: Scope,
  bizRegNo: string,
): Promise<TrackRecord | null> {
  const { ratingAvg, ratingCount, jobsCompleted } = partners;
  const heldUntilDeleted = and(eq(partners.bizRegNo, bizRegNo), isNotNull(partners.verifiedAt));
  const [record] = await db
    .select({
      jobsCompleted: sql<number>`sum(${jobsCompleted})::int`,
      ratingCount: sql<number>`sum(${ratingCount})::int`,
      ratingAvg: sql<number>`sum(${ratingAvg} * ${ratingCount}) / greatest(sum(${ratingCount}), 1)`,
    })
    .from(partners)
    .where(
      and(
        isNotNull(partners.deletedAt),
        or(heldUntilDeleted, eq(partners.formerNumberHash, hash(bizRegNo))),
      ),
    )
    .having(sql`${count()} > 0`);
  return record ?? null;
}

export async function isNumberFlagged({ db, hash }: Scope, bizRegNo: string): Promise<boolean> {
  return (await db.$count(flaggedNumbers, eq(flaggedNumbers.hash, hash(bizRegNo)))) > 0;
}

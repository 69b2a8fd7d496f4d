import {
  plainTyping,
  ungrouped,
  type Page,
  type PartnerRow,
  type VerificationStatus,
} from '@moving-quotes/core';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { charactersOf, partners, searchable } from '../../db/schema';
import type { Scope } from '../context';

export const partnerRowColumns = {
  userId: partners.userId,
  businessName: partners.businessName,
  bizRegNo: partners.bizRegNo,
  verification: partners.verification,
  jobsCompleted: partners.jobsCompleted,
  ratingAvg: partners.ratingAvg,
  ratingCount: partners.ratingCount,
};

function matching(typed: string): SQL {
  const digits = ungrouped(typed);
  if (/^\d{10}$/.test(digits)) return eq(partners.bizRegNo, digits);
  const [name, part] = [searchable(partners.businessName), searchable(plainTyping(typed))];
  return sql`${charactersOf(name)} @> ${charactersOf(part)} and strpos(${name}, ${part}) > 0`;
}

export function listPartners(
  { db }: Scope,
  { q, verification, cursor }: { q?: string; verification?: VerificationStatus; cursor?: string },
): Promise<Page<PartnerRow>> {
  return pageBySeq(
    { seq: partners.seq, first: 'newest', cursor },
    (afterCursor) =>
      db
        .select({ ...partnerRowColumns, seq: partners.seq })
        .from(partners)
        .where(
          and(
            isNull(partners.deletedAt),
            verification && eq(partners.verification, verification),
            q ? matching(q) : undefined,
            afterCursor,
          ),
        ),
    ({ seq, ...row }) => row,
  );
}

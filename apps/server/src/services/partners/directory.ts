import {
  plainTyping,
  REGISTRATION_DIGITS,
  ungrouped,
  type Page,
  type PartnerRow,
  type VerificationStatus,
} from '@moving-quotes/core';
import { and, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import {
  charactersOf,
  isCurrent,
  partners,
  searchable,
  submissions,
  submittedName,
  submittedNumber,
  trigramsOf,
} from '../../db/schema';
import type { Scope } from '../context';

const PART_OF_A_NUMBER = new RegExp(`^\\d{3,${REGISTRATION_DIGITS}}$`);

export const partnerRowColumns = {
  userId: partners.userId,
  businessName: partners.businessName,
  bizRegNo: partners.bizRegNo,
  verification: partners.verification,
  revoked: sql<boolean>`${partners.suspension} -> 'revoked' is not null`,
  jobsCompleted: partners.jobsCompleted,
  ratingAvg: partners.ratingAvg,
  ratingCount: partners.ratingCount,
  pendingName: sql<string | null>`(
    select nullif(${submittedName}, business_name) from submissions as waiting
    where waiting.partner_id = user_id and waiting.status = 'pending')`,
};

function nameHolds(typed: string): SQL {
  const [name, part] = [searchable(submittedName), searchable(plainTyping(typed))];
  return sql`(${charactersOf(name)} @> ${charactersOf(part)} and strpos(${name}, ${part}) > 0)`;
}

function numberHolds(digits: string): SQL | undefined {
  if (!PART_OF_A_NUMBER.test(digits)) return undefined;
  const part = sql`${digits}::text`;
  return sql`(${trigramsOf(submittedNumber, REGISTRATION_DIGITS)} @> ${trigramsOf(part, digits.length)}
    and strpos(${submittedNumber}, ${part}) > 0)`;
}

/** Searches current submissions, which hold both the details in force and those asked for. */
function matching({ db }: Scope, typed: string): SQL {
  return inArray(
    partners.userId,
    db
      .select({ id: submissions.partnerId })
      .from(submissions)
      .where(and(isCurrent, or(nameHolds(typed), numberHolds(ungrouped(typed))))),
  );
}

export function listPartners(
  scope: Scope,
  { q, verification, cursor }: { q?: string; verification?: VerificationStatus; cursor?: string },
): Promise<Page<PartnerRow>> {
  return pageBySeq(
    { seq: partners.seq, first: 'newest', cursor },
    (afterCursor) =>
      scope.db
        .select({ ...partnerRowColumns, seq: partners.seq })
        .from(partners)
        .where(
          and(
            isNull(partners.deletedAt),
            verification && eq(partners.verification, verification),
            q ? matching(scope, q) : undefined,
            afterCursor,
          ),
        ),
    ({ seq, ...row }) => row,
  );
}

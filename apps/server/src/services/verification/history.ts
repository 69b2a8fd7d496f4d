import {
  FORMER_USER,
  type HistoryEntry,
  type LoggedDecision,
  type NoticeKind,
  type Page,
  type SubmissionStatus,
  type VerificationEvent,
  type VerificationStatus,
} from '@moving-quotes/core';
import { and, asc, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { partners, users, verificationLog } from '../../db/schema';
import { shownName } from '../accounts/users';
import type { Scope, Transaction } from '../context';
import { notify } from '../notices/notify';
import { iso } from '../wire-time';

type Entry = Omit<typeof verificationLog.$inferInsert, 'at' | 'businessName'>;

const entryColumns = { ...getTableColumns(verificationLog), operatorName: shownName };
const byOperator = eq(users.id, verificationLog.operatorId);

const effects: Record<
  VerificationEvent,
  { notice?: NoticeKind; submissionStatus?: SubmissionStatus }
> = {
  submit: { submissionStatus: 'pending' },
  withdraw: { submissionStatus: 'withdrawn' },
  approve: { notice: 'approved', submissionStatus: 'approved' },
  reject: { notice: 'rejected', submissionStatus: 'rejected' },
  suspend: { notice: 'suspended' },
  reinstate: { notice: 'reinstated' },
  revoke: { notice: 'revoked' },
  recheck: {},
};

function entryView(
  row: typeof verificationLog.$inferSelect & { operatorName: string },
): HistoryEntry {
  const { id, event, submissionId, reason, issues, checks, operatorId } = row;
  const operator = operatorId ? { id: operatorId, displayName: row.operatorName } : undefined;
  return { id, event, submissionId, reason, issues, checks, operator, at: iso(row.at) };
}

/** Logs a step of verification, and tells the partner and the operators. */
export async function recordStep(
  tx: Transaction,
  status: VerificationStatus,
  entry: Entry,
): Promise<void> {
  const { event, partnerId } = entry;
  const businessName = sql`(select business_name from ${partners} where user_id = ${partnerId})`;
  await tx.db.insert(verificationLog).values({ ...entry, businessName, at: tx.now() });
  const { notice, submissionStatus } = effects[event];
  if (notice) await notify(tx, notice, [partnerId]);
  tx.raise({ type: 'queuesChanged' });
  tx.raise({ type: 'verificationChanged', partnerId, status, submissionStatus });
}

export async function historyOf({ db }: Scope, partnerId: string): Promise<HistoryEntry[]> {
  const rows = await db
    .select(entryColumns)
    .from(verificationLog)
    .leftJoin(users, byOperator)
    .where(eq(verificationLog.partnerId, partnerId))
    .orderBy(asc(verificationLog.seq));
  return rows.map(entryView);
}

export function listDecisions({ db }: Scope, cursor?: string): Promise<Page<LoggedDecision>> {
  return pageBySeq(
    { seq: verificationLog.seq, first: 'newest', cursor },
    (afterCursor) =>
      db
        .select({ ...entryColumns, nameNow: partners.businessName, deletedAt: partners.deletedAt })
        .from(verificationLog)
        .innerJoin(users, byOperator)
        .innerJoin(partners, eq(partners.userId, verificationLog.partnerId))
        .where(and(isNotNull(verificationLog.operatorId), afterCursor)),
    (row) => {
      const former = row.deletedAt !== null;
      const businessName = former ? FORMER_USER : (row.businessName ?? row.nameNow);
      return { ...entryView(row), partnerId: row.partnerId, businessName, former };
    },
  );
}

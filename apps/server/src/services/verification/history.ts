import type {
  HistoryEntry,
  LoggedDecision,
  NoticeKind,
  Page,
  SubmissionStatus,
  VerificationEvent,
  VerificationStatus,
} from '@moving-quotes/core';
import { and, asc, eq, getTableColumns, isNotNull } from 'drizzle-orm';
import { pageBySeq } from '../../db/paging';
import { partners, users, verificationLog } from '../../db/schema';
import { shownName } from '../accounts/users';
import type { Scope, Transaction } from '../context';
import { notify } from '../notices/notify';
import { iso } from '../wire-time';
import { shownBusinessName } from '../partners/summary';

type Entry = Omit<typeof verificationLog.$inferInsert, 'at'>;

const entryColumns = { ...getTableColumns(verificationLog), operatorName: shownName };
const byOperator = eq(users.id, verificationLog.operatorId);

const submissionStatusAfter: Partial<Record<VerificationEvent, SubmissionStatus>> = {
  submit: 'pending',
  approve: 'approved',
  reject: 'rejected',
};

const noticeOf: Partial<Record<VerificationEvent, NoticeKind>> = {
  approve: 'approved',
  reject: 'rejected',
  suspend: 'suspended',
  reinstate: 'reinstated',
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
  await tx.db.insert(verificationLog).values({ ...entry, at: tx.now() });
  const notice = noticeOf[event];
  if (notice) await notify(tx, notice, [partnerId]);
  tx.raise({ type: 'queuesChanged' });
  tx.raise({
    type: 'verificationChanged',
    event,
    partnerId,
    status,
    submissionStatus: submissionStatusAfter[event],
  });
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
        .select({ ...entryColumns, businessName: shownBusinessName })
        .from(verificationLog)
        .innerJoin(users, byOperator)
        .innerJoin(partners, eq(partners.userId, verificationLog.partnerId))
        .where(and(isNotNull(verificationLog.operatorId), afterCursor)),
    (row) => ({ ...entryView(row), partnerId: row.partnerId, businessName: row.businessName }),
  );
}

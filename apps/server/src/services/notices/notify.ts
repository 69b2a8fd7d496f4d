import type { NoticeKind } from '@moving-quotes/core';
import { sql, type SQL } from 'drizzle-orm';
import { notices, users } from '../../db/schema';
import type { Transaction } from '../context';
import { firstPushAt } from '../push/outbox';
import { iso } from '../wire-time';

/** The statement that stores one notice for each user id that `recipients` selects. */
export function insertNotices(
  recipients: SQL,
  notice: { kind: NoticeKind; requestId: SQL | string | null; createdAt: SQL | string },
): SQL {
  return sql`insert into ${notices} (user_id, kind, request_id, created_at, push_at)
    select user_id, ${notice.kind}, ${notice.requestId}::uuid, ${notice.createdAt}::timestamptz,
      ${firstPushAt(sql`recipients.user_id`)}
    from (${recipients}) as recipients (user_id)`;
}

/** Stores a notice with the change that causes it, so that neither can be lost without the other. */
export async function notify(
  tx: Transaction,
  kind: NoticeKind,
  userIds: string[],
  requestId?: string,
): Promise<void> {
  if (userIds.length === 0) return;
  await tx.db.execute(
    insertNotices(
      sql`select id from ${users} where id = any(${sql.param(userIds)}::uuid[]) and deleted_at is null`,
      {
        kind,
        requestId: requestId ?? null,
        createdAt: iso(tx.now()),
      },
    ),
  );
  tx.raise({ type: 'notified', kind, userIds, requestId });
}

import type { NoticeKind } from '@moving-quotes/core';
import { sql, type SQL } from 'drizzle-orm';
import { notices, users } from '../../db/schema';
import type { Transaction } from '../context';
import { firstPushAt } from '../push/outbox';
import { iso } from '../wire-time';

/** The statement that stores one notice for each user id that `recipients` selects. */
export function insertNotices(
  recipients: SQL,
  notice: { kind: NoticeKind; requestId: SQL; createdAt: SQL | string },
): SQL {
  return sql`insert into ${notices} (user_id, kind, request_id, created_at, push_at)
    select user_id, ${notice.kind}, ${notice.requestId}::uuid, ${notice.createdAt}::timestamptz,
      ${firstPushAt(sql`recipients.user_id`)}
    from (${recipients}) as recipients (user_id)`;
}

interface Addressees {
  userIds: string[];
  requestId?: string;
}

/** Stores notices with the change that causes them, so that neither can be lost without the other. */
export async function notifyEach(
  tx: Transaction,
  kind: NoticeKind,
  groups: Addressees[],
): Promise<void> {
  const userIds = groups.flatMap((group) => group.userIds);
  if (userIds.length === 0) return;
  const requestIds = groups.flatMap((group) => group.userIds.map(() => group.requestId ?? null));
  const recipients = sql`select id, request_id
    from unnest(${sql.param(userIds)}::uuid[], ${sql.param(requestIds)}::uuid[]) as told (id, request_id)
    join ${users} using (id) where deleted_at is null`;
  await tx.db.execute(
    insertNotices(recipients, {
      kind,
      requestId: sql`recipients.request_id`,
      createdAt: iso(tx.now()),
    }),
  );
  for (const group of groups) tx.raise({ type: 'notified', kind, ...group });
}

export function notify(
  tx: Transaction,
  kind: NoticeKind,
  userIds: string[],
  requestId?: string,
): Promise<void> {
  return notifyEach(tx, kind, [{ userIds, requestId }]);
}

import type { NoticeKind } from '@moving-quotes/core';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instant, seqColumn } from './columns';

/** Every user's inbox, and the outbox of pushes. */
export const notices = pgTable(
  'notices',
  {
    ...idColumn,
    ...seqColumn,
    /** No foreign keys: each would lock a row of every recipient, against the lock order. */
    userId: uuid().notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    requestId: uuid(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** When its push is next due, by the database's clock. Null once none is owed. */
    pushAt: instant().default(sql`now()`),
    pushAttempts: smallint().notNull().default(0),
  },
  (table) => [
    index('notices_inbox').on(table.userId, table.seq),
    index('notices_outbox')
      .on(table.pushAt)
      .where(sql`push_at is not null`),
    index('notices_age').on(table.createdAt),
  ],
);

/** New requests whose many partners have yet to get their notices. */
export const announcements = pgTable('announcements', {
  requestId: uuid().primaryKey(),
  ...seqColumn,
});

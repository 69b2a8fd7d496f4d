import type { NoticeKind } from '@moving-quotes/core';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instant, seqColumn } from './columns';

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
  },
  (table) => [index('notices_inbox').on(table.userId, table.seq)],
);

import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { idColumn, instant, seqColumn } from './columns';
import { requests } from './requests';

export const inquiries = pgTable(
  'inquiries',
  {
    ...idColumn,
    ...seqColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id),
    requestId: uuid().references(() => requests.id),
    body: text().notNull(),
    reply: text(),
    createdAt: instant().notNull(),
    answeredAt: instant(),
  },
  (table) => [
    index('inquiries_user').on(table.userId, table.seq),
    index('inquiries_order').on(table.seq),
    index('inquiries_open')
      .on(table.seq)
      .where(sql`answered_at is null`),
  ],
);

import { date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

/** How often an account did a limited thing on the last Korean day on which it did it. */
export const dailyUsage = pgTable(
  'daily_usage',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    action: text().notNull(),
    day: date().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.action] })],
);

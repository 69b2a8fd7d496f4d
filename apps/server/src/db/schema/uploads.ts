import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { bytes, idColumn, instant } from './columns';

export const uploads = pgTable(
  'uploads',
  {
    ...idColumn,
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    full: bytes().notNull(),
    thumb: bytes().notNull(),
    attached: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('uploads_owner').on(table.ownerId, table.createdAt),
    index('uploads_unattached')
      .on(table.createdAt)
      .where(sql`not attached`),
  ],
);

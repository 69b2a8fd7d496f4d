import { bigserial, boolean, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import type { Mode } from '../../settings';
import { bytes } from './columns';

/** One row, written when the database is made. */
export const installation = pgTable('installation', {
  singleton: boolean().primaryKey().default(true),
  mode: text().$type<Mode>().notNull(),
  hashKey: text().notNull(),
});

/** Socket.IO's PostgreSQL adapter passes large messages through this table. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});

import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { idColumn, instant, seqColumn } from './columns';
import { partners } from './partners';
import { requests } from './requests';

export const reviews = pgTable(
  'reviews',
  {
    ...idColumn,
    ...seqColumn,
    requestId: uuid()
      .notNull()
      .unique()
      .references(() => requests.id),
    partnerId: uuid()
      .notNull()
      .references(() => partners.userId),
    customerId: uuid()
      .notNull()
      .references(() => users.id),
    stars: integer().notNull(),
    text: text().notNull(),
    /** Who hid the review and why; null while it shows. */
    hiding: jsonb().$type<{ operatorId: string; reason: string; at: string }>(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('reviews_partner').on(table.partnerId, table.seq),
    index('reviews_hidden')
      .on(table.seq)
      .where(sql`hiding is not null`),
  ],
);

export const reviewReports = pgTable(
  'review_reports',
  {
    ...idColumn,
    ...seqColumn,
    reviewId: uuid()
      .notNull()
      .references(() => reviews.id),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().notNull(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    uniqueIndex('review_reports_once').on(table.reviewId, table.reporterId),
    index('review_reports_reporter').on(table.reporterId),
    index('review_reports_order').on(table.seq),
    index('review_reports_open')
      .on(table.seq)
      .where(sql`closed_at is null`),
  ],
);

import type { Language, Notifications, Role } from '@moving-quotes/core';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instant, seqColumn } from './columns';

export const users = pgTable(
  'users',
  {
    ...idColumn,
    role: text().$type<Role>(),
    displayName: text().notNull().default(''),
    /** Null once the account is deleted, which frees the number. */
    phone: text(),
    notifications: jsonb()
      .$type<Notifications>()
      .notNull()
      .default({ quotes: true, status: true, requests: true }),
    /** When they accepted the terms and the use of their data, and said that they are of age. */
    consentedAt: instant(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    uniqueIndex('users_phone')
      .on(table.phone)
      .where(sql`phone is not null`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('sessions_user').on(table.userId),
    index('sessions_expiry').on(table.expiresAt),
  ],
);

/** A push registration lasts only as long as the session that made it. */
export const devices = pgTable(
  'devices',
  {
    token: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    sessionHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    language: text().$type<Language>().notNull(),
  },
  (table) => [
    index('devices_user').on(table.userId),
    uniqueIndex('devices_session').on(table.sessionHash),
  ],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    phoneHash: text().primaryKey(),
    codeHash: text(),
    issuedAt: instant().notNull(),
    failures: integer().notNull().default(0),
    lockedUntil: instant(),
  },
  (table) => [index('sign_in_codes_age').on(table.issuedAt)],
);

/** The last day's text messages, counted to cap the SMS bill. */
export const sentCodes = pgTable(
  'sent_codes',
  { phoneHash: text().notNull(), addressHash: text().notNull(), sentAt: instant().notNull() },
  (table) => [index('sent_codes_age').on(table.sentAt)],
);

export const identities = pgTable(
  'identities',
  {
    provider: text().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_user').on(table.userId),
  ],
);

/** Single-use secrets of a social sign-in: its nonce, then the token that links it to a phone. */
export const socialTickets = pgTable('social_tickets', {
  hash: text().primaryKey(),
  identity: jsonb().$type<{ provider: string; subject: string }>(),
  expiresAt: instant().notNull(),
});

export const deletions = pgTable(
  'deletions',
  {
    ...idColumn,
    ...seqColumn,
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    role: text().$type<Role>(),
    status: text().$type<'pending' | 'done'>().notNull().default('pending'),
    requestedAt: instant().notNull(),
    dueAt: instant().notNull(),
  },
  (table) => [index('deletions_queue').on(table.status, table.seq)],
);

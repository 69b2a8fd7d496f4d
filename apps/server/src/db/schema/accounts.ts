import type { Language, Notifications, Role, SocialAuthorize } from '@moving-quotes/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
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

/** A number can have several codes at once, since messages arrive late and out of order. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    phoneHash: text().notNull(),
    codeHash: text(),
    issuedAt: instant().notNull(),
    /** Wrong tries at the number since then, from any address. */
    failures: integer().notNull().default(0),
  },
  (table) => [
    index('sign_in_codes_number').on(table.phoneHash),
    index('sign_in_codes_age').on(table.issuedAt),
  ],
);

/** One address's run of wrong codes for one number. */
export const wrongTries = pgTable(
  'wrong_tries',
  {
    phoneHash: text().notNull(),
    addressHash: text().notNull(),
    count: integer().notNull(),
    forgottenAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.phoneHash, table.addressHash] })],
);

/** The last day's text messages, counted to cap the SMS bill. */
export const sentCodes = pgTable(
  'sent_codes',
  {
    ...idColumn,
    phoneHash: text().notNull(),
    addressHash: text().notNull(),
    codeHash: text(),
    sentAt: instant().notNull(),
    /** It led to a sign-in. */
    used: boolean().notNull().default(false),
  },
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

/** The single-use secrets that carry a social sign-in from one step to the next. */
export const socialTickets = pgTable('social_tickets', {
  hash: text().primaryKey(),
  visit: jsonb().$type<SocialAuthorize & { redirectUri: string }>(),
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

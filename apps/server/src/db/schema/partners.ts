import {
  REGISTRATION_DIGITS,
  type Application,
  type ApprovalCheck,
  type DocumentKind,
  type Issue,
  type MoveType,
  type QueueEntry,
  type SubmissionStatus,
  type VehicleType,
  type VerificationEvent,
  type VerificationStatus,
} from '@moving-quotes/core';
import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { idColumn, instant, seqColumn } from './columns';

/** A name as searches compare it. */
export function searchable(name: SQL | string): SQL {
  return sql`replace(lower(normalize(${name}, nfkc)), ' ', '')`;
}

/** Hangul has thousands of syllables, so an index of characters narrows a search for any part of a name. */
export function charactersOf(text: SQL): SQL {
  return sql`string_to_array(${text}, null)`;
}

/** There are only ten digits, so a number is indexed by its runs of three. */
export function trigramsOf(digits: SQL, length: number): SQL {
  const runs = Array.from(
    { length: length - 2 },
    (_, at) => sql`substr(${digits}, ${sql.raw(`${at + 1}`)}, 3)`,
  );
  return sql`(array[${sql.join(runs, sql`, `)}])`;
}

export const submittedName = sql<string>`(application ->> 'businessName')`;
export const submittedNumber = sql<string>`(application ->> 'bizRegNo')`;
export const isCurrent = sql`not superseded`;

export const isInBusiness = sql`verification = 'approved' and deleted_at is null`;

/** The profile in force: the last one approved, or until a first approval the newest application. */
export const partners = pgTable(
  'partners',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    ...seqColumn,
    businessName: text().notNull(),
    bizRegNo: text().notNull(),
    representativeName: text().notNull(),
    openedOn: date().notNull(),
    businessPhone: text().notNull(),
    vehicleType: text().$type<VehicleType>().notNull(),
    moveTypes: text().array().$type<MoveType[]>().notNull(),
    regions: text().array().notNull(),

    verification: text().$type<VerificationStatus>().notNull(),
    suspension: jsonb().$type<{ reason: string; earlier: VerificationStatus; revoked?: true }>(),
    /** When the business was last checked. Null until it is approved, and once that is revoked. */
    verifiedAt: instant(),
    checks: jsonb().$type<ApprovalCheck[]>().notNull().default([]),
    insuredUntil: date(),
    /** The day of the next notice about the end of the insurance. */
    remindOn: date(),
    /** The keyed hash of a registration number held until revocation or erasure. */
    formerNumberHash: text(),

    jobsCompleted: integer().notNull().default(0),
    ratingAvg: doublePrecision().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    deletedAt: instant(),
  },
  (table) => [
    // Anyone may apply with a number, but only one partner holds it.
    uniqueIndex('partners_number_holder')
      .on(table.bizRegNo)
      .where(sql`verified_at is not null and deleted_at is null`),
    index('partners_number').on(table.bizRegNo),
    index('partners_newest').on(table.seq),
    index('partners_by_status').on(table.verification, table.seq),
    index('partners_former_number')
      .on(table.formerNumberHash)
      .where(sql`former_number_hash is not null`),
    index('partners_checked').on(table.verifiedAt).where(isInBusiness),
    index('partners_insured').on(table.insuredUntil).where(isInBusiness),
    index('partners_to_remind').on(table.remindOn).where(isInBusiness),
    index('partners_regions').using('gin', table.regions),
  ],
);

export const submissions = pgTable(
  'submissions',
  {
    ...idColumn,
    ...seqColumn,
    partnerId: uuid()
      .notNull()
      .references(() => partners.userId),
    application: jsonb().$type<Application>().notNull(),
    kind: text().$type<QueueEntry['kind']>().notNull(),
    status: text().$type<SubmissionStatus>().notNull().default('pending'),
    /** False for at most two of a partner's: the approved one, and the newest since. */
    superseded: boolean().notNull().default(false),
    /** The SHA-256 of each document's image. */
    digests: jsonb().$type<Partial<Record<DocumentKind, string>>>().notNull().default({}),
    /** What no two businesses should share, each as `kind:value`. */
    fingerprints: text().array().notNull().default([]),
    submittedAt: instant().notNull(),
  },
  (table) => [
    index('submissions_partner').on(table.partnerId, table.seq),
    uniqueIndex('submissions_one_pending')
      .on(table.partnerId)
      .where(sql`status = 'pending'`),
    index('submissions_queue')
      .on(table.seq)
      .where(sql`status = 'pending'`),
    index('submissions_fingerprints').using('gin', table.fingerprints).where(isCurrent),
    // Not partial: only then does the planner learn which searches match too much to use them.
    index('submissions_name').using('gin', charactersOf(searchable(submittedName))),
    index('submissions_number_runs').using('gin', trigramsOf(submittedNumber, REGISTRATION_DIGITS)),
  ],
);

/** The partner's timeline and the operators' decision log. */
export const verificationLog = pgTable(
  'verification_log',
  {
    ...idColumn,
    ...seqColumn,
    partnerId: uuid()
      .notNull()
      .references(() => partners.userId),
    /** No foreign key: the log outlives the erased submissions of a deleted account. */
    submissionId: uuid(),
    event: text().$type<VerificationEvent>().notNull(),
    /** The name in force once this step was taken. */
    businessName: text(),
    operatorId: uuid().references(() => users.id),
    reason: text(),
    issues: jsonb().$type<Issue[]>().notNull().default([]),
    checks: jsonb().$type<ApprovalCheck[]>().notNull().default([]),
    at: instant().notNull(),
  },
  (table) => [
    index('verification_log_partner').on(table.partnerId, table.seq),
    index('verification_log_newest').on(table.seq),
  ],
);

/** Keyed hashes of the registration numbers of partners who left while suspended. */
export const flaggedNumbers = pgTable('flagged_numbers', { hash: text().primaryKey() });

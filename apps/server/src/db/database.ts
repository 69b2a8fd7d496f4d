import { sql } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';

export type Db = PgDatabase<PgQueryResultHKT>;

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** PostgreSQL or the embedded database, migrated and ready. */
export interface Database {
  db: Db;
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Runs start-up work that two servers must not do at once. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  /** Present when other servers may share the database. */
  pool?: Pool;
  close(): Promise<void>;
}

/** Makes transactions that name the same thing take turns. */
export async function advisoryLock(db: Db, name: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${name}))`);
}

/**
 * Sample data as release 0.1.0 left it. Never regenerate these files from newer code.
 *
 * - `database.sql`: its demo database, from pg_dump, with the larger pictures swapped for a small one.
 * - `records.json`: the people and requests in it, and what that release answered about them.
 * - `devices.json`: the browser storage of a customer and a new partner, each with unfinished drafts.
 */
import { readFileSync } from 'node:fs';
import type { EndpointName } from '@moving-quotes/core';
import pg from 'pg';

type Partner = 'mover' | 'rival' | 'applicant' | 'rejected' | 'suspended' | 'newcomer';
export type Person = 'operator' | 'customer' | Partner;
type Move = 'open' | 'matched' | 'stranded' | 'completed' | 'reviewed' | 'cancelled' | 'expired';

const read = (file: string) => readFileSync(new URL(file, import.meta.url), 'utf8');

export const records = JSON.parse(read('records.json')) as {
  /** An instant shortly after the data was made. */
  now: string;
  people: Record<Person, { id: string; token: string }>;
  requests: Record<Move, string>;
  reads: { who: Person; name: EndpointName; id?: string; reply: object }[];
};

export const devices = JSON.parse(read('devices.json')) as Record<
  'customer' | 'newcomer',
  { name: string; value: string }[]
>;

/** Fills an empty database, and returns its URL again. */
export async function restoreReleased(databaseUrl: string): Promise<string> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(read('database.sql')).finally(() => client.end());
  return databaseUrl;
}

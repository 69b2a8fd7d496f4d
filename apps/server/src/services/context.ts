import { createHmac, createSecretKey } from 'node:crypto';
import type { Instant } from '@moving-quotes/core';
import type { Logger } from 'pino';
import type { Database, Db } from '../db/database';
import type { Settings } from '../settings';
import type { DomainEvent, EventListener } from './events';

/** What a read needs, inside a transaction or outside one. */
export interface Scope {
  db: Db;
  now(): Instant;
  /** A hash under the database's own key, for secrets and for numbers too short to hash plainly. */
  hash(text: string): string;
}

/**
 * Transactions lock rows in one order, so that none can deadlock: the user, then the partner, then
 * requests by id. A request's lock also guards its quotes.
 */
export interface Transaction extends Scope {
  raise(event: DomainEvent): void;
}

/** Its own `raise` is heard at once, for a write that is one statement and needs no transaction. */
export interface Context extends Transaction {
  settings: Settings;
  log: Logger;
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  listen(listener: EventListener): void;
}

export function createContext(parts: {
  database: Database;
  settings: Settings;
  log: Logger;
  hashKey: string;
  now: () => Instant;
}): Context {
  const { database, settings, log, hashKey, now } = parts;
  const key = createSecretKey(hashKey, 'utf8');
  const hash = (text: string): string => createHmac('sha256', key).update(text).digest('base64url');
  const listeners: EventListener[] = [];
  const raise = (event: DomainEvent): void => listeners.forEach((listener) => listener(event));

  async function transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const events: DomainEvent[] = [];
    const result = await database.transaction((db) =>
      work({ db, now, hash, raise: (event) => events.push(event) }),
    );
    events.forEach(raise);
    return result;
  }

  return {
    db: database.db,
    now,
    hash,
    settings,
    log,
    raise,
    transaction,
    listen: (listener) => listeners.push(listener),
  };
}

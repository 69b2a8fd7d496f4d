import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg, { type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { SetupError } from '../errors';
import { rootCause } from '../logger';
import { MIGRATIONS_FOLDER } from '../paths';
import { DRIZZLE_OPTIONS, type Database, type Db } from './database';
import { watchForFreeze } from './watchdog';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 5000;

const OUTAGE_CODE = /^(08...|53300|57P0.|ECONN.*|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E.*UNREACH)$/;
// pg gives its own connection errors no code.
const OUTAGE_MESSAGE = /^Connection terminated|not queryable$|^timeout exceeded when trying/;

/** Whether an error means that the database is away, and not that the call was at fault. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = Object(rootCause(error)) as NodeJS.ErrnoException;
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // Unheard, the error of a dropped connection would end the process. The pool replaces it.
  const logDrop = (err: Error): void => log.warn({ err }, 'database connection dropped');
  pool.on('connect', (client) => client.on('error', logDrop));
  pool.on('error', () => undefined);

  const handleOf = new WeakMap<PoolClient, Db>();

  async function transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    const handle = handleOf.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    handleOf.set(client, handle);
    try {
      await client.query('begin');
      const result = await work(handle);
      await client.query('commit');
      client.release();
      return result;
    } catch (error) {
      // A connection that cannot roll back is destroyed, not reused.
      await client.query('rollback').then(() => client.release(), client.release);
      throw error;
    }
  }

  async function exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    try {
      await client.query(`select pg_advisory_lock(hashtext('start-up'))`);
      return await work();
    } finally {
      client.release(true);
    }
  }

  const db = drizzle(pool, DRIZZLE_OPTIONS);
  await pool.query('select').catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`DATABASE_URL cannot be opened: ${error.message || error.code}`);
  });
  const stopWatching = watchForFreeze(pool, log);
  await exclusively(() => migrate(db, { migrationsFolder: MIGRATIONS_FOLDER }));

  return {
    db,
    pool,
    transaction,
    exclusively,
    executeSql: (text, values) => pool.query(text, values),
    close: () => pool.end().finally(stopWatching),
  };
}

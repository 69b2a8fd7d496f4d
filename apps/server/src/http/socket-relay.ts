import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';

/**
 * Carries events between the servers on one database. Those sent while its connection was lost are
 * gone, so `onListening` runs each time that it has one again.
 */
export function createRelay(
  pool: Pool,
  log: Logger,
  onListening: () => void,
): ReturnType<typeof createAdapter> {
  async function connect(): Promise<PoolClient> {
    const client = await pool.connect();
    onListening();
    // The adapter replaces a dead connection without releasing it, and the pool would never end.
    return client.once('end', () => client.release(true));
  }

  // The adapter uses no more of a pool than these two.
  return createAdapter({ connect, query: pool.query.bind(pool) } as Pool, {
    errorHandler: (err) => log.warn({ err }, 'socket relay failed'),
  });
}

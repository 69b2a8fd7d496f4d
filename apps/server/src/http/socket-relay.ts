import type { SocketEvents } from '@moving-quotes/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import type { DomainEvent } from '../services/events';

const BATCH_MS = 20;

/** What servers tell each other. JSON, since the adapter's binary form turns undefined into null. */
interface RelayEvents {
  batch: (json: string) => void;
}

export type Sockets = Server<Record<string, never>, SocketEvents, RelayEvents>;

/**
 * Carries events between the servers on one database. Those sent while its connection was lost are
 * gone, so `onListening` runs each time that it has one again.
 */
export function createRelayAdapter(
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

/** Each message to the other servers is a statement and a commit, so a moment's events share one. */
export function relayInBatches(
  io: Sockets,
  onEvent: (event: DomainEvent) => void,
): { send(event: DomainEvent): void; flush(): void } {
  io.on('batch', (json) => (JSON.parse(json) as DomainEvent[]).forEach(onEvent));

  const batch: DomainEvent[] = [];
  function flush(): void {
    if (batch.length > 0) io.serverSideEmit('batch', JSON.stringify(batch.splice(0)));
  }
  return {
    send(event): void {
      if (batch.push(event) === 1) setTimeout(flush, BATCH_MS);
    },
    flush,
  };
}

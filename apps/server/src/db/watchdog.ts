import pg, { type PoolClient } from 'pg';
import type { Logger } from 'pino';

const TICK_MS = 1000;
/** Counted in ticks, not by the clock, so that a pause of this process is not blamed on the database. */
const SILENT_TICKS = 4;
const PROBE_TIMEOUT_MS = (SILENT_TICKS + 1.5) * TICK_MS;

/**
 * A frozen database keeps its connections open and answers nothing. This asks it for a sign of life
 * on a connection of its own, and in silence cuts the pool's, which fails the calls that wait on
 * them. Unlike a statement timeout it never cuts long work. Returns the way to stop watching.
 */
export function watchForFreeze(pool: pg.Pool, log: Logger): () => void {
  const clients = new Set<PoolClient>();
  pool.on('connect', (client) => {
    clients.add(client);
    client.once('end', () => clients.delete(client));
  });

  const probe = new pg.Pool({
    connectionString: pool.options.connectionString,
    max: 1,
    connectionTimeoutMillis: PROBE_TIMEOUT_MS,
    query_timeout: PROBE_TIMEOUT_MS,
  }).on('error', () => undefined);

  // A refusal is an answer too: calls then fail by themselves.
  let ticksWaited = 0;
  const onAnswer = (): void => void (ticksWaited = 0);
  const timer = setInterval(() => {
    if (ticksWaited === 0) probe.query('select').then(onAnswer, onAnswer);
    if (ticksWaited++ !== SILENT_TICKS) return;
    log.error('database does not answer');
    for (const { connection } of clients) connection.stream.destroy();
  }, TICK_MS).unref();

  return () => {
    clearInterval(timer);
    void probe.end();
  };
}

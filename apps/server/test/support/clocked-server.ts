import type { Instant } from '@moving-quotes/core';
import { startServer } from '../../src/server';
import { runDueWork } from '../../src/services/timers';
import { demoSettings, readSettings } from '../../src/settings';
import { builders } from './builders';
import { freshDatabase } from './database';

export type ClockedServer = Awaited<ReturnType<typeof startClockedServer>>;

/** A Monday morning in Korea, while it is still Sunday in the tests' own time zone. */
const MONDAY_MORNING = Date.parse('2027-03-01T10:00:00+09:00');

/**
 * A demo server in this process, on a database of its own, whose clock stands still until a test
 * moves it. `env` adds settings; `{ DATABASE_URL: '' }` gives the embedded database.
 */
export async function startClockedServer(env: NodeJS.ProcessEnv = {}, start = MONDAY_MORNING) {
  let time = start;
  const clock = {
    now: () => time,
    set: (instant: Instant) => void (time = instant),
    advance: (milliseconds: number) => void (time += milliseconds),
  };
  const settings = readSettings(demoSettings, {
    PORT: '0',
    DATA_DIR: ':memory:',
    RATE_LIMIT: '1000000',
    ...env,
    DATABASE_URL: env.DATABASE_URL ?? (await freshDatabase()),
  });
  const server = await startServer(settings, clock.now);
  return {
    ...server,
    clock,
    make: builders(server.url, { now: clock.now }),
    /** Does at once what the next minute's timer would. */
    runTimers: () => runDueWork(server.context),
  };
}

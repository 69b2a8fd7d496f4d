import PgBoss from 'pg-boss';
import type { Database } from '../db/database';
import { createReceiptQueue, runPush } from './push';
import type { Context } from '../services/context';
import { runDueWork } from '../services/timers';

const TIMERS = 'timers';
const EVERY_MINUTE = '* * * * *';

/** Starts the background work. pg-boss gives each job to one of the servers on the database. */
export async function startWorkers(
  context: Context,
  database: Database,
): Promise<{ stop: () => Promise<void> }> {
  const boss = new PgBoss({ db: database });
  boss.on('error', (err) => context.log.warn({ err }, 'job queue failed'));

  await database.exclusively(async () => {
    await boss.start();
    // "short" keeps one tick waiting at most, however long the servers were down.
    await boss.createQueue(TIMERS, { name: TIMERS, policy: 'short' });
    await boss.schedule(TIMERS, EVERY_MINUTE);
    await createReceiptQueue(boss);
  });

  const stopping = new AbortController();
  const pushing = runPush(context, boss, stopping.signal);
  await boss.send(TIMERS, {});
  await boss.work(TIMERS, () =>
    runDueWork(context, stopping.signal).catch((err: unknown) =>
      context.log.error({ err }, 'timers failed'),
    ),
  );

  return {
    async stop(): Promise<void> {
      stopping.abort();
      await pushing;
      await boss.stop();
    },
  };
}

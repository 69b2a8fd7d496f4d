import { setTimeout as sleep } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import { createPushService } from '../adapters/expo-push';
import type { Context } from '../services/context';
import { spreadAnnouncement } from '../services/notices/announcements';
import { checkReceipts, deliver, type Ticket } from '../services/push/delivery';
import { BATCH_SIZE, claimDue, type Lane } from '../services/push/outbox';

const RECEIPTS = 'push-receipts';
/** Receipts take about 15 minutes, and up to twice that when Expo is busy. */
const RECEIPT_DELAY_SECONDS = 30 * 60;
const OUTAGE_PAUSE_MS = 2000;

/**
 * Each lane has its own calls, so that no announcement holds up a personal notice. Announcements
 * are paced too, as Expo takes 600 messages a second from a whole project.
 */
const lanes: Record<Lane, { concurrentCalls: number; pauseMs: number; busyPauseMs: number }> = {
  personal: { concurrentCalls: 4, pauseMs: 250, busyPauseMs: 0 },
  bulk: { concurrentCalls: 2, pauseMs: 1000, busyPauseMs: 400 },
};

export function createReceiptQueue(boss: PgBoss): Promise<void> {
  return boss.createQueue(RECEIPTS, {
    name: RECEIPTS,
    retryLimit: 8,
    retryDelay: 2,
    retryBackoff: true,
    expireInSeconds: 120,
  });
}

/** Works off the outbox. Resolves once `signal` has aborted and the calls in hand have ended. */
export async function runPush(context: Context, boss: PgBoss, signal: AbortSignal): Promise<void> {
  const { log, settings } = context;
  const expo = createPushService(settings.EXPO_ACCESS_TOKEN);

  /** Runs `step` until the signal aborts. Each step says how long to wait before the next. */
  async function repeat(step: () => Promise<number>): Promise<void> {
    while (!signal.aborted) {
      const waitMs = await step().catch((err: unknown) => {
        log.warn({ err }, 'outbox could not be read');
        return OUTAGE_PAUSE_MS;
      });
      await sleep(waitMs, undefined, { signal }).catch(() => undefined);
    }
  }

  async function push(noticeIds: string[]): Promise<void> {
    const tickets = await deliver(context, expo, noticeIds);
    if (tickets.length > 0)
      await boss.send(RECEIPTS, { tickets }, { startAfter: RECEIPT_DELAY_SECONDS });
  }

  async function runLane(lane: Lane): Promise<void> {
    const { concurrentCalls, pauseMs, busyPauseMs } = lanes[lane];
    const calls = new Set<Promise<unknown>>();

    await repeat(async () => {
      const noticeIds = await claimDue(context, lane);
      if (noticeIds.length === 0) return pauseMs;
      const call: Promise<unknown> = push(noticeIds)
        .catch((err: unknown) => log.error({ err, count: noticeIds.length }, 'push failed'))
        .finally(() => calls.delete(call));
      calls.add(call);
      if (calls.size >= concurrentCalls) await Promise.race(calls);
      return noticeIds.length === BATCH_SIZE ? busyPauseMs : pauseMs;
    });
    await Promise.all(calls);
  }

  await boss.work<{ tickets: Ticket[] }>(RECEIPTS, { batchSize: 30 }, async (jobs) => {
    const tickets = jobs.flatMap(({ data }) => data.tickets);
    await checkReceipts(context, expo, tickets).catch((err: unknown) => {
      log.error({ err }, 'push receipts could not be read');
      throw err;
    });
  });
  await Promise.all([
    runLane('personal'),
    runLane('bulk'),
    repeat(async () => ((await spreadAnnouncement(context)) ? 0 : lanes.bulk.pauseMs)),
  ]);
}

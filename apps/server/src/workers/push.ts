import type PgBoss from 'pg-boss';
import type { Tickets } from '../adapters/expo-push';
import type { Context } from '../services/context';
import type { DomainEvent } from '../services/events';
import { withDevices, checkReceipts, deliver, type Delivery } from '../services/push/delivery';
import { noticesOf } from '../services/push/notices';

const SEND = 'push';
const RECEIPTS = 'push-receipts';
const MESSAGES_PER_CALL = 100;
const GATHERING_MS = 250;
// In seconds, as pg-boss counts. Expo's receipts are ready after about 15 minutes.
const RECEIPT_DELAY = 15 * 60;
const THROTTLE_DELAY = 60;
const RETRIES = { retryLimit: 8, retryDelay: 2, retryBackoff: true, expireInSeconds: 120 };

export async function createPushQueues(boss: PgBoss): Promise<void> {
  for (const name of [SEND, RECEIPTS]) await boss.createQueue(name, { name, ...RETRIES });
}

async function enqueue(context: Context, boss: PgBoss, events: DomainEvent[]): Promise<void> {
  const notices = [];
  for (const event of events) notices.push(...(await noticesOf(context, event)));
  const deliveries = (await withDevices(context, notices)).map(({ notice, device }) => ({
    ...notice,
    token: device.token,
  }));
  while (deliveries.length > 0)
    await boss.send(SEND, { deliveries: deliveries.splice(0, MESSAGES_PER_CALL) });
}

/**
 * Turns events into push jobs and works them off. Events gather briefly, so that a burst costs one
 * lookup and one job. Returns the way to queue those still gathering.
 */
export async function startPush(context: Context, boss: PgBoss): Promise<() => Promise<void>> {
  const gathered: DomainEvent[] = [];
  const flush = (): Promise<void> =>
    enqueue(context, boss, gathered.splice(0)).catch((err: unknown) =>
      context.log.error({ err }, 'push could not be queued'),
    );
  context.listen((event) => {
    if (gathered.push(event) === 1) setTimeout(flush, GATHERING_MS).unref();
  });

  await boss.work<{ deliveries: Delivery[] }>(SEND, { pollingIntervalSeconds: 1 }, async (jobs) => {
    const { tickets, postponed } = await deliver(
      context,
      jobs.flatMap(({ data }) => data.deliveries),
    );
    if (Object.keys(tickets).length > 0)
      await boss.send(RECEIPTS, tickets, { startAfter: RECEIPT_DELAY });
    if (postponed.length > 0)
      await boss.send(SEND, { deliveries: postponed }, { startAfter: THROTTLE_DELAY });
  });
  await boss.work<Tickets>(RECEIPTS, async (jobs) => {
    for (const { data } of jobs) await checkReceipts(context, data);
  });
  return flush;
}

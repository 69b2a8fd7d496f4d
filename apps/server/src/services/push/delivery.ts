import { inArray } from 'drizzle-orm';
import type { PushResult, PushService } from '../../adapters/expo-push';
import { devices } from '../../db/schema';
import type { Context } from '../context';
import { pushesFor } from './messages';
import { markPushed, retryLater } from './outbox';

/** What became of one notice for one device. */
export interface Ticket extends PushResult {
  noticeId: string;
  token: string;
}

/** Logs the errors by code, drops dead tokens, and sends again later what was throttled. */
async function handleErrors(context: Context, tickets: Ticket[]): Promise<void> {
  for (const code of new Set(tickets.flatMap(({ error }) => error ?? []))) {
    const failed = tickets.filter(({ error }) => error === code);
    const level = code === 'DeviceNotRegistered' ? 'info' : 'error';
    context.log[level]({ code, count: failed.length }, 'push was refused');

    const tokens = failed.map(({ token }) => token);
    const noticeIds = failed.map(({ noticeId }) => noticeId);
    if (code === 'DeviceNotRegistered')
      await context.db.delete(devices).where(inArray(devices.token, tokens));
    if (code === 'MessageRateExceeded') await retryLater(context, noticeIds);
  }
}

async function send(context: Context, expo: PushService, noticeIds: string[]): Promise<Ticket[]> {
  const pushes = await pushesFor(context, noticeIds);
  if (pushes.length === 0) return [];
  const results = await expo.send(pushes.map(({ message }) => message));
  return pushes.map(({ noticeId, message }, index) => ({
    noticeId,
    token: message.to,
    ...results[index],
  }));
}

/**
 * Pushes claimed notices, and returns the tickets that will get a receipt. A notice leaves the
 * outbox only after Expo has answered, so a crash may repeat a push but never loses one.
 */
export async function deliver(
  context: Context,
  expo: PushService,
  noticeIds: string[],
): Promise<Ticket[]> {
  const tickets = await send(context, expo, noticeIds).catch(async (error: unknown) => {
    await retryLater(context, noticeIds);
    throw error;
  });
  const isThrottled = (id: string): boolean =>
    tickets.some(({ noticeId, error }) => noticeId === id && error === 'MessageRateExceeded');
  await markPushed(
    context,
    noticeIds.filter((id) => !isThrottled(id)),
  );
  await handleErrors(context, tickets);
  return tickets.filter(({ receiptId }) => receiptId);
}

export async function checkReceipts(
  context: Context,
  expo: PushService,
  tickets: Ticket[],
): Promise<void> {
  const errors = await expo.readReceipts(tickets.flatMap(({ receiptId }) => receiptId ?? []));
  await handleErrors(
    context,
    tickets.map((ticket) => ({ ...ticket, error: errors.get(ticket.receiptId ?? '') })),
  );
}

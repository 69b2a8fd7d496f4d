import { PUSH_CHANNEL } from '@moving-quotes/core';
import { eq, inArray, sql } from 'drizzle-orm';
import { deadTokensAmong, sendPush, type Tickets } from '../../adapters/expo-push';
import { devices, users } from '../../db/schema';
import type { Context, Scope } from '../context';
import { headlines, type Notice } from './notices';

/** One notice for one device. */
export type Delivery = Notice & { token: string };

type Recipient = Pick<typeof devices.$inferSelect, 'token' | 'language'>;

/** The devices that want each notice now: still that user's, and with its toggle on. */
export async function withDevices<Item extends Notice>(
  { db }: Scope,
  notices: Item[],
): Promise<{ notice: Item; device: Recipient }[]> {
  if (notices.length === 0) return [];
  const rows = await db
    .select({
      userId: users.id,
      toggles: users.notifications,
      token: devices.token,
      language: devices.language,
    })
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .where(sql`${devices.userId} = any(${sql.param(notices.map(({ userId }) => userId))})`);
  return notices.flatMap((notice) =>
    rows
      .filter(
        ({ userId, toggles }) =>
          userId === notice.userId && toggles[headlines[notice.headline].toggle],
      )
      .map((device) => ({ notice, device })),
  );
}

async function dropDevices({ db }: Scope, tokens: string[]): Promise<void> {
  await db.delete(devices).where(inArray(devices.token, tokens));
}

/** Looks the devices up again, since one may have changed hands while its job waited. */
export async function deliver(
  context: Context,
  deliveries: Delivery[],
): Promise<{ tickets: Tickets; postponed: Delivery[] }> {
  const messages = (await withDevices(context, deliveries))
    .filter(({ notice, device }) => notice.token === device.token)
    .map(({ notice, device }) => ({
      to: device.token,
      body: headlines[notice.headline][device.language],
      data: notice.target,
      channelId: PUSH_CHANNEL,
      sound: 'default',
    }));
  if (messages.length === 0) return { tickets: {}, postponed: [] };

  const { tickets, deadTokens, throttledTokens } = await sendPush(
    context.settings.EXPO_ACCESS_TOKEN,
    messages,
  );
  await dropDevices(context, deadTokens);
  return { tickets, postponed: deliveries.filter(({ token }) => throttledTokens.includes(token)) };
}

export async function checkReceipts(context: Context, tickets: Tickets): Promise<void> {
  await dropDevices(context, await deadTokensAmong(context.settings.EXPO_ACCESS_TOKEN, tickets));
}

import { noticeKinds, noticeTable, PUSH_CHANNEL, statusAt } from '@moving-quotes/core';
import { eq, inArray, sql } from 'drizzle-orm';
import type { PushMessage } from '../../adapters/expo-push';
import { devices, notices, requests, users } from '../../db/schema';
import type { Scope } from '../context';

/** One notice for one device. */
export interface Push {
  noticeId: string;
  message: PushMessage;
}

const coalescedKinds = noticeKinds.filter((kind) => noticeTable[kind].coalesced);

/** The same unread news came within a minute before. Only the top of the inbox is searched. */
const continuesBurst = sql<boolean>`${inArray(notices.kind, coalescedKinds)} and exists (
  select from (
    select * from ${notices} as earlier
    where earlier.user_id = ${notices.userId} and earlier.seq < ${notices.seq}
    order by earlier.seq desc limit 50
  ) as recent
  where recent.kind = ${notices.kind} and recent.request_id = ${notices.requestId}
    and not recent.read and recent.created_at > ${notices.createdAt} - interval '1 minute')`;

/** What these notices send now, since a device, a switch or the request may have changed meanwhile. */
export async function pushesFor({ db, now }: Scope, noticeIds: string[]): Promise<Push[]> {
  const rows = await db
    .select({
      noticeId: notices.id,
      kind: notices.kind,
      requestId: notices.requestId,
      continuesBurst,
      toggles: users.notifications,
      token: devices.token,
      language: devices.language,
      request: { status: requests.status, lapsesAt: requests.lapsesAt, onHold: requests.onHold },
    })
    .from(notices)
    .innerJoin(devices, eq(devices.userId, notices.userId))
    .innerJoin(users, eq(users.id, notices.userId))
    .leftJoin(requests, eq(requests.id, notices.requestId))
    .where(inArray(notices.id, noticeIds))
    .orderBy(notices.seq);

  return rows.flatMap((row) => {
    const { noticeId, kind, requestId, request } = row;
    const { toggle, opens, bulk, [row.language]: body } = noticeTable[kind];
    const announcesClosedRequest = bulk && request && statusAt(request, now()) !== 'open';
    if (!row.toggles[toggle] || row.continuesBurst || announcesClosedRequest) return [];
    const message: PushMessage = {
      to: row.token,
      body,
      data: opens === 'request' ? { opens, requestId } : { opens },
      channelId: PUSH_CHANNEL,
      sound: 'default',
      // At Android's default priority, a push waits until the phone wakes by itself.
      priority: 'high',
    };
    return [{ noticeId, message }];
  });
}

import { DAY, HOUR } from '@moving-quotes/core';
import { and, count, eq, gt, sql, type SQL } from 'drizzle-orm';
import { advisoryLock } from '../../db/database';
import { sentCodes } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import type { Transaction } from '../context';

const CAPS = { numberHour: 5, numberDay: 10, addressHour: 20, addressDay: 60 };

/** Books one text message, or refuses it, so that nobody can run up the SMS bill. */
export async function spendSms(
  { db, now, hash }: Transaction,
  message: { phone: string; clientAddress: string; dailyLimit: number },
): Promise<void> {
  const sent = {
    phoneHash: hash(message.phone),
    addressHash: hash(message.clientAddress),
    sentAt: now(),
  };
  const toNumber = eq(sentCodes.phoneHash, sent.phoneHash);
  const fromAddress = eq(sentCodes.addressHash, sent.addressHash);
  const lastHour = gt(sentCodes.sentAt, sent.sentAt - HOUR);
  const isUnder = (cap: number, ...conditions: SQL[]): SQL =>
    sql`${count()} filter (where ${and(sql`true`, ...conditions)}) < ${cap}`;

  await advisoryLock(db, 'sms');
  const { isAllowed } = firstOrNotFound(
    await db
      .select({
        isAllowed: sql<boolean>`${and(
          isUnder(CAPS.numberHour, toNumber, lastHour),
          isUnder(CAPS.numberDay, toNumber),
          isUnder(CAPS.addressHour, fromAddress, lastHour),
          isUnder(CAPS.addressDay, fromAddress),
          isUnder(message.dailyLimit),
        )}`,
      })
      .from(sentCodes)
      .where(gt(sentCodes.sentAt, sent.sentAt - DAY)),
  );
  if (!isAllowed) refuse('too_many_codes');
  await db.insert(sentCodes).values(sent);
}

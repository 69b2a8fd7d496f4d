import { DAY, HOUR } from '@moving-quotes/core';
import { and, count, eq, gt, inArray, not, sql, type SQL } from 'drizzle-orm';
import { advisoryLock } from '../../db/database';
import { sentCodes, users } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import type { Context, Scope } from '../context';
import { isBy, type Claimant } from './sign-in-codes';

const CAPS = {
  claimantHour: 5,
  claimantDay: 10,
  addressHour: 20,
  addressDay: 60,
  /** Past this an address gets one message for the number, so a few cannot use up its day. */
  numberShared: 15,
  numberDay: 40,
};

/** Numbers without an account stop at this share of the daily limit. The rest is for known users. */
const NEW_NUMBERS_SHARE = 0.75;

/** The messages of the last day. An address answers only for those that led to no sign-in. */
async function countSent(
  { db, now }: Scope,
  claimant: Claimant,
): Promise<Record<Exclude<keyof typeof CAPS, 'numberShared'> | 'all', number>> {
  const unused = not(sentCodes.used);
  const lastHour = gt(sentCodes.sentAt, now() - HOUR);
  const fromAddress = eq(sentCodes.addressHash, claimant.addressHash);
  const countOf = (...conditions: (SQL | undefined)[]): SQL<number> =>
    sql`${count()} filter (where ${and(...conditions)})`.mapWith(Number);

  return firstOrNotFound(
    await db
      .select({
        claimantHour: countOf(isBy(sentCodes, claimant), unused, lastHour),
        claimantDay: countOf(isBy(sentCodes, claimant), unused),
        addressHour: countOf(fromAddress, unused, lastHour),
        addressDay: countOf(fromAddress, unused),
        numberDay: countOf(eq(sentCodes.phoneHash, claimant.phoneHash)),
        all: count(),
      })
      .from(sentCodes)
      .where(gt(sentCodes.sentAt, now() - DAY)),
  );
}

/** The name of a cap that one more message would pass. */
async function capReached(
  scope: Scope,
  claimant: Claimant,
  dailyLimit: number,
): Promise<string | undefined> {
  const sent = await countSent(scope, claimant);
  const isKnown = (await scope.db.$count(users, eq(users.phone, claimant.phone))) > 0;
  const reached = {
    daily: sent.all >= dailyLimit,
    newNumbers: !isKnown && sent.all >= dailyLimit * NEW_NUMBERS_SHARE,
    address: sent.addressHour >= CAPS.addressHour || sent.addressDay >= CAPS.addressDay,
    numberFromAddress:
      sent.claimantHour >= CAPS.claimantHour || sent.claimantDay >= CAPS.claimantDay,
    number: sent.numberDay >= (sent.claimantDay > 0 ? CAPS.numberShared : CAPS.numberDay),
  };
  return Object.entries(reached).find(([, isReached]) => isReached)?.[0];
}

/** Sends one text message if the caps allow it. One that could not be sent costs nothing. */
export async function spendSms(
  context: Context,
  { claimant, codeHash, dailyLimit }: { claimant: Claimant; codeHash: string; dailyLimit: number },
  send: () => Promise<void>,
): Promise<void> {
  const { phoneHash, addressHash } = claimant;
  const { id } = await context.transaction(async (tx) => {
    await advisoryLock(tx.db, 'sms');
    const cap = await capReached(tx, claimant, dailyLimit);
    if (cap) {
      context.log.warn({ cap }, 'a sign-in code was refused');
      refuse('too_many_codes');
    }
    return firstOrNotFound(
      await tx.db
        .insert(sentCodes)
        .values({ phoneHash, addressHash, codeHash, sentAt: tx.now() })
        .returning(),
    );
  });
  await send().catch(async (error: unknown) => {
    await context.db.delete(sentCodes).where(eq(sentCodes.id, id));
    throw error;
  });
}

/** Lets off the address that asked for a used code, with its resends. The phone may have left it since. */
export async function markUsed(
  { db }: Scope,
  { phoneHash }: Claimant,
  codeHash: string,
): Promise<void> {
  const asker = db
    .select({ addressHash: sentCodes.addressHash })
    .from(sentCodes)
    .where(eq(sentCodes.codeHash, codeHash));
  await db
    .update(sentCodes)
    .set({ used: true })
    .where(and(eq(sentCodes.phoneHash, phoneHash), inArray(sentCodes.addressHash, asker)));
}

import { DAY } from '@moving-quotes/core';
import { lte } from 'drizzle-orm';
import { sentCodes, sessions, signInCodes, socialTickets, wrongTries } from '../../db/schema';
import type { Context } from '../context';
import { endSessions } from './sessions';

/** Removes the sessions, codes and tickets that have run out, and the counts of over a day ago. */
export async function dropStaleSignIns(context: Context): Promise<void> {
  const { db } = context;
  const now = context.now();
  await context.transaction((tx) => endSessions(tx, lte(sessions.expiresAt, now)));
  await db.delete(socialTickets).where(lte(socialTickets.expiresAt, now));
  await db.delete(wrongTries).where(lte(wrongTries.forgottenAt, now));
  await db.delete(sentCodes).where(lte(sentCodes.sentAt, now - DAY));
  await db.delete(signInCodes).where(lte(signInCodes.issuedAt, now - DAY));
}

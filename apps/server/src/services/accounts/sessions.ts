import { randomBytes } from 'node:crypto';
import { DAY, limits, type Role, type Session } from '@moving-quotes/core';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { arg, prepared } from '../../db/database';
import { partners, sessions, users } from '../../db/schema';
import type { Scope, Transaction } from '../context';
import { standingColumns, type Standing } from '../verification/standing';
import { userView, type UserRow } from './users';

/** Who is calling. It is read afresh on every call, so changes hold on all servers at once. */
export interface Caller {
  id: string;
  role: Role | null;
  sessionHash: string;
  /** Null for all but partners who have applied. */
  partner: Standing | null;
}

const selectCaller = prepared((db) =>
  db
    .select({
      id: users.id,
      role: users.role,
      sessionHash: sessions.tokenHash,
      partner: standingColumns,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(partners, eq(partners.userId, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, arg('hash', sessions.tokenHash)),
        gt(sessions.expiresAt, arg('now', sessions.expiresAt)),
      ),
    )
    .prepare('caller'),
);

export async function findCaller(
  { db, now, hash }: Scope,
  token: string,
): Promise<Caller | undefined> {
  const [caller] = await selectCaller(db).execute({ hash: hash(token), now: now() });
  return caller;
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export async function startSession(
  { db, now, hash }: Transaction,
  user: UserRow,
): Promise<Session> {
  const token = newSecret();
  const expiresAt = now() + limits.sessionDays * DAY;
  await db.insert(sessions).values({ tokenHash: hash(token), userId: user.id, expiresAt });
  return { token, user: userView(user) };
}

/** Ends sessions, and with them their sockets and push registrations. */
export async function endSessions(tx: Transaction, which: SQL): Promise<void> {
  const ended = await tx.db.delete(sessions).where(which).returning({ hash: sessions.tokenHash });
  if (ended.length > 0)
    tx.raise({ type: 'sessionsEnded', sessionHashes: ended.map(({ hash }) => hash) });
}

export function signOut(tx: Transaction, caller: Caller): Promise<void> {
  return endSessions(tx, eq(sessions.tokenHash, caller.sessionHash));
}

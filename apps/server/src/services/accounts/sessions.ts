import { randomBytes } from 'node:crypto';
import { DAY, limits, type Role, type Session } from '@moving-quotes/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import { batched, listArg } from '../../db/hot-statements';
import { packedIfJoined } from '../../db/packed';
import { partners, sessions, users } from '../../db/schema';
import type { Scope, Transaction } from '../context';
import { bidderColumns, type Bidder } from '../partners/records';
import { userView, type UserRow } from './users';

/** Who is calling. It is read afresh on every call, so changes hold on all servers at once. */
export interface Caller {
  id: string;
  role: Role | null;
  sessionHash: string;
  /** Null for all but partners who have applied. */
  partner: Bidder | null;
}

const findSession = batched((db) =>
  db
    .select({
      key: sessions.tokenHash,
      expiresAt: sessions.expiresAt,
      id: users.id,
      role: users.role,
      partner: packedIfJoined(partners.userId, bidderColumns),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(partners, eq(partners.userId, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${listArg('keys', sessions.tokenHash)})`)
    .prepare('callers'),
);

export async function findCaller(
  { db, now, hash }: Scope,
  token: string,
): Promise<Caller | undefined> {
  const [session] = await findSession(db, hash(token));
  if (!session || session.expiresAt <= now()) return undefined;
  const { id, role, key: sessionHash, partner } = session;
  return { id, role, sessionHash, partner };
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

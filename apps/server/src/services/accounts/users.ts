import { FORMER_USER, type User, type UserChanges } from '@moving-quotes/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { users } from '../../db/schema';
import { firstOrNotFound, refuse, SetupError } from '../../errors';
import type { Scope, Transaction } from '../context';
import { iso, isoOrNull } from '../wire-time';

export type UserRow = typeof users.$inferSelect;

/** A joined user's name as other people see it. */
export const shownName = sql<string>`case when ${users.deletedAt} is null then ${users.displayName} else ${FORMER_USER} end`;

export function userView(user: UserRow): User {
  const { id, role, displayName, notifications } = user;
  const phone = user.phone ?? refuse('signed_out');
  return {
    id,
    role,
    displayName,
    phone,
    notifications,
    consentedAt: isoOrNull(user.consentedAt),
    createdAt: iso(user.createdAt),
    deletedAt: null,
  };
}

/** Makes one user's writes take turns, and turns away any that lost a race with deletion. */
export async function lockUser({ db }: Transaction, id: string): Promise<UserRow> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)))
    .for('no key update');
  return user ?? refuse('signed_out');
}

/** The account of a phone number, made on first use. Its row stays locked in a transaction. */
export async function accountOf(
  { db, now }: Pick<Scope, 'db' | 'now'>,
  phone: string,
): Promise<UserRow> {
  return firstOrNotFound(
    await db
      .insert(users)
      .values({ phone, createdAt: now() })
      .onConflictDoUpdate({
        target: users.phone,
        targetWhere: sql`phone is not null`,
        set: { phone },
      })
      .returning(),
  );
}

export async function getUser({ db }: Scope, id: string): Promise<User> {
  return userView(firstOrNotFound(await db.select().from(users).where(eq(users.id, id))));
}

export async function updateUser(
  tx: Transaction,
  id: string,
  { consent, ...changes }: UserChanges,
): Promise<User> {
  const user = await lockUser(tx, id);
  if (user.role && changes.role && changes.role !== user.role)
    refuse('role_already_chosen', 'role');
  const values = {
    ...changes,
    notifications: { ...user.notifications, ...changes.notifications },
    consentedAt: user.consentedAt ?? (consent ? tx.now() : null),
  };
  await tx.db.update(users).set(values).where(eq(users.id, id));
  return userView({ ...user, ...values });
}

/** Only the command line calls this; no route makes an operator. */
export async function addOperator(db: Db, phone: string, displayName?: string): Promise<UserRow> {
  const user = await accountOf({ db, now: Date.now }, phone);
  if (user.role && user.role !== 'operator') {
    throw new SetupError(`That number belongs to a ${user.role}. Use another one.`);
  }
  const name = displayName ?? (user.displayName || `Operator ${phone.slice(-4)}`);
  const promotion = db.update(users).set({ role: 'operator', displayName: name });
  return firstOrNotFound(await promotion.where(eq(users.id, user.id)).returning());
}

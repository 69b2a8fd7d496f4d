import { limits, MINUTE } from '@moving-quotes/core';
import { and, eq, gt, lt, sql, type Column, type SQL } from 'drizzle-orm';
import { advisoryLock } from '../../db/database';
import { signInCodes, wrongTries } from '../../db/schema';
import { refuse } from '../../errors';
import type { Scope, Transaction } from '../context';

/** A code ends after this many wrong tries at its number, wherever they come from. */
const TRIES_PER_CODE = 30;

/**
 * Someone who says that a number is theirs. They are told apart by network address, so that what a
 * stranger does with a number is not held against its owner.
 */
export interface Claimant {
  phone: string;
  phoneHash: string;
  addressHash: string;
}

export function claimantOf({ hash }: Scope, phone: string, clientAddress: string): Claimant {
  return { phone, phoneHash: hash(phone), addressHash: hash(clientAddress) };
}

export function isBy(
  table: Record<'phoneHash' | 'addressHash', Column>,
  { phoneHash, addressHash }: Omit<Claimant, 'phone'>,
): SQL | undefined {
  return and(eq(table.phoneHash, phoneHash), eq(table.addressHash, addressHash));
}

/** Refuses a claimant who is locked out, and otherwise gives their recent wrong tries. */
export async function checkNotLockedOut({ db, now }: Scope, claimant: Claimant): Promise<number> {
  const [{ count } = { count: 0 }] = await db
    .select({ count: wrongTries.count })
    .from(wrongTries)
    .where(and(isBy(wrongTries, claimant), gt(wrongTries.forgottenAt, now())));
  return count < limits.wrongCodes ? count : refuse('number_locked');
}

export async function storeCode(
  { db, now }: Scope,
  { phoneHash }: Claimant,
  codeHash: string,
): Promise<void> {
  await db.insert(signInCodes).values({ phoneHash, codeHash, issuedAt: now() });
}

async function recordWrongTry(
  { db, now }: Transaction,
  claimant: Claimant,
  count: number,
): Promise<void> {
  const { phoneHash, addressHash } = claimant;
  const run = { count, forgottenAt: now() + limits.lockMinutes * MINUTE };
  await db
    .insert(wrongTries)
    .values({ phoneHash, addressHash, ...run })
    .onConflictDoUpdate({ target: [wrongTries.phoneHash, wrongTries.addressHash], set: run });
  await db
    .update(signInCodes)
    .set({ failures: sql`${signInCodes.failures} + 1` })
    .where(eq(signInCodes.phoneHash, phoneHash));
}

/** Uses up a code, or counts a wrong try. The caller must commit either way. */
export async function spendCode(
  tx: Transaction,
  claimant: Claimant,
  codeHash: string,
): Promise<boolean> {
  const { db, now } = tx;
  const { phoneHash } = claimant;
  await advisoryLock(db, phoneHash);
  const earlierTries = await checkNotLockedOut(tx, claimant);

  const [spent] = await db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.phoneHash, phoneHash),
        eq(signInCodes.codeHash, codeHash),
        gt(signInCodes.issuedAt, now() - limits.codeMinutes * MINUTE),
        lt(signInCodes.failures, TRIES_PER_CODE),
      ),
    )
    .returning();
  if (!spent) {
    await recordWrongTry(tx, claimant, earlierTries + 1);
    return false;
  }

  await db.delete(wrongTries).where(isBy(wrongTries, claimant));
  return true;
}

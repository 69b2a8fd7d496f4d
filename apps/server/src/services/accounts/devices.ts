import type { Device } from '@moving-quotes/core';
import { eq } from 'drizzle-orm';
import { devices, sessions } from '../../db/schema';
import { refuse } from '../../errors';
import type { Transaction } from '../context';
import type { Caller } from './sessions';

/** A session has one device, and a device belongs to whoever registered it last. */
export async function registerDevice(
  { db }: Transaction,
  caller: Caller,
  device: Device,
): Promise<void> {
  const { id: userId, sessionHash } = caller;
  const [session] = await db
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sessionHash))
    .for('no key update');
  if (!session) refuse('signed_out');

  const values = { ...device, userId, sessionHash };
  await db.delete(devices).where(eq(devices.sessionHash, sessionHash));
  await db
    .insert(devices)
    .values(values)
    .onConflictDoUpdate({ target: devices.token, set: values });
}

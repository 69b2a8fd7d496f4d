import { eq } from 'drizzle-orm';
import { announcements } from '../../db/schema';
import type { Context, Transaction } from '../context';
import { partnersWhoMayQuote } from '../requests/customer-view';
import { notify } from './notify';

/** Storing more notices than this would keep the customer waiting. */
export const MAX_TOLD_AT_ONCE = 100;

/**
 * Tells of a new request to the partners who may quote on it. When they are many, the transaction
 * stores only that they are owed it, and a worker fills their inboxes a moment later.
 */
export async function announce(tx: Transaction, requestId: string): Promise<void> {
  const partnerIds = await partnersWhoMayQuote(tx, requestId, MAX_TOLD_AT_ONCE + 1);
  if (partnerIds.length > MAX_TOLD_AT_ONCE) await tx.db.insert(announcements).values({ requestId });
  else await notify(tx, 'newRequest', partnerIds, requestId);
}

/** Turns the oldest announcement into its notices. Returns whether there was one. */
export function spreadAnnouncement({ transaction }: Context): Promise<boolean> {
  return transaction(async (tx) => {
    const [owed] = await tx.db
      .select()
      .from(announcements)
      .orderBy(announcements.seq)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!owed) return false;
    const { requestId } = owed;
    await notify(tx, 'newRequest', await partnersWhoMayQuote(tx, requestId), requestId);
    await tx.db.delete(announcements).where(eq(announcements.requestId, requestId));
    return true;
  });
}

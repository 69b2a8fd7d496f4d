import { and, eq, isNotNull, or } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { quotes, requests } from '../../db/schema';

/** Erases what a user wrote on requests and quotes, and what was written about their moves. */
export async function eraseMoveData(db: Db, userId: string): Promise<void> {
  const isOwn = eq(requests.customerId, userId);
  for (const { id, move } of await db.select().from(requests).where(isOwn)) {
    const items = move.items.map((item) => ({ ...item, note: '' }));
    await db
      .update(requests)
      .set({
        streets: null,
        move: { ...move, items, note: null, photoUrls: [] },
        idempotencyKey: null,
        bodyHash: null,
      })
      .where(eq(requests.id, id));
  }
  await db
    .update(requests)
    .set({ cancelNote: null })
    .where(and(isNotNull(requests.cancelNote), or(isOwn, eq(requests.chosenPartnerId, userId))));
  await db.update(quotes).set({ note: '' }).where(eq(quotes.partnerId, userId));
}

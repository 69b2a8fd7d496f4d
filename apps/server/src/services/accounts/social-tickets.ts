import { MINUTE } from '@moving-quotes/core';
import { and, eq, gt } from 'drizzle-orm';
import { socialTickets } from '../../db/schema';
import type { Scope } from '../context';

const TICKET_LIFE = 15 * MINUTE;

type Ticket = typeof socialTickets.$inferSelect;

/** A secret is stored under its step, so that one step's is worthless at another. */
type TicketKey = [step: 'nonce' | 'state' | 'handBack' | 'link', ...secrets: string[]];

export async function issueTicket(
  { db, now, hash }: Scope,
  key: TicketKey,
  contents: Partial<Pick<Ticket, 'visit' | 'identity'>> = {},
): Promise<void> {
  await db
    .insert(socialTickets)
    .values({ ...contents, hash: hash(JSON.stringify(key)), expiresAt: now() + TICKET_LIFE });
}

export async function spendTicket(
  { db, now, hash }: Scope,
  key: TicketKey,
): Promise<Ticket | undefined> {
  const [ticket] = await db
    .delete(socialTickets)
    .where(
      and(eq(socialTickets.hash, hash(JSON.stringify(key))), gt(socialTickets.expiresAt, now())),
    )
    .returning();
  return ticket;
}

import { MINUTE, type SocialOutcome } from '@moving-quotes/core';
import { and, eq, gt } from 'drizzle-orm';
import { verifyIdToken } from '../../adapters/openid';
import { identities, socialTickets } from '../../db/schema';
import { refuse } from '../../errors';
import type { Context, Scope, Transaction } from '../context';
import { newSecret, startSession } from './sessions';
import { lockUser } from './users';

const TICKET_LIFE = 15 * MINUTE;

type Ticket = typeof socialTickets.$inferSelect;

/** Without an identity the ticket is a nonce; with one, it is the token that links a phone. */
export async function issueTicket(
  { db, now, hash }: Scope,
  identity?: Ticket['identity'],
): Promise<string> {
  const secret = newSecret();
  await db
    .insert(socialTickets)
    .values({ hash: hash(secret), identity, expiresAt: now() + TICKET_LIFE });
  return secret;
}

async function spendTicket({ db, now, hash }: Transaction, secret: string): Promise<Ticket> {
  const [ticket] = await db
    .delete(socialTickets)
    .where(and(eq(socialTickets.hash, hash(secret)), gt(socialTickets.expiresAt, now())))
    .returning();
  return ticket ?? refuse('social_token_refused');
}

export async function signInWithIdToken(
  context: Context,
  providerId: string,
  idToken: string,
): Promise<SocialOutcome> {
  const provider =
    context.settings.OIDC_PROVIDERS.find(({ id }) => id === providerId) ??
    refuse('invalid', 'provider');
  const { sub: subject, nonce } = await verifyIdToken(provider, idToken);

  return context.transaction(async (tx) => {
    await spendTicket(tx, nonce);
    const [known] = await tx.db
      .select()
      .from(identities)
      .where(and(eq(identities.provider, provider.id), eq(identities.subject, subject)));
    if (known) return startSession(tx, await lockUser(tx, known.userId));
    return { linkToken: await issueTicket(tx, { provider: provider.id, subject }) };
  });
}

export async function linkIdentity(
  tx: Transaction,
  linkToken: string,
  userId: string,
): Promise<void> {
  const identity = (await spendTicket(tx, linkToken)).identity ?? refuse('social_token_refused');
  await tx.db
    .insert(identities)
    .values({ ...identity, userId })
    .onConflictDoNothing();
}

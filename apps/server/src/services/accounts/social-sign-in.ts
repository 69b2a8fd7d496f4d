import type { SocialOutcome } from '@moving-quotes/core';
import { and, eq } from 'drizzle-orm';
import { verifyIdToken } from '../../adapters/openid';
import { identities } from '../../db/schema';
import { refuse } from '../../errors';
import type { Provider } from '../../settings';
import type { Context, Scope, Transaction } from '../context';
import { newSecret, startSession } from './sessions';
import { issueTicket, spendTicket } from './social-tickets';
import { lockUser } from './users';

export function findProvider({ settings }: Context, providerId: string): Provider {
  return (
    settings.OIDC_PROVIDERS.find(({ id }) => id === providerId) ?? refuse('invalid', 'provider')
  );
}

/** A known identity is signed in. A new one gets the token that links it to a phone number. */
export async function signInAs(
  tx: Transaction,
  identity: { provider: string; subject: string },
): Promise<SocialOutcome> {
  const [known] = await tx.db
    .select()
    .from(identities)
    .where(
      and(eq(identities.provider, identity.provider), eq(identities.subject, identity.subject)),
    );
  if (known) return startSession(tx, await lockUser(tx, known.userId));

  const linkToken = newSecret();
  await issueTicket(tx, ['link', linkToken], { identity });
  return { linkToken };
}

export async function linkIdentity(
  tx: Transaction,
  linkToken: string,
  userId: string,
): Promise<void> {
  const identity =
    (await spendTicket(tx, ['link', linkToken]))?.identity ?? refuse('social_token_refused');
  await tx.db
    .insert(identities)
    .values({ ...identity, userId })
    .onConflictDoNothing();
}

export async function issueNonce(scope: Scope): Promise<string> {
  const nonce = newSecret();
  await issueTicket(scope, ['nonce', nonce]);
  return nonce;
}

export async function signInWithIdToken(
  context: Context,
  providerId: string,
  idToken: string,
): Promise<SocialOutcome> {
  const { sub: subject, nonce } = await verifyIdToken(findProvider(context, providerId), idToken);
  return context.transaction(async (tx) => {
    if (!(await spendTicket(tx, ['nonce', nonce]))) refuse('social_token_refused');
    return signInAs(tx, { provider: providerId, subject });
  });
}

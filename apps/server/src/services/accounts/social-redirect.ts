// A social sign-in through the browser. The app that starts one gets a verifier, which never enters
// the browser, and the browser comes back with a ticket. A session takes both: an app that catches
// the link lacks the verifier, and someone who sends a link of their own never sees the ticket.

import {
  socialReturnUrls,
  type ProviderAnswer,
  type SocialAuthorize,
  type SocialFinish,
  type SocialOutcome,
  type SocialVisit,
} from '@moving-quotes/core';
import { authorizationUrl, exchangeCode, type FlowChecks } from '../../adapters/openid';
import { refuse } from '../../errors';
import type { Context, Scope, Transaction } from '../context';
import { newSecret } from './sessions';
import { findProvider, signInAs } from './social-sign-in';
import { issueTicket, spendTicket } from './social-tickets';

function stateOf({ hash }: Scope, verifier: string): string {
  return hash(`state ${verifier}`);
}

/** Derived under the database's key, so that any server can take the callback and none is stored. */
function checksFor({ hash }: Scope, state: string, redirectUri: string): FlowChecks {
  return { redirectUri, state, nonce: hash(`nonce ${state}`), codeVerifier: hash(`pkce ${state}`) };
}

export async function beginVisit(
  context: Context,
  visit: SocialAuthorize & { redirectUri: string },
): Promise<SocialVisit> {
  const provider = findProvider(context, visit.provider);
  const verifier = newSecret();
  const state = stateOf(context, verifier);
  const url = await authorizationUrl(provider, checksFor(context, state, visit.redirectUri)).catch(
    (err: unknown) => {
      context.log.error({ err, provider: provider.id }, 'an OpenID provider did not answer');
      return refuse('unavailable');
    },
  );
  await issueTicket(context, ['state', state], { visit });
  return { url, verifier };
}

/** Exchanges the provider's code, and gives the address in the app where the browser goes next. */
export async function endVisit(context: Context, answer: ProviderAnswer): Promise<string> {
  const { state = '' } = answer;
  const visit = (await spendTicket(context, ['state', state]))?.visit;
  const app = socialReturnUrls[visit?.returnTo ?? 'web'];
  if (answer.error === 'access_denied') return `${app}?error=cancelled`;
  if (!visit) return `${app}?error=refused`;

  const { provider, redirectUri } = visit;
  try {
    const checks = checksFor(context, state, redirectUri);
    const subject = await exchangeCode(findProvider(context, provider), checks, answer);
    const ticket = newSecret();
    await issueTicket(context, ['handBack', ticket, state], { identity: { provider, subject } });
    return `${app}?ticket=${ticket}`;
  } catch (err) {
    context.log.warn({ err, provider }, 'a social sign-in failed');
    return `${app}?error=refused`;
  }
}

export async function signInWithTicket(
  tx: Transaction,
  { ticket, verifier }: SocialFinish,
): Promise<SocialOutcome> {
  const spent = await spendTicket(tx, ['handBack', ticket, stateOf(tx, verifier)]);
  return signInAs(tx, spent?.identity ?? refuse('social_token_refused'));
}

import type { ProviderAnswer } from '@moving-quotes/core';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as openid from 'openid-client';
import { z } from 'zod';
import { refuse } from '../errors';
import type { Provider } from '../settings';

const TIMEOUT_SECONDS = 5;
const claimsSchema = z.object({ sub: z.string().regex(/^[ -~]{1,255}$/), nonce: z.string() });

/** What ties a provider's answer to the request that asked for it. */
export type FlowChecks = Record<'redirectUri' | 'state' | 'nonce' | 'codeVerifier', string>;

interface Connection {
  config: openid.Configuration;
  keys: JWTVerifyGetKey;
}

const connections = new WeakMap<Provider, Connection>();

/** Kakao takes the secret only in the body, and Google there too. Some take it only as a header. */
function authenticationWith(secret: string | undefined): openid.ClientAuth {
  if (secret === undefined) return openid.None();
  return (server, ...request) => {
    const methods = server.token_endpoint_auth_methods_supported ?? ['client_secret_basic'];
    const needsHeader =
      methods.includes('client_secret_basic') && !methods.includes('client_secret_post');
    return (needsHeader ? openid.ClientSecretBasic : openid.ClientSecretPost)(secret)(
      server,
      ...request,
    );
  };
}

async function connect(provider: Provider): Promise<Connection> {
  const known = connections.get(provider);
  if (known) return known;

  const issuer = new URL(provider.issuer);
  const config = await openid.discovery(
    issuer,
    provider.clientId,
    {},
    authenticationWith(provider.clientSecret),
    {
      timeout: TIMEOUT_SECONDS,
      execute: issuer.protocol === 'http:' ? [openid.allowInsecureRequests] : [],
    },
  );
  const connection = {
    config,
    keys: createRemoteJWKSet(new URL(config.serverMetadata().jwks_uri ?? '')),
  };
  connections.set(provider, connection);
  return connection;
}

export async function authorizationUrl(provider: Provider, checks: FlowChecks): Promise<string> {
  return openid.buildAuthorizationUrl((await connect(provider)).config, {
    redirect_uri: checks.redirectUri,
    scope: provider.scope,
    state: checks.state,
    nonce: checks.nonce,
    code_challenge: await openid.calculatePKCECodeChallenge(checks.codeVerifier),
    code_challenge_method: 'S256',
  }).href;
}

/** Gives the provider's id for the user. Its tokens are used for nothing else, and are not kept. */
export async function exchangeCode(
  provider: Provider,
  checks: FlowChecks,
  answer: ProviderAnswer,
): Promise<string> {
  const tokens = await openid.authorizationCodeGrant(
    (await connect(provider)).config,
    new URL(`?${new URLSearchParams(answer)}`, checks.redirectUri),
    {
      expectedState: checks.state,
      expectedNonce: checks.nonce,
      pkceCodeVerifier: checks.codeVerifier,
    },
  );
  return (await verifyIdToken(provider, tokens.id_token ?? '')).sub;
}

/** Checks an ID token's signature, issuer, audience and expiry. The nonce is left to the caller. */
export async function verifyIdToken(
  provider: Provider,
  idToken: string,
): Promise<z.infer<typeof claimsSchema>> {
  const { payload } = await jwtVerify(
    idToken,
    async (...token) => (await connect(provider)).keys(...token),
    { issuer: provider.issuer, audience: provider.clientId, requiredClaims: ['exp'] },
  ).catch((error: unknown) => {
    const isTokenAtFault =
      error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout);
    return refuse(isTokenAtFault ? 'social_token_refused' : 'unavailable');
  });
  return claimsSchema.safeParse(payload).data ?? refuse('social_token_refused');
}

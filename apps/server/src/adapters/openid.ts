import type { SocialProvider } from '@moving-quotes/core';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { refuse } from '../errors';

const TIMEOUT_MS = 5000;
const discoverySchema = z.object({ jwks_uri: z.url() });
const claimsSchema = z.object({ sub: z.string().regex(/^[ -~]{1,255}$/), nonce: z.string() });

const keysByIssuer = new Map<string, JWTVerifyGetKey>();

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const address = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const reply = await fetch(address, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  const keys = createRemoteJWKSet(new URL(discoverySchema.parse(await reply.json()).jwks_uri));
  keysByIssuer.set(issuer, keys);
  return keys;
}

/** Checks an ID token's signature, issuer, audience and expiry. The nonce is left to the caller. */
export async function verifyIdToken(
  { issuer, clientId }: SocialProvider,
  idToken: string,
): Promise<z.infer<typeof claimsSchema>> {
  const { payload } = await jwtVerify(
    idToken,
    async (...token) => (keysByIssuer.get(issuer) ?? (await discoverKeys(issuer)))(...token),
    { issuer, audience: clientId, requiredClaims: ['exp'] },
  ).catch((error: unknown) => {
    const isTokenAtFault =
      error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout);
    return refuse(isTokenAtFault ? 'social_token_refused' : 'unavailable');
  });
  return claimsSchema.safeParse(payload).data ?? refuse('social_token_refused');
}

import type { SocialProvider } from '@moving-quotes/core';
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from 'expo-auth-session';

/** Runs the code flow with PKCE, which every provider offers. Gives nothing if the user backs out. */
export async function askForIdToken(
  { issuer, clientId }: SocialProvider,
  nonce: string,
): Promise<string | undefined> {
  const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, ''));
  const redirectUri = makeRedirectUri({ path: 'social-return' });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid'],
    extraParams: { nonce },
  });

  const result = await request.promptAsync(discovery);
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return undefined;

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const tokens = await exchangeCodeAsync(
    { clientId, redirectUri, extraParams, code: result.params.code ?? '' },
    discovery,
  );
  return tokens.idToken ?? '';
}

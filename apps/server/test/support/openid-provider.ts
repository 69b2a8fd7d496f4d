import { OAuth2Server } from 'oauth2-mock-server';

export const CLIENT_ID = 'moving-quotes';

/** A real OpenID provider on loopback, and the setting that names it, with any `extras`. */
export async function startProvider(extras: object = {}) {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  const issuer = (provider.issuer.url = `http://127.0.0.1:${provider.address().port}`);
  const OIDC_PROVIDERS = JSON.stringify([
    { id: 'mock', name: 'Mock', issuer, clientId: CLIENT_ID, ...extras },
  ]);
  return { provider, env: { OIDC_PROVIDERS } };
}

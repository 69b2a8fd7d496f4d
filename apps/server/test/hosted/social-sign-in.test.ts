import { randomUUID } from 'node:crypto';
import type { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { apiClient, type Api } from '../support/api';
import { freshDatabase } from '../support/database';
import { CLIENT_ID, startProvider } from '../support/openid-provider';
import { uniquePhone } from '../support/samples';
import { startServer, type ServerProcess } from '../support/server-process';

let provider: OAuth2Server;
let server: ServerProcess;
let api: Api;

beforeAll(async () => {
  const started = await startProvider();
  provider = started.provider;
  server = await startServer({ env: { ...started.env, DATABASE_URL: await freshDatabase() } });
  api = apiClient(server.url);
});
afterAll(() => Promise.all([server.stop(), provider.stop()]));

async function idToken(claims: object = {}, signer = provider) {
  const { nonce } = await api.call('startSocialSignIn');
  return signer.issuer.buildToken({
    scopesOrTransform: (_header, payload) =>
      Object.assign(payload, { sub: randomUUID(), aud: CLIENT_ID, nonce }, claims),
  });
}

const present = (token: string) =>
  api.attempt('verifySocialSignIn', { body: { provider: 'mock', idToken: token } });

async function confirmPhone(linkToken: string | undefined) {
  const phone = uniquePhone();
  await api.call('startPhoneSignIn', { body: { phone } });
  return api.attempt('verifyPhoneSignIn', { body: { phone, code: '000000', linkToken } });
}

test('a new identity confirms a phone once, and is known until the account is deleted', async () => {
  const sub = randomUUID();
  const { body: first } = await present(await idToken({ sub }));
  expect(Object.keys(first)).toEqual(['linkToken']);

  const { body: session } = await confirmPhone(first.linkToken);
  expect((await present(await idToken({ sub }))).body.user?.id).toBe(session.user.id);
  expect((await confirmPhone(first.linkToken)).body.code).toBe('social_token_refused');

  await apiClient(server.url, session.token).call('deleteAccount');
  expect(Object.keys((await present(await idToken({ sub }))).body)).toEqual(['linkToken']);
});

test.each([
  ['a wrong audience', { aud: 'another-app' }],
  ['a wrong issuer', { iss: 'https://issuer.example' }],
  ['an expired token', { exp: 1 }],
  ['a token that never expires', { exp: undefined }],
  ['a nonce that the server did not issue', { nonce: 'made-up' }],
  ['no nonce', { nonce: undefined }],
])('%s is refused', async (_case, claims) => {
  expect(await present(await idToken(claims))).toMatchObject({
    status: 400,
    body: { code: 'social_token_refused' },
  });
});

test('a replayed nonce is refused', async () => {
  const token = await idToken();
  expect([(await present(token)).status, (await present(token)).status]).toEqual([200, 400]);
});

test("a token signed with another provider's key is refused", async () => {
  const other = (await startProvider()).provider;
  const token = await idToken({ iss: provider.issuer.url }, other);
  await other.stop();
  expect((await present(token)).body.code).toBe('social_token_refused');
});

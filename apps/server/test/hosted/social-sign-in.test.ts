import { randomUUID } from 'node:crypto';
import type { MutableResponse, MutableToken, OAuth2Server } from 'oauth2-mock-server';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startServer as startLiveServer } from '../../src/server';
import { liveSettings, readSettings } from '../../src/settings';
import { apiClient, type Api } from '../support/api';
import { freshDatabase } from '../support/database';
import { CLIENT_ID, startProvider } from '../support/openid-provider';
import { uniquePhone } from '../support/samples';
import { startServer, type ServerProcess } from '../support/server-process';

const SECRET = 'sample-client-secret';

let provider: OAuth2Server;
let providerEnv: Record<string, string>;
let server: ServerProcess;
let api: Api;

beforeAll(async () => {
  const started = await startProvider({ clientSecret: SECRET });
  ({ provider, env: providerEnv } = started);
  server = await startServer({ env: { ...providerEnv, DATABASE_URL: await freshDatabase() } });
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

describe('through the browser', () => {
  const follow = async (url: string | URL) =>
    (await fetch(url, { redirect: 'manual' })).headers.get('location')!;

  /** Goes as far as the provider's redirect to the server. */
  async function visit(returnTo: 'web' | 'phone' = 'phone') {
    const { url, verifier } = await api.call('authorizeSocialSignIn', {
      body: { provider: 'mock', returnTo },
    });
    return { url: new URL(url), verifier, callback: new URL(await follow(url)) };
  }

  const ticketIn = (link: string) => new URL(link, server.url).searchParams.get('ticket') ?? '';
  const finish = (ticket: string, verifier: string) =>
    api.attempt('finishSocialSignIn', { body: { ticket, verifier } });

  test('the server exchanges the code with its secret, which the app never gets', async () => {
    const { url, verifier, callback } = await visit();
    expect(Object.fromEntries(url.searchParams)).toEqual({
      client_id: CLIENT_ID,
      redirect_uri: `${server.url}/auth/social/callback`,
      response_type: 'code',
      scope: 'openid',
      state: expect.any(String),
      nonce: expect.any(String),
      code_challenge: expect.any(String),
      code_challenge_method: 'S256',
    });
    let exchange: unknown;
    provider.service.once('beforeResponse', (_reply, request) => (exchange = request.body));
    const link = await follow(callback);
    expect(exchange).toMatchObject({ client_secret: SECRET, code_verifier: expect.any(String) });
    expect(link).toMatch(/^movingquotes:\/\/social-return\?ticket=[\w-]+$/);

    const { body: session } = await confirmPhone(
      (await finish(ticketIn(link), verifier)).body.linkToken,
    );
    const again = await visit('web');
    const webLink = await follow(again.callback);
    expect(webLink).toMatch(/^\/social-return\?ticket=/);
    expect((await finish(ticketIn(webLink), again.verifier)).body.user?.id).toBe(session.user.id);
    expect(JSON.stringify(await api.call('listSocialProviders'))).not.toContain(SECRET);
  });

  test.each([
    [{}, 'https://moving.example'],
    [{ PUBLIC_URL: 'https://app.moving.example/' }, 'https://app.moving.example'],
  ])('a live server behind a proxy, with %j, calls back to %s', async (settings, origin) => {
    const live = await startLiveServer(
      readSettings(liveSettings, {
        ...providerEnv,
        ...settings,
        PORT: '0',
        LOG_LEVEL: 'silent',
        TRUST_PROXY: '1',
        DATABASE_URL: await freshDatabase(),
        SMS_WEBHOOK_URL: server.url,
      }),
    );
    onTestFinished(live.close);
    const { url } = await apiClient(live.url).call('authorizeSocialSignIn', {
      body: { provider: 'mock', returnTo: 'web' },
      headers: { 'x-forwarded-host': 'moving.example' },
    });
    expect(new URL(url).searchParams.get('redirect_uri')).toBe(`${origin}/auth/social/callback`);
  });

  test('a ticket works once, and only with the verifier of its own sign-in', async () => {
    const [own, other] = [await visit(), await visit()];
    const ticket = ticketIn(await follow(own.callback));
    const state = own.url.searchParams.get('state')!;

    for (const verifier of ['', state, other.verifier]) {
      expect((await finish(ticket, verifier)).body.code).toBe('social_token_refused');
    }
    expect((await confirmPhone(ticket)).body.code).toBe('social_token_refused');
    expect((await finish('', own.verifier)).status).toBe(400);
    expect((await finish(ticket, own.verifier)).status).toBe(200);
    expect((await finish(ticket, own.verifier)).status).toBe(400);
  });

  test("a callback is refused when replayed, or with another sign-in's code", async () => {
    const [first, second, third] = [await visit(), await visit(), await visit()];
    await follow(first.callback);
    expect(await follow(first.callback)).toBe('/social-return?error=refused');
    second.callback.searchParams.set('code', third.callback.searchParams.get('code')!);
    expect(await follow(second.callback)).toBe('movingquotes://social-return?error=refused');
  });

  test("the provider's refusal, a wrong nonce and a change of mind all lead back to the app", async () => {
    provider.service.once('beforeResponse', (reply: MutableResponse) =>
      Object.assign(reply, { statusCode: 401, body: { error: 'invalid_client' } }),
    );
    expect(await follow((await visit('web')).callback)).toBe('/social-return?error=refused');

    const spoil = ({ payload }: MutableToken) => (payload.nonce = 'another');
    provider.service.on('beforeTokenSigning', spoil);
    expect(await follow((await visit('web')).callback)).toBe('/social-return?error=refused');
    provider.service.off('beforeTokenSigning', spoil);

    const { callback } = await visit('web');
    callback.searchParams.set('error', 'access_denied');
    expect(await follow(callback)).toBe('/social-return?error=cancelled');
  });
});

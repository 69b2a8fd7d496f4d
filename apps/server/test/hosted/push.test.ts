import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { builders, type Actor, type Builders } from '../support/builders';
import { freshDatabase } from '../support/database';
import { startServer, type ServerProcess } from '../support/server-process';

const received: { to: string; body: string; data: object }[] = [];
let outages = 0;

/** Answers as Expo's documentation says. A token's name tells it how to fail. */
const expo = createServer(async (request, response) => {
  const bytes = await buffer(request);
  const body = JSON.parse(String(request.headers['content-encoding'] ? gunzipSync(bytes) : bytes));
  if (outages-- > 0) return response.writeHead(503).end();

  const notRegistered = {
    status: 'error',
    message: 'Gone',
    details: { error: 'DeviceNotRegistered' },
  };
  let data;
  if (request.url!.includes('getReceipts')) {
    data = Object.fromEntries(
      body.ids.map((id: string) => [
        id,
        id.includes('uninstalled') ? notRegistered : { status: 'ok' },
      ]),
    );
  } else {
    received.push(...body);
    data = body.map(({ to }: { to: string }) =>
      to.includes('dead') ? notRegistered : { status: 'ok', id: `ticket-${to}` },
    );
  }
  response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify({ data }));
});

let server: ServerProcess;
let make: Builders;
let database: pg.Pool;

beforeAll(async () => {
  await once(expo.listen(0, '127.0.0.1'), 'listening');
  const DATABASE_URL = await freshDatabase();
  const EXPO_BASE_URL = `http://127.0.0.1:${(expo.address() as AddressInfo).port}`;
  server = await startServer({ env: { DATABASE_URL, EXPO_BASE_URL } });
  make = builders(server.url);
  database = new pg.Pool({ connectionString: DATABASE_URL });
});

afterAll(async () => {
  await Promise.all([server.stop(), database.end()]);
  expo.close();
});

const tokenOf = (name: string) => `ExponentPushToken[${name}]`;
const register = (actor: Actor, name: string, language: 'ko' | 'en' = 'en') =>
  actor.call('registerDevice', { body: { token: tokenOf(name), language } });
const heardBy = (name: string) =>
  received.filter(({ to }) => to === tokenOf(name)).map(({ body }) => body);
const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000, interval: 100 });
const isRegistered = async (name: string) =>
  (await database.query('select from devices where token = $1', [tokenOf(name)])).rowCount === 1;

test('each side hears its own news, in its language, with the record to open', async () => {
  const [customer, loser, applicant] = await Promise.all([
    make.customer(),
    make.approvedPartner(),
    make.applicant(),
  ]);
  await Promise.all([register(customer, 'customer', 'ko'), register(applicant, 'winner')]);
  const winner = await make.approve(applicant);
  await eventually(() => expect(heardBy('winner')).toHaveLength(1));
  await register(loser, 'loser');

  const request = await make.openRequest(customer);
  await eventually(() => expect(heardBy('loser')).toHaveLength(1));
  await make.quote(loser, request);
  const { id: quoteId, revision } = await make.quote(winner, request);
  await customer.call('chooseQuote', { id: request.id, body: { quoteId, revision } });
  await winner.call('completeRequest', { id: request.id });

  await eventually(() =>
    expect(heardBy('customer')).toEqual([
      '새 견적이 도착했어요.',
      '새 견적이 도착했어요.',
      '이사가 완료됐어요.',
    ]),
  );
  expect(heardBy('winner')).toEqual([
    'Your verification was approved.',
    'A new request was posted in your area.',
    'The customer chose your quote.',
  ]);
  expect(heardBy('loser').at(-1)).toBe('The customer chose another quote.');
  expect(received.at(-1)!.data).toEqual({ opens: 'request', requestId: request.id });
});

test('nothing goes to a toggle turned off, a signed-out device or one that changed hands', async () => {
  const partner = await make.approvedPartner();
  const [muted, gone, seller, buyer, last] = await Promise.all([
    make.customer(),
    make.customer(),
    make.customer(),
    make.customer(),
    make.customer(),
  ]);
  const requests = await Promise.all(
    [muted, gone, seller, last].map((owner) => make.openRequest(owner)),
  );
  await Promise.all([
    register(muted, 'muted'),
    register(gone, 'gone'),
    register(seller, 'sold'),
    register(last, 'last'),
  ]);
  await muted.call('updateMe', { body: { notifications: { quotes: false } } });
  await gone.call('signOut');
  await register(buyer, 'sold');

  for (const request of requests) await make.quote(partner, request);

  await eventually(() => expect(heardBy('last')).toHaveLength(1));
  expect(['muted', 'gone', 'sold'].flatMap(heardBy)).toEqual([]);
});

test('a failed send is retried, and tokens that a ticket or a receipt calls dead are dropped', async () => {
  const names = ['dead', 'uninstalled', 'alive'];
  const applicants = await Promise.all(names.map(() => make.applicant()));
  await Promise.all(applicants.map((applicant, index) => register(applicant, names[index]!)));

  outages = 1;
  await Promise.all(applicants.map(make.reject));

  await eventually(() => expect(names.flatMap(heardBy)).toHaveLength(3));
  await eventually(async () => expect(await isRegistered('dead')).toBe(false));
  expect(await isRegistered('uninstalled')).toBe(true);
  await eventually(async () => {
    await database.query(
      `update pgboss.job set start_after = now() where name = 'push-receipts' and data::text like '%uninstalled%'`,
    );
    expect(await isRegistered('uninstalled')).toBe(false);
  });
  expect(await isRegistered('alive')).toBe(true);
});

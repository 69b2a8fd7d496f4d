import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { query, startOn, times } from '../live/harness';
import { builders, type Actor, type Builders } from '../support/builders';
import { freshDatabase } from '../support/database';
import { pushToken, startExpo } from '../support/expo-push';
import type { ServerProcess } from '../support/server-process';

const expo = await startExpo();
const databaseUrl = await freshDatabase();
const { heardBy } = expo;
let server: ServerProcess;
let make: Builders;

beforeAll(async () => {
  server = await startOn(databaseUrl, expo.env);
  make = builders(server.url);
});

afterAll(() => server.stop().then(expo.stop));

const sql = (text: string, values?: unknown[]) => query(databaseUrl, text, values);
const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000, interval: 100 });
const register = (actor: Actor, name: string, language: 'ko' | 'en' = 'en') =>
  actor.call('registerDevice', { body: { token: pushToken(name), language } });
const isRegistered = async (name: string) =>
  (await sql('select from devices where token = $1', [pushToken(name)])).length === 1;
const outboxIsEmpty = () =>
  eventually(async () =>
    expect(await sql('select from notices where push_at is not null')).toEqual([]),
  );

/** A new user for each device name. */
const usersWith = (...names: string[]) =>
  times(names.length, async (index) => {
    const user = await make.customer();
    await register(user, names[index]!);
    return user;
  });

/** Stores notices in one statement, so that they leave in one batch. */
const store = (
  kind: string,
  users: Actor[],
  { requestId = null as string | null, each = 1 } = {},
) =>
  sql(
    `insert into notices (user_id, kind, request_id, created_at)
     select id, $2, $3, now() from unnest($1::uuid[]) as id, generate_series(1, $4)`,
    [users.map(({ id }) => id), kind, requestId, each],
  );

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
  expect(expo.received.at(-1)).toMatchObject({
    data: { opens: 'request', requestId: request.id },
    priority: 'high',
  });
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

test('a burst of edits makes one push, and an edit after the news was read makes another', async () => {
  const [customer] = await usersWith('watcher');
  const partner = await make.approvedPartner();
  const { id } = await make.quote(partner, await make.openRequest(customer!));
  const reprice = (priceKrw: number) => partner.call('updateQuote', { id, body: { priceKrw } });
  const changes = () => heardBy('watcher').filter((text) => text.includes('changed'));

  for (const priceKrw of [260_000, 270_000, 280_000]) await reprice(priceKrw);
  await outboxIsEmpty();
  expect(changes()).toHaveLength(1);

  const [newest] = (await customer!.call('listNotices')).items;
  await customer!.call('markNoticesRead', { id: newest!.id });
  await reprice(290_000);
  await outboxIsEmpty();
  expect(changes()).toHaveLength(2);
});

test('a personal notice overtakes an announcement, which stops when its request is cancelled', async () => {
  const [customer, partner] = await usersWith('urgent', 'crowd');
  const { id: requestId } = await make.openRequest(customer!);
  await store('newRequest', [partner!], { requestId, each: 1500 });
  await eventually(() => expect(heardBy('crowd')).not.toEqual([]));

  await store('won', [customer!], { requestId });
  await eventually(() => expect(heardBy('urgent')).toHaveLength(1));
  await customer!.call('cancelRequest', { id: requestId });
  await outboxIsEmpty();
  expect(heardBy('crowd').length).toBeLessThan(1500);
});

test('a hung call holds up nothing else, times out, is logged and is sent again', async () => {
  const [stuck, next] = await usersWith('stuck', 'next');
  expo.faults.push('hang');
  await store('answered', [stuck!]);
  await eventually(() => expect(expo.faults).toEqual([]));

  await store('answered', [next!]);
  await eventually(() => expect(heardBy('next')).toHaveLength(1));
  expect(heardBy('stuck')).toEqual([]);

  await eventually(() => expect(heardBy('stuck')).toHaveLength(1));
  await eventually(() => expect(server.logs()).toMatch(/HEADERS_TIMEOUT.*push failed/));
});

test('a refused call is retried, and a token of another project spoils nothing for the rest', async () => {
  const names = ['before', 'foreign', 'after'];
  const users = await usersWith(...names);
  expo.faults.push(503, 429);
  await store('answered', users);
  await outboxIsEmpty();
  expect(names.map((name) => heardBy(name).length)).toEqual([1, 1, 1]);
  expect(expo.received.at(-1)!.data).toEqual({ opens: 'inquiries' });
});

test('a notice reaches every device, in calls of a size that Expo takes', async () => {
  const [user] = await usersWith('phone');
  await register(await make.signIn(user!.user.phone), 'tablet');
  await store('answered', [user!], { each: 80 });
  await outboxIsEmpty();
  expect([heardBy('phone').length, heardBy('tablet').length]).toEqual([80, 80]);
});

test.each(['ticket', 'receipt'])(
  'errors in a %s drop dead tokens, resend throttled pushes and are logged',
  async (stage) => {
    const errors = ['DeviceNotRegistered', 'MessageRateExceeded', `Invalid${stage}Credentials`];
    const [dead, throttled, misconfigured] = errors.map((error) => `${stage}-${error}`);
    await store('answered', await usersWith(dead!, throttled!, misconfigured!));

    await eventually(async () => {
      await sql(`update pgboss.job set start_after = now() where data::text like $1`, [
        `%${dead}%`,
      ]);
      expect(await isRegistered(dead!)).toBe(false);
    });
    await eventually(() => expect(heardBy(throttled!).length).toBeGreaterThan(1));
    await eventually(() => expect(server.logs()).toContain(errors[2]));
    expect([await isRegistered(misconfigured!), heardBy(misconfigured!).length]).toEqual([true, 1]);
    expect(server.logs()).not.toContain('PushToken');
  },
);

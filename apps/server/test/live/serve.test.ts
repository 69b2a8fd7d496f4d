import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { apiClient } from '../support/api';
import { builders, via, type Builders } from '../support/builders';
import { freshDatabase } from '../support/database';
import { addresses, demoPhones, uniquePhone } from '../support/samples';
import { runCli, startServer, type ServerProcess } from '../support/server-process';
import { blockWrites, listen, query, startGateway, times } from './harness';

const DAILY_LIMIT = 70;
const operatorPhone = uniquePhone();

let gateway: Awaited<ReturnType<typeof startGateway>>;
let env: { DATABASE_URL: string; SMS_WEBHOOK_URL: string; SMS_DAILY_LIMIT: string };
let direct: ServerProcess;
let proxied: ServerProcess;
let make: Builders;

const sql = (text: string) => query(env.DATABASE_URL, text);
const letAnHourPass = () => sql(`update sent_codes set sent_at = sent_at - interval '1 hour'`);

function askForCode(server: ServerProcess, forwardedFor: string, phone = uniquePhone()) {
  const headers = { 'x-forwarded-for': forwardedFor };
  return apiClient(server.url).attempt('startPhoneSignIn', { body: { phone }, headers });
}

/** How many of some simultaneous calls got a text message sent. */
async function countSent(calls: number, ask: (index: number) => ReturnType<typeof askForCode>) {
  const before = gateway.messages.length;
  const refused = (await times(calls, ask)).filter(({ ok }) => !ok);
  for (const { status, body } of refused)
    expect([status, body.code]).toEqual([429, 'too_many_codes']);
  expect(gateway.messages.length - before).toBe(calls - refused.length);
  return calls - refused.length;
}

beforeAll(async () => {
  gateway = await startGateway();
  env = {
    DATABASE_URL: await freshDatabase(),
    SMS_WEBHOOK_URL: gateway.url,
    SMS_DAILY_LIMIT: String(DAILY_LIMIT),
  };
  // At once, on an empty database.
  [direct, proxied] = await Promise.all([
    startServer({ args: ['serve'], env: { ...env, LOG_LEVEL: 'debug' } }),
    startServer({ args: ['serve'], env: { ...env, TRUST_PROXY: '1' } }),
  ]);
  make = builders(direct.url, { codeFor: gateway.codeFor, operatorPhone });
});

beforeEach(async () => {
  gateway.answer = 200;
  await sql('delete from sent_codes');
});

afterAll(async () => {
  await Promise.all([direct.kill(), proxied.kill()]);
  gateway.stop();
});

describe('a live database', () => {
  it('is set up once by two servers that start together, with no sample users', async () => {
    expect(await sql('select from users')).toEqual([]);
    const customer = await make.customer();
    expect(await via(proxied.url, customer).call('getMe')).toEqual(customer.user);
    expect((await make.signIn(demoPhones.operator)).user.role).toBeNull();
  });

  it("never opens as a demo, and a demo's never opens live", async () => {
    const asDemo = await runCli({ env: { DATABASE_URL: env.DATABASE_URL } });
    expect(asDemo).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^This is a live database/),
    });

    const DATABASE_URL = await freshDatabase();
    await (await startServer({ env: { DATABASE_URL } })).stop();
    const asLive = await runCli({ args: ['serve'], env: { ...env, DATABASE_URL } });
    expect(asLive).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^This is a demo database/),
    });
  });

  it("gets its operators from the command line, never from a customer's number", async () => {
    const add = (phone: string) => runCli({ args: ['operator', 'add', phone], env });
    const { user } = await make.customer();
    const [added, taken] = await Promise.all([add(operatorPhone), add(user.phone)]);
    expect(added.exitCode).toBe(0);
    expect((await make.operator()).user.role).toBe('operator');
    expect(taken).toEqual({
      exitCode: 1,
      output: expect.stringContaining('belongs to a customer'),
    });
  });
});

describe('sign-in codes', () => {
  it("are random, go to the gateway with its credentials, and are never the demo's", async () => {
    const phones = Array.from({ length: 5 }, uniquePhone);
    for (const phone of phones) await askForCode(direct, '192.0.2.1', phone);
    expect(new Set(phones.map(gateway.codeFor)).size).toBeGreaterThan(3);
    expect(gateway.messages.at(-1)?.headers.authorization).toBe(`Basic ${btoa('sender:p@ss')}`);

    const phone = phones[0]!;
    const verify = (server: ServerProcess, code: string) =>
      apiClient(server.url).attempt('verifyPhoneSignIn', { body: { phone, code } });
    expect((await verify(direct, '000000')).body.code).toBe('wrong_code');
    const twice = await times(2, (i) => verify(i ? direct : proxied, gateway.codeFor(phone)));
    expect(twice.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it.each([500, 401, 'hang up'] as const)('fail clearly if the gateway says %s', async (answer) => {
    gateway.answer = answer;
    const { status, body } = await askForCode(direct, '192.0.2.1');
    expect([status, body.code]).toEqual([503, 'sms_failed']);
  });

  it('go to one number 5 times an hour and 10 times a day, over all servers', async () => {
    const phone = uniquePhone();
    for (const allowed of [5, 5, 0]) {
      const ask = (i: number) => askForCode(i % 2 ? direct : proxied, `192.0.2.${i}`, phone);
      expect(await countSent(8, ask)).toBe(allowed);
      await letAnHourPass();
    }
  });

  it('are sent for one address 20 times an hour and 60 times a day', async () => {
    for (const allowed of [20, 20, 20, 0]) {
      // A client can write anything in front of what the proxy appends.
      const ask = (i: number) => askForCode(proxied, `198.51.100.${i}, 192.0.2.1`);
      expect(await countSent(22, ask)).toBe(allowed);
      await letAnHourPass();
    }
    expect((await askForCode(proxied, '192.0.2.2')).ok).toBe(true);
  });

  it('count an IPv6 subnet as one address', async () => {
    expect(await countSent(22, (i) => askForCode(proxied, `2001:db8::${i + 1}`))).toBe(20);
  });

  it('ignore forwarding headers when no proxy is trusted', async () => {
    expect(await countSent(22, (i) => askForCode(direct, `192.0.2.${i}`))).toBe(20);
  });

  it('stop at the daily limit, whoever asks', async () => {
    const ask = (i: number) => askForCode(proxied, `192.0.2.${i}`);
    expect(await countSent(DAILY_LIMIT + 5, ask)).toBe(DAILY_LIMIT);
  });
});

describe('at the end of its run, a server', () => {
  const tokens: string[] = [];

  it('finishes the call in hand, closes its sockets and exits with 0', async () => {
    const { customer, partner } = await make.matchedJob();
    tokens.push(customer.token, partner.token);
    await customer.call('searchPlaces', { query: { q: addresses.gangnam.label } });
    // PostgreSQL quotes the whole row when it reports a broken constraint.
    await sql(`alter table requests add check (move_type <> 'home')`);
    const failed = await customer.attempt('createRequest', {
      body: make.requestBody({ moveType: 'home' }),
    });
    expect(failed.body.code).toBe('internal_error');

    const { socket } = await listen(customer);
    const block = await blockWrites(env.DATABASE_URL, 'requests');
    const inFlight = make.openRequest(customer);
    await block.caught();
    const exitCode = direct.stop();
    await expect.poll(() => socket.connected).toBe(false);
    await block.release();

    const { id } = await inFlight;
    expect(await exitCode).toBe(0);
    expect((await via(proxied.url, customer).call('getRequest', { id })).status).toBe('open');
  });

  it('has logged only JSON, with no phone number, address, code or token', () => {
    const lines = direct
      .logs()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines).toContainEqual(expect.objectContaining({ route: '/geo/search', status: 200 }));
    expect(lines).toContainEqual(
      expect.objectContaining({ err: expect.objectContaining({ code: '23514' }) }),
    );

    // These fields are the server's own digits, which could spell a code by chance.
    const logged = JSON.stringify(lines.map(({ time, pid, hostname, userId, ...rest }) => rest));
    const secrets = [
      ...gateway.messages.flatMap(({ to, text }) => [to.slice(-8), /\d{6}/.exec(text)![0]]),
      ...['테헤란로', encodeURIComponent('테헤란로'), '김하늘', '192.0.2.', 'p%40ss', ...tokens],
    ];
    expect(secrets.filter((secret) => logged.includes(secret))).toEqual([]);
  });
});

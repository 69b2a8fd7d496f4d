import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { builders, via, type Builders } from '../support/builders';
import { freshDatabase } from '../support/database';
import { addresses, demoPhones, uniquePhone } from '../support/samples';
import { runCli, startServer, type ServerProcess } from '../support/server-process';
import { blockWrites, listen, query, startGateway } from './harness';

const operatorPhone = uniquePhone();

let gateway: Awaited<ReturnType<typeof startGateway>>;
let env: { DATABASE_URL: string; SMS_WEBHOOK_URL: string };
let direct: ServerProcess;
let proxied: ServerProcess;
let make: Builders;

const sql = (text: string) => query(env.DATABASE_URL, text);

beforeAll(async () => {
  gateway = await startGateway();
  env = {
    DATABASE_URL: await freshDatabase(),
    SMS_WEBHOOK_URL: gateway.url,
  };
  // At once, on an empty database.
  [direct, proxied] = await Promise.all([
    startServer({ args: ['serve'], env: { ...env, LOG_LEVEL: 'debug' } }),
    startServer({ args: ['serve'], env: { ...env, TRUST_PROXY: '1' } }),
  ]);
  make = builders(direct.url, { codeFor: gateway.codeFor, operatorPhone });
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

describe('at the end of its run, a server', () => {
  const tokens: string[] = [];

  it('finishes the call in hand, closes its sockets and exits with 0', async () => {
    const { customer, partner } = await make.matchedJob();
    tokens.push(customer.token, partner.token);
    const headers = { 'x-forwarded-for': '192.0.2.1' };
    await make.anonymous.call('startPhoneSignIn', { body: { phone: uniquePhone() }, headers });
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

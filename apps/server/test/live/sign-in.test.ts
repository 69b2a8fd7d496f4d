import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { apiClient } from '../support/api';
import { freshDatabase } from '../support/database';
import { uniquePhone } from '../support/samples';
import { startServer, type ServerProcess } from '../support/server-process';
import { query, startGateway, times } from './harness';

const DAILY_LIMIT = 120;
const [OWNER, STRANGER] = ['192.0.2.1', '198.51.100.1'];
// The server never draws this code.
const WRONG = '000000';

let gateway: Awaited<ReturnType<typeof startGateway>>;
let databaseUrl: string;
let direct: ServerProcess;
let proxied: ServerProcess;

const sql = (text: string) => query(databaseUrl, text);
const letAnHourPass = () => sql(`update sent_codes set sent_at = sent_at - interval '1 hour'`);

/** A client as a proxy would report it. Each call gives `ok` or the refusal's status and code. */
function from(forwardedFor: string, server = proxied) {
  async function post(name: 'startPhoneSignIn' | 'verifyPhoneSignIn', body: object) {
    const headers = { 'x-forwarded-for': forwardedFor };
    const reply = await apiClient(server.url).attempt(name, { body, headers });
    return reply.ok ? 'ok' : `${reply.status} ${reply.body.code}`;
  }
  const ask = (phone = uniquePhone()) => post('startPhoneSignIn', { phone });
  const enter = (phone: string, code = gateway.codeFor(phone)) =>
    post('verifyPhoneSignIn', { phone, code });
  async function signIn(phone = uniquePhone()) {
    const asked = await ask(phone);
    return asked === 'ok' ? enter(phone) : asked;
  }
  return { ask, enter, signIn };
}

/** How many of some simultaneous calls got a text message sent. */
async function countSent(calls: number, ask: (index: number) => Promise<string>) {
  const before = gateway.messages.length;
  const refusals = (await times(calls, ask)).filter((verdict) => verdict !== 'ok');
  for (const refusal of refusals) expect(refusal).toBe('429 too_many_codes');
  expect(gateway.messages.length - before).toBe(calls - refusals.length);
  return calls - refusals.length;
}

beforeAll(async () => {
  gateway = await startGateway();
  databaseUrl = await freshDatabase();
  const env = {
    DATABASE_URL: databaseUrl,
    SMS_WEBHOOK_URL: gateway.url,
    SMS_DAILY_LIMIT: String(DAILY_LIMIT),
  };
  [direct, proxied] = await Promise.all([
    startServer({ args: ['serve'], env }),
    startServer({ args: ['serve'], env: { ...env, TRUST_PROXY: '1' } }),
  ]);
});

beforeEach(async () => {
  gateway.answer = 200;
  await sql('delete from sent_codes');
});

afterAll(async () => {
  await Promise.all([direct.kill(), proxied.kill()]);
  gateway.stop();
});

describe('a stranger', () => {
  it('who enters five wrong codes is locked out, while the owner signs in', async () => {
    const phone = uniquePhone();
    await from(OWNER).ask(phone);
    const guesses = await times(8, () => from(STRANGER).enter(phone, WRONG));
    expect(guesses.sort()).toEqual([
      ...Array(5).fill('400 wrong_code'),
      ...Array(3).fill('429 number_locked'),
    ]);

    expect(await from(STRANGER).enter(phone)).toBe('429 number_locked');
    expect(await from(OWNER).enter(phone)).toBe('ok');
    expect(await from(STRANGER).ask(phone)).toBe('429 number_locked');
    expect(await from(OWNER).signIn(phone)).toBe('ok');
  });

  it('gets a number 5 codes an hour and 10 a day, and the owner still gets one', async () => {
    const phone = uniquePhone();
    for (const allowed of [5, 5, 0]) {
      const ask = (i: number) => from('127.0.0.1', i % 2 ? direct : proxied).ask(phone);
      expect(await countSent(8, ask)).toBe(allowed);
      await letAnHourPass();
    }
    expect(await from(OWNER).signIn(phone)).toBe('ok');
  });

  it("with ten addresses cannot use up a number's day, and with more cannot flood it", async () => {
    const phone = uniquePhone();
    expect(await countSent(50, (i) => from(`198.51.100.${i % 10}`).ask(phone))).toBeLessThan(25);
    expect(await from(OWNER).signIn(phone)).toBe('ok');

    await countSent(50, (i) => from(`203.0.113.${i}`).ask(phone));
    expect(await sql('select from sent_codes')).toHaveLength(40);
  });

  it.each([
    [29, 'ok'],
    [30, '400 wrong_code'],
  ])('who makes %i wrong tries from many addresses leaves the code %s', async (tries, verdict) => {
    const phone = uniquePhone();
    await from(OWNER).ask(phone);
    await times(tries, (i) => from(`203.0.113.${i}`).enter(phone, WRONG));
    expect(await from(OWNER).enter(phone)).toBe(verdict);
    expect(await from(OWNER).signIn(phone)).toBe('ok');
  });
});

describe('a code', () => {
  it('is random, and goes to the gateway with its credentials', async () => {
    const phones = Array.from({ length: 5 }, uniquePhone);
    for (const phone of phones) await from(OWNER).ask(phone);
    expect(new Set(phones.map(gateway.codeFor)).size).toBeGreaterThan(3);
    expect(gateway.messages.at(-1)?.headers.authorization).toBe(`Basic ${btoa('sender:p@ss')}`);
  });

  it.each([200, 500])('works once, on any server, after a resend that got %i', async (answer) => {
    const phone = uniquePhone();
    await from(OWNER).ask(phone);
    const first = gateway.codeFor(phone);
    gateway.answer = answer;
    await from(OWNER).ask(phone);

    const twice = await times(2, (i) => from(OWNER, i ? direct : proxied).enter(phone, first));
    expect(twice.sort()).toEqual(['400 wrong_code', 'ok']);
    expect(await from(OWNER).enter(phone)).toBe(answer === 200 ? 'ok' : '400 wrong_code');
  });

  it.each([500, 401, 'hang up'] as const)(
    'costs nothing if the gateway says %s',
    async (answer) => {
      const phone = uniquePhone();
      gateway.answer = answer;
      for (let retry = 0; retry < 6; retry++) {
        expect(await from(OWNER).ask(phone)).toBe('503 sms_failed');
      }
      gateway.answer = 200;
      expect(await from(OWNER).signIn(phone)).toBe('ok');
    },
  );
});

describe('an address', () => {
  it('lets any number of people sign in, also those who ask twice', async () => {
    for (let person = 0; person < 61; person++) {
      const phone = uniquePhone();
      if (person < 25) await from(OWNER).ask(phone);
      expect(await from(OWNER).signIn(phone)).toBe('ok');
    }
  });

  it('is let off a code that was entered on another network', async () => {
    for (let person = 0; person < 21; person++) {
      const phone = uniquePhone();
      expect(await from(OWNER).ask(phone)).toBe('ok');
      await from('192.0.2.2').enter(phone);
    }
  });

  it('gets 20 unused codes an hour and 60 a day', async () => {
    for (const allowed of [20, 20, 20, 0]) {
      // A client can write anything in front of what the proxy appends.
      const ask = (i: number) => from(`203.0.113.${i}, ${STRANGER}`).ask();
      expect(await countSent(22, ask)).toBe(allowed);
      await letAnHourPass();
    }
    expect(await from(OWNER).ask()).toBe('ok');
  });

  it('is a whole IPv6 /56', async () => {
    expect(await countSent(22, (i) => from(`2001:db8:0:${i}::1`).ask())).toBe(20);
    expect(await from('2001:db8:0:100::1').ask()).toBe('ok');
  });

  it('is not taken from forwarding headers when no proxy is trusted', async () => {
    expect(await countSent(22, (i) => from(`192.0.2.${i}`, direct).ask())).toBe(20);
  });
});

it('the daily limit keeps a quarter for known users, and logs its refusals', async () => {
  const known = [uniquePhone(), uniquePhone()];
  for (const phone of known) await from(OWNER).signIn(phone);

  expect(await countSent(95, (i) => from(`203.0.113.${i}`).ask())).toBe(90 - known.length);
  expect(await countSent(35, (i) => from(`198.51.100.${i}`).ask(known[i % 2]))).toBe(30);
  await expect.poll(proxied.logs).toMatch(/"cap":"newNumbers"[^]*"cap":"daily"/);
});

import { describe, expect, it } from 'vitest';
import { liveSettings, readSettings } from '../../src/settings';
import { freePort } from '../support/free-port';
import { runCli } from '../support/server-process';

const required = {
  DATABASE_URL: 'postgres://127.0.0.1/moving',
  SMS_WEBHOOK_URL: 'http://127.0.0.1/sms',
};
const read = (env: object) => readSettings(liveSettings, { ...required, ...env });

describe("the live service's settings", () => {
  it('stop the start, naming all that is missing at once', async () => {
    const { exitCode, output } = await runCli({ args: ['serve'] });
    expect(exitCode).toBe(1);
    expect(output).toMatch(/DATABASE_URL: set it to a PostgreSQL address/);
    expect(output).toMatch(/SMS_WEBHOOK_URL: set it to the http\(s\) address/);
  });

  it('say that the database cannot be opened, without printing its password', async () => {
    const DATABASE_URL = `postgres://app:hunter2@127.0.0.1:${await freePort()}/moving`;
    const { exitCode, output } = await runCli({
      args: ['serve'],
      env: { ...required, DATABASE_URL },
    });
    expect(exitCode).toBe(1);
    expect(output).toMatch(/^DATABASE_URL cannot be opened: .*ECONNREFUSED/);
    expect(output).not.toContain('hunter2');
  });

  it.each([
    ['DATABASE_URL', ''],
    ['DATABASE_URL', 'mysql://127.0.0.1/moving'],
    ['SMS_WEBHOOK_URL', 'localhost:9000/sms'],
    ['SMS_DAILY_LIMIT', '0'],
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['RATE_LIMIT', '1.5'],
    ['TRUST_PROXY', 'nginx'],
    ['OSRM_URL', 'osrm'],
    ['OIDC_PROVIDERS', 'kakao'],
    ['OIDC_PROVIDERS', '["kakao"]'],
    ['LOG_LEVEL', 'loud'],
    ['DEMO_NOW', '2027-03-01T09:00:00+09:00'],
  ])('refuse %s=%s and say what to set', (name, value) => {
    expect(() => read({ [name]: value })).toThrow(new RegExp(`${name}[.\\w]*: (un)?set it`));
  });

  it('listen on loopback and trust no proxy by default', () => {
    expect(read({})).toMatchObject({ HOST: '127.0.0.1', TRUST_PROXY: 0 });
  });

  it.each([
    ['2', 2],
    ['true', 1],
    ['false', 0],
    ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
  ])('read TRUST_PROXY=%s', (TRUST_PROXY, trusted) => {
    expect(read({ TRUST_PROXY }).TRUST_PROXY).toEqual(trusted);
  });
});

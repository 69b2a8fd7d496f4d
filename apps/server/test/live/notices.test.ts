import { afterAll, expect, onTestFinished, test } from 'vitest';
import { builders } from '../support/builders';
import { freshDatabase } from '../support/database';
import { pushToken, startExpo } from '../support/expo-push';
import { query, startOn, times } from './harness';

const EXPIRING = 1000;

const expo = await startExpo();
const databaseUrl = await freshDatabase();
afterAll(expo.stop);

const sql = (text: string, values?: unknown[]) => query(databaseUrl, text, values);
const count = async (rows: string) => Number((await sql(`select count(*) from ${rows}`))[0].count);

async function start() {
  const server = await startOn(databaseUrl, expo.env);
  onTestFinished(server.kill);
  return { ...server, make: builders(server.url) };
}

test("a kill just after a choice, or in the middle of its push, does not lose the winner's push", async () => {
  const first = await start();
  const [customer, partner] = [await first.make.customer(), await first.make.approvedPartner()];
  const { id } = await first.make.openRequest(customer);
  const { id: quoteId, revision } = await first.make.quote(partner, { id });
  await partner.call('registerDevice', { body: { token: pushToken('winner'), language: 'en' } });

  expo.faults.push('hang');
  await customer.call('chooseQuote', { id, body: { quoteId, revision } });
  await first.kill();

  const second = await start();
  await expect.poll(() => expo.faults).toEqual([]);
  await second.kill();

  await start();
  await expect
    .poll(() => expo.heardBy('winner'), { timeout: 60_000 })
    .toContain('The customer chose your quote.');
});

test('SIGTERM during a large expiry exits 0, and two servers then push each notice once', async () => {
  const first = await start();
  const customer = await first.make.customer();
  await customer.call('registerDevice', { body: { token: pushToken('owner'), language: 'en' } });
  const { id } = await first.make.openRequest(customer);
  await sql(
    `insert into requests overriding system value
     select copy.* from requests, generate_series(1, $2) as n, jsonb_populate_record(requests,
       jsonb_build_object('id', md5(n::text), 'seq', -n, 'lapses_at', now())) as copy
     where requests.id = $1`,
    [id, EXPIRING],
  );
  const expired = `requests where customer_id = '${customer.id}' and status = 'expired'`;
  await sql(`insert into pgboss.job (name) values ('timers')`);
  await expect.poll(() => count(expired), { interval: 10 }).toBeGreaterThan(0);

  expect(await first.stop()).toBe(0);
  const settled = await count(expired);
  expect(settled).toBeLessThan(EXPIRING);
  expect(await count(`notices where user_id = '${customer.id}'`)).toBe(settled);

  const servers = await times(2, start);
  const heard = () => expo.received.filter(({ to }) => to === pushToken('owner'));
  await expect.poll(() => heard().length, { timeout: 90_000 }).toBeGreaterThanOrEqual(EXPIRING);
  await Promise.all(servers.map(({ stop }) => stop()));
  expect(heard()).toHaveLength(EXPIRING);
  expect(new Set(heard().map(({ data }) => data.requestId)).size).toBe(EXPIRING);
});

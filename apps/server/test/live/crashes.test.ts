import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { builders, via, type Actor, type Builders, type Partner } from '../support/builders';
import { startPostgres, type Postgres } from '../support/postgres';
import type { ServerProcess } from '../support/server-process';
import { blockWrites, listen, query, startOn, times } from './harness';

const WRITERS = 6;
const MOST_WRITES_EACH = 3000;

let postgres: Postgres;
let databaseUrl: string;
let first: ServerProcess;
let second: ServerProcess;
let make: Builders;
let partner: Partner;

const sql = (text: string, values?: unknown[]) => query(databaseUrl, text, values);

/** Customers who post a move, get a quote and cancel, over and over, noting each write that is acknowledged. */
async function startWriting(server: ServerProcess) {
  const acknowledged: string[] = [];
  const failures = new Set<string>();
  let isStopped = false;
  onTestFinished(() => void (isStopped = true));

  async function write(actor: Actor, ...call: Parameters<Actor['attempt']>) {
    const reply = await via(server.url, actor)
      .attempt(...call)
      .catch(() => undefined);
    if (!reply?.ok)
      return void failures.add(reply ? `${reply.status} ${reply.body.code}` : 'no reply');
    const { id } = reply.body as { id: string };
    acknowledged.push(`${call[0]} ${id}`);
    return id;
  }

  const writers = (await times(WRITERS, () => make.customer())).map(async (customer) => {
    for (let count = 0; count < MOST_WRITES_EACH && !isStopped; count += 3) {
      const id = await write(customer, 'createRequest', { body: make.requestBody() });
      if (id) await write(partner, 'submitQuote', { id, body: { priceKrw: 250_000 } });
      if (id) await write(customer, 'cancelRequest', { id });
      else await new Promise((resolve) => setTimeout(resolve, 100));
    }
  });

  return {
    failures,
    async acknowledgeMore() {
      const goal = acknowledged.length + 30;
      await expect.poll(() => acknowledged.length).toBeGreaterThan(goal);
    },
    /** Stops, and checks that all that was acknowledged is stored and that nothing is half done. */
    async stopAndAudit() {
      isStopped = true;
      await Promise.all(writers);
      const rows = await sql(`
        select 'createRequest ' || id as write from requests
        union select 'cancelRequest ' || id from requests where status = 'cancelled'
        union select 'submitQuote ' || id from quotes`);
      const stored = new Set(rows.map((row) => row.write));
      expect(acknowledged.filter((entry) => !stored.has(entry))).toEqual([]);
      const halfDone = await sql(`
        select r.id from requests r left join quotes q on q.request_id = r.id group by r.id
        having quote_count <> count(q.id)
          or (r.status = 'cancelled' and bool_or(q.status = 'submitted'))`);
      expect(halfDone).toEqual([]);
    },
  };
}

/** Makes a request overdue, and queues the tick that would otherwise come within a minute. */
async function makeTimerWork() {
  const { id } = await make.openRequest(await make.customer());
  await sql(`update requests set lapses_at = now() - interval '1 second' where id = $1`, [id]);
  const tick = () => sql(`insert into pgboss.job (name) values ('timers')`);
  const done = () =>
    expect
      .poll(() => sql('select status from requests where id = $1', [id]))
      .toEqual([{ status: 'expired' }]);
  return { tick, done };
}

beforeAll(async () => {
  postgres = await startPostgres({ durable: true });
  databaseUrl = await postgres.createDatabase();
  [first, second] = await Promise.all([startOn(databaseUrl), startOn(databaseUrl)]);
  make = builders(first.url);
  partner = await make.approvedPartner();
  // The writers post far more than anyone may in a day.
  await sql(`
    create function forget() returns trigger language plpgsql as 'begin new.count = 1; return new; end';
    create trigger forget before update on daily_usage for each row execute function forget()`);
});

afterAll(async () => {
  await Promise.all([first.kill(), second.kill()]);
  await postgres.stop();
});

it('loses no acknowledged write when a server is killed in mid-write', async () => {
  const load = await startWriting(second);
  await load.acknowledgeMore();
  // A quote's row is written before its request's count, so this catches transactions halfway.
  const block = await blockWrites(databaseUrl, 'quotes');
  await block.caught();
  await second.kill();
  await block.release();
  await load.stopAndAudit();
  expect([...load.failures]).toEqual(['no reply']);
});

it('runs the timers although a killed server left its tick active', async () => {
  const work = await makeTimerWork();
  await first.kill();
  await sql(
    `insert into pgboss.job (name, state, policy, started_on) values ('timers', 'active', 'short', now())`,
  );
  [first, second] = await Promise.all([startOn(databaseUrl), startOn(databaseUrl)]);
  make = builders(first.url);
  partner = via(first.url, partner);
  await work.done();
});

it('answers 503 while PostgreSQL is frozen and recovers, yet never cuts a call that is only slow', async () => {
  const customer = await make.customer();
  const block = await blockWrites(databaseUrl, 'inquiries');
  const slow = customer.attempt('createInquiry', { body: { body: '문의드려요.' } });
  await block.caught();
  await block.client.query('select pg_sleep(7)');
  await block.release();
  expect((await slow).status).toBe(200);

  const thaw = await postgres.freeze();
  onTestFinished(thaw);
  // The first calls wait on open connections, and the next on new ones.
  for (let wave = 0; wave < 2; wave++) {
    const replies = await Promise.all([
      customer.attempt('health'),
      customer.attempt('listRequests'),
      customer.attempt('createRequest', { body: make.requestBody() }),
    ]);
    for (const { status, body } of replies)
      expect([status, body.code]).toEqual([503, 'unavailable']);
  }

  thaw();
  await expect.poll(async () => (await customer.attempt('health')).status).toBe(200);
  expect((await make.openRequest(via(second.url, customer))).status).toBe('open');
});

it('answers 503 while PostgreSQL restarts under load, then recovers with nothing lost', async () => {
  const [customer, leaver] = [await make.customer(), await make.customer()];
  const [staying, leaving] = await times(2, (i) => listen(via(second.url, i ? leaver : customer)));
  const load = await startWriting(first);
  await load.acknowledgeMore();

  // The crash also finds a job in hand.
  const block = await blockWrites(databaseUrl, 'social_tickets');
  await (await makeTimerWork()).tick();
  await block.caught();
  await postgres.crash();
  for (const name of ['health', 'getMe'] as const) {
    const { status, body } = await customer.attempt(name);
    expect([status, body.code]).toEqual([503, 'unavailable']);
  }

  await postgres.resume();
  // The other server may not be listening again yet, and must still drop this user's socket.
  await expect.poll(async () => (await leaver.attempt('signOut')).ok).toBe(true);
  await load.acknowledgeMore();
  await load.stopAndAudit();
  expect([...load.failures]).toEqual(['503 unavailable']);
  await expect.poll(() => leaving!.socket.active).toBe(false);

  const quote = await make.quote(partner, await make.openRequest(customer));
  // Each try differs, since an edit that changes nothing is not announced.
  let edits = 0;
  await expect
    .poll(
      async () => {
        await partner.call('updateQuote', { id: quote.id, body: { note: `${edits++}` } });
        return staying!.heard;
      },
      { interval: 250 },
    )
    .toContainEqual(expect.objectContaining({ event: 'quote:updated', quoteId: quote.id }));

  const work = await makeTimerWork();
  await work.tick();
  await work.done();
  expect(await second.stop()).toBe(0);
});

it('serves the same records and photos from a dump restored into an empty database', async () => {
  const customer = await make.customer();
  const photo = await make.upload(customer);
  const { request } = await make.completedJob({
    customer,
    partner,
    request: { photoUrls: [photo] },
  });
  const review = { requestId: request.id, stars: 4, text: '친절하고 꼼꼼했어요. 감사합니다.' };
  await customer.call('createReview', { body: review });
  const readAll = (url: string) =>
    Promise.all([
      via(url, customer).call('listRequests'),
      via(url, customer).call('listReceivedQuotes', { id: request.id }),
      via(url, customer).call('listPartnerReviews', { id: partner.id }),
      via(url, customer).call('getUpload', { id: path.basename(photo) }),
      via(url, partner).call('getVerification'),
      via(url, partner).call('listJobs'),
    ]);

  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(path.join(postgres.binDir, program), args, {
      encoding: 'buffer',
      maxBuffer: Infinity,
    });
  const { stdout: dump } = await run('pg_dump', '--format=custom', databaseUrl);
  const restoredUrl = await postgres.createDatabase();
  const restoring = run('pg_restore', '--no-owner', '--exit-on-error', '--dbname', restoredUrl);
  restoring.child.stdin?.end(dump);
  await restoring;

  second = await startOn(restoredUrl);
  expect(await readAll(second.url)).toEqual(await readAll(first.url));
  expect((await make.openRequest(via(second.url, customer))).status).toBe('open');
});

it('shuts down cleanly while PostgreSQL is away', async () => {
  await postgres.crash();
  expect(await first.stop()).toBe(0);
});

import { requiredChecks, type Quote } from '@moving-quotes/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { Outcome } from '../support/api';
import { builders, via, type Actor, type Builders, type Partner } from '../support/builders';
import { freshDatabase } from '../support/database';
import { uniqueRegistrationNumber } from '../support/samples';
import type { ServerProcess } from '../support/server-process';
import { blockWrites, listen, query, startOn, times } from './harness';

const ROUNDS = 12;
const terms = { priceKrw: 300_000 };
const reason = { reason: '확인이 필요해요.' };

let databaseUrl: string;
let servers: ServerProcess[];
let make: Builders;
let operator: Actor;
let partners: Partner[];

/** The user on the first server for an even number, and on the second for an odd one. */
const on = <A extends Actor>(index: number, actor: A) => via(servers[index % 2]!.url, actor);
const verdict = ({ ok, body }: Outcome<unknown>) => (ok ? 'ok' : body.code);
const repeated = (count: number, word: string) => Array<string>(count).fill(word);

/**
 * Makes the calls at once and returns their verdicts. From round to round another call gets a head
 * start, of a few health checks, so that every order and overlap is tried.
 */
function race(round: number, ...calls: (() => Promise<Outcome<unknown>>)[]) {
  return times(calls.length, async (index) => {
    const handicap = index % 2 === round % 2 ? Math.floor(round / 2) : 0;
    for (let step = 0; step < handicap; step++) await make.anonymous.call('health');
    return verdict(await calls[index]!());
  });
}

function inRounds(name: string, play: (round: number) => Promise<void>) {
  it(name, async () => {
    for (let round = 0; round < ROUNDS; round++) await play(round);
  });
}

async function quotedRequest(partner = partners[0]!) {
  const customer = await make.customer();
  const { id } = await make.openRequest(customer);
  const quote = await make.quote(partner, { id });
  const choose = ({ id: quoteId, revision }: Quote = quote, server = 0) =>
    on(server, customer).attempt('chooseQuote', { id, body: { quoteId, revision } });
  const stored = async () => {
    const [row] = await query(
      databaseUrl,
      `select r.status as request, q.status as quote, price_krw as price
       from requests r join quotes q on q.request_id = r.id where q.id = $1`,
      [quote.id],
    );
    return row;
  };
  return { customer, id, quote, choose, stored };
}

beforeAll(async () => {
  databaseUrl = await freshDatabase();
  servers = await times(2, () => startOn(databaseUrl));
  make = builders(servers[0]!.url);
  operator = await make.operator();
  partners = await times(16, () => make.approvedPartner());
});

afterAll(() => Promise.all(servers.map((server) => server.kill())));

describe('what happens on one server holds on the other at once', () => {
  it('a quote, a choice and a suspension', async () => {
    const [customer, partner] = [on(1, await make.customer()), await make.approvedPartner()];
    const [toCustomer, toPartner] = [await listen(customer), await listen(partner)];
    const { id: requestId } = await make.openRequest(customer);
    const { id: quoteId, revision } = await make.quote(partner, { id: requestId });
    await expect
      .poll(() => toCustomer.heard)
      .toEqual([
        { event: 'quote:new', requestId, quoteId, status: 'submitted' },
        { event: 'notice', kind: 'newQuote', requestId },
      ]);

    await customer.call('chooseQuote', { id: requestId, body: { quoteId, revision } });
    await on(1, operator).call('suspendPartner', { id: partner.id, body: reason });
    expect(verdict(await partner.attempt('getRequest', { id: requestId }))).toBe(
      'partner_suspended',
    );
    for (const news of [
      { event: 'request:status', requestId, status: 'matched' },
      { event: 'verification:status', status: 'suspended' },
    ])
      await expect.poll(() => toPartner.heard).toContainEqual(expect.objectContaining(news));
  });

  it.each(['signOut', 'deleteAccount'] as const)('%s, sockets included', async (ending) => {
    const customer = await make.customer();
    const listeners = await times(2, (server) => listen(on(server, customer)));
    await on(1, customer).call('getMe');
    await customer.call(ending);
    expect((await on(1, customer).attempt('getMe')).status).toBe(401);
    await expect.poll(() => listeners.map(({ socket }) => socket.active)).toEqual([false, false]);
    await expect(listen(on(1, customer))).rejects.toThrow('signed_out');
  });
});

describe('races between two servers', () => {
  inRounds('16 quotes for 10 places', async () => {
    const customer = await make.customer();
    const { id } = await make.openRequest(customer);
    const replies = await times(16, (i) =>
      on(i, partners[i]!).attempt('submitQuote', { id, body: terms }),
    );
    expect(replies.map(verdict).sort()).toEqual([
      ...repeated(10, 'ok'),
      ...repeated(6, 'request_full'),
    ]);
    expect((await customer.call('listReceivedQuotes', { id })).items).toHaveLength(10);
  });

  inRounds('six choices at once', async () => {
    const { customer, id, choose } = await quotedRequest();
    const quotes = await times(6, (i) => make.quote(partners[i + 1]!, { id }));
    const replies = await times(6, (i) => choose(quotes[i], i));
    expect(replies.map(verdict).sort()).toEqual(['ok', ...repeated(5, 'request_matched')]);
    const { items } = await customer.call('listReceivedQuotes', { id });
    expect(items.filter(({ status }) => status !== 'lost')).toMatchObject([
      { id: quotes[replies.findIndex(({ ok }) => ok)]!.id, status: 'won' },
    ]);
  });

  inRounds('a fourth open request', async () => {
    const customer = await make.customer();
    const body = make.requestBody();
    const replies = await times(6, (i) => on(i, customer).attempt('createRequest', { body }));
    expect(replies.map(verdict).sort()).toEqual([
      ...repeated(3, 'ok'),
      ...repeated(3, 'too_many_open_requests'),
    ]);
    expect((await customer.call('listRequests')).items).toHaveLength(3);
  });

  inRounds('a quote against a suspension', async (round) => {
    const [customer, partner] = [await make.customer(), partners[15]!];
    const { id } = await make.openRequest(customer);
    const verdicts = await race(
      round,
      () => partner.attempt('submitQuote', { id, body: terms }),
      () => on(1, operator).attempt('suspendPartner', { id: partner.id, body: reason }),
    );
    await operator.call('reinstatePartner', { id: partner.id, body: reason });
    expect(verdicts).toEqual([expect.toBeOneOf(['ok', 'partner_suspended']), 'ok']);
    expect((await customer.call('listReceivedQuotes', { id })).items).toEqual([]);
    expect((await customer.call('getRequest', { id })).quoteCount).toBe(0);
  });

  inRounds('a choice against an edit', async (round) => {
    const { quote, choose, stored } = await quotedRequest();
    const edit = () => on(1, partners[0]!).attempt('updateQuote', { id: quote.id, body: terms });
    expect([await race(round, choose, edit), await stored()]).toBeOneOf([
      [['ok', 'request_matched'], { request: 'matched', quote: 'won', price: quote.priceKrw }],
      [['quote_changed', 'ok'], { request: 'open', quote: 'submitted', price: terms.priceKrw }],
    ]);
  });

  const editOf =
    (customer: Actor, id: string, note = '') =>
    () =>
      on(1, customer).attempt('editRequest', {
        id,
        body: { ...make.requestBody({ timeSlot: 'pm', note }), revision: 1 },
      });

  inRounds('a choice against an edit of the request', async (round) => {
    const { customer, id, choose } = await quotedRequest();
    const verdicts = await race(round, choose, editOf(customer, id));
    const { status, timeSlot } = await customer.call('getRequest', { id });
    expect([verdicts, status, timeSlot]).toBeOneOf([
      [['ok', 'request_matched'], 'matched', 'am'],
      [['quote_outdated', 'ok'], 'open', 'pm'],
    ]);
  });

  inRounds('a quote against an edit of the request', async (round) => {
    const customer = await make.customer();
    const { id } = await make.openRequest(customer);
    const quote = () =>
      partners[0]!.attempt('submitQuote', { id, body: { ...terms, requestRevision: 1 } });
    const verdicts = await race(round, quote, editOf(customer, id));
    const { items } = await customer.call('listReceivedQuotes', { id });
    expect([verdicts, items.map(({ outdated }) => outdated)]).toBeOneOf([
      [['ok', 'ok'], [true]],
      [['request_changed', 'ok'], []],
    ]);
  });

  inRounds('two edits of one revision', async (round) => {
    const { customer, id } = await quotedRequest();
    const verdicts = await race(round, editOf(customer, id, '하나'), editOf(customer, id, '둘'));
    expect(verdicts.sort()).toEqual(['ok', 'request_changed']);
  });

  inRounds('reopening against a review', async (round) => {
    const {
      customer,
      request: { id },
    } = await make.completedJob({ partner: partners[1] });
    const body = { requestId: id, stars: 5, text: '꼼꼼하게 잘 옮겨 주셨어요.' };
    expect(
      await race(
        round,
        () => customer.attempt('reopenRequest', { id }),
        () => on(1, customer).attempt('createReview', { body }),
      ),
    ).toBeOneOf([
      ['ok', 'move_not_completed'],
      ['cannot_reopen', 'ok'],
    ]);
  });

  inRounds('a choice against a withdrawal', async (round) => {
    const { quote, choose, stored } = await quotedRequest();
    const withdraw = () =>
      on(1, partners[0]!).attempt('updateQuote', { id: quote.id, body: { status: 'withdrawn' } });
    expect([await race(round, choose, withdraw), await stored()]).toBeOneOf([
      [['ok', 'request_matched'], { request: 'matched', quote: 'won', price: quote.priceKrw }],
      [['quote_withdrawn', 'ok'], { request: 'open', quote: 'withdrawn', price: quote.priceKrw }],
    ]);
  });

  for (const ending of ['cancelRequest', 'deleteAccount'] as const) {
    inRounds(`a choice against the customer's ${ending}`, async (round) => {
      const { customer, id, choose, stored } = await quotedRequest();
      const verdicts = await race(round, choose, () => on(1, customer).attempt(ending, { id }));
      expect(verdicts).toEqual([expect.toBeOneOf(['ok', 'request_cancelled', 'signed_out']), 'ok']);
      expect(await stored()).toMatchObject({ request: 'cancelled', quote: 'lost' });
      expect(await partners[0]!.call('getRequest', { id })).not.toHaveProperty('customer');
    });
  }

  inRounds("a choice against the partner's deletion", async (round) => {
    const partner = await make.approvedPartner();
    const { quote, choose, stored } = await quotedRequest(partner);
    const leave = () => on(1, partner).attempt('deleteAccount');
    expect([await race(round, choose, leave), await stored()]).toBeOneOf([
      [['ok', 'ok'], { request: 'cancelled', quote: 'lost', price: quote.priceKrw }],
      [['quote_withdrawn', 'ok'], { request: 'open', quote: 'withdrawn', price: quote.priceKrw }],
    ]);
  });

  const MOVE_DEADLINE = 'update requests set lapses_at = $2, quote_deadline = $2 where id = $1';

  inRounds('a choice against the deadline', async (round) => {
    const { customer, id, choose } = await quotedRequest();
    const deadline = Date.now() + 5 * round;
    await query(databaseUrl, MOVE_DEADLINE, [id, new Date(deadline)]);
    const reply = await choose();
    const { items } = await on(1, customer).call('listReceivedQuotes', { id });
    expect([verdict(reply), items[0]?.status]).toBeOneOf([
      ['ok', 'won'],
      ['request_expired', 'lost'],
    ]);
  });

  it('a choice that waits for its lock until after the deadline', async () => {
    const { id, choose } = await quotedRequest();
    const block = await blockWrites(databaseUrl, 'requests');
    const reply = choose();
    await block.caught();
    await block.client.query(MOVE_DEADLINE, [id, new Date()]);
    await block.release();
    expect(verdict(await reply)).toBe('request_expired');
  });

  const approve =
    (server: number, { profile }: Partner) =>
    () =>
      on(server, operator).attempt('approveSubmission', {
        id: profile.submissionId,
        body: { checks: requiredChecks },
      });

  inRounds('approve against reject', async (round) => {
    const applicant = await make.applicant();
    const reject = () =>
      on(1, operator).attempt('rejectSubmission', {
        id: applicant.profile.submissionId,
        body: { ...reason, issues: [] },
      });
    const verdicts = await race(round, approve(0, applicant), reject);
    const { verification, history } = await applicant.call('getVerification');
    expect([verdicts, verification]).toBeOneOf([
      [['ok', 'submission_decided'], 'approved'],
      [['submission_decided', 'ok'], 'rejected'],
    ]);
    expect(history).toHaveLength(2);
  });

  inRounds('two approvals of one registration number', async () => {
    const bizRegNo = uniqueRegistrationNumber();
    const applicants = await times(2, () => make.applicant({ bizRegNo }));
    const replies = await times(2, (i) => approve(i, applicants[i]!)());
    expect(replies.map(verdict).sort()).toEqual(['ok', 'registration_taken']);
    const profiles = await times(2, (i) => applicants[i]!.call('getVerification'));
    expect(profiles.map(({ verification }) => verification).sort()).toEqual([
      'approved',
      'pending',
    ]);
  });
});

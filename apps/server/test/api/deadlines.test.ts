import { DAY, HOUR, MINUTE } from '@moving-quotes/core';
import { beforeEach, expect, test } from 'vitest';
import type { DomainEvent } from '../../src/services/events';
import { uniquePhone } from '../support/samples';
import { expectVerdict, serverForFile } from './setup';

const { make, clock, context, runTimers } = await serverForFile();
const korean = (time: string) => Date.parse(`${time}:00+09:00`);
const START = korean('2027-03-01T10:00');
const events: DomainEvent[] = [];
context.listen((event) => events.push(event));
const changesOf = (id: string) =>
  events.flatMap((event) =>
    event.type === 'requestChanged' && event.requestId === id ? event.status : [],
  );

/** Runs one check a millisecond before an instant, and the other at it. */
async function around(
  instant: number,
  before: () => Promise<unknown>,
  after: () => Promise<unknown>,
) {
  clock.set(instant - 1);
  await before();
  clock.set(instant);
  await after();
}

beforeEach(() => clock.set(START));

test.each([
  ['48 hours after posting', '2027-03-20', START + 48 * HOUR],
  ['at 18:00 on the eve of the move', '2027-03-03', korean('2027-03-02T18:00')],
])(
  'a request expires %s, before any timer, and is told once',
  async (_when, moveDate, deadline) => {
    const [customer, partner, late] = [
      await make.customer(),
      await make.approvedPartner(),
      await make.approvedPartner(),
    ];
    const { id } = await make.openRequest(customer, { moveDate });
    const inFeed = async () =>
      (await late.call('listRequests')).items.some((item) => item.id === id);

    await around(
      deadline,
      async () => {
        await make.quote(partner, { id });
        await runTimers();
        expect([(await customer.call('getRequest', { id })).status, await inFeed()]).toEqual([
          'open',
          true,
        ]);
      },
      async () => {
        const [quote] = (await customer.call('listReceivedQuotes', { id })).items;
        expect(quote).toMatchObject({ status: 'lost', lossReason: 'request_expired' });
        expect([(await customer.call('getRequest', { id })).status, await inFeed()]).toEqual([
          'expired',
          false,
        ]);
        await expectVerdict(
          customer.attempt('chooseQuote', { id, body: { quoteId: quote!.id, revision: 1 } }),
          '409 request_expired',
        );
        await expectVerdict(
          late.attempt('submitQuote', { id, body: { priceKrw: 250_000 } }),
          '409 request_expired',
        );
      },
    );
    await Promise.all([runTimers(), runTimers()]);
    expect(changesOf(id)).toEqual(['expired']);
  },
);

test('the move date follows the Korean day, and tomorrow closes at 18:00', async () => {
  const customer = await make.customer();
  const post = (moveDate: string) =>
    customer.attempt('createRequest', { body: make.requestBody({ moveDate }) });
  await around(
    korean('2027-03-01T18:00'),
    () => expectVerdict(post('2027-03-02'), 'ok'),
    () => expectVerdict(post('2027-03-02'), '400 deadline_passed'),
  );
  await around(
    korean('2027-03-02T00:00'),
    () => expectVerdict(post('2027-05-31'), '400 date_too_far'),
    () => expectVerdict(post('2027-05-31'), 'ok'),
  );
  clock.set(korean('2027-03-02T00:30'));
  await expectVerdict(post('2027-03-02'), '400 date_too_soon');
  expect((await post('2027-03-03')).body.moveDate).toBe('2027-03-03');
});

test('cancelling ends with the eve of the move, unless the partner is suspended', async () => {
  const job = () => make.matchedJob({ request: { moveDate: '2027-03-08' } });
  const [early, late] = [await job(), await job()];
  const cancel = ({ customer, request }: typeof early) =>
    customer.attempt('cancelRequest', { id: request.id });
  await around(
    korean('2027-03-08T00:00'),
    () => expectVerdict(cancel(early), 'ok'),
    () => expectVerdict(cancel(late), '409 cancel_too_late'),
  );
  expect(
    (await early.partner.call('getRequest', { id: early.request.id })).customer,
  ).toBeUndefined();
  await make.suspend(late.partner);
  await expectVerdict(cancel(late), 'ok');
});

test('a move completes 24 hours after its day, counts once, and closes contact 7 days later', async () => {
  const { customer, partner, request } = await make.matchedJob({
    request: { moveDate: '2027-03-08' },
  });
  const review = () =>
    customer.attempt('createReview', {
      body: { requestId: request.id, stars: 4, text: '견적대로 잘 진행됐어요.' },
    });
  const completion = korean('2027-03-10T00:00');
  await around(
    completion,
    () => expectVerdict(review(), '409 move_not_completed'),
    () => expectVerdict(review(), 'ok'),
  );

  clock.advance(3 * DAY);
  await Promise.all([runTimers(), runTimers()]);
  expect(changesOf(request.id)).toEqual(['matched', 'completed']);
  expect(await customer.call('getPartner', { id: partner.id })).toMatchObject({
    jobsCompleted: 1,
    ratingAvg: 4,
  });

  const seen = async () => JSON.stringify(await partner.call('listJobs'));
  await around(
    completion + 7 * DAY,
    async () => expect(await seen()).toContain(customer.user.phone),
    async () => expect(await seen()).not.toMatch(/\+82|테헤란로/),
  );
});

test('"Insured" lasts through the last day of the policy', async () => {
  const applicant = await make.newPartner();
  const body = await make.application(applicant);
  body.documents.push({
    kind: 'cargo_insurance',
    url: await make.upload(applicant),
    expiresOn: '2027-03-05',
  });
  const partner = await make.approve({
    ...applicant,
    profile: await applicant.call('submitVerification', { body }),
  });
  const expectInsured = (insured: boolean) => async () =>
    expect(await partner.call('getPartner', { id: partner.id })).toMatchObject({ insured });
  await around(korean('2027-03-06T00:00'), expectInsured(true), expectInsured(false));
});

test('a code lasts 5 minutes and works once; five wrong ones lock the number for 15', async () => {
  const ask = (phone: string) => make.anonymous.attempt('startPhoneSignIn', { body: { phone } });
  const verify = (phone: string, code = '000000') =>
    make.anonymous.attempt('verifyPhoneSignIn', { body: { phone, code } });
  const [first, second, guessed] = [uniquePhone(), uniquePhone(), uniquePhone()];
  await Promise.all([ask(first), ask(second)]);
  await around(
    START + 5 * MINUTE,
    async () =>
      expect(
        (await Promise.all([verify(first), verify(first)])).map(({ status }) => status).sort(),
      ).toEqual([200, 400]),
    () => expectVerdict(verify(second), '400 wrong_code'),
  );

  for (let guess = 0; guess < 5; guess++) {
    await ask(guessed);
    await expectVerdict(verify(guessed, '111111'), '400 wrong_code');
  }
  await around(
    clock.now() + 15 * MINUTE,
    () => expectVerdict(verify(guessed), '429 number_locked'),
    () =>
      expectVerdict(
        ask(guessed).then(() => verify(guessed)),
        'ok',
      ),
  );
});

test('a session lasts 30 days, and so does an upload that nothing holds', async () => {
  const customer = await make.customer();
  const [loose, attached] = [await make.upload(customer), await make.upload(customer)];
  await make.openRequest(customer, { photoUrls: [attached] });
  const expectStored = (statuses: number[]) => async () => {
    await runTimers();
    const owner = await make.signIn(customer.user.phone);
    const reads = [loose, attached].map((url) =>
      owner.attempt('getUpload', { id: url.split('/').at(-1) }),
    );
    expect((await Promise.all(reads)).map(({ status }) => status)).toEqual(statuses);
  };
  await around(
    START + 30 * DAY,
    () => expectVerdict(customer.attempt('getMe'), 'ok'),
    () => expectVerdict(customer.attempt('getMe'), '401 signed_out'),
  );
  await around(START + 30 * DAY, expectStored([200, 200]), expectStored([404, 200]));
});

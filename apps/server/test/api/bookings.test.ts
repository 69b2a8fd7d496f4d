import { addDays, DAY, endOfDay, koreanDay, startOfDay } from '@moving-quotes/core';
import { beforeEach, expect, test } from 'vitest';
import { conductOf } from '../../src/services/quotes/conduct';
import type { Actor } from '../support/builders';
import { expectVerdict, serverForFile } from './setup';

const { make, clock, context, runTimers } = await serverForFile();
const operator = await make.operator();
const start = clock.now();
const body = { reason: '차량이 고장 났어요.' };
const newestNotice = async (actor: Actor) => (await actor.call('listNotices')).items[0]?.kind;
const jobCount = async (partner: Actor) => (await partner.call('getVerification')).jobsCompleted;

beforeEach(() => clock.set(start));

test('the customer undoes an early completion, and the job then waits for its date', async () => {
  const { customer, partner, request } = await make.completedJob();
  const { id, moveDate } = request;
  expect(request.actions).toEqual(['reopen', 'review']);
  expect(await customer.call('reopenRequest', { id })).toMatchObject({
    status: 'matched',
    actions: ['cancel'],
  });
  expect([await jobCount(partner), await newestNotice(partner)]).toEqual([0, 'reopened']);
  await expectVerdict(partner.attempt('completeRequest', { id }), '409 complete_too_early');

  clock.set(startOfDay(moveDate));
  await partner.call('completeRequest', { id });
  await expectVerdict(customer.attempt('reopenRequest', { id }), '409 cannot_reopen');
  expect(await jobCount(partner)).toBe(1);
});

test('a review, which its author then sees, makes an early completion final', async () => {
  const {
    customer,
    request: { id },
  } = await make.completedJob();
  const review = { stars: 4, text: '꼼꼼하게 잘 옮겨 주셨어요.' };
  await customer.call('createReview', { body: { ...review, requestId: id } });
  expect(await customer.call('getRequest', { id })).toMatchObject({ review, actions: [] });
  await expectVerdict(customer.attempt('reopenRequest', { id }), '409 cannot_reopen');
});

test('a move reopened long after its date is not completed again by time', async () => {
  const {
    customer,
    request: { id },
  } = await make.completedJob();
  clock.advance(12 * DAY);
  await customer.call('reopenRequest', { id });
  await runTimers();
  expect(await customer.call('getRequest', { id })).toMatchObject({
    status: 'matched',
    actions: ['cancel', 'confirmMove'],
  });
});

test('contact details stay open until 7 days after the move, however early it was completed', async () => {
  const { partner, request } = await make.completedJob({ request: { note: '현관 #4821' } });
  const read = () => partner.call('getRequest', { id: request.id });
  clock.set(endOfDay(request.moveDate) + 7 * DAY - 1);
  expect(await read()).toMatchObject({ customer: { displayName: '김하늘' }, note: '현관 #4821' });
  clock.advance(1);
  const closed = await read();
  expect([closed.customer, closed.origin.label, closed.note]).toEqual([undefined, undefined, null]);
});

test('backing out cancels the move, tells the customer why, and is on the record', async () => {
  const {
    customer,
    partner,
    request: { id },
  } = await make.matchedJob();
  await make.completedJob({ customer, partner });
  await make.completedJob({ customer, partner });
  expect((await partner.call('backOut', { id, body })).customer).toBeUndefined();
  expect(await customer.call('getRequest', { id })).toMatchObject({
    status: 'cancelled',
    cancelReason: 'partner_backed_out',
    cancelNote: body.reason,
    actions: ['repost'],
  });
  expect(await newestNotice(customer)).toBe('backedOut');
  expect(await conductOf(context, partner.id)).toEqual({
    earlyCompletions: 2,
    earlyCompletionCustomers: 1,
    backOuts: 1,
  });
});

test.each([
  [
    'completed by its partner',
    ({ partner, request }) => partner.call('completeRequest', { id: request.id }),
  ],
  ['completed by time', async () => clock.advance(10 * DAY)],
  ['counted by the timer', () => (clock.advance(10 * DAY), runTimers())],
] satisfies [string, (job: Awaited<ReturnType<typeof make.matchedJob>>) => Promise<unknown>][])(
  'a no-show that was %s is no job once the operator cancels it',
  async (_, complete) => {
    const job = await make.matchedJob();
    const { id } = job.request;
    await complete(job);
    await operator.call('cancelRequestAsOperator', { id, body });
    await runTimers();
    expect(await job.customer.call('getRequest', { id })).toMatchObject({
      status: 'cancelled',
      cancelReason: 'operator',
    });
    expect(await jobCount(job.partner)).toBe(0);
  },
);

test('every cancelled move says who ended it', async () => {
  const [first, second] = [await make.matchedJob(), await make.matchedJob()];
  await first.customer.call('cancelRequest', { id: first.request.id });
  await second.partner.call('deleteAccount');
  expect((await first.partner.call('getRequest', { id: first.request.id })).cancelReason).toBe(
    'customer',
  );
  expect((await second.customer.call('getRequest', { id: second.request.id })).cancelReason).toBe(
    'partner_left',
  );
});

test("a suspended partner's job is not counted when its date passes, and the customer is asked", async () => {
  const {
    customer,
    partner,
    request: { id },
  } = await make.matchedJob();
  await make.suspend(partner);
  await expectVerdict(customer.attempt('confirmMove', { id }), '409 request_matched');
  clock.advance(10 * DAY);
  await runTimers();
  await runTimers();
  const kinds = (await customer.call('listNotices')).items.map(({ kind }) => kind);
  expect(kinds).toEqual(['outcomeUnknown', 'partnerSuspended', 'newQuote']);

  await operator.call('reinstatePartner', { id: partner.id, body });
  await runTimers();
  expect(await customer.call('getRequest', { id })).toMatchObject({
    status: 'matched',
    partnerSuspended: false,
    actions: ['cancel', 'confirmMove'],
  });
  expect(await jobCount(partner)).toBe(0);
  expect((await customer.call('confirmMove', { id })).actions).toEqual(['review']);
  expect(await jobCount(partner)).toBe(1);
});

test('photos and notes close to those who lost or withdrew when the request closes', async () => {
  const customer = await make.customer();
  const [winner, loser, leaver] = await Promise.all([1, 2, 3].map(() => make.approvedPartner()));
  const photo = await make.upload(customer);
  const { id } = await make.openRequest(customer, { photoUrls: [photo], note: '짐이 많아요' });
  const [won, , withdrawn] = await Promise.all(
    [winner!, loser!, leaver!].map((each) => make.quote(each, { id })),
  );
  await leaver!.call('updateQuote', { id: withdrawn!.id, body: { status: 'withdrawn' } });
  const seenBy = async (partner: Actor) => {
    const { photoUrls, note } = await partner.call('getRequest', { id });
    return [
      photoUrls,
      note,
      (await partner.attempt('getUpload', { id: photo.split('/').at(-1) })).status,
    ];
  };
  const [open, closed] = [
    [[photo], '짐이 많아요', 200],
    [[], null, 404],
  ];
  expect(await seenBy(loser!)).toEqual(open);

  await customer.call('chooseQuote', { id, body: { quoteId: won!.id, revision: 1 } });
  expect(await Promise.all([winner!, loser!, leaver!].map(seenBy))).toEqual([open, closed, closed]);
  await winner!.call('completeRequest', { id });
  await customer.call('deleteAccount');
  expect(await seenBy(winner!)).toEqual(closed);
});

test('"Insured" on a quote is judged on the day of the move', async () => {
  const applicant = await make.newPartner();
  const application = await make.application(applicant);
  const expiresOn = addDays(koreanDay(clock.now()), 5);
  application.documents.push({
    kind: 'cargo_insurance',
    url: await make.upload(applicant),
    expiresOn,
  });
  const profile = await applicant.call('submitVerification', { body: application });
  const partner = await make.approve({ ...applicant, profile });

  const customer = await make.customer();
  for (const [moveDate, insured] of [
    [expiresOn, true],
    [addDays(expiresOn, 1), false],
  ] as const) {
    const { id } = await make.openRequest(customer, { moveDate });
    await make.quote(partner, { id });
    expect((await customer.call('listReceivedQuotes', { id })).items[0]?.partner.insured).toBe(
      insured,
    );
  }
});

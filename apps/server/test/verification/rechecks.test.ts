import { DAY, limits } from '@moving-quotes/core';
import { expect, test } from 'vitest';
import { remindOfInsurance } from '../../src/services/verification/reminders';
import { expectVerdict } from '../api/setup';
import type { Partner } from '../support/builders';
import { demoPhones } from '../support/samples';
import { verificationServer } from './setup';

const {
  make,
  clock,
  context,
  operator,
  runTimers,
  insuredPartner,
  sendPolicy,
  resubmit,
  inDays,
  noticesOf,
} = await verificationServer();

/** Sessions last 30 days, so each look is through a new one. */
const signedInAgain = ({ user }: Partner) => make.signIn(user.phone);
const consoleNow = () => make.signIn(demoPhones.operator);

async function dueEntry({ id }: Partner) {
  const { items } = await (await consoleNow()).call('listRechecks');
  return items.find(({ userId }) => userId === id);
}

test('each queue is counted', async () => {
  const before = await operator.call('getQueueCounts');
  const { customer, request } = await make.completedJob({ partner: await insuredPartner(25) });
  const body = { requestId: request.id, stars: 2, text: '약속한 시간보다 많이 늦었어요.' };
  const { id } = await customer.call('createReview', { body });
  await customer.call('reportReview', { id, body: { reason: '잘못 썼어요.' } });
  await customer.call('createInquiry', { body: { body: '문의드려요.' } });
  await (await make.customer()).call('deleteAccount');
  await make.applicant();
  await make.suspend(await make.applicant());

  expect(await operator.call('getQueueCounts')).toEqual(
    Object.fromEntries(Object.entries(before).map(([queue, count]) => [queue, count + 1])),
  );
});

test('a renewal, and no other change, starts the reminders afresh', async () => {
  let partner = await insuredPartner(20);
  const reminders = async () => {
    await runTimers();
    return (await noticesOf(partner)).filter((kind) => kind === 'insuranceEnding').length;
  };
  expect(await reminders()).toBe(1);
  partner = await make.approve(await resubmit(partner, { businessPhone: '1588-0000' }));
  expect(await reminders()).toBe(1);

  partner = await make.approve(await sendPolicy(partner, 31));
  expect([await reminders(), await dueEntry(partner)]).toEqual([1, undefined]);
  clock.advance(DAY);
  expect(await reminders()).toBe(2);
  expect(await dueEntry(partner)).toMatchObject({
    insuranceEndsOn: inDays(30),
    approvalIsOld: false,
  });
});

test('an old approval is listed, and confirming it is logged and moves the public date', async () => {
  const [partner, applicant] = [await make.approvedPartner(), await make.applicant()];
  const start = clock.now();
  clock.advance(limits.recheckDays * DAY - 1);
  expect(await dueEntry(partner)).toBeUndefined();
  clock.advance(1);
  expect(await dueEntry(partner)).toMatchObject({ approvalIsOld: true, insuranceEndsOn: null });

  const desk = await consoleNow();
  await desk.call('recheckPartner', { id: partner.id, body: {} });
  const { verifiedAt } = await desk.call('getPartner', { id: partner.id });
  expect(verifiedAt).toBe(new Date(clock.now()).toISOString());
  expect(await dueEntry(partner)).toBeUndefined();
  expect((await desk.call('listDecisions')).items[0]).toMatchObject({
    event: 'recheck',
    partnerId: partner.id,
    operator: { id: desk.id },
  });
  await expectVerdict(desk.attempt('recheckPartner', { id: applicant.id }), '409 not_approved');
  clock.set(start);
});

test.each([
  [
    'on time',
    [31, 30, 29, 8, 7, 0, -1, -2],
    [0, 1, 1, 1, 2, 2, 3, 3],
    ['insuranceEnding', 'insuranceEnding', 'insuranceEnded'],
  ],
  ['after an outage across both reminders', [3, 2], [1, 1], ['insuranceEnding']],
])('reminders %s go once each', async (_, daysLeft, totals, kinds) => {
  const partner = await insuredPartner(40);
  const start = clock.now();
  const told = [];
  for (const days of daysLeft) {
    clock.set(start + (40 - days) * DAY);
    await Promise.all([remindOfInsurance(context), remindOfInsurance(context)]);
    told.push((await noticesOf(await signedInAgain(partner))).slice(1));
  }
  clock.set(start);
  expect(told.map((notices) => notices.length)).toEqual(totals);
  expect(told.at(-1)).toEqual(kinds);
});

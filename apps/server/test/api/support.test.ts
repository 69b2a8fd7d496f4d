import { DAY, FULL_CONSENT, limits } from '@moving-quotes/core';
import { describe, expect, test } from 'vitest';
import { expectVerdict, serverForFile } from './setup';

const { make, clock } = await serverForFile();
const operator = await make.operator();
const reason = { reason: '확인이 필요해요.' };

async function reviewedJob(
  text = '친절하고 꼼꼼하게 옮겨 주셨어요.',
  given?: Parameters<typeof make.completedJob>[0],
) {
  const job = await make.completedJob(given);
  const body = { requestId: job.request.id, stars: 4, text };
  return { ...job, review: await job.customer.call('createReview', { body }) };
}

describe('an account', () => {
  test('works without consent, which is recorded once and only whole', async () => {
    const user = await make.signIn();
    const signedUp = await user.call('updateMe', { body: { role: 'customer' } });
    expect(signedUp.consentedAt).toBeNull();
    await make.openRequest(user);

    const underAge = { consent: { ...FULL_CONSENT, ofAge: false } };
    await expectVerdict(user.attempt('updateMe', { body: underAge }), '400 invalid');
    const consentedAt = new Date(clock.now()).toISOString();
    await user.call('updateMe', { body: { consent: FULL_CONSENT } });
    clock.advance(1000);
    await user.call('updateMe', { body: { consent: FULL_CONSENT } });
    expect(await user.call('getMe')).toMatchObject({ consentedAt });
  });

  test("is not deleted if it is an operator's", async () => {
    await expectVerdict(operator.attempt('deleteAccount'), '403 operator_not_deletable');
    await expectVerdict(operator.attempt('getMe'), 'ok');
  });
});

describe('an inquiry', () => {
  const queued = async (id: string, status?: 'answered') =>
    (await operator.call('listOpenInquiries', { query: { status } })).items.find(
      (item) => item.id === id,
    );

  test('about a move shows the operator its writer, the agreed quote and both phones', async () => {
    const { customer, partner, request } = await make.matchedJob();
    const body = { body: '업체가 오지 않았어요.', requestId: request.id };
    for (const stranger of [await make.customer(), await make.approvedPartner()]) {
      await expectVerdict(stranger.attempt('createInquiry', { body }), '404 not_found');
    }
    const general = await customer.call('createInquiry', { body: { body: body.body } });
    const { id } = await customer.call('createInquiry', { body });
    expect((await customer.call('createInquiry', { body })).id).toBe(id);
    expect(await queued(general.id)).toMatchObject({ requestId: null, move: null });
    expect(await queued(id)).toMatchObject({
      requestId: request.id,
      author: { displayName: '김하늘', role: 'customer', phone: customer.user.phone },
      move: {
        status: 'matched',
        quote: { priceKrw: 250_000 },
        customer: { phone: customer.user.phone },
        partner: { phone: partner.user.phone, businessPhone: partner.profile.businessPhone },
      },
    });

    await partner.call('deleteAccount');
    expect((await queued(id))?.move).toMatchObject({
      status: 'cancelled',
      partner: { deleted: true, businessName: 'Former user', phone: null, businessPhone: null },
    });
  });

  test('is answered once, with one notice, and can be looked up afterwards', async () => {
    const customer = await make.customer();
    const { id } = await customer.call('createInquiry', { body: { body: '문의드려요.' } });
    const answer = (reply: string) => operator.attempt('answerInquiry', { id, body: { reply } });
    await expectVerdict(answer('답변이에요.'), 'ok');
    await expectVerdict(answer('답변이에요.'), 'ok');
    await expectVerdict(answer('다른 답변이에요.'), '409 already_answered');

    expect((await customer.call('listNotices')).items).toMatchObject([{ kind: 'answered' }]);
    expect(await queued(id)).toBeUndefined();
    expect(await queued(id, 'answered')).toMatchObject({ reply: '답변이에요.' });
  });

  test('past the daily limit waits for the next day', async () => {
    const customer = await make.customer();
    const send = (index: number) =>
      customer.attempt('createInquiry', { body: { body: `문의 ${index}` } });
    for (let index = 0; index < limits.inquiriesPerDay; index++)
      await expectVerdict(send(index), 'ok');
    await expectVerdict(send(0), 'ok');
    await expectVerdict(send(-1), '429 too_many_inquiries');
    clock.advance(DAY);
    await expectVerdict(send(-1), 'ok');
  });
});

describe('a review', () => {
  test('shows other readers no phone number, whole name or request', async () => {
    const { customer, partner, request } = await reviewedJob(
      '정말 좋았어요. 문의는 010-1234-5678로 주세요.',
    );
    const { items } = await (
      await make.approvedPartner()
    ).call('listPartnerReviews', { id: partner.id });
    expect(items).toMatchObject([
      { authorName: '김**', text: expect.stringContaining('정말 좋았어요') },
    ]);
    expect(JSON.stringify(items)).not.toMatch(new RegExp(`1234-5678|${request.id}|${customer.id}`));
    expect((await customer.call('listPartnerReviews', { id: partner.id })).items).toMatchObject([
      { authorName: '김하늘', requestId: request.id },
    ]);
  });

  test('is reported, hidden and restored, and its rating follows', async () => {
    const { partner, review } = await reviewedJob();
    const { id } = review;
    const reports = async (status?: 'closed') =>
      (await operator.call('listReviewReports', { query: { status } })).items;
    const ratingCount = async () =>
      (await partner.call('getPartner', { id: partner.id })).ratingCount;
    await partner.call('reportReview', { id, body: reason });
    expect(await reports()).toMatchObject([
      { reporter: { id: partner.id, businessName: partner.profile.businessName } },
    ]);

    await operator.call('hideReview', { id, body: { reason: '욕설이 있어요.' } });
    expect(await reports()).toEqual([]);
    expect(await reports('closed')).toMatchObject([{ review: { id, hidden: true } }]);
    expect((await operator.call('listHiddenReviews')).items).toMatchObject([
      { id, reason: '욕설이 있어요.' },
    ]);
    expect(await ratingCount()).toBe(0);

    await operator.call('restoreReview', { id });
    expect((await operator.call('listHiddenReviews')).items).toEqual([]);
    expect(await ratingCount()).toBe(1);
  });

  test('is not reported past the daily limit', async () => {
    const [reporter, partner] = [await make.customer(), await make.approvedPartner()];
    for (let index = 0; index <= limits.reportsPerDay; index++) {
      const { id } = (await reviewedJob(undefined, { partner })).review;
      await expectVerdict(
        reporter.attempt('reportReview', { id, body: reason }),
        index < limits.reportsPerDay ? 'ok' : '429 too_many_reports',
      );
    }
  });
});

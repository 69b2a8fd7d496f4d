import { requiredChecks } from '@moving-quotes/core';
import { expect, test } from 'vitest';
import type { Partner } from '../support/builders';
import { addresses } from '../support/samples';
import { expectVerdict, serverForFile } from './setup';

const { make } = await serverForFile();
const operator = await make.operator();
const approve = (id: string) =>
  operator.attempt('approveSubmission', { id, body: { checks: requiredChecks } });
const resubmit = async (partner: Partner, changes: object) => ({
  ...partner,
  profile: await partner.call('submitVerification', {
    body: { ...partner.profile.submission, ...changes },
  }),
});

test('a new submission replaces a pending one, and approval needs all three ticks', async () => {
  const first = await make.applicant();
  const { submissionId: id } = (await resubmit(first, { businessName: '바뀐 상호' })).profile;
  await expectVerdict(approve(first.profile.submissionId), '409 submission_replaced');
  await expectVerdict(
    operator.attempt('approveSubmission', { id, body: { checks: requiredChecks.slice(1) } }),
    '400 checks_missing',
  );
  await expectVerdict(approve(id), 'ok');
});

test('an approved partner keeps their name and approval through a rejected change, which stays marked', async () => {
  const partner = await make.approvedPartner({ businessName: '원래 상호' });
  const rejected = await make.reject(await resubmit(partner, { businessName: '남의 상호' }));
  expect(rejected.profile).toMatchObject({
    verification: 'approved',
    businessName: '원래 상호',
    issues: [{ code: 'unreadable' }],
  });

  const { submissionId: id } = (await resubmit(rejected, {})).profile;
  expect((await operator.call('getSubmissionReview', { id })).changes).toEqual([
    { target: 'businessName', before: '원래 상호' },
  ]);
});

test('an impostor cannot block the owner of a registration number, nor share it', async () => {
  const impostor = await make.suspend(await make.applicant());
  await make.approvedPartner({ bizRegNo: impostor.profile.bizRegNo });
  const reinstated = await operator.call('reinstatePartner', {
    id: impostor.id,
    body: { reason: '확인 완료' },
  });
  expect(reinstated.verification).toBe('pending');
  await expectVerdict(approve(reinstated.submissionId), '409 registration_taken');
});

test('before the choice a partner gets districts, and only an approved one gets masked notes and photos', async () => {
  const customer = await make.customer();
  const items = [{ catalogId: 'bed' as const, qty: 1, note: '010-1234-5678로 연락 주세요' }];
  const { id, photoUrls } = await make.openRequest(customer, {
    items,
    photoUrls: [await make.upload(customer)],
  });

  const approved = await (await make.approvedPartner()).call('getRequest', { id });
  expect(approved).toMatchObject({ photoUrls, items: [{ note: '•••-••••-••••로 연락 주세요' }] });
  expect(Object.keys(approved.origin).sort()).toEqual([
    'floor',
    'hasElevator',
    'region',
    'regionName',
    'regionNameEn',
    'truckAccess',
  ]);
  expect(JSON.stringify(approved)).not.toContain(customer.id);
  expect(await (await make.applicant()).call('getRequest', { id })).toMatchObject({
    photoUrls: [],
    items: [{ note: '' }],
    actions: [],
  });
});

test('an Idempotency-Key makes one request, and refuses another body', async () => {
  const customer = await make.customer();
  const post = (changes?: object) =>
    customer.attempt('createRequest', {
      body: make.requestBody(changes),
      headers: { 'idempotency-key': 'once' },
    });
  const [first, second] = await Promise.all([post(), post()]);
  expect([first.status, second.body.id]).toEqual([200, first.body.id]);
  await expectVerdict(post({ timeSlot: 'pm' }), '409 idempotency_mismatch');
});

test('a withdrawal frees one of the ten places, and quoting again reuses the quote', async () => {
  const request = await make.openRequest(await make.customer(), { origin: addresses.haeundae });
  const [latecomer, ...partners] = await Promise.all(
    Array.from({ length: 11 }, () => make.approvedPartner({ regions: ['26'] })),
  );
  const [quote] = await Promise.all(partners.map((partner) => make.quote(partner, request)));
  const feed = async () => (await latecomer!.call('listRequests')).items.map(({ id }) => id);
  expect(await feed()).toEqual([]);

  await partners[0]!.call('updateQuote', { id: quote!.id, body: { status: 'withdrawn' } });
  expect(await feed()).toEqual([request.id]);
  expect(await make.quote(partners[0]!, request)).toMatchObject({
    id: quote!.id,
    revision: 2,
    status: 'submitted',
  });
  await expectVerdict(
    latecomer!.attempt('submitQuote', { id: request.id, body: { priceKrw: 250_000 } }),
    '409 request_full',
  );
});

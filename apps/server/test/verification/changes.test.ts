import { limits, requiredChecks } from '@moving-quotes/core';
import { expect, test } from 'vitest';
import { expectVerdict } from '../api/setup';
import { distinctImage, verificationServer } from './setup';

const {
  make,
  operator,
  resubmit,
  resend,
  review,
  approveWith,
  insuredPartner,
  sendPolicy,
  inDays,
  noticesOf,
} = await verificationServer();

test('an insured partner who changes only the phone stays insured on the three required ticks', async () => {
  const partner = await insuredPartner(200);
  await approveWith(await resubmit(partner, { businessPhone: '1811-0000' }));

  expect(await partner.call('getPartner', { id: partner.id })).toMatchObject({
    businessPhone: '+8218110000',
    insured: true,
    checks: expect.arrayContaining(['insurance_valid']),
  });
  expect(await noticesOf(partner)).toEqual(['approved', 'approved']);
});

test('a renewal extends the cover only with its tick, and a lost badge is told', async () => {
  let partner = await sendPolicy(await insuredPartner(200), 500);
  await approveWith(partner);
  expect((await partner.call('getVerification')).insuredUntil).toBe(inDays(200));

  partner = await make.approve(await sendPolicy(partner, 500));
  expect(partner.profile.insuredUntil).toBe(inDays(500));

  const documents = partner.profile.submission.documents.slice(0, 2);
  await approveWith(await resubmit(partner, { documents }));
  expect((await partner.call('getPartner', { id: partner.id })).insured).toBe(false);
  expect((await noticesOf(partner)).at(-1)).toBe('insuranceEnded');
});

test('a rejected change leaves the approved documents on record, and can be dropped', async () => {
  const approved = await make.approvedPartner({ permitNo: '제2019-1호', permitType: 'broker' });
  const { submission } = approved.profile;
  const changed = await resubmit(await resend(approved, { kind: 'transport_permit' }), {
    permitNo: '2027-2',
  });
  const partner = await make.reject(changed);
  expect(await operator.call('getPartnerProfile', { id: partner.id })).toMatchObject({
    permitNo: '제2019-1호',
    approvedSubmission: submission,
    submission: { status: 'rejected', permitNo: '2027-2' },
  });

  const dropped = { verification: 'approved', submission, rejectReason: null, issues: [] };
  expect(await partner.call('withdrawChange', { body: {} })).toMatchObject(dropped);
  expect(await partner.call('withdrawChange', { body: {} })).toMatchObject(dropped);
  const next = await review(await resubmit(partner, { businessName: '새이름' }));
  expect(next).toMatchObject({ changes: [{ target: 'businessName' }], unfixed: [] });
});

test('a dropped change leaves the queue; a first application cannot be dropped', async () => {
  const partner = await resubmit(await make.approvedPartner(), { businessName: '새이름' });
  const { verifications } = await operator.call('getQueueCounts');
  await partner.call('withdrawChange', { body: {} });

  expect((await operator.call('getQueueCounts')).verifications).toBe(verifications - 1);
  const call = { id: partner.profile.submissionId, body: { checks: requiredChecks } };
  await expectVerdict(operator.attempt('approveSubmission', call), '409 submission_withdrawn');
  await expectVerdict((await make.applicant()).attempt('withdrawChange'), '409 not_approved');
});

test('the same photo uploaded again, or a number retyped, is the same as before', async () => {
  const [image, permit] = [await distinctImage(), { kind: 'transport_permit' } as const];
  const applicant = await make.applicant({ permitNo: '제2019-서울-77호' });
  const rejected = await make.reject(await resend(applicant, permit, image));
  const query = {
    transport_permit: await make.upload(rejected, image),
    business_registration: await make.upload(rejected, await distinctImage()),
  };
  expect(await rejected.call('findRepeatedDocuments', { query })).toEqual({
    kinds: ['transport_permit'],
  });

  const again = await resubmit(await resend(rejected, permit, image), { permitNo: '2019서울77' });
  expect(await review(again)).toMatchObject({ changes: [], unfixed: ['transport_permit'] });
  expect(await review(await resend(again, permit))).toMatchObject({
    changes: [{ target: 'transport_permit' }],
    unfixed: [],
  });
});

test('the review shows the vehicle and regions in force, and a fix to them counts', async () => {
  const partner = await make.applicant();
  await partner.call('updateOffering', { body: { vehicleType: '5t' } });
  expect((await review(partner)).submission).toMatchObject({ vehicleType: '5t', regions: ['11'] });

  await operator.call('rejectSubmission', {
    id: partner.profile.submissionId,
    body: { reason: '지역이 허가증과 달라요.', issues: [{ target: 'regions', code: 'other' }] },
  });
  const again = await resubmit(partner);
  expect(await review(again)).toMatchObject({ changes: [], unfixed: ['regions'] });
  await partner.call('updateOffering', { body: { regions: ['26'] } });
  expect(await review(again)).toMatchObject({ changes: [{ target: 'regions' }], unfixed: [] });
});

test('the log keeps the name at the time, until the account is deleted', async () => {
  const first = await make.approvedPartner({ businessName: '옛이름' });
  const partner = await make.approve(await resubmit(first, { businessName: '새이름' }));
  const newestTwo = async () => (await operator.call('listDecisions')).items.slice(0, 2);
  expect(await newestTwo()).toMatchObject([
    { businessName: '새이름', former: false },
    { businessName: '옛이름', former: false },
  ]);

  await partner.call('deleteAccount');
  expect(await newestTwo()).toMatchObject(
    Array(2).fill({ businessName: 'Former user', former: true }),
  );
});

test('search finds part of a number, a pending name, and a name typed without its space', async () => {
  const approved = await make.approvedPartner({ businessName: '푸른 하늘 Express' });
  const partner = await resubmit(approved, { businessName: '은하수 용달' });
  const { bizRegNo } = partner.profile;
  const find = async (q: string) => (await operator.call('listPartners', { query: { q } })).items;

  const part = `${bizRegNo.slice(3, 5)}-${bizRegNo.slice(5)}`;
  for (const q of ['푸른하늘', '하늘express', '은하수용달', part, bizRegNo]) {
    expect(await find(q), q).toMatchObject([{ userId: partner.id, pendingName: '은하수 용달' }]);
  }
  await partner.call('withdrawChange', { body: {} });
  expect(await find('은하수')).toEqual([]);
});

test('applications are limited by the day', async () => {
  const partner = await make.applicant();
  for (let sent = 1; sent < limits.applicationsPerDay; sent++) await resubmit(partner);
  await expect(resubmit(partner)).rejects.toThrow('too_many_applications');
});

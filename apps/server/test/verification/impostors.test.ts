import { requiredChecks } from '@moving-quotes/core';
import { expect, test } from 'vitest';
import { expectVerdict } from '../api/setup';
import type { Partner } from '../support/builders';
import { uniqueRegistrationNumber } from '../support/samples';
import { distinctImage, verificationServer } from './setup';

const { make, operator, resubmit, resend, review, noticesOf, insuredPartner } =
  await verificationServer();

const ruling = ({ id }: Partner) => ({ id, body: { reason: '남의 사업자등록증이에요.' } });

async function deleteAndErase(partner: Partner) {
  const { id } = await partner.call('deleteAccount');
  await operator.call('finishDeletion', { id });
}

test('every account that has the same number, permit, phone or file is named, with which', async () => {
  const [image, permit] = [await distinctImage(), { kind: 'transport_permit' } as const];
  const sameFile = await make.approve(await resend(await make.applicant(), permit, image));
  const samePermitAndPhone = await make.applicant({
    permitNo: '제 2019-강남-0031 호',
    businessPhone: '0507-1234-5678',
  });
  const sameNumber = await make.approvedPartner();

  const applicant = await make.applicant({
    bizRegNo: sameNumber.profile.bizRegNo,
    permitNo: '２０１９.강남.0031',
    businessPhone: '050712345678',
  });
  const { duplicates, partner } = await review(await resend(applicant, permit, image));
  expect(duplicates).toMatchObject([
    { userId: sameNumber.id, shared: ['bizRegNo'] },
    { userId: sameFile.id, shared: ['document'], sharedDocuments: ['transport_permit'] },
    { userId: samePermitAndPhone.id, shared: ['permitNo', 'businessPhone'], sharedDocuments: [] },
  ]);
  expect(partner.account).toEqual({ displayName: '박도윤', phone: applicant.user.phone });
  expect(await applicant.call('getVerification')).not.toHaveProperty('account');
});

test('a number that was mistyped and corrected raises no flag for its owner', async () => {
  const bizRegNo = uniqueRegistrationNumber();
  const careless = await make.applicant({ bizRegNo });
  const owner = await make.applicant({ bizRegNo });
  expect((await review(owner)).duplicates).toHaveLength(1);

  await resubmit(careless, { bizRegNo: uniqueRegistrationNumber() });
  expect((await review(owner)).duplicates).toEqual([]);
});

test('a deleted one-star record follows its number, through erasure and a second account', async () => {
  const { partner, customer, request } = await make.completedJob();
  const { bizRegNo } = partner.profile;
  const body = { requestId: request.id, stars: 1, text: '짐이 깨졌는데 연락이 안 돼요.' };
  await customer.call('createReview', { body });
  const record = { ratingAvg: 1, ratingCount: 1, jobsCompleted: 1 };

  const deletion = await partner.call('deleteAccount');
  const second = await make.applicant({ bizRegNo });
  expect(await review(second)).toMatchObject({ formerRecord: record, numberFlagged: false });
  await operator.call('finishDeletion', { id: deletion.id });
  await deleteAndErase(await make.approve(second));
  expect((await review(await make.applicant({ bizRegNo }))).formerRecord).toEqual(record);
});

test('an applicant who never held a number leaves no record on it', async () => {
  const applicant = await make.applicant();
  await deleteAndErase(applicant);
  const { bizRegNo } = applicant.profile;
  expect((await review(await make.applicant({ bizRegNo }))).formerRecord).toBeNull();
});

test('revoking does what suspension does, and frees the number for its owner', async () => {
  const impostor = await insuredPartner(200);
  const { customer } = await make.matchedJob({ partner: impostor });
  const open = await make.openRequest(customer);
  await make.quote(impostor, open);
  const owner = await make.applicant({ bizRegNo: impostor.profile.bizRegNo });
  const approval = { id: owner.profile.submissionId, body: { checks: requiredChecks } };
  await expectVerdict(operator.attempt('approveSubmission', approval), '409 registration_taken');

  expect(await operator.call('revokePartner', ruling(impostor))).toMatchObject({
    verification: 'suspended',
    revoked: true,
    approvedSubmission: null,
  });
  expect((await customer.call('listReceivedQuotes', { id: open.id })).items).toEqual([]);
  expect(await noticesOf(customer)).toContain('partnerSuspended');
  expect((await noticesOf(impostor)).at(-1)).toBe('revoked');
  expect(await customer.call('getPartner', { id: impostor.id })).toMatchObject({
    verified: false,
    insured: false,
    verifiedAt: null,
    checks: [],
  });
  await expectVerdict(operator.attempt('approveSubmission', approval), 'ok');
  await expectVerdict(operator.attempt('revokePartner', ruling(impostor)), '409 not_approved');
});

test('reinstating a revoked partner brings back no approval, only the chance to apply', async () => {
  const changing = await resubmit(await make.approvedPartner(), { businessName: '새이름' });
  const partner = await make.suspend(changing);
  await operator.call('revokePartner', ruling(partner));

  expect(await operator.call('reinstatePartner', ruling(partner))).toMatchObject({
    verification: 'rejected',
    rejectReason: ruling(partner).body.reason,
    verifiedAt: null,
  });
  expect((await review(changing)).submission.status).toBe('withdrawn');
  await expectVerdict(partner.attempt('listRequests'), '403 verification_rejected');
  expect((await make.approve(await resubmit(partner))).profile.verification).toBe('approved');
});

test('only an approval can be revoked', async () => {
  const applicant = await make.applicant();
  await expectVerdict(operator.attempt('revokePartner', ruling(applicant)), '409 not_approved');
  await make.suspend(applicant);
  await expectVerdict(operator.attempt('revokePartner', ruling(applicant)), '409 not_approved');
});

test('customers see nothing that a revoked partner sends until it is approved', async () => {
  const { partner, customer, request } = await make.matchedJob();
  await operator.call('revokePartner', ruling(partner));
  await operator.call('reinstatePartner', ruling(partner));
  const changes = { businessName: '새이름', bizRegNo: uniqueRegistrationNumber() };
  const reapplied = await resubmit(partner, changes);

  const { businessName, bizRegNo } = partner.profile;
  const shown = { businessName, bizRegNo, verified: false };
  expect((await customer.call('listReceivedQuotes', { id: request.id })).items).toMatchObject([
    { partner: shown },
  ]);
  expect(await customer.call('getPartner', { id: partner.id })).toMatchObject(shown);
  expect(JSON.stringify(await partner.call('getRequest', { id: request.id }))).not.toContain(
    customer.user.phone,
  );

  await make.approve(reapplied);
  expect(await customer.call('getPartner', { id: partner.id })).toMatchObject(changes);
  expect((await noticesOf(customer)).at(-1)).toBe('partnerReinstated');
});

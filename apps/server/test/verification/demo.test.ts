import { applicationSchema, type QueueEntry } from '@moving-quotes/core';
import { expect, test } from 'vitest';
import { serverForFile } from '../api/setup';
import { demoPhones } from '../support/samples';

const { make } = await serverForFile();

test("the demo's queue holds a clean application, a resubmission and a borrowed permit", async () => {
  const operator = await make.operator();
  const review = ({ submissionId: id }: QueueEntry) => operator.call('getSubmissionReview', { id });
  const reviews = await Promise.all(
    (await operator.call('listVerificationQueue')).items.map(review),
  );
  const [applicant, lender] = await Promise.all(
    [demoPhones.pendingPartner, demoPhones.partners[0]].map((phone) => make.signIn(phone)),
  );

  expect(reviews).toMatchObject([
    { partner: { userId: applicant!.id }, changes: [], duplicates: [] },
    { changes: [{ target: 'transport_permit' }], unfixed: [], duplicates: [] },
    { duplicates: [{ userId: lender!.id, shared: ['permitNo', 'document'] }] },
  ]);
  for (const { submission } of reviews) {
    const sent = { ...submission, businessPhone: '02-123-4567' };
    expect(applicationSchema.safeParse(sent).error).toBeUndefined();
  }
});

import { afterAll, expect, test } from 'vitest';
import { records, restoreReleased } from '../released';
import { apiClient } from '../support/api';
import { startClockedServer } from '../support/clocked-server';
import { freshDatabase } from '../support/database';
import { sampleImage } from '../support/samples';

const DATABASE_URL = await restoreReleased(await freshDatabase());
const { url, make, close } = await startClockedServer({ DATABASE_URL }, Date.parse(records.now));
afterAll(close);

test("a released partner's number, phone and files are known when another account uses them", async () => {
  const operator = apiClient(url, records.people.operator.token);
  const { id } = records.people.mover;
  const { bizRegNo, businessPhone } = await operator.call('getPartnerProfile', { id });
  const applicant = await make.newPartner();
  const body = await make.application(applicant, { bizRegNo, businessPhone });
  // The released documents were all made from this picture.
  body.documents[0]!.url = await make.upload(applicant, await sampleImage());

  const { submissionId } = await applicant.call('submitVerification', { body });
  const { duplicates } = await operator.call('getSubmissionReview', { id: submissionId });
  expect(duplicates[0]).toMatchObject({
    userId: id,
    shared: ['bizRegNo', 'businessPhone', 'document'],
  });
});

test('a released change can be dropped, which leaves the approved submission', async () => {
  const rival = apiClient(url, records.people.rival.token);
  const { submission, approvedSubmission } = await rival.call('getVerification');
  expect([submission.status, approvedSubmission?.status]).toEqual(['pending', 'approved']);
  expect((await rival.call('withdrawChange', { body: {} })).submission).toEqual(approvedSubmission);
});

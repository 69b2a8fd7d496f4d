import { expect, test } from 'vitest';
import type { Partner } from '../support/builders';
import { verificationServer } from './setup';

const { make, operator } = await verificationServer();

async function nextAfterRejecting({ profile }: Partner) {
  const body = { reason: '서류가 흐려요.' };
  return (await operator.call('rejectSubmission', { id: profile.submissionId, body }))
    .nextSubmissionId;
}

test('a decision leads on down the queue, and only from its end back to what was passed over', async () => {
  await make.applicant();
  const [second, third] = [await make.applicant(), await make.applicant()];
  const [oldest] = (await operator.call('listVerificationQueue')).items;

  expect(await nextAfterRejecting(second)).toBe(third.profile.submissionId);
  expect(await nextAfterRejecting(third)).toBe(oldest?.submissionId);
});

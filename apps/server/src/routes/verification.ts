import type { verificationEndpoints } from '@moving-quotes/core';
import { submitApplication, withdrawChange } from '../services/verification/applications';
import { approveSubmission, rejectSubmission } from '../services/verification/decisions';
import { findRepeatedDocuments } from '../services/verification/fingerprints';
import { listDecisions } from '../services/verification/history';
import { getOwnProfile } from '../services/verification/profiles';
import { countQueues, listQueue } from '../services/verification/queue';
import { getSubmissionReview } from '../services/verification/review';
import type { HandlersOf } from './handler';

export const verificationHandlers: HandlersOf<typeof verificationEndpoints> = {
  submitVerification: ({ context, caller, body }) =>
    context.transaction((tx) => submitApplication(tx, caller.id, body)),
  getVerification: ({ context, caller }) => getOwnProfile(context, caller.id),
  withdrawChange: ({ context, caller }) =>
    context.transaction((tx) => withdrawChange(tx, caller.id)),
  findRepeatedDocuments: async ({ context, caller, query }) => ({
    kinds: await findRepeatedDocuments(context, caller.id, query),
  }),
  getQueueCounts: ({ context }) => countQueues(context),
  listVerificationQueue: ({ context, query }) => listQueue(context, query.cursor),
  getSubmissionReview: ({ context, id }) => getSubmissionReview(context, id),
  approveSubmission: ({ context, caller, id, body }) =>
    context.transaction((tx) =>
      approveSubmission(tx, { submissionId: id, operatorId: caller.id }, body.checks),
    ),
  rejectSubmission: ({ context, caller, id, body }) =>
    context.transaction((tx) =>
      rejectSubmission(tx, { submissionId: id, operatorId: caller.id }, body),
    ),
  listDecisions: ({ context, query }) => listDecisions(context, query.cursor),
};

import type { adminEndpoints } from '@moving-quotes/core';
import { listDeletions } from '../services/accounts/deletion';
import { finishDeletion } from '../services/accounts/erasure';
import { answerInquiry, listOpenInquiries } from '../services/inquiries';
import { dismissReport, hideReview, listReports } from '../services/reviews/moderation';
import { approveSubmission, rejectSubmission } from '../services/verification/decisions';
import { listPartners } from '../services/verification/directory';
import { listDecisions } from '../services/verification/history';
import { getProfile } from '../services/verification/profiles';
import { getSubmissionReview, listQueue } from '../services/verification/queue';
import { reinstatePartner, suspendPartner } from '../services/verification/suspension';
import type { HandlersOf } from './handler';

export const adminHandlers: HandlersOf<typeof adminEndpoints> = {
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

  listPartners: ({ context, query }) => listPartners(context, query),
  getPartnerProfile: ({ context, id }) => getProfile(context, id),
  suspendPartner: ({ context, caller, id, body }) =>
    context.transaction((tx) =>
      suspendPartner(tx, { ...body, partnerId: id, operatorId: caller.id }),
    ),
  reinstatePartner: ({ context, caller, id, body }) =>
    context.transaction((tx) =>
      reinstatePartner(tx, { ...body, partnerId: id, operatorId: caller.id }),
    ),

  listReviewReports: ({ context, query }) => listReports(context, query.cursor),
  dismissReport: ({ context, id }) => dismissReport(context, id),
  hideReview: ({ context, caller, id, body }) =>
    context.transaction((tx) => hideReview(tx, id, { ...body, operatorId: caller.id })),

  listDeletions: ({ context, query }) => listDeletions(context, query),
  finishDeletion: ({ context, id }) => context.transaction((tx) => finishDeletion(tx, id)),

  listOpenInquiries: ({ context, query }) => listOpenInquiries(context, query.cursor),
  answerInquiry: ({ context, id, body }) =>
    context.transaction((tx) => answerInquiry(tx, id, body.reply)),
};

import { z } from 'zod';
import { addressText } from '../input/text';
import { verificationStatuses } from '../vocabulary';
import { deletionRequestSchema } from '../wire/account';
import { emptySchema, pageOf, pageQuerySchema } from '../wire/common';
import { inquiryReplySchema, inquirySchema, openInquirySchema } from '../wire/inquiry';
import { reviewReportSchema } from '../wire/review';
import {
  approvalSchema,
  decisionOutcomeSchema,
  loggedDecisionSchema,
  partnerProfileSchema,
  partnerRowSchema,
  queueEntrySchema,
  reasonSchema,
  rejectionSchema,
  submissionReviewSchema,
} from '../wire/verification';
import type { Endpoints } from './endpoint';

export const adminEndpoints = {
  listVerificationQueue: {
    method: 'GET',
    path: '/admin/verifications',
    summary: 'Applications that wait for a decision, oldest first',
    access: ['operator'],
    query: pageQuerySchema,
    reply: pageOf(queueEntrySchema),
  },
  getSubmissionReview: {
    method: 'GET',
    path: '/admin/verifications/:id',
    summary: 'A submission with its changes and duplicates',
    access: ['operator'],
    reply: submissionReviewSchema,
  },
  approveSubmission: {
    method: 'POST',
    path: '/admin/verifications/:id/approve',
    summary: 'Approve a submission',
    access: ['operator'],
    body: approvalSchema,
    reply: decisionOutcomeSchema,
  },
  rejectSubmission: {
    method: 'POST',
    path: '/admin/verifications/:id/reject',
    summary: 'Reject a submission',
    access: ['operator'],
    body: rejectionSchema,
    reply: decisionOutcomeSchema,
  },
  listDecisions: {
    method: 'GET',
    path: '/admin/decisions',
    summary: 'Every approval, rejection, suspension and reinstatement, newest first',
    access: ['operator'],
    query: pageQuerySchema,
    reply: pageOf(loggedDecisionSchema),
  },
  listPartners: {
    method: 'GET',
    path: '/admin/partners',
    summary: 'Partners, newest first; `q` finds a business name or registration number',
    access: ['operator'],
    query: pageQuerySchema.extend({
      q: addressText.optional(),
      verification: z.enum(verificationStatuses).optional(),
    }),
    reply: pageOf(partnerRowSchema),
  },
  getPartnerProfile: {
    method: 'GET',
    path: '/admin/partners/:id',
    summary: "A partner's profile and history",
    access: ['operator'],
    reply: partnerProfileSchema,
  },
  suspendPartner: {
    method: 'POST',
    path: '/admin/partners/:id/suspend',
    summary: 'Suspend a partner and withdraw their live quotes',
    access: ['operator'],
    body: reasonSchema,
    reply: partnerProfileSchema,
  },
  reinstatePartner: {
    method: 'POST',
    path: '/admin/partners/:id/reinstate',
    summary: 'Return a suspended partner to their earlier state',
    access: ['operator'],
    body: reasonSchema,
    reply: partnerProfileSchema,
  },
  listReviewReports: {
    method: 'GET',
    path: '/admin/reports',
    summary: 'Open reports on reviews, oldest first',
    access: ['operator'],
    query: pageQuerySchema,
    reply: pageOf(reviewReportSchema),
  },
  dismissReport: {
    method: 'POST',
    path: '/admin/reports/:id/dismiss',
    summary: 'Close a report and leave its review up',
    access: ['operator'],
    reply: emptySchema,
  },
  hideReview: {
    method: 'POST',
    path: '/admin/reviews/:id/hide',
    summary: 'Hide a review and close its reports',
    access: ['operator'],
    body: reasonSchema,
    reply: emptySchema,
  },
  listDeletions: {
    method: 'GET',
    path: '/admin/deletions',
    summary: 'Deletion requests of one status, oldest first',
    access: ['operator'],
    query: pageQuerySchema.extend({
      status: deletionRequestSchema.shape.status.default('pending'),
    }),
    reply: pageOf(deletionRequestSchema),
  },
  finishDeletion: {
    method: 'POST',
    path: '/admin/deletions/:id/finish',
    summary: "Erase a deleted account's personal data now",
    access: ['operator'],
    reply: deletionRequestSchema,
  },
  listOpenInquiries: {
    method: 'GET',
    path: '/admin/inquiries',
    summary: 'Unanswered inquiries, oldest first',
    access: ['operator'],
    query: pageQuerySchema,
    reply: pageOf(openInquirySchema),
  },
  answerInquiry: {
    method: 'POST',
    path: '/admin/inquiries/:id/reply',
    summary: 'Answer an inquiry',
    access: ['operator'],
    body: inquiryReplySchema,
    reply: inquirySchema,
  },
} as const satisfies Endpoints;

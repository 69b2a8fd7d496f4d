import { pageOf, pageQuerySchema } from '../wire/common';
import {
  applicationSchema,
  approvalSchema,
  decisionOutcomeSchema,
  loggedDecisionSchema,
  partnerProfileSchema,
  queueEntrySchema,
  rejectionSchema,
  submissionReviewSchema,
} from '../wire/verification';
import type { Endpoints } from './endpoint';

export const verificationEndpoints = {
  submitVerification: {
    method: 'POST',
    path: '/partners/verification',
    summary: 'Apply for verification, or send a correction or change',
    access: ['partner'],
    body: applicationSchema,
    reply: partnerProfileSchema,
  },
  getVerification: {
    method: 'GET',
    path: '/partners/verification',
    summary: 'Your profile, newest submission and history; 404 before applying',
    access: ['partner'],
    reply: partnerProfileSchema,
  },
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
} as const satisfies Endpoints;

import { z } from 'zod';
import { documentKinds } from '../vocabulary';
import { emptySchema, pageOf, pageQuerySchema } from '../wire/common';
import {
  decisionOutcomeSchema,
  loggedDecisionSchema,
  queueCountsSchema,
  queueEntrySchema,
  submissionReviewSchema,
} from '../wire/console';
import {
  applicationSchema,
  approvalSchema,
  documentUrlsSchema,
  partnerProfileSchema,
  rejectionSchema,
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
  withdrawChange: {
    method: 'POST',
    path: '/partners/verification/withdraw',
    summary: 'Drop a pending or rejected change, which leaves the approved details',
    access: ['partner'],
    body: emptySchema,
    reply: partnerProfileSchema,
  },
  findRepeatedDocuments: {
    method: 'GET',
    path: '/partners/verification/repeats',
    summary: 'Which of these uploads are the same file as in your newest submission',
    access: ['partner'],
    query: documentUrlsSchema,
    reply: z.object({ kinds: z.array(z.enum(documentKinds)) }),
  },
  getQueueCounts: {
    method: 'GET',
    path: '/admin/queues',
    summary: 'How many items wait in each queue, counted up to 100',
    access: ['operator'],
    reply: queueCountsSchema,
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
    summary: 'Every decision on a partner, newest first',
    access: ['operator'],
    query: pageQuerySchema,
    reply: pageOf(loggedDecisionSchema),
  },
} as const satisfies Endpoints;

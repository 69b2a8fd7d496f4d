import { emptySchema, pageOf, pageQuerySchema } from '../wire/common';
import {
  hiddenReviewSchema,
  newReviewSchema,
  reviewReportSchema,
  reviewSchema,
} from '../wire/review';
import { reasonSchema } from '../wire/verification';
import type { Endpoints } from './endpoint';

export const reviewEndpoints = {
  listPartnerReviews: {
    method: 'GET',
    path: '/partners/:id/reviews',
    summary: "A partner's visible reviews, newest first",
    access: 'signedIn',
    query: pageQuerySchema,
    reply: pageOf(reviewSchema),
  },
  createReview: {
    method: 'POST',
    path: '/reviews',
    summary: 'Review a completed move',
    access: ['customer'],
    body: newReviewSchema,
    reply: reviewSchema,
  },
  reportReview: {
    method: 'POST',
    path: '/reviews/:id/report',
    summary: 'Report a review to the operators',
    access: 'signedIn',
    body: reasonSchema,
    reply: emptySchema,
  },
  listReviewReports: {
    method: 'GET',
    path: '/admin/reports',
    summary: 'Open reports on reviews, oldest first, or closed ones, newest first',
    access: ['operator'],
    query: pageQuerySchema.extend({ status: reviewReportSchema.shape.status.default('open') }),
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
  listHiddenReviews: {
    method: 'GET',
    path: '/admin/reviews/hidden',
    summary: 'Hidden reviews, newest first',
    access: ['operator'],
    query: pageQuerySchema,
    reply: pageOf(hiddenReviewSchema),
  },
  restoreReview: {
    method: 'POST',
    path: '/admin/reviews/:id/restore',
    summary: 'Show a hidden review again',
    access: ['operator'],
    reply: emptySchema,
  },
} as const satisfies Endpoints;

import type { reviewEndpoints } from '@moving-quotes/core';
import {
  dismissReport,
  hideReview,
  listReports,
  reportReview,
} from '../services/reviews/moderation';
import { createReview, listReviews } from '../services/reviews/reviews';
import type { HandlersOf } from './handler';

export const reviewHandlers: HandlersOf<typeof reviewEndpoints> = {
  listPartnerReviews: ({ context, id, query }) => listReviews(context, id, query.cursor),
  createReview: ({ context, caller, body }) =>
    context.transaction((tx) => createReview(tx, caller.id, body)),
  reportReview: ({ context, caller, id, body }) =>
    context.transaction((tx) => reportReview(tx, { ...body, reviewId: id, reporterId: caller.id })),
  listReviewReports: ({ context, query }) => listReports(context, query.cursor),
  dismissReport: ({ context, id }) => dismissReport(context, id),
  hideReview: ({ context, caller, id, body }) =>
    context.transaction((tx) => hideReview(tx, id, { ...body, operatorId: caller.id })),
};

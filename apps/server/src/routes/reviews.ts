import type { reviewEndpoints } from '@moving-quotes/core';
import {
  dismissReport,
  hideReview,
  reportReview,
  restoreReview,
} from '../services/reviews/moderation';
import { listHiddenReviews, listReports } from '../services/reviews/queue';
import { createReview, listReviews } from '../services/reviews/reviews';
import type { HandlersOf } from './handler';

export const reviewHandlers: HandlersOf<typeof reviewEndpoints> = {
  listPartnerReviews: ({ context, caller, id, query }) =>
    listReviews(context, { partnerId: id, readerId: caller.id }, query.cursor),
  createReview: ({ context, caller, body }) =>
    context.transaction((tx) => createReview(tx, caller.id, body)),
  reportReview: ({ context, caller, id, body }) =>
    context.transaction((tx) => reportReview(tx, { ...body, reviewId: id, reporterId: caller.id })),
  listReviewReports: ({ context, query }) => listReports(context, query),
  dismissReport: ({ context, id }) => context.transaction((tx) => dismissReport(tx, id)),
  hideReview: ({ context, caller, id, body }) =>
    context.transaction((tx) => hideReview(tx, id, { ...body, operatorId: caller.id })),
  listHiddenReviews: ({ context, query }) => listHiddenReviews(context, query.cursor),
  restoreReview: ({ context, id }) => context.transaction((tx) => restoreReview(tx, id)),
};

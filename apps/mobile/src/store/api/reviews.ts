import { endpoints } from '@moving-quotes/core';

import { readPages, write } from './define';
import { server } from './server';
import { aroundRequest, one } from './tags';

export const {
  useListPartnerReviewsInfiniteQuery,
  usePostReviewMutation,
  useReportReviewMutation,
} = server.injectEndpoints({
  endpoints: (build) => ({
    listPartnerReviews: readPages(build, endpoints.listPartnerReviews, ({ id }) => [
      one('Review', id),
    ]),
    postReview: write(build, endpoints.createReview, ({ body }) => [
      ...aroundRequest(body.requestId),
      'Review',
      'Partner',
    ]),
    reportReview: write(build, endpoints.reportReview, ['Review']),
  }),
});

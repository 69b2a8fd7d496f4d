import { endpoints } from '@moving-quotes/core';

import { readPages, write } from './define';
import { server } from './server';
import { listOf, type Tag } from './tags';

const aroundReviews: Tag[] = [listOf('Report'), 'Review', 'Partner'];

export const {
  useListReviewReportsInfiniteQuery,
  useDismissReportMutation,
  useHideReviewMutation,
  useListHiddenReviewsInfiniteQuery,
  useRestoreReviewMutation,
  useCancelRequestAsOperatorMutation,
  useListDeletionsInfiniteQuery,
  useFinishDeletionMutation,
  useListOpenInquiriesInfiniteQuery,
  useAnswerInquiryMutation,
} = server.injectEndpoints({
  endpoints: (build) => ({
    listReviewReports: readPages(build, endpoints.listReviewReports, [listOf('Report')]),
    dismissReport: write(build, endpoints.dismissReport, [listOf('Report')]),
    hideReview: write(build, endpoints.hideReview, aroundReviews),
    listHiddenReviews: readPages(build, endpoints.listHiddenReviews, [listOf('Report')]),
    restoreReview: write(build, endpoints.restoreReview, aroundReviews),
    cancelRequestAsOperator: write(build, endpoints.cancelRequestAsOperator, [
      listOf('Inquiry'),
      'Partner',
    ]),
    listDeletions: readPages(build, endpoints.listDeletions, [listOf('Deletion')]),
    finishDeletion: write(build, endpoints.finishDeletion, [listOf('Deletion')]),
    listOpenInquiries: readPages(build, endpoints.listOpenInquiries, [listOf('Inquiry')]),
    answerInquiry: write(build, endpoints.answerInquiry, [listOf('Inquiry')]),
  }),
});

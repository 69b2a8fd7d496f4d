import { endpoints } from '@moving-quotes/core';

import { readPages, write } from './define';
import { server } from './server';
import { listOf } from './tags';

export const {
  useListReviewReportsInfiniteQuery,
  useDismissReportMutation,
  useHideReviewMutation,
  useListDeletionsInfiniteQuery,
  useFinishDeletionMutation,
  useListOpenInquiriesInfiniteQuery,
  useAnswerInquiryMutation,
} = server.injectEndpoints({
  endpoints: (build) => ({
    listReviewReports: readPages(build, endpoints.listReviewReports, [listOf('Report')]),
    dismissReport: write(build, endpoints.dismissReport, [listOf('Report')]),
    hideReview: write(build, endpoints.hideReview, [listOf('Report'), 'Review', 'Partner']),
    listDeletions: readPages(build, endpoints.listDeletions, [listOf('Deletion')]),
    finishDeletion: write(build, endpoints.finishDeletion, [listOf('Deletion')]),
    listOpenInquiries: readPages(build, endpoints.listOpenInquiries, [listOf('Inquiry')]),
    answerInquiry: write(build, endpoints.answerInquiry, [listOf('Inquiry')]),
  }),
});

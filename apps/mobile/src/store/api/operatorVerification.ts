import { endpoints } from '@moving-quotes/core';

import { read, readPages, write } from './define';
import { server } from './server';
import { aroundVerification, listOf, one } from './tags';

export const {
  useListVerificationQueueInfiniteQuery,
  useGetSubmissionReviewQuery,
  useApproveSubmissionMutation,
  useRejectSubmissionMutation,
  useListDecisionsInfiniteQuery,
  useListPartnersInfiniteQuery,
  useGetPartnerProfileQuery,
  useSuspendPartnerMutation,
  useReinstatePartnerMutation,
  useRevokePartnerMutation,
  useListRechecksInfiniteQuery,
  useRecheckPartnerMutation,
  useGetQueueCountsQuery,
} = server.injectEndpoints({
  endpoints: (build) => ({
    listVerificationQueue: readPages(build, endpoints.listVerificationQueue, [
      listOf('Submission'),
    ]),
    getSubmissionReview: read(build, endpoints.getSubmissionReview, ({ id }) => [
      one('Submission', id),
      // Its flags and the service in force change with the queue around it.
      listOf('Submission'),
    ]),
    approveSubmission: write(build, endpoints.approveSubmission, aroundVerification),
    rejectSubmission: write(build, endpoints.rejectSubmission, aroundVerification),
    listDecisions: readPages(build, endpoints.listDecisions, [listOf('Submission')]),
    listPartners: readPages(build, endpoints.listPartners, [listOf('Partner')]),
    getPartnerProfile: read(build, endpoints.getPartnerProfile, ({ id }) => [one('Partner', id)]),
    suspendPartner: write(build, endpoints.suspendPartner, aroundVerification),
    reinstatePartner: write(build, endpoints.reinstatePartner, aroundVerification),
    revokePartner: write(build, endpoints.revokePartner, aroundVerification),
    listRechecks: readPages(build, endpoints.listRechecks, [listOf('Recheck')]),
    recheckPartner: write(build, endpoints.recheckPartner, aroundVerification),
    getQueueCounts: read(build, endpoints.getQueueCounts, ['QueueCounts']),
  }),
});

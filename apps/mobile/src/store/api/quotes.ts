import { endpoints } from '@moving-quotes/core';

import { read, readPages, write } from './define';
import { server } from './server';
import { aroundRequest, listOf, one } from './tags';

export const {
  useListReceivedQuotesQuery,
  useListJobsInfiniteQuery,
  useSubmitQuoteMutation,
  useUpdateQuoteMutation,
} = server.injectEndpoints({
  endpoints: (build) => ({
    listReceivedQuotes: read(build, endpoints.listReceivedQuotes, ({ id }) => [one('Quotes', id)]),
    listJobs: readPages(build, endpoints.listJobs, [listOf('Job')]),
    submitQuote: write(build, endpoints.submitQuote, ({ id }) => aroundRequest(id)),
    updateQuote: write(build, endpoints.updateQuote, ['Request', listOf('Job')]),
  }),
});

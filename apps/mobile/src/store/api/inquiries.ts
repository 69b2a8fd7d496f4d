import { endpoints } from '@moving-quotes/core';

import { readPages, write } from './define';
import { server } from './server';
import { listOf } from './tags';

export const { useListInquiriesInfiniteQuery, useCreateInquiryMutation } = server.injectEndpoints({
  endpoints: (build) => ({
    listInquiries: readPages(build, endpoints.listInquiries, [listOf('Inquiry')]),
    createInquiry: write(build, endpoints.createInquiry, [listOf('Inquiry')]),
  }),
});

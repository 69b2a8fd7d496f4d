import { endpoints } from '@moving-quotes/core';

import { readPages, write } from './define';
import { server } from './server';

export const { useListNoticesInfiniteQuery, useMarkNoticesReadMutation } = server.injectEndpoints({
  endpoints: (build) => ({
    listNotices: readPages(build, endpoints.listNotices, ['Notice']),
    markNoticesRead: write(build, endpoints.markNoticesRead, ['Notice']),
  }),
});

import { endpoints, type CallOf } from '@moving-quotes/core';

import { read, readPages, write } from './define';
import { server } from './server';
import { aroundRequest, listOf, one } from './tags';

type CreateRequest = typeof endpoints.createRequest;

export const requestResource = server.injectEndpoints({
  endpoints: (build) => ({
    listRequests: readPages(build, endpoints.listRequests, [listOf('Request')]),
    getRequest: read(build, endpoints.getRequest, ({ id }) => [one('Request', id)]),
    createRequest: write<CreateRequest, CallOf<CreateRequest> & { idempotencyKey: string }>(
      build,
      endpoints.createRequest,
      [listOf('Request')],
    ),
    editRequest: write(build, endpoints.editRequest, ({ id }) => aroundRequest(id)),
    chooseQuote: write(build, endpoints.chooseQuote, ({ id }) => aroundRequest(id)),
    cancelRequest: write(build, endpoints.cancelRequest, ({ id }) => aroundRequest(id)),
    completeRequest: write(build, endpoints.completeRequest, ({ id }) => aroundRequest(id)),
    reopenRequest: write(build, endpoints.reopenRequest, ({ id }) => [
      ...aroundRequest(id),
      'Partner',
    ]),
    confirmMove: write(build, endpoints.confirmMove, ({ id }) => [...aroundRequest(id), 'Partner']),
    backOut: write(build, endpoints.backOut, ({ id }) => aroundRequest(id)),
  }),
});

export const {
  useListRequestsInfiniteQuery,
  useGetRequestQuery,
  useCreateRequestMutation,
  useEditRequestMutation,
  useChooseQuoteMutation,
  useCancelRequestMutation,
  useCompleteRequestMutation,
  useReopenRequestMutation,
  useConfirmMoveMutation,
  useBackOutMutation,
} = requestResource;

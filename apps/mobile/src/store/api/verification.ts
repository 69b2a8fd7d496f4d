import { endpoints, type PartnerProfile } from '@moving-quotes/core';

import { read, requestFor, write } from './define';
import { server } from './server';
import { aroundVerification, listOf } from './tags';

export const {
  useGetVerificationQuery,
  useSubmitVerificationMutation,
  useUpdateOfferingMutation,
  useWithdrawChangeMutation,
  useFindRepeatedDocumentsQuery,
} = server.injectEndpoints({
  endpoints: (build) => ({
    getVerification: build.query<PartnerProfile | null, void>({
      // Not having applied yet is a state to show, not a failure.
      async queryFn(_call, _api, _options, call) {
        const { data, error } = await call(requestFor(endpoints.getVerification));
        if (error?.code === 'not_found') return { data: null };
        return error ? { error } : { data: data as PartnerProfile };
      },
      providesTags: ['Verification'],
    }),
    submitVerification: write(build, endpoints.submitVerification, aroundVerification),
    withdrawChange: write(build, endpoints.withdrawChange, ['Verification']),
    findRepeatedDocuments: read(build, endpoints.findRepeatedDocuments, ['Verification']),
    updateOffering: write(build, endpoints.updateOffering, ['Verification', listOf('Request')]),
  }),
});

import { endpoints } from '@moving-quotes/core';

import { read, write } from './define';
import { server } from './server';

export const {
  useStartPhoneSignInMutation,
  useVerifyPhoneSignInMutation,
  useListSocialProvidersQuery,
  useAuthorizeSocialSignInMutation,
  useFinishSocialSignInMutation,
  useHealthQuery,
  useGetLegalInfoQuery,
} = server.injectEndpoints({
  endpoints: (build) => ({
    startPhoneSignIn: write(build, endpoints.startPhoneSignIn),
    verifyPhoneSignIn: write(build, endpoints.verifyPhoneSignIn),
    listSocialProviders: read(build, endpoints.listSocialProviders),
    authorizeSocialSignIn: write(build, endpoints.authorizeSocialSignIn),
    finishSocialSignIn: write(build, endpoints.finishSocialSignIn),
    getLegalInfo: read(build, endpoints.getLegalInfo),
    health: read(build, endpoints.health),
  }),
});

import { endpoints } from '@moving-quotes/core';

import { read, write } from './define';
import { server } from './server';

export const {
  useStartPhoneSignInMutation,
  useVerifyPhoneSignInMutation,
  useListSocialProvidersQuery,
  useStartSocialSignInMutation,
  useVerifySocialSignInMutation,
  useHealthQuery,
} = server.injectEndpoints({
  endpoints: (build) => ({
    startPhoneSignIn: write(build, endpoints.startPhoneSignIn),
    verifyPhoneSignIn: write(build, endpoints.verifyPhoneSignIn),
    listSocialProviders: read(build, endpoints.listSocialProviders),
    startSocialSignIn: write(build, endpoints.startSocialSignIn),
    verifySocialSignIn: write(build, endpoints.verifySocialSignIn),
    health: read(build, endpoints.health),
  }),
});

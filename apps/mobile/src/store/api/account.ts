import { endpoints } from '@moving-quotes/core';

import { read, write } from './define';
import { server } from './server';

export const accountResource = server.injectEndpoints({
  endpoints: (build) => ({
    getMe: read(build, endpoints.getMe, ['Me']),
    updateMe: write(build, endpoints.updateMe),
    registerDevice: write(build, endpoints.registerDevice),
    deleteAccount: write(build, endpoints.deleteAccount),
  }),
});

export const {
  useGetMeQuery,
  useUpdateMeMutation,
  useRegisterDeviceMutation,
  useDeleteAccountMutation,
} = accountResource;

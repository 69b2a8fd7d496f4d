import { endpoints } from '@moving-quotes/core';

import { read, write } from './define';
import { server } from './server';

export const accountResource = server.injectEndpoints({
  endpoints: (build) => ({
    getAccount: read(build, endpoints.getMe, ['Me']),
    updateAccount: write(build, endpoints.updateMe, ['Me']),
    registerDevice: write(build, endpoints.registerDevice),
    deleteAccount: write(build, endpoints.deleteAccount, ['Me']),
  }),
});

export const {
  useGetAccountQuery,
  useUpdateAccountMutation,
  useRegisterDeviceMutation,
  useDeleteAccountMutation,
} = accountResource;

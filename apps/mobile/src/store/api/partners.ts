import { endpoints } from '@moving-quotes/core';

import { read } from './define';
import { server } from './server';
import { one } from './tags';

export const { useGetPartnerQuery } = server.injectEndpoints({
  endpoints: (build) => ({
    getPartner: read(build, endpoints.getPartner, ({ id }) => [one('Partner', id)]),
  }),
});

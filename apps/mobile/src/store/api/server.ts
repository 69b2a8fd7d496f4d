import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import type { ApiError } from '@/utils/apiError';

import { callServer } from './callServer';
import { tagTypes } from './tags';

export type ServerQuery = BaseQueryFn<AxiosRequestConfig, unknown, ApiError>;

const baseQuery: ServerQuery = callServer;

/** Empty here: each resource's file adds its own endpoints. */
export const server = createApi({
  reducerPath: 'server',
  baseQuery,
  tagTypes,
  // One slow call must not hold up the refresh of everything else.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

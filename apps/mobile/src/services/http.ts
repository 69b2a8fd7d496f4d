import type { Instant } from '@moving-quotes/core';
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { apiOrigin } from '@/config/settings';
import { toApiError, type ApiError } from '@/utils/apiError';

// Only XMLHttpRequest reports upload progress and takes a phone's file parts.
const client = axios.create({
  baseURL: apiOrigin,
  timeout: 15_000,
  adapter: 'xhr',
  transitional: { clarifyTimeoutError: true },
});

export type Outcome = { data: unknown; error?: undefined } | { error: ApiError };

function failureFrom({ code, response }: AxiosError<object>): ApiError {
  if (!response) return { code: code === 'ETIMEDOUT' ? 'timeout' : 'unreachable' };
  // A proxy that answers for a server that is down gives no code of ours.
  return toApiError({ code: 'unavailable', ...response.data, status: response.status });
}

/** A reply that may have come from a cache tells the time of long ago. */
function serverTimeOf({ headers }: AxiosResponse): Instant | undefined {
  const cacheable = /max-age=[1-9]/.test(String(headers['cache-control']));
  return cacheable ? undefined : Date.parse(headers.date) || undefined;
}

export async function send(
  request: AxiosRequestConfig,
  token?: string,
): Promise<{ outcome: Outcome; serverTime?: Instant }> {
  const headers = { ...request.headers, Authorization: token && `Bearer ${token}` };
  try {
    const response = await client.request({ ...request, headers });
    return { outcome: { data: response.data }, serverTime: serverTimeOf(response) };
  } catch (error) {
    if (!axios.isAxiosError<object>(error)) throw error;
    return { outcome: { error: failureFrom(error) } };
  }
}

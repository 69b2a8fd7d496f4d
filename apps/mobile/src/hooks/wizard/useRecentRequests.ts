import type { MoveRequest } from '@moving-quotes/core';

import { useListRequestsInfiniteQuery } from '@/store';

/** The customer's newest requests, as far as this device knows them. */
export function useRecentRequests(): MoveRequest[] {
  return useListRequestsInfiniteQuery().currentData?.pages[0]?.items ?? [];
}

import type { MoveRequest } from '@moving-quotes/core';

import { useListRequestsInfiniteQuery } from '@/store';

import { findPosted } from './moveBody';
import type { MoveDraft } from './moveDraft';

/** The request that the draft has already made, though no reply said so. */
export function usePostedRequest(draft: MoveDraft): MoveRequest | undefined {
  const { currentData } = useListRequestsInfiniteQuery(undefined, { skip: !draft.sent });
  return findPosted(draft, currentData?.pages[0]?.items ?? []);
}

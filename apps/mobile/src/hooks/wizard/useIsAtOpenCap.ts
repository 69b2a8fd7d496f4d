import { limits, type MoveRequest, type Page } from '@moving-quotes/core';

import { useNow } from '@/contexts/clock';

/** Open requests are at most two days old, so the list's first page holds them. */
export function useIsAtOpenCap(list: { pages: Page<MoveRequest>[] } | undefined): boolean {
  const now = useNow();
  const open = list?.pages
    .flatMap((page) => page.items)
    .filter(({ status, quoteDeadline }) => status === 'open' && Date.parse(quoteDeadline) > now);
  return (open?.length ?? 0) >= limits.openRequests;
}

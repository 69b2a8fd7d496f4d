import type { Page, Region } from '@moving-quotes/core';

import type { QueryState } from '@/components/layout';
import { useListRegionsQuery } from '@/store';

import { useSettledText } from '../address/useSettledText';

/** The regions that the typed text finds, or nothing while it is empty. */
export function useRegionSearch(typed: string): QueryState<Page<Region>> | undefined {
  const q = useSettledText(typed);
  const search = useListRegionsQuery({ query: { q } }, { skip: !q });
  // The last matches stay while the next are fetched, so that the list does not flash.
  return q ? { ...search, currentData: search.error ? undefined : search.data } : undefined;
}

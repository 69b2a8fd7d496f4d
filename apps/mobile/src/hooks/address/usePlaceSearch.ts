import type { Place } from '@moving-quotes/core';

import { useSearchPlacesQuery } from '@/store';
import { toApiError, type ErrorCode } from '@/utils/apiError';

import { useSettledText } from './useSettledText';

export type PlaceSearch = {
  /** Undefined until there is an answer. */
  places?: Place[];
  /** True while `places` still answers an earlier text, whose street would be cut short. */
  isStale: boolean;
  failure?: ErrorCode;
  retry: () => void;
};

export function usePlaceSearch(typed: string): PlaceSearch {
  const text = typed.trim();
  const q = useSettledText(typed);

  const { data, currentData, error, isFetching, refetch } = useSearchPlacesQuery(
    { query: { q } },
    { skip: !q },
  );
  const failure = text && error && !currentData && !isFetching ? toApiError(error).code : undefined;
  return {
    places: text && !failure ? data?.items : undefined,
    isStale: text !== '' && !failure && (q !== text || !currentData),
    failure,
    retry: () => void refetch(),
  };
}

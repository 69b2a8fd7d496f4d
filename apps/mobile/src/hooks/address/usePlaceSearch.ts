import type { Place } from '@moving-quotes/core';
import { useDebounce } from 'use-debounce';

import { useSearchPlacesQuery } from '@/store';
import { toApiError, type ErrorCode } from '@/utils/apiError';

const TYPING_PAUSE = 200;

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
  const [q] = useDebounce(text, TYPING_PAUSE);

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

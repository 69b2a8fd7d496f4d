import type { Place } from '@moving-quotes/core';
import { useEffect, useState } from 'react';

import { useSearchPlacesQuery } from '@/store';
import { toApiError, type ErrorCode } from '@/utils/apiError';

const TYPING_PAUSE = 200;

export type PlaceSearch = {
  /** Undefined until there is an answer. */
  places?: Place[];
  /** True while `places` still answers an earlier text, whose street would be cut short. */
  isBehind: boolean;
  failure?: ErrorCode;
  retry: () => void;
};

export function usePlaceSearch(typed: string): PlaceSearch {
  const text = typed.trim();
  const [q, setQ] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setQ(text), TYPING_PAUSE);
    return (): void => clearTimeout(timer);
  }, [text]);

  const { data, currentData, error, isFetching, refetch } = useSearchPlacesQuery(
    { query: { q } },
    { skip: !q },
  );
  const failure = text && error && !currentData && !isFetching ? toApiError(error).code : undefined;
  return {
    places: text && !failure ? data?.items : undefined,
    isBehind: text !== '' && !failure && (q !== text || !currentData),
    failure,
    retry: () => void refetch(),
  };
}

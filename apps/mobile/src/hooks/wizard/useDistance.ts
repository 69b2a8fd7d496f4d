import type { Distance, NewRequest, Point } from '@moving-quotes/core';
import { skipToken } from '@reduxjs/toolkit/query';

import { useMeasureRouteQuery } from '@/store';

const textOf = ({ lat, lon }: Point): string => `${lat},${lon}`;

export function useDistance(request: NewRequest | undefined): Distance | undefined {
  return useMeasureRouteQuery(
    request
      ? { query: { from: textOf(request.origin), to: textOf(request.destination) } }
      : skipToken,
  ).currentData;
}

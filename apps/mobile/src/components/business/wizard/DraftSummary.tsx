import type { NewRequest, Point } from '@moving-quotes/core';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { requestFrom } from '@/hooks/wizard/moveBody';
import type { MoveDraft } from '@/hooks/wizard/moveDraft';
import { useMeasureRouteQuery } from '@/store';

import { MoveSummary } from '../request/MoveSummary';

function routeOf({ origin, destination }: NewRequest): { from: string; to: string } {
  const text = ({ lat, lon }: Point): string => `${lat},${lon}`;
  return { from: text(origin), to: text(destination) };
}

/** A whole draft as it will be sent, with its distance. */
export function DraftSummary({ draft }: { draft: MoveDraft }): ReactElement | null {
  const request = requestFrom(draft);
  const { origin, destination } = draft;
  const distance = useMeasureRouteQuery(request ? { query: routeOf(request) } : skipToken);
  if (!request || !origin.place || !destination.place) return null;
  return (
    <MoveSummary
      move={{
        ...request,
        ...distance.currentData,
        origin: { ...origin.place, ...request.origin },
        destination: { ...destination.place, ...request.destination },
      }}
    />
  );
}

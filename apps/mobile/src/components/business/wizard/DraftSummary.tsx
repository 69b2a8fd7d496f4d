import type { ReactElement } from 'react';

import { requestFrom } from '@/hooks/wizard/moveBody';
import type { MoveDraft } from '@/hooks/wizard/moveDraft';
import { useDistance } from '@/hooks/wizard/useDistance';

import { MoveSummary } from '../request/MoveSummary';

/** A whole draft as it will be sent, with its distance. */
export function DraftSummary({ draft }: { draft: MoveDraft }): ReactElement | null {
  const request = requestFrom(draft);
  const { origin, destination } = draft;
  const distance = useDistance(request);
  if (!request || !origin.place || !destination.place) return null;
  return (
    <MoveSummary
      move={{
        ...request,
        ...distance,
        origin: { ...origin.place, ...request.origin },
        destination: { ...destination.place, ...request.destination },
      }}
    />
  );
}

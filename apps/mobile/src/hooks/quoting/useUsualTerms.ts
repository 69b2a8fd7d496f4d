import { moveTypes, type MoveType, type VehicleType } from '@moving-quotes/core';
import { z } from 'zod';

import { useDraft } from '../forms/useDraft';
import { usualTermsSchema, type UsualTerms } from './quoteForm';

const REMEMBERED = {
  name: 'usualTerms',
  version: 1,
  schema: z.partialRecord(z.enum(moveTypes), usualTermsSchema),
};

const FIRST_CREW: Record<MoveType, number> = { small: 1, home: 3 };

/** The mover's last answers for this type of move, since a studio and a house take different crews. */
export function useUsualTerms(
  moveType: MoveType,
  vehicleType: VehicleType,
): { usual: UsualTerms; remember: (terms: UsualTerms) => void } {
  const { draft, save } = useDraft(REMEMBERED);
  const first = {
    crew: FIRST_CREW[moveType],
    trucks: { type: vehicleType, count: 1 },
    extraCharges: null,
  };
  return {
    usual: draft?.[moveType] ?? first,
    remember: ({ crew, trucks, extraCharges }) =>
      save((all) => ({ ...all, [moveType]: { crew, trucks, extraCharges } })),
  };
}

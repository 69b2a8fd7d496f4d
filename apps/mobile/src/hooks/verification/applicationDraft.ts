import type { PartnerProfile } from '@moving-quotes/core';
import { z } from 'zod';

import {
  applicationSteps,
  applicationValuesSchema,
  valuesOf,
  type ApplicationStep,
  type ApplicationValues,
} from './applicationForm';
import { differences, rebase, sentValues } from './edits';

const draftSchema = z.object({
  step: z.enum(applicationSteps),
  values: applicationValuesSchema,
  /** What the server held when `values` were edited. */
  base: applicationValuesSchema.optional(),
  /** A draft without `base` names the submission that it started from. */
  basedOn: z.string().optional(),
});
type Draft = z.infer<typeof draftSchema>;

export const APPLICATION_DRAFT = {
  name: 'application',
  version: 1,
  schema: draftSchema,
  blank: { step: 'business', values: valuesOf(null) } satisfies Draft as Draft,
};

export type Progress = { step: ApplicationStep; values: ApplicationValues };

function baseOf(draft: Draft, profile: PartnerProfile | null): ApplicationValues | undefined {
  if (draft.base) return draft.base;
  if (draft.basedOn !== profile?.submissionId) return undefined;
  if (!profile) return valuesOf(null);
  // An approved partner's form has no service step, so the service in it was never an edit.
  const { vehicleType, moveTypes, regions } = draft.values;
  const service = profile.verification === 'approved' && { vehicleType, moveTypes, regions };
  return { ...sentValues(profile), ...service };
}

/** A draft on top of what the server now holds, or nothing if that leaves it with no edit. */
export function resume(
  draft: Draft | undefined,
  profile: PartnerProfile | null,
): Progress | undefined {
  const base = draft && baseOf(draft, profile);
  if (!base) return undefined;
  const latest = valuesOf(profile);
  const values = rebase(draft.values, base, latest);
  return differences(latest, values).length > 0 ? { step: draft.step, values } : undefined;
}

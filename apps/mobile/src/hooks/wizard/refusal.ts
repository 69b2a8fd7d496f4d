import type { ApiError } from '@/utils/apiError';

import { stepOfField, type Step } from './moveSteps';
import type { MoveDraftStore } from './useMoveDraft';

/** Notes in the draft what the server refused, and gives the step that can mend it, if one can. */
export function noteRefusal(
  { edit }: MoveDraftStore,
  { code, fields = {} }: ApiError,
): Step | undefined {
  const [field = ''] = Object.keys(fields);
  const step = stepOfField(field);
  if (step === 'review') return undefined;
  edit(({ photoUrls }) => ({
    refusal: { field, code: fields[field] ?? code },
    photoUrls: photoUrls.filter((_, index) => field !== `photoUrls.${index}`),
  }));
  return step;
}

import type { PartnerProfile } from '@moving-quotes/core';

import { useDraft } from '../forms/useDraft';
import { APPLICATION_DRAFT, resume, type Progress } from './applicationDraft';
import { valuesOf } from './applicationForm';

type SavedApplication = {
  unsent: Progress | undefined;
  save: (progress: Progress) => void;
  discard: () => void;
};

/** The application that is waiting on this device. */
export function useSavedApplication(profile: PartnerProfile | null): SavedApplication {
  const { draft, save, discard } = useDraft(APPLICATION_DRAFT);
  return {
    unsent: resume(draft, profile),
    save: (progress) => save({ ...progress, base: valuesOf(profile) }),
    discard,
  };
}

import { shallowEqual } from 'react-redux';

import { useStoreSelector } from '@/store';
import type { PendingUpload } from '@/store/slices/uploads';

export type { PendingUpload };

/** A draft's files that are on their way or have failed, in one field or in all. */
export function usePendingUploads(draft: string, field?: string): PendingUpload[] {
  return useStoreSelector(
    ({ uploads }) =>
      uploads.filter(({ slot }) => slot.draft === draft && (field ?? slot.field) === slot.field),
    shallowEqual,
  );
}

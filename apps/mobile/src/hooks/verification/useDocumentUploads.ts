import type { DocumentKind } from '@moving-quotes/core';

import { useUploads, type Uploads } from '../uploads/useUploads';
import { APPLICATION_DRAFT } from './applicationDraft';

/** One uploader per slot, held above the steps so that a file reaches the form on any of them. */
export function useDocumentUploads(
  onUploaded: (kind: DocumentKind, url: string) => void,
): Record<DocumentKind, Uploads> {
  const slot = (field: DocumentKind): Parameters<typeof useUploads>[0] => ({
    draft: APPLICATION_DRAFT.name,
    field,
    kind: 'document',
    onUploaded: (url) => onUploaded(field, url),
  });
  return {
    business_registration: useUploads(slot('business_registration')),
    transport_permit: useUploads(slot('transport_permit')),
    vehicle_registration: useUploads(slot('vehicle_registration')),
    cargo_insurance: useUploads(slot('cargo_insurance')),
  };
}

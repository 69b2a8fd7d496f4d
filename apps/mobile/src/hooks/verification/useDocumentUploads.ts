import type { DocumentKind } from '@moving-quotes/core';

import { usePhotoUploads, type PhotoUploads } from '../photos/usePhotoUploads';

/** One uploader per slot, held above the steps so that an upload outlasts a change of step. */
export function useDocumentUploads(
  onUploaded: (kind: DocumentKind, url: string) => void,
): Record<DocumentKind, PhotoUploads> {
  const slot = (kind: DocumentKind): Parameters<typeof usePhotoUploads> => [
    kind,
    (url: string): void => onUploaded(kind, url),
  ];
  return {
    business_registration: usePhotoUploads(...slot('business_registration')),
    transport_permit: usePhotoUploads(...slot('transport_permit')),
    vehicle_registration: usePhotoUploads(...slot('vehicle_registration')),
    cargo_insurance: usePhotoUploads(...slot('cargo_insurance')),
  };
}

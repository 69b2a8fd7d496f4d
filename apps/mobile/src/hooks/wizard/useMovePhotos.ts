import { usePhotoUploads, type PhotoUploads } from '../photos/usePhotoUploads';
import { useMoveDraft, type MoveDraftKind } from './useMoveDraft';

/** The photos on their way into a draft, whichever step is open. */
export function useMovePhotos(kind: MoveDraftKind): PhotoUploads {
  const { edit } = useMoveDraft(kind);
  return usePhotoUploads(`move.${kind}`, (url) =>
    edit(({ photoUrls }) => ({ photoUrls: [...photoUrls, url] })),
  );
}

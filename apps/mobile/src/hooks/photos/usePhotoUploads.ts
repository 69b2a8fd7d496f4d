import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickPhotos, recoverPhotos, toJpeg } from '@/services/photoLibrary';
import { useStoreDispatch } from '@/store';
import { uploadPhoto } from '@/store/thunks';
import type { ErrorCode } from '@/utils/apiError';
import { showToast } from '@/utils/toast';

import { useLatest } from '../forms/useLatest';

/** A photo that the server does not hold yet. It has a progress or a failure, never both. */
export type PendingPhoto = { uri: string; progress?: number; failure?: ErrorCode };

export type PhotoUploads = {
  pending: PendingPhoto[];
  /** True after the user has refused access to their photos. */
  permissionRefused: boolean;
  /** Opens the picker for at most `limit` photos. */
  pick: (limit?: number) => void;
  retry: (uri: string) => void;
  discard: (uri: string) => void;
};

/** Picks photos for one purpose and uploads them at once, since a picked file does not last. */
export function usePhotoUploads(purpose: string, onUploaded: (url: string) => void): PhotoUploads {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const deliver = useLatest(onUploaded);
  const [pending, setPending] = useState<PendingPhoto[]>([]);
  const [permissionRefused, setPermissionRefused] = useState(false);
  const wanted = useRef(new Set<string>());

  function show(photo: PendingPhoto): void {
    setPending((photos) => photos.map((other) => (other.uri === photo.uri ? photo : other)));
  }

  function discard(uri: string): void {
    wanted.current.delete(uri);
    setPending((photos) => photos.filter((photo) => photo.uri !== uri));
  }

  async function upload(uri: string): Promise<void> {
    show({ uri, progress: 0 });
    const result = await toJpeg(uri).then(
      (jpeg) => dispatch(uploadPhoto(jpeg, (progress) => show({ uri, progress }))),
      () => ({ failure: { code: 'upload_format' as const } }),
    );
    if (!wanted.current.has(uri)) return;
    if ('url' in result) {
      discard(uri);
      deliver.current(result.url);
    } else {
      show({ uri, failure: result.failure.code });
    }
  }

  function add(uris: string[]): void {
    setPending((photos) => [...photos, ...uris.map((uri) => ({ uri }))]);
    for (const uri of uris) {
      wanted.current.add(uri);
      void upload(uri);
    }
  }

  async function pick(limit: number): Promise<void> {
    const picked = await pickPhotos(purpose, limit);
    setPermissionRefused(picked === 'refused');
    if (picked === 'refused') return;
    // A browser's picker knows no limit.
    if (picked.length > limit)
      showToast({ tone: 'warning', message: t('common.photosLeftOut', { count: limit }) });
    add(picked.slice(0, limit));
  }

  const addRecovered = useEffectEvent(add);
  useEffect(() => {
    void recoverPhotos(purpose).then((uris) => addRecovered(uris));
  }, [purpose]);

  return {
    pending,
    permissionRefused,
    pick: (limit = 1) =>
      void pick(limit).catch(() =>
        showToast({ tone: 'danger', message: t('problems.upload_format') }),
      ),
    retry: (uri) => void upload(uri),
    discard,
  };
}

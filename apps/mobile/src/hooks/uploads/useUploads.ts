import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { pickFiles, recoverFiles, type PickedFile, type PickSource } from '@/services/picker';
import { useStoreDispatch } from '@/store';
import { sendUpload } from '@/store/sendUpload';
import { uploadAdded, uploadRemoved, type UploadSlot } from '@/store/slices/uploads';
import { showToast } from '@/utils/toast';

import { useUser } from '../account/useUser';
import { usePendingUploads, type PendingUpload } from './usePendingUploads';

// A browser's one file dialog offers the camera and the library by itself.
const SOURCES = Platform.select<Record<UploadSlot['kind'], [PickSource, ...PickSource[]]>>({
  web: { photo: ['library'], document: ['files'] },
  default: { photo: ['camera', 'library'], document: ['camera', 'library', 'files'] },
});

/** Each slot's newest callback. It is kept after its screen has closed, for files still on their way. */
const receivers = new Map<string, (url: string) => void>();

type Options = UploadSlot & {
  /** How many more photos the draft can take. A document takes the place of the one before it. */
  room?: number;
  /** May be called after the screen has closed, so it must write to the draft and not only to a form. */
  onUploaded: (url: string) => void;
};

export type Uploads = {
  kind: UploadSlot['kind'];
  pending: PendingUpload[];
  /** Lets the user pick, asking first from where if the device has several sources. */
  add: () => void;
  retry: (id: string) => void;
  discard: (id: string) => void;
  /** The sources on offer, while the user is being asked. */
  sources?: PickSource[];
  pickFrom: (source: PickSource) => void;
  closeSources: () => void;
  isCameraRefused: boolean;
};

/** Picks files for one field of a draft and uploads them at once, since a picked file does not last. */
export function useUploads({ room = 1, onUploaded, ...slot }: Options): Uploads {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const ownerId = useUser()?.id ?? '';
  const pending = usePendingUploads(slot.draft, slot.field);
  const [isAsking, setAsking] = useState(false);
  const [isCameraRefused, setCameraRefused] = useState(false);
  const isPicking = useRef(false);

  const purpose = [ownerId, slot.draft, slot.field].join('/');
  const sources = SOURCES[slot.kind];
  const limit = slot.kind === 'photo' ? room - pending.length : 1;

  useEffect(() => void receivers.set(purpose, onUploaded));

  const send = (id: string): void =>
    dispatch(sendUpload(id, (url) => receivers.get(purpose)?.(url)));
  const discard = (id: string): void => void dispatch(uploadRemoved(id));

  function accept(files: PickedFile[]): void {
    // A browser's picker knows no limit.
    if (files.length > limit) {
      showToast({ tone: 'warning', message: t('uploads.leftOut', { count: limit }) });
    }
    for (const file of files.slice(0, Math.max(limit, 0))) {
      if (slot.kind === 'document') pending.forEach(({ id }) => discard(id));
      const id = nanoid();
      dispatch(uploadAdded({ id, ownerId, slot, file, progress: 0 }));
      send(id);
    }
  }

  async function pickFrom(source: PickSource): Promise<void> {
    // A browser does not always say that its dialog was closed, and never opens two.
    if (isPicking.current) return;
    isPicking.current = Platform.OS !== 'web';
    try {
      const picked = await pickFiles(source, limit, purpose);
      setCameraRefused(picked === 'refused');
      if (picked !== 'refused') accept(picked);
    } catch {
      showToast({ tone: 'danger', message: t('uploads.pickFailed') });
    }
    isPicking.current = false;
    // Not sooner: iOS drops a picker that is opened over a sheet on its way out.
    setAsking(false);
  }

  const acceptRecovered = useEffectEvent(accept);
  useEffect(() => {
    void recoverFiles(purpose).then((files) => files.length > 0 && acceptRecovered(files));
  }, [purpose]);

  return {
    kind: slot.kind,
    pending,
    add: () => (sources.length > 1 ? setAsking(true) : void pickFrom(sources[0])),
    retry: send,
    discard,
    sources: isAsking ? sources : undefined,
    pickFrom: (source) => void pickFrom(source),
    closeSources: () => setAsking(false),
    isCameraRefused,
  };
}

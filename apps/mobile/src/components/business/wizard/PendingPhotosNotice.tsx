import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { PendingUpload } from '@/hooks/uploads/usePendingUploads';

/** Why a move cannot be sent yet, while the server lacks one of its photos. */
export function PendingPhotosNotice({
  pending,
}: {
  pending: PendingUpload[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (pending.length === 0) return null;
  return pending.some((photo) => photo.failure) ? (
    <Notice tone="danger" message={t('wizard.photoFailed')} />
  ) : (
    <Notice icon="cloud-upload" message={t('wizard.photosUploading')} />
  );
}

import { limits } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPhotoTile, Notice, PhotoTile, Row, TitledGroup } from '@/components/ui';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';

type Props = { urls: string[]; uploads: PhotoUploads; onRemove: (url: string) => void };

export function MovePhotos({ urls, uploads, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const count = urls.length + uploads.pending.length;
  const nameAt = (index: number): string => t('requests.photo', { number: index + 1 });

  return (
    <TitledGroup
      title={t('requests.photos')}
      detail={t('wizard.photosDetail', { most: limits.photos })}
    >
      <Row wrap>
        {urls.map((url, index) => (
          <PhotoTile key={url} url={url} label={nameAt(index)} onRemove={() => onRemove(url)} />
        ))}
        {uploads.pending.map(({ uri, progress, failure }, index) => (
          <PhotoTile
            key={uri}
            url={uri}
            label={nameAt(urls.length + index)}
            progress={progress}
            onRetry={failure && ((): void => uploads.retry(uri))}
            onRemove={() => uploads.discard(uri)}
          />
        ))}
        {count < limits.photos && (
          <AddPhotoTile
            label={t('wizard.addPhoto')}
            caption={`${count}/${limits.photos}`}
            onPress={() => uploads.pick(limits.photos - count)}
          />
        )}
      </Row>
      {uploads.permissionRefused && <Notice tone="warning" message={t('wizard.photosRefused')} />}
    </TitledGroup>
  );
}

import { limits } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPhotoTile, PhotoTile, Row, TitledGroup } from '@/components/ui';
import { useUploads } from '@/hooks/uploads/useUploads';
import type { MoveDraftStore } from '@/hooks/wizard/useMoveDraft';

import { PendingTile } from '../uploads/PendingTile';
import { UploadPrompts } from '../uploads/UploadPrompts';

export function MovePhotos({
  store: { name, draft, edit },
}: {
  store: MoveDraftStore;
}): ReactElement {
  const { t } = useTranslation();
  const urls = draft.photoUrls;
  const uploads = useUploads({
    draft: name,
    field: 'photos',
    kind: 'photo',
    room: limits.photos - urls.length,
    onUploaded: (url) => edit(({ photoUrls }) => ({ photoUrls: [...photoUrls, url] })),
  });
  const count = urls.length + uploads.pending.length;
  const nameAt = (index: number): string => t('requests.photo', { number: index + 1 });
  const remove = (url: string): void =>
    edit(({ photoUrls }) => ({ photoUrls: photoUrls.filter((kept) => kept !== url) }));

  return (
    <TitledGroup
      title={t('requests.photos')}
      detail={t('wizard.photosDetail', { most: limits.photos })}
    >
      <Row wrap>
        {urls.map((url, index) => (
          <PhotoTile key={url} url={url} label={nameAt(index)} onRemove={() => remove(url)} />
        ))}
        {uploads.pending.map((upload, index) => (
          <PendingTile
            key={upload.id}
            upload={upload}
            label={nameAt(urls.length + index)}
            uploads={uploads}
          />
        ))}
        {count < limits.photos && (
          <AddPhotoTile
            label={t('wizard.addPhoto')}
            caption={`${count}/${limits.photos}`}
            onPress={uploads.add}
          />
        )}
      </Row>
      <UploadPrompts uploads={uploads} />
    </TitledGroup>
  );
}

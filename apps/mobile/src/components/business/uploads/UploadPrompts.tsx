import { limits } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import {
  Button,
  Column,
  FieldMessage,
  ItemRow,
  Notice,
  Sheet,
  type IconName,
} from '@/components/ui';
import type { Uploads } from '@/hooks/uploads/useUploads';
import { useProblemText } from '@/i18n/useProblemText';
import type { PickSource } from '@/services/picker';

const ICONS: Record<PickSource, IconName> = {
  camera: 'camera-outline',
  library: 'images-outline',
  files: 'document-text-outline',
};

/** Goes below a field's tiles: why an upload failed, a refused permission, and the choice of source. */
export function UploadPrompts({ uploads }: { uploads: Uploads }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { kind, pending, sources } = uploads;
  const failures = [...new Set(pending.flatMap(({ failure }) => failure ?? []))];
  const fileLimits = { pages: limits.pdfPages, megabytes: limits.uploadMegabytes };

  return (
    <>
      {failures.map((failure) => (
        <FieldMessage key={failure} error={problemText(failure)} />
      ))}
      {uploads.isCameraRefused && (
        <Notice
          tone="warning"
          title={t('uploads.cameraRefused')}
          message={t(`uploads.whyWanted.${kind}`)}
        >
          <Button
            compact
            variant="secondary"
            label={t('uploads.openSettings')}
            onPress={() => void Linking.openSettings()}
          />
        </Notice>
      )}
      <Sheet visible={!!sources} title={t(`uploads.title.${kind}`)} onClose={uploads.closeSources}>
        <Column gap="sm">
          {sources?.map((source) => (
            <ItemRow
              key={source}
              icon={ICONS[source]}
              title={t(`uploads.source.${source}`)}
              detail={source === 'files' ? t('uploads.fileLimits', fileLimits) : undefined}
              onPress={() => uploads.pickFrom(source)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

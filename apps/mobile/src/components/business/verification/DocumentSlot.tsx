import { isRequiredDocument, type DocumentKind } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AddPhotoTile,
  Button,
  Card,
  Column,
  FieldMessage,
  Notice,
  PhotoTile,
  Row,
  StatusChip,
  Text,
} from '@/components/ui';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { useProblemText } from '@/i18n/useProblemText';
import type { ApplicationValues } from '@/hooks/verification/applicationForm';

type Props = {
  kind: DocumentKind;
  required?: boolean;
  uploads: PhotoUploads;
  /** What is wrong with the document, apart from what the form itself finds. */
  fault?: string;
  /** The slot holds a new upload of the file that was sent before. */
  repeated?: boolean;
  /** Shown once the slot holds a photo. */
  children?: ReactNode;
};

export function DocumentSlot({
  kind,
  required = isRequiredDocument(kind),
  uploads,
  fault,
  repeated,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { control } = useFormContext<ApplicationValues>();
  const { field, fieldState } = useController({ control, name: `${kind}.url` });
  const name = t(`terms.target.${kind}`);
  const [sending] = uploads.pending;
  const error = problemText(sending?.failure) ?? fault ?? problemText(fieldState.error?.message);

  // The photo in the slot stays until its replacement has arrived.
  function replace(): void {
    if (sending) uploads.discard(sending.uri);
    uploads.pick();
  }

  function tile(): ReactElement {
    if (sending) {
      return (
        <PhotoTile
          url={sending.uri}
          label={name}
          progress={sending.progress}
          onRetry={sending.failure && ((): void => uploads.retry(sending.uri))}
          onRemove={() => uploads.discard(sending.uri)}
        />
      );
    }
    return field.value ? (
      <PhotoTile url={field.value} label={name} onRemove={() => field.onChange('')} />
    ) : (
      <AddPhotoTile
        label={t('verification.add', { name })}
        caption={t('verification.addPhoto')}
        onPress={uploads.pick}
      />
    );
  }

  return (
    <Card testID={`slot-${kind}`} accent={error ? 'danger' : undefined}>
      <Row>
        <Text grow variant="bodyStrong">
          {name}
        </Text>
        <StatusChip
          tone={required ? 'brand' : 'neutral'}
          label={t(required ? 'verification.required' : 'verification.optional')}
        />
      </Row>
      <FieldMessage error={error} />
      {repeated && (
        <Notice
          tone="warning"
          title={t('verification.same')}
          message={t('verification.sameFile')}
        />
      )}
      <Row gap="lg" align="flex-start">
        {tile()}
        <Column grow gap="sm" align="flex-start">
          <Text variant="small" ink="secondary">
            {t(`verification.howTo.${kind}`)}
          </Text>
          {(field.value !== '' || sending?.failure) && (
            <Button
              compact
              needsNetwork
              variant="secondary"
              label={t('verification.replacePhoto')}
              accessibilityLabel={t('verification.replace', { name })}
              onPress={replace}
            />
          )}
        </Column>
      </Row>
      {uploads.permissionRefused && (
        <Notice
          tone="warning"
          title={t('verification.photosRefused')}
          message={t('verification.photosRefusedDetail')}
        />
      )}
      {field.value !== '' && children}
    </Card>
  );
}

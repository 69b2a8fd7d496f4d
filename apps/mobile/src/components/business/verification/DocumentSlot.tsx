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
  useIsLargeText,
} from '@/components/ui';
import type { Uploads } from '@/hooks/uploads/useUploads';
import type { ApplicationValues } from '@/hooks/verification/applicationForm';
import { useProblemText } from '@/i18n/useProblemText';

import { PendingTile } from '../uploads/PendingTile';
import { UploadPrompts } from '../uploads/UploadPrompts';

type Props = {
  kind: DocumentKind;
  required?: boolean;
  uploads: Uploads;
  /** What is wrong with the document, apart from what the form itself finds. */
  fault?: string;
  /** The slot holds a new upload of the file that was sent before. */
  repeated?: boolean;
  /** Shown once the slot holds a document. */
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
  const isLargeText = useIsLargeText();
  const Line = isLargeText ? Column : Row;
  const [sending] = uploads.pending;
  const error = fault ?? problemText(fieldState.error?.message);

  // The document in the slot stays until its replacement has arrived.
  function tile(): ReactElement {
    if (sending) return <PendingTile upload={sending} label={name} uploads={uploads} />;
    return field.value ? (
      <PhotoTile url={field.value} label={name} onRemove={() => field.onChange('')} />
    ) : (
      <AddPhotoTile
        label={t('verification.add', { name })}
        caption={t('verification.photoOrPdf')}
        onPress={uploads.add}
      />
    );
  }

  return (
    <Card testID={`slot-${kind}`} accent={error || sending?.failure ? 'danger' : undefined}>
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
      <Line gap="lg" align="flex-start">
        {tile()}
        <Column grow={!isLargeText} gap="sm" align="flex-start">
          <Text variant="small" ink="secondary">
            {t(`verification.howTo.${kind}`)}
          </Text>
          {(field.value !== '' || sending?.failure) && (
            <Button
              compact
              needsNetwork
              variant="secondary"
              label={t('verification.replaceLabel')}
              accessibilityLabel={t('verification.replace', { name })}
              onPress={uploads.add}
            />
          )}
        </Column>
      </Line>
      <UploadPrompts uploads={uploads} />
      {field.value !== '' && children}
    </Card>
  );
}

import { uploadProblems } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Meter, Photo, Tappable, Text } from '@/components/ui';
import { RemovableTile, tileStyle } from '@/components/ui/PhotoTile';
import { corners, space, usePalette } from '@/design-system';
import type { PendingUpload } from '@/hooks/uploads/usePendingUploads';
import type { Uploads } from '@/hooks/uploads/useUploads';

type Props = {
  upload: PendingUpload;
  label: string;
  uploads: Pick<Uploads, 'retry' | 'discard'>;
};

function Failed({ upload, label, uploads }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const style = [tileStyle, { backgroundColor: palette.dangerTint, borderColor: palette.danger }];
  // A file that the server has judged would only be refused again.
  const isFinal = upload.failure !== 'too_many_uploads' && `${upload.failure}` in uploadProblems;
  const content = (
    <>
      <Icon name={isFinal ? 'alert-circle-outline' : 'refresh'} size="large" ink="danger" />
      <Text variant="tinyStrong" ink="danger" align="center">
        {t(isFinal ? 'uploads.refused' : 'common.retry')}
      </Text>
    </>
  );
  return isFinal ? (
    <View style={style}>{content}</View>
  ) : (
    <Tappable
      aria-label={t('uploads.retry', { name: label })}
      onPress={() => uploads.retry(upload.id)}
      style={style}
    >
      {content}
    </Tappable>
  );
}

function Sending({ upload: { file, progress }, label }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[tileStyle, { backgroundColor: palette.muted, borderColor: palette.line }]}>
      <Icon name="document-text-outline" size="huge" ink="secondary" />
      {file.mimeType?.startsWith('image/') && <Photo url={file.uri} label={label} />}
      <View style={[styles.progress, { backgroundColor: palette.surface }]}>
        <Meter share={progress} label={t('uploads.sending', { name: label })} />
      </View>
    </View>
  );
}

/** A file on its way to the server, with its progress or a way to try again. */
export function PendingTile(props: Props): ReactElement {
  const { upload, label, uploads } = props;
  return (
    <RemovableTile label={label} onRemove={() => uploads.discard(upload.id)}>
      {upload.failure ? <Failed {...props} /> : <Sending {...props} />}
    </RemovableTile>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    padding: space.xs,
    borderRadius: corners.round,
  },
});

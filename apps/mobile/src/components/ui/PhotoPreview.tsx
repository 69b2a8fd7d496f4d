import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '@/design-system';

import { Icon } from './Icon';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { isLong } from './photoZoom';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = { url: string; label: string; thumbnail?: boolean };

/** Fills its parent with a photo, or the start of a long document. A tap opens it, or loads it again. */
export function PhotoPreview({ url, label, thumbnail }: Props): ReactElement {
  const { t } = useTranslation();
  const [isViewing, setViewing] = useState(false);
  const [failedUrl, setFailedUrl] = useState<string>();
  const [isCropped, setCropped] = useState(false);

  if (failedUrl === url) {
    return (
      <Tappable
        aria-label={t('uploads.reload', { name: label })}
        onPress={() => setFailedUrl(undefined)}
        style={[StyleSheet.absoluteFill, styles.failed]}
      >
        <Icon name="refresh" size="large" ink="secondary" />
        <Text variant="tiny" ink="secondary" align="center">
          {t('uploads.unavailable')}
        </Text>
      </Tappable>
    );
  }

  return (
    <>
      <Tappable aria-label={label} onPress={() => setViewing(true)} style={StyleSheet.absoluteFill}>
        <Photo
          url={url}
          label={label}
          thumbnail={thumbnail}
          fit={thumbnail || isCropped ? 'cover' : 'contain'}
          position={isCropped ? 'top' : 'center'}
          onLoad={(size) => setCropped(isLong(size.height, size.width))}
          onError={() => setFailedUrl(url)}
        />
      </Tappable>
      {isViewing && <PhotoViewer url={url} label={label} onClose={() => setViewing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  failed: { alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
});

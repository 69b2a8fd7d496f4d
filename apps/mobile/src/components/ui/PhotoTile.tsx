import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOnline } from '@/contexts/online';
import { corners, sizes, space, usePalette } from '@/design-system';

import { Icon } from './Icon';
import { Meter } from './Meter';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { Tappable } from './Tappable';
import { Text } from './Text';

type RemovableProps = { label: string; onRemove?: () => void; children: ReactNode };

/** Puts a remove button on the corner of a tile. */
export function RemovableTile({ label, onRemove, children }: RemovableProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.frame}>
      {children}
      {onRemove && (
        <Tappable
          aria-label={t('common.remove', { name: label })}
          onPress={() => onRemove()}
          style={styles.remove}
        >
          <View style={[styles.removeDisc, { backgroundColor: palette.text }]}>
            <Icon name="close" size="small" ink="onBrand" />
          </View>
        </Tappable>
      )}
    </View>
  );
}

type Props = {
  url: string;
  label: string;
  /** From 0 to 1 while the photo is being sent. */
  progress?: number;
  /** Turns the tile into a retry button. */
  onRetry?: () => void;
  onRemove?: () => void;
};

/** A square thumbnail that opens the photo when tapped. */
export function PhotoTile({ url, label, progress, onRetry, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [viewing, setViewing] = useState(false);
  const [brokenUrl, setBrokenUrl] = useState<string>();

  return (
    <RemovableTile label={label} onRemove={onRemove}>
      {onRetry ? (
        <Tappable
          aria-label={t('common.retryUpload', { name: label })}
          onPress={() => onRetry()}
          style={[
            styles.tile,
            { backgroundColor: palette.dangerTint, borderColor: palette.danger },
          ]}
        >
          <Icon name="refresh" size="large" ink="danger" />
          <Text variant="tinyStrong" ink="danger">
            {t('common.retry')}
          </Text>
        </Tappable>
      ) : (
        <Tappable
          aria-label={label}
          onPress={() => setViewing(true)}
          style={[styles.tile, { backgroundColor: palette.muted, borderColor: palette.line }]}
        >
          {brokenUrl === url ? (
            <Text variant="tiny" ink="secondary" align="center">
              {t('common.photoUnavailable')}
            </Text>
          ) : (
            <Photo thumbnail url={url} label={label} onError={() => setBrokenUrl(url)} />
          )}
        </Tappable>
      )}
      {progress !== undefined && (
        <View style={[styles.progress, { backgroundColor: palette.surface }]}>
          <Meter share={progress} label={t('common.uploading', { name: label })} />
        </View>
      )}
      {viewing && <PhotoViewer url={url} label={label} onClose={() => setViewing(false)} />}
    </RemovableTile>
  );
}

type AddProps = { label: string; caption?: string; onPress: () => void };

/** The empty tile that opens the picker. Photos upload at once, so it needs the network. */
export function AddPhotoTile({ label, caption, onPress }: AddProps): ReactElement {
  const palette = usePalette();
  const online = useOnline();
  return (
    <Tappable
      aria-label={label}
      disabled={!online}
      onPress={() => onPress()}
      style={[styles.tile, styles.dashed, { borderColor: palette.outline }]}
    >
      <Icon name="camera-outline" size="large" ink="brand" />
      <Text variant="tinyStrong" ink="secondary" align="center">
        {caption ?? label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { width: sizes.photoTile },
  tile: {
    width: sizes.photoTile,
    height: sizes.photoTile,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: corners.control,
  },
  dashed: { borderStyle: 'dashed', padding: space.xs },
  progress: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    padding: space.xs,
    borderRadius: corners.round,
  },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  removeDisc: { padding: space.xs, borderRadius: corners.round },
});

export const tileStyle = styles.tile;

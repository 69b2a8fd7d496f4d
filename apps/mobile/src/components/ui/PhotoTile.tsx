import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOnline } from '@/contexts/online';
import { corners, sizes, space, usePalette } from '@/design-system';

import { Icon } from './Icon';
import { PhotoPreview } from './PhotoPreview';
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

type Props = { url: string; label: string; onRemove?: () => void };

/** A square thumbnail that opens the photo when tapped. */
export function PhotoTile({ url, label, onRemove }: Props): ReactElement {
  const palette = usePalette();
  return (
    <RemovableTile label={label} onRemove={onRemove}>
      <View style={[styles.tile, { backgroundColor: palette.muted, borderColor: palette.line }]}>
        <PhotoPreview thumbnail url={url} label={label} />
      </View>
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
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  removeDisc: { padding: space.xs, borderRadius: corners.round },
});

export const tileStyle = styles.tile;

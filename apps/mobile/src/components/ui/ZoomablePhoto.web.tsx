import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corners, space, usePalette } from '@/design-system';

import { IconButton } from './IconButton';
import { Photo } from './Photo';
import { Row } from './Stacks';
import type { ZoomablePhotoProps } from './ZoomablePhoto';

const MAX_SCALE = 4;

/** Fills its parent. Buttons zoom, and the browser's own scrolling moves the photo. */
export function ZoomablePhoto({ url, label }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [scale, setScale] = useState(1);
  const side = `${scale * 100}%` as const;
  return (
    <View style={styles.frame}>
      <div tabIndex={0} style={{ position: 'absolute', inset: 0, overflow: 'auto' }}>
        <View style={{ width: side, height: side }}>
          <Photo url={url} label={label} fit="contain" />
        </View>
      </div>
      <Row
        gap="none"
        style={[styles.controls, { backgroundColor: palette.surface, borderColor: palette.line }]}
      >
        <IconButton
          icon="remove"
          label={t('common.zoomOut')}
          disabled={scale === 1}
          onPress={() => setScale(scale - 1)}
        />
        <IconButton
          icon="add"
          label={t('common.zoomIn')}
          disabled={scale === MAX_SCALE}
          onPress={() => setScale(scale + 1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  controls: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderWidth: 1,
    borderRadius: corners.control,
  },
});

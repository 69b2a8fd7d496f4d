import type { ImageSize } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corners, space, usePalette } from '@/design-system';

import { ErrorView } from './ErrorView';
import { IconButton } from './IconButton';
import { Photo } from './Photo';
import { PhotoViewport } from './PhotoViewport';
import { clamp, fitted, MOST_ZOOM } from './photoZoom';
import { Spinner } from './Spinner';
import { Row } from './Stacks';

type Props = { url: string; label: string };

const ZOOM_STEP = 1.6;

function turned(size: ImageSize, quarterTurns: number): ImageSize {
  return quarterTurns % 2 === 0 ? size : { width: size.height, height: size.width };
}

function Viewer({ url, label }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [frame, setFrame] = useState<ImageSize>();
  const [photo, setPhoto] = useState<ImageSize | 'failed'>();
  const [zoom, setZoom] = useState(1);
  const [turns, setTurns] = useState(0);

  const zoomTo = (wanted: number): void => setZoom(clamp(wanted, 1, MOST_ZOOM));
  function rotate(): void {
    setTurns((turns + 1) % 4);
    setZoom(1);
  }

  if (photo === 'failed') {
    return (
      <View style={styles.frame}>
        <ErrorView onRetry={() => setPhoto(undefined)} />
      </View>
    );
  }

  const content = frame && photo ? fitted(turned(photo, turns), frame) : frame;
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrame({ width: layout.width, height: layout.height })
      }
    >
      {!photo && <Spinner />}
      {frame && content && (
        <PhotoViewport {...{ label, frame, content, zoom }} onZoom={zoomTo}>
          <View style={[StyleSheet.absoluteFill, styles.centred]}>
            <View style={[turned(content, turns), { transform: [{ rotate: `${turns * 90}deg` }] }]}>
              <Photo
                fullResolution
                url={url}
                label={label}
                fit="contain"
                onLoad={setPhoto}
                onError={() => setPhoto('failed')}
              />
            </View>
          </View>
        </PhotoViewport>
      )}
      {photo && (
        <Row
          gap="none"
          style={[styles.controls, { backgroundColor: palette.surface, borderColor: palette.line }]}
        >
          <IconButton icon="reload" label={t('uploads.rotate')} onPress={rotate} />
          <IconButton
            icon="remove"
            label={t('uploads.zoomOut')}
            disabled={zoom === 1}
            onPress={() => zoomTo(zoom / ZOOM_STEP)}
          />
          <IconButton
            icon="add"
            label={t('uploads.zoomIn')}
            disabled={zoom === MOST_ZOOM}
            onPress={() => zoomTo(zoom * ZOOM_STEP)}
          />
        </Row>
      )}
    </View>
  );
}

/** Fills its parent with a photo that can be zoomed, moved and rotated. */
export function ZoomablePhoto(props: Props): ReactElement {
  return <Viewer key={props.url} {...props} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  controls: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderWidth: 1,
    borderRadius: corners.control,
  },
});

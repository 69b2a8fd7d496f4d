import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { Photo } from './Photo';

export type ZoomablePhotoProps = { url: string; label: string };

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const WHOLE = { scale: 1, x: 0, y: 0 };

function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to move. */
export function ZoomablePhoto({ url, label }: ZoomablePhotoProps): ReactElement {
  const [{ scale, x, y }, setView] = useState(WHOLE);
  const [frame, setFrame] = useState({ width: 0, height: 0 });

  function move({
    scaleChange = 1,
    changeX = 0,
    changeY = 0,
  }: Partial<Record<'scaleChange' | 'changeX' | 'changeY', number>>): void {
    setView((view) => {
      const zoom = clamp(view.scale * scaleChange, 1, MAX_SCALE);
      const reach = (zoom - 1) / 2;
      return {
        scale: zoom,
        x: clamp(view.x + changeX, -frame.width * reach, frame.width * reach),
        y: clamp(view.y + changeY, -frame.height * reach, frame.height * reach),
      };
    });
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().runOnJS(true).onChange(move),
    Gesture.Pan().runOnJS(true).onChange(move),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onEnd(() => setView({ ...WHOLE, scale: scale > 1 ? 1 : DOUBLE_TAP_SCALE })),
  );

  return (
    <GestureHandlerRootView
      style={styles.frame}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.frame}>
          <View
            style={[styles.frame, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
          >
            <Photo url={url} label={label} fit="contain" />
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });

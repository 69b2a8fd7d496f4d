import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Photo } from './Photo';

export type ZoomablePhotoProps = { url: string; label: string };

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. Pinch or double-tap to zoom, and drag to move. */
export function ZoomablePhoto({ url, label }: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const frame = useSharedValue({ width: 0, height: 0 });

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const reachX = (frame.get().width * (scale.get() - 1)) / 2;
      const reachY = (frame.get().height * (scale.get() - 1)) / 2;
      offset.set({
        x: clamp(offset.get().x + changeX, -reachX, reachX),
        y: clamp(offset.get().y + changeY, -reachY, reachY),
      });
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
        offset.set(withTiming({ x: 0, y: 0 }));
      }),
  );

  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureHandlerRootView
      style={styles.frame}
      onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
    >
      <GestureDetector gesture={gestures}>
        <Animated.View style={[styles.frame, zoomed]}>
          <Photo url={url} label={label} fit="contain" />
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });

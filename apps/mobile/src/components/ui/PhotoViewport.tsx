import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  CLOSE_UP,
  marginOf,
  offsetAfterZoom,
  times,
  withinReach,
  type PhotoViewportProps,
  type Point,
} from './photoZoom';

type Position = { zoom: number; offset: Point; anchor?: Point };

/** Pinch or double-tap to zoom under the fingers, and drag to move. */
export function PhotoViewport({
  frame,
  content,
  zoom,
  onZoom,
  children,
}: PhotoViewportProps): ReactElement {
  const [position, setPosition] = useState<Position>({ zoom, offset: { x: 0, y: 0 } });
  const [zoomAtPinch, setZoomAtPinch] = useState(zoom);
  const shown = times(content, zoom);

  if (position.zoom !== zoom) {
    const resize = { frame, before: times(content, position.zoom), after: shown };
    setPosition({ zoom, offset: offsetAfterZoom(position.offset, resize, position.anchor) });
  }

  function zoomAt(anchor: Point, wanted: number): void {
    setPosition((current) => ({ ...current, anchor }));
    onZoom(wanted);
  }

  function drag({ changeX, changeY }: { changeX: number; changeY: number }): void {
    setPosition(({ zoom: current, offset: { x, y } }) => ({
      zoom: current,
      offset: withinReach({ x: x - changeX, y: y - changeY }, times(content, current), frame),
    }));
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .withTestId('pinch')
      .runOnJS(true)
      .onBegin(() => setZoomAtPinch(zoom))
      .onUpdate(({ focalX, focalY, scale }) =>
        zoomAt({ x: focalX, y: focalY }, zoomAtPinch * scale),
      ),
    Gesture.Pan().withTestId('drag').runOnJS(true).averageTouches(true).onChange(drag),
    Gesture.Tap()
      .withTestId('double-tap')
      .runOnJS(true)
      .numberOfTaps(2)
      .onEnd(({ x, y }) => zoomAt({ x, y }, zoom > 1 ? 1 : CLOSE_UP)),
  );

  const { x, y } = withinReach(position.offset, shown, frame);
  const transform = [
    { translateX: marginOf(shown.width, frame.width) - x },
    { translateY: marginOf(shown.height, frame.height) - y },
    { scale: zoom },
  ];
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.frame}>
          <View testID="zoomed" style={[styles.content, content, { transform }]}>
            {children}
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});

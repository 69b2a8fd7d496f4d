import { useState } from 'react';
import { Animated, type ScrollViewProps, type ViewStyle } from 'react-native';

export type PinnedColumn = {
  onScroll?: ScrollViewProps['onScroll'];
  pin: Animated.WithAnimatedValue<ViewStyle>;
};

/** Holds a cell at the left edge of a sideways scroll, by moving it as far as the content has. */
export function usePinnedColumn(): PinnedColumn {
  const [pinned] = useState(() => {
    const x = new Animated.Value(0);
    return {
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { x } } }], {
        useNativeDriver: true,
      }),
      pin: { transform: [{ translateX: x }] },
    };
  });
  return pinned;
}

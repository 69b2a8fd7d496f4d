import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ViewStyle,
} from 'react-native';

/** Holds a view at the left edge while the table scrolls sideways. */
export type PinLeft = Animated.WithAnimatedValue<ViewStyle>;

export type TableScrollerProps = {
  label: string;
  width: number;
  /** Every column is in view, so the table gives way to a browser's scroll bar. */
  fits?: boolean;
  head: ReactNode;
  foot: ReactNode;
  body: (pinLeft: PinLeft) => ReactNode;
  onScrollX: (x: number) => void;
};

/** Scrolls a table sideways as a whole, and its body up and down between the head and the foot. */
export function TableScroller({
  label,
  width,
  head,
  foot,
  body,
  onScrollX,
}: TableScrollerProps): ReactElement {
  const [x] = useState(() => new Animated.Value(0));
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { x } } }], {
    useNativeDriver: true,
    listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      onScrollX(nativeEvent.contentOffset.x),
  });
  return (
    <Animated.ScrollView horizontal bounces={false} onScroll={onScroll}>
      <View role="table" aria-label={label} style={{ width }}>
        {head}
        <ScrollView nestedScrollEnabled>{body({ transform: [{ translateX: x }] })}</ScrollView>
        {foot}
      </View>
    </Animated.ScrollView>
  );
}

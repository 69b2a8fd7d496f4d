import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Column } from './Stacks';

/** A top that takes more of the window would leave the rest, or the buttons, no room. */
const LARGEST_PINNED_SHARE = 0.4;

type Props = { top: ReactNode; children: ReactNode };

/** Scrolls its content under a pinned top. A top too tall to pin scrolls too, and shows when it changes. */
export function DialogBody({ top, children }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const [topHeight, setTopHeight] = useState(0);
  const isPinned = topHeight <= useWindowDimensions().height * LARGEST_PINNED_SHARE;
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [topHeight]);

  const measured = (
    <Column onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}>{top}</Column>
  );
  return (
    <Column style={styles.body}>
      {isPinned && measured}
      <ScrollView ref={scroll} tabIndex={0} keyboardShouldPersistTaps="handled">
        <Column>
          {!isPinned && measured}
          {children}
        </Column>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({ body: { flexShrink: 1, overflow: 'hidden' } });

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, space, usePalette, type Space } from '@/design-system';

import { Tappable } from './Tappable';

type Props = {
  children: ReactNode;
  gap?: Space;
  /** Less room above and below, where several must share the screen. */
  dense?: boolean;
  /** Filled with the muted surface in place of an edge. */
  muted?: boolean;
  /** Draws the edge in this colour, to single the card out. */
  accent?: 'brand' | 'success' | 'warning' | 'danger';
  /** Makes the whole card one button, so it should then hold no other. */
  onPress?: () => void;
  testID?: string;
};

export function Card({
  children,
  gap = 'md',
  dense,
  muted,
  accent,
  onPress,
  testID,
}: Props): ReactElement {
  const palette = usePalette();
  const style = [
    styles.card,
    dense && styles.dense,
    {
      gap: space[gap],
      backgroundColor: muted ? palette.muted : palette.surface,
      borderColor: palette[accent ?? (muted ? 'muted' : 'line')],
    },
  ];
  return onPress ? (
    <Tappable testID={testID} onPress={() => onPress()} style={style}>
      {children}
    </Tappable>
  ) : (
    <View testID={testID} style={style}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderWidth: 1, borderRadius: corners.card },
  dense: { paddingVertical: space.md },
});

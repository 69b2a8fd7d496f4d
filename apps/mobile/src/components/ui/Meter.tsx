import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, space, usePalette, type Ink } from '@/design-system';

type Props = {
  /** From 0 to 1. */
  share: number;
  label: string;
  ink?: Ink;
};

export function Meter({ share, label, ink = 'brand' }: Props): ReactElement {
  const palette = usePalette();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.line }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette[ink] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.xs, alignSelf: 'stretch', borderRadius: corners.round },
});

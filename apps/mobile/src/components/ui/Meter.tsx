import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { corners, space, usePalette, type Ink } from '@/design-system';

type Props = {
  /** From 0 to 1. */
  share: number;
  label: string;
  ink?: Ink;
};

export function Meter({ share, label, ink = 'brand' }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.track}>
      <ProgressBar
        progress={share}
        color={palette[ink]}
        aria-label={label}
        aria-valuenow={Math.round(share * 100)}
        style={[styles.track, { backgroundColor: palette.line }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.xs, alignSelf: 'stretch', borderRadius: corners.round },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, sizes, tones, usePalette, type Tone } from '@/design-system';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; large?: boolean; solid?: boolean };

/** An icon in a rounded square, at the left of a row or above a message. */
export function IconTile({ icon, tone = 'brand', large, solid }: Props): ReactElement {
  const palette = usePalette();
  const { ink, fill } = tones[tone];
  return (
    <View
      style={[styles.tile, large && styles.large, { backgroundColor: palette[solid ? ink : fill] }]}
    >
      <Icon name={icon} size={large ? 'huge' : 'large'} ink={solid ? 'onBrand' : ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.target,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.control,
  },
  large: { width: sizes.icon.huge * 2, borderRadius: corners.sheet },
});

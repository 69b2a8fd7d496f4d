import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, space, usePalette } from '@/design-system';

import { Caption } from './Caption';
import { Tappable } from './Tappable';

type Props = {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch, so the knob is only drawn: a control inside a control confuses screen readers. */
export function ToggleRow({ label, detail, value, onChange, disabled }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Caption title={label} detail={detail} />
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? palette.brand : palette.outline },
        ]}
      >
        <View style={[styles.knob, { backgroundColor: palette.onBrand }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  track: { width: 48, padding: 3, borderRadius: corners.round },
  on: { alignItems: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: corners.round },
});

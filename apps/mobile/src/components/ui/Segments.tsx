import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corners, space, usePalette } from '@/design-system';

import { Row } from './Stacks';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

type Props<Value extends string> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const raised = { backgroundColor: palette.canvas, borderColor: palette.outline };
  return (
    <Row
      wrap={isLargeText}
      role="radiogroup"
      aria-label={label}
      gap="none"
      align="stretch"
      style={[styles.track, { backgroundColor: palette.muted }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isLargeText ? styles.fitted : styles.equal, selected && raised]}
          >
            <Text variant="smallStrong" ink={selected ? 'brand' : 'secondary'} align="center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const INSET = 2;

const styles = StyleSheet.create({
  track: { padding: INSET, borderRadius: corners.control },
  equal: { flex: 1 },
  fitted: { flexGrow: 1 },
  segment: {
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: corners.control - INSET,
  },
});

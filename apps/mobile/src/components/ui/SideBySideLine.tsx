import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { space, tones, usePalette, type Tone } from '@/design-system';

import type { PinLeft } from './TableScroller';
import { Text } from './Text';

export type SideBySideRow<Item> = {
  label: string;
  detail?: string;
  cell: (item: Item) => ReactNode;
  toneOf?: (item: Item) => Tone | undefined;
  /** Leaves out the space below, so that the row reads as one with the next. */
  tight?: boolean;
};

type Props<Item> = {
  row: SideBySideRow<Item>;
  items: Item[];
  /** Without it, only screen readers get the label. */
  pinLabel?: PinLeft;
  namesColumns?: boolean;
};

/** One row of a `SideBySide`: its label, and under it a cell for each item. */
export function SideBySideLine<Item extends { id: string }>({
  row,
  items,
  pinLabel,
  namesColumns,
}: Props<Item>): ReactElement {
  const palette = usePalette();
  return (
    <View role="row">
      <View style={pinLabel ? { backgroundColor: palette.muted } : styles.unseen}>
        <Animated.View
          role={namesColumns ? 'columnheader' : 'rowheader'}
          style={[styles.label, pinLabel]}
        >
          <Text variant="tinyStrong" ink="secondary">
            {row.label}
          </Text>
          {row.detail ? (
            <Text variant="tiny" ink="brand">
              · {row.detail}
            </Text>
          ) : null}
        </Animated.View>
      </View>
      <View style={styles.cells}>
        {items.map((item, index) => {
          const tone = row.toneOf?.(item);
          const colors = {
            borderColor: index > 0 ? palette.line : 'transparent',
            backgroundColor: tone && palette[tones[tone].fill],
          };
          return (
            <View
              key={item.id}
              role={namesColumns ? 'columnheader' : 'cell'}
              style={[styles.cell, row.tight && styles.tight, colors]}
            >
              {row.cell(item)}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  cells: { flexDirection: 'row' },
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderLeftWidth: 1,
  },
  tight: { justifyContent: 'center', paddingTop: space.xs, paddingBottom: 0 },
});

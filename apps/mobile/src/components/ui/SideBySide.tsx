import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';

import { corners, sizes, space, tones, usePalette, type Tone } from '@/design-system';

import { Text } from './Text';
import { usePinnedColumn } from './usePinnedColumn';

// On a phone these leave a third column peeking in, which shows that the table scrolls.
const LABEL_WIDTH = { phone: 88, desktop: 200 };
const LEAST_COLUMN_WIDTH = 118;

export type SideBySideRow<Item> = {
  label: string;
  detail?: string;
  cell: (item: Item) => ReactNode;
  toneOf?: (item: Item) => Tone | undefined;
  /** Lines up the first lines of cells that differ in height. */
  alignsTop?: boolean;
};

type Props<Item> = {
  label: string;
  items: Item[];
  head: SideBySideRow<Item>;
  rows: SideBySideRow<Item>[];
};

/** A table with a column for each item. The columns scroll sideways while the labels stay put. */
export function SideBySide<Item extends { id: string }>({
  label,
  items,
  head,
  rows,
}: Props<Item>): ReactElement {
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const { onScroll, pin } = usePinnedColumn();
  const labelWidth = LABEL_WIDTH[width > sizes.column ? 'desktop' : 'phone'] * fontScale;
  const leastWidth = labelWidth + items.length * LEAST_COLUMN_WIDTH * fontScale;
  const edge = { borderColor: palette.line };

  function fillOf(row: SideBySideRow<Item>, item: Item): string {
    const tone = row === head ? 'neutral' : row.toneOf?.(item);
    return palette[tone ? tones[tone].fill : 'surface'];
  }

  return (
    <Animated.ScrollView
      horizontal
      tabIndex={0}
      bounces={false}
      onScroll={onScroll}
      style={[styles.frame, edge]}
      contentContainerStyle={styles.fill}
    >
      <View role="table" aria-label={label} style={[styles.fill, { width: leastWidth }]}>
        {[head, ...rows].map((row) => (
          <View key={row.label} role="row" style={[styles.row, row !== head && styles.ruled, edge]}>
            <Animated.View
              role={row === head ? 'columnheader' : 'rowheader'}
              style={[styles.label, { width: labelWidth, backgroundColor: palette.muted }, pin]}
            >
              <Text variant="tinyStrong" ink={row.detail ? 'text' : 'secondary'}>
                {row.label}
              </Text>
              {row.detail ? (
                <Text variant="tiny" ink="brand">
                  {row.detail}
                </Text>
              ) : null}
            </Animated.View>
            {items.map((item) => (
              <View
                key={item.id}
                role={row === head ? 'columnheader' : 'cell'}
                style={[
                  styles.cell,
                  row.alignsTop && styles.top,
                  edge,
                  { backgroundColor: fillOf(row, item) },
                ]}
              >
                {row.cell(item)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: corners.card },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1 },
  label: {
    zIndex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderLeftWidth: 1,
  },
  top: { justifyContent: 'flex-start' },
});

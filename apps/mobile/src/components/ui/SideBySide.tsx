import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, space, usePalette } from '@/design-system';

import { Button } from './Button';
import { Icon } from './Icon';
import { SideBySideLine, type SideBySideRow } from './SideBySideLine';
import { Row } from './Stacks';
import { TableScroller, type PinLeft } from './TableScroller';
import { Text } from './Text';

/** Columns give up a few points of this to let a further one show. */
const COLUMN_WIDTH = 106;
/** The share of a further column that stays in view, to show that there is more. */
const PEEK = 0.3;
/** In a lower window, a pinned head and foot would leave the rows no room. */
const LEAST_HEIGHT_TO_PIN = 540;

type Props<Item> = {
  label: string;
  items: Item[];
  /** Pinned at the top. The first of them names the columns. */
  head: SideBySideRow<Item>[];
  rows: SideBySideRow<Item>[];
  /** Rows that say little, behind a button. */
  folded: { label: string; rows: SideBySideRow<Item>[] };
  /** Pinned at the bottom. */
  foot: SideBySideRow<Item>;
};

function columnsInView(count: number, room: number): number {
  const fitting = room / COLUMN_WIDTH;
  return count <= fitting ? count : Math.max(1, Math.floor(fitting - PEEK / 2)) + PEEK;
}

function MoreToTheSide({ before, after }: { before: number; after: number }): ReactElement {
  const { t } = useTranslation();
  const side = (count: number, icon: 'arrow-back' | 'arrow-forward'): ReactNode =>
    count > 0 && (
      <Row gap="xs" style={icon === 'arrow-forward' && styles.after}>
        <Icon name={icon} size="small" ink="brand" />
        <Text variant="tinyStrong" ink="brand">
          {t('common.moreToTheSide', { count })}
        </Text>
      </Row>
    );
  return (
    <Row style={styles.more}>
      {side(before, 'arrow-back')}
      {side(after, 'arrow-forward')}
    </Row>
  );
}

/**
 * A table with a column for each item, which fills the screen from edge to edge. Each row's label
 * lies above its cells, so that a phone has room for three columns.
 */
export function SideBySide<Item extends { id: string }>({
  label,
  items,
  head,
  rows,
  folded,
  foot,
}: Props<Item>): ReactElement {
  const palette = usePalette();
  const { width, height, fontScale } = useWindowDimensions();
  const [scrolledPast, setScrolledPast] = useState(0);
  const [isUnfolded, setUnfolded] = useState(false);

  const room = Math.min(width, sizes.wideColumn);
  const inView = columnsInView(items.length, room / fontScale);
  const columnWidth = room / inView;
  const outOfView = items.length - Math.floor(inView);
  const before = Math.min(scrolledPast, outOfView);
  const isPinned = height / fontScale >= LEAST_HEIGHT_TO_PIN;
  const band = { backgroundColor: palette.canvas, borderColor: palette.line };

  const top = (
    <View style={[styles.head, band]}>
      {head.map((row, index) => (
        <SideBySideLine key={row.label} row={row} items={items} namesColumns={index === 0} />
      ))}
    </View>
  );
  const bottom = (
    <View style={[styles.foot, band]}>
      <SideBySideLine row={foot} items={items} />
    </View>
  );
  const body = (pinLeft: PinLeft): ReactElement => (
    <>
      {!isPinned && top}
      {[...rows, ...(isUnfolded ? folded.rows : [])].map((row) => (
        <SideBySideLine key={row.label} row={row} items={items} pinLabel={pinLeft} />
      ))}
      {!isUnfolded && folded.rows.length > 0 && (
        <View role="row">
          <Animated.View role="cell" style={[{ maxWidth: room }, pinLeft]}>
            <Button
              compact
              variant="plain"
              icon="chevron-down"
              label={folded.label}
              onPress={() => setUnfolded(true)}
            />
          </Animated.View>
        </View>
      )}
      {!isPinned && bottom}
    </>
  );

  return (
    <>
      {outOfView > 0 && <MoreToTheSide before={before} after={outOfView - before} />}
      <TableScroller
        label={label}
        width={columnWidth * items.length}
        fits={outOfView === 0}
        head={isPinned && top}
        foot={isPinned && bottom}
        body={body}
        onScrollX={(x) => setScrolledPast(Math.max(0, Math.round(x / columnWidth)))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  more: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  after: { marginLeft: 'auto', flexDirection: 'row-reverse' },
  head: { borderTopWidth: 1, borderBottomWidth: 1 },
  foot: { borderTopWidth: 1 },
});

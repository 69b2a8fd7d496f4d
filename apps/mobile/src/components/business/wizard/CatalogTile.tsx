import { limits } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { corners, sizes, space, usePalette } from '@/design-system';
import type { Line } from '@/hooks/wizard/moveDraft';
import { useFormat } from '@/i18n/useFormat';

import { CatalogIcon } from '../request/CatalogIcon';

type Props = { item: Line; onChange: (item: Line) => void };

/** What the longest name needs, with its share of the screen's margins. */
const LEAST_WIDTH = 80;

/** Four to a row, or fewer where text is large. Each tap adds one. */
export function CatalogTile({ item, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const name = useFormat().item(item.catalogId);
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.min(4, Math.max(2, Math.floor(width / fontScale / LEAST_WIDTH)));
  const colors = item.qty
    ? { borderColor: palette.brand, backgroundColor: palette.brandTint }
    : { borderColor: palette.line, backgroundColor: palette.surface };
  return (
    <View style={[styles.cell, { width: `${Math.floor(100 / columns)}%` }]}>
      <Tappable
        aria-label={t('wizard.addItem', { name })}
        disabled={item.qty >= limits.itemQuantity}
        onPress={() => onChange({ ...item, qty: item.qty + 1 })}
        style={[styles.tile, colors]}
      >
        <CatalogIcon id={item.catalogId} size={sizes.icon.huge} />
        <Text variant="tinyStrong" align="center" style={styles.name}>
          {name}
        </Text>
        {item.qty > 0 && (
          <View style={[styles.badge, { backgroundColor: palette.brand }]}>
            <Text variant="tinyStrong" ink="onBrand" align="center">
              {item.qty}
            </Text>
          </View>
        )}
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: corners.control,
  },
  name: { maxWidth: '100%' },
  badge: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    minWidth: sizes.icon.medium,
    padding: 2,
    borderRadius: corners.round,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corners, sizes, space, usePalette } from '@/design-system';

import { Card } from './Card';
import { Column, Row } from './Stacks';

/** The outline of a few cards, shown until the first data arrives. */
export function LoadingCards({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  const fill = { backgroundColor: usePalette().muted };
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.tile, fill]} />
            <Column grow gap="sm">
              <View style={[styles.line, styles.short, fill]} />
              <View style={[styles.line, fill]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: sizes.target, height: sizes.target, borderRadius: corners.control },
  line: { height: space.lg, borderRadius: corners.small },
  short: { width: '55%' },
});

import type { PublicPartner } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Meter, Row, Text } from '@/components/ui';
import { space } from '@/design-system';

import { STAR_COUNTS, Stars } from './Stars';

export function RatingBreakdown({ partner }: { partner: PublicPartner }): ReactElement | null {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, ratingBreakdown } = partner;
  if (ratingCount === 0) return null;

  return (
    <Card muted testID="rating-breakdown">
      <Row gap="xl">
        <Column align="center" gap="xs">
          <Text variant="figureLarge">{ratingAvg.toFixed(1)}</Text>
          <Stars stars={Math.round(ratingAvg)} />
          <Text variant="tiny" ink="secondary">
            {t('reviews.count', { count: ratingCount })}
          </Text>
        </Column>
        <Column grow gap="xs">
          {[...STAR_COUNTS].reverse().map((stars) => {
            const count = ratingBreakdown[stars - 1] ?? 0;
            const label = t('reviews.share', {
              stars: t('reviews.stars', { count: stars }),
              reviews: t('reviews.count', { count }),
            });
            return (
              <Row key={stars}>
                <Text aria-hidden variant="tinyStrong" style={styles.stars}>
                  {stars}
                </Text>
                <Column grow>
                  <Meter share={count / ratingCount} label={label} ink="star" />
                </Column>
                <Text aria-hidden variant="tiny" ink="secondary" align="right" style={styles.count}>
                  {count}
                </Text>
              </Row>
            );
          })}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  stars: { minWidth: space.sm },
  count: { minWidth: space.xl },
});

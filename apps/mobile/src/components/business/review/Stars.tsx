import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Tappable } from '@/components/ui';

export const STAR_COUNTS = [1, 2, 3, 4, 5];

export function Stars({ stars }: { stars: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('reviews.stars', { count: stars })} gap="none">
      {STAR_COUNTS.map((count) => (
        <Icon key={count} name={count <= stars ? 'star' : 'star-outline'} size="small" ink="star" />
      ))}
    </Row>
  );
}

type PickerProps = { stars: number; onChange: (stars: number) => void };

export function StarPicker({ stars, onChange }: PickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('partners.rating')} gap="xs">
      {STAR_COUNTS.map((count) => (
        <Tappable
          key={count}
          role="radio"
          aria-label={t('reviews.stars', { count })}
          aria-checked={count === stars}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          <Icon name={count <= stars ? 'star' : 'star-outline'} size="huge" ink="star" />
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ star: { alignItems: 'center', justifyContent: 'center' } });

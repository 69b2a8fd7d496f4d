import type { Review } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { Stars } from './Stars';

type Props = { review: Review; onReport: () => void };

export function ReviewEntry({ review, onReport }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = review.authorDeleted ? t('terms.formerUser') : review.authorName;
  return (
    <Card gap="sm" testID="review">
      <Row>
        <Column grow gap="xs" align="flex-start">
          <Stars stars={review.stars} />
          <Text variant="small" ink="secondary">
            {[name, format.date(review.createdAt)].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Button
          compact
          needsNetwork
          variant="plain"
          label={t('reviews.report')}
          accessibilityLabel={t('reviews.reportNamed', { name })}
          onPress={onReport}
        />
      </Row>
      <Text selectable>{review.text}</Text>
    </Card>
  );
}

import type { MoveRequest } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Row, Text, TitledGroup } from '@/components/ui';

import { Stars } from './Stars';

export function OwnReview({
  review,
}: {
  review: NonNullable<MoveRequest['review']>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledGroup title={t('reviews.own')}>
      <Card gap="sm" testID="own-review">
        <Row>
          <Stars stars={review.stars} />
        </Row>
        <Text selectable>{review.text}</Text>
        {review.hidden && <Notice icon="eye-off" message={t('reviews.hidden')} />}
      </Card>
    </TitledGroup>
  );
}

import type { PartnerSummary } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';

type Props = { partner: PartnerSummary; centred?: boolean };

/** A partner without reviews reads "New", never 0.0. */
export function RatingLine({ partner: { ratingAvg, ratingCount }, centred }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs" justify={centred ? 'center' : undefined} style={{ maxWidth: '100%' }}>
      <Icon
        name={ratingCount ? 'star' : 'star-outline'}
        size="small"
        ink={ratingCount ? 'star' : 'secondary'}
      />
      <Text variant="figureSmall">{ratingCount ? ratingAvg.toFixed(1) : t('partners.new')}</Text>
      {ratingCount > 0 && (
        <Text variant="small" ink="secondary">
          ({t('reviews.count', { count: ratingCount })})
        </Text>
      )}
    </Row>
  );
}

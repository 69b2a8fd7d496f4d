import type { ReviewCase } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ItemRow, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { Halves } from '../operator/Halves';
import { openPartner } from '../operator/links';

type Props = { item: ReviewCase; testID: string; children: ReactNode };

/** A review as an operator weighs it, under the partner that it is about. */
export function ReviewCaseCard({ item, testID, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { review, businessName, partnerDeleted } = item;
  const author = review.authorDeleted ? t('terms.formerUser') : review.authorName;
  const summary = (
    <>
      <ItemRow
        icon={review.hidden ? 'eye-off' : 'star'}
        tone={review.hidden ? 'neutral' : 'warning'}
        title={partnerDeleted ? t('terms.formerUser') : businessName}
        detail={[
          t('support.report.stars', { stars: review.stars }),
          author,
          format.date(review.createdAt),
        ].join(' · ')}
        onPress={partnerDeleted ? undefined : (): void => openPartner(review.partnerId)}
      />
      <Text selectable>{review.text}</Text>
    </>
  );
  return (
    <Card testID={testID}>
      <Halves first={summary}>{children}</Halves>
    </Card>
  );
}

import type { ReviewCase } from '@moving-quotes/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ItemRow, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

type Props = { item: ReviewCase; testID: string; children: ReactNode };

/** A review as an operator weighs it, under the partner that it is about. */
export function ReviewCaseCard({ item, testID, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { review, businessName, partnerDeleted } = item;
  const author = review.authorDeleted ? t('terms.formerUser') : review.authorName;
  return (
    <Card testID={testID}>
      <ItemRow
        icon={review.hidden ? 'eye-off' : 'star'}
        tone={review.hidden ? 'neutral' : 'warning'}
        title={partnerDeleted ? t('terms.formerUser') : businessName}
        detail={[
          t('support.report.stars', { stars: review.stars }),
          author,
          format.date(review.createdAt),
        ].join(' · ')}
        onPress={
          partnerDeleted
            ? undefined
            : (): void => router.push(`/operator/partners/${review.partnerId}`)
        }
      />
      <Text selectable>{review.text}</Text>
      {children}
    </Card>
  );
}

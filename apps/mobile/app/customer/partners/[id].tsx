import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneActions } from '@/components/business/contact/PhoneActions';
import { PartnerOverview } from '@/components/business/partner/PartnerOverview';
import { RatingBreakdown } from '@/components/business/review/RatingBreakdown';
import { ReviewsScreen } from '@/components/business/review/ReviewsScreen';
import { MissingData, Screen, shownData } from '@/components/layout';
import { TitledGroup } from '@/components/ui';
import { useReporting } from '@/hooks/review/useReporting';
import {
  useGetPartnerQuery,
  useListPartnerReviewsInfiniteQuery,
  useListRegionsQuery,
} from '@/store';

export default function PartnerProfile(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetPartnerQuery({ id });
  const reviews = useListPartnerReviewsInfiniteQuery({ id });
  const regions = useListRegionsQuery().currentData?.items ?? [];
  const reporting = useReporting();
  const partner = shownData(query);
  const frame = {
    title: t('partners.title'),
    back: '/customer',
    onRefresh: query.refetch,
  } as const;

  if (!partner) {
    return (
      <Screen {...frame}>
        <MissingData query={query} />
      </Screen>
    );
  }
  return (
    <ReviewsScreen
      {...frame}
      query={reviews}
      reporting={reporting}
      footer={<PhoneActions phone={partner.businessPhone} />}
      header={
        <>
          <PartnerOverview partner={partner} regions={regions} />
          <TitledGroup title={t('reviews.title')} />
          <RatingBreakdown partner={partner} />
        </>
      }
    />
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingBreakdown } from '@/components/business/review/RatingBreakdown';
import { ReviewsScreen } from '@/components/business/review/ReviewsScreen';
import { shownData } from '@/components/layout';
import { useReporting } from '@/hooks/review/useReporting';
import { useUser } from '@/hooks/account/useUser';
import { useGetPartnerQuery, useListPartnerReviewsInfiniteQuery } from '@/store';

export default function OwnReviews(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const self = user ? { id: user.id } : skipToken;
  const profile = useGetPartnerQuery(self);
  const reviews = useListPartnerReviewsInfiniteQuery(self);
  const reporting = useReporting();
  const partner = shownData(profile);

  return (
    <ReviewsScreen
      title={t('reviews.mine')}
      back="/partner"
      query={reviews}
      reporting={reporting}
      onRefresh={profile.refetch}
      header={partner && <RatingBreakdown partner={partner} />}
    />
  );
}

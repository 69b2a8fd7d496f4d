import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { partnerName } from '@/components/business/partner/partnerName';
import { ReviewFields } from '@/components/business/review/ReviewFields';
import { QueryView, Screen, shownData } from '@/components/layout';
import { Button, EmptyView, Intro, Notice } from '@/components/ui';
import { useReviewForm } from '@/hooks/review/useReviewForm';
import { useFormat } from '@/i18n/useFormat';
import { useGetRequestQuery, useListReceivedQuotesQuery } from '@/store';
import { showToast } from '@/utils/toast';

export default function WriteReview(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetRequestQuery({ id });
  const detail: Href = `/customer/requests/${id}`;
  const shown = shownData(query);
  const mayReview = shown?.actions.includes('review');
  const chosen = useListReceivedQuotesQuery({ id }).currentData?.items.find(
    ({ status }) => status === 'won',
  );
  const isPosted = Boolean(shown?.review);
  const { control, post, write } = useReviewForm(id, isPosted, () => {
    showToast({ tone: 'success', message: t('reviews.posted') });
    router.dismissTo(detail);
  });

  return (
    <Screen
      title={t('reviews.write')}
      back={detail}
      footer={mayReview && <Button label={t('reviews.post')} write={write} onPress={post} />}
    >
      <QueryView query={query}>
        {(request) =>
          mayReview ? (
            <>
              <Intro
                title={t('reviews.question')}
                detail={[
                  chosen && partnerName(chosen.partner, t),
                  format.route(request),
                  format.day(request.moveDate),
                ]
                  .filter(Boolean)
                  .join('\n')}
              />
              <ReviewFields control={control} />
              <Notice message={t('reviews.public')} />
            </>
          ) : (
            <EmptyView
              icon="star-outline"
              title={t(
                request.status === 'completed'
                  ? 'problems.already_reviewed'
                  : 'problems.move_not_completed',
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

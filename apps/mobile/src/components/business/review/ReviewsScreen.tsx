import type { Review } from '@moving-quotes/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/components/layout';
import { ConfirmationDialog, EmptyView, FormTextField } from '@/components/ui';
import type { Reporting } from '@/hooks/review/useReporting';

import { ReviewEntry } from './ReviewEntry';

type Props = Omit<ComponentProps<typeof ListScreen<Review>>, 'keyOf' | 'renderItem' | 'empty'> & {
  reporting: Reporting;
};

/** A partner's reviews, each of which can be reported, under any header. */
export function ReviewsScreen({ reporting, ...list }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListScreen
        {...list}
        keyOf={(review) => review.id}
        renderItem={(review) => (
          <ReviewEntry review={review} onReport={() => reporting.open(review.id)} />
        )}
        empty={
          <EmptyView
            icon="chatbubble-ellipses-outline"
            title={t('reviews.none')}
            message={t('reviews.noneDetail')}
          />
        }
      />
      <ConfirmationDialog
        visible={reporting.isOpen}
        title={t('reviews.reportQuestion')}
        message={t('reviews.reportDetail')}
        confirmLabel={t('reviews.report')}
        write={reporting.write}
        onConfirm={reporting.send}
        onCancel={reporting.close}
      >
        <FormTextField
          multiline
          control={reporting.control}
          name="reason"
          label={t('reviews.reason')}
        />
      </ConfirmationDialog>
    </>
  );
}

import type { HiddenReview } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton, Notice } from '@/components/ui';
import { useRestoreReview } from '@/hooks/support/useModeration';
import { useFormat } from '@/i18n/useFormat';

import { ReviewCaseCard } from './ReviewCaseCard';

export function HiddenReviewCard({ hidden }: { hidden: HiddenReview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const restore = useRestoreReview(hidden.id);
  return (
    <ReviewCaseCard item={hidden} testID="hidden-review">
      <Notice
        title={t('support.hidden.on', { date: format.date(hidden.hiddenAt) })}
        message={hidden.reason}
      />
      <ConfirmButton
        compact
        variant="secondary"
        label={t('support.hidden.restore')}
        question={t('support.hidden.question')}
        message={t('support.hidden.detail')}
        write={restore.write}
        onConfirm={restore.send}
      />
    </ReviewCaseCard>
  );
}

import type { HiddenReview } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton, Notice } from '@/components/ui';
import { useWrite } from '@/hooks/forms/useWrite';
import { useFormat } from '@/i18n/useFormat';
import { useRestoreReviewMutation } from '@/store';

import { ReviewCaseCard } from './ReviewCaseCard';

export function HiddenReviewCard({ hidden }: { hidden: HiddenReview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const restore = useWrite(useRestoreReviewMutation());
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
        write={restore}
        onConfirm={() => restore.run({ id: hidden.id })}
      />
    </ReviewCaseCard>
  );
}

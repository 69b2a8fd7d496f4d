import { businessFields, type IssueTarget, type SubmissionReview } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { fieldText } from '../verification/describe';
import { BusinessFacts } from '../verification/Facts';

/** The business fields as typed, each changed one with what it was before. */
export function TypedFields({ review }: { review: SubmissionReview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function markOf(target: IssueTarget): ReactNode {
    const field = businessFields.find((name) => name === target);
    const before = review.changes.find((change) => change.target === target)?.before;
    if (!field || !before) return null;
    const label = t('operator.was', { value: fieldText(field, before, format) });
    return <StatusChip tone="warning" label={label} />;
  }

  return <BusinessFacts business={review.submission} markOf={markOf} />;
}

import { isBusinessField, type IssueTarget, type SubmissionReview } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { fieldText } from '../verification/describe';

type Props = { review: SubmissionReview; target: IssueTarget };

/** Says that a field or document has changed, or that it should have and has not. */
export function ChangeMark({ review, target }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (review.unfixed.includes(target))
    return <StatusChip tone="danger" label={t('verification.same')} />;

  const change = review.changes.find((other) => other.target === target);
  if (!change) return null;
  const label =
    change.before && isBusinessField(target)
      ? t('operator.was', { value: fieldText(target, change.before, format, t) })
      : t('verification.changed');
  return <StatusChip tone="warning" label={label} />;
}

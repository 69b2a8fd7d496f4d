import type { IssueTarget, SubmissionReview } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';

import { sharedTargets } from './describe';

type Props = { review: SubmissionReview; target: IssueTarget };

export function SharedMark({ review, target }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!review.duplicates.flatMap(sharedTargets).includes(target)) return null;
  return <StatusChip tone="danger" icon="flag" label={t('operator.shared')} />;
}

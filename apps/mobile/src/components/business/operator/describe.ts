import type { Duplicate, IssueTarget, TrackRecord } from '@moving-quotes/core';
import type { TFunction } from 'i18next';

import { targetsText } from '../verification/describe';

export function trackRecordText(record: TrackRecord, t: TFunction): string {
  const { jobsCompleted, ratingAvg, ratingCount } = record;
  const rating =
    ratingCount > 0
      ? t('operator.rating', { average: ratingAvg.toFixed(1), count: ratingCount })
      : t('operator.noReviews');
  return `${t('operator.jobs', { count: jobsCompleted })} · ${rating}`;
}

/** The fields and documents of a submission that another account has too. */
export function sharedTargets({ shared, sharedDocuments }: Duplicate): IssueTarget[] {
  return [...shared.filter((detail) => detail !== 'document'), ...sharedDocuments];
}

export function sharedText({ shared, sharedDocuments }: Duplicate, t: TFunction): string {
  const fields = targetsText(
    shared.filter((detail) => detail !== 'document'),
    t,
  );
  const files = targetsText(sharedDocuments, t);
  return [
    fields && t('operator.sameFields', { names: fields }),
    files && t('operator.sameFiles', { names: files }),
  ]
    .filter(Boolean)
    .join('\n');
}

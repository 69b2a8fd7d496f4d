import type { SubmissionReview } from '@moving-quotes/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { whenAndWho } from '../verification/describe';

/** Why a submission can no longer be decided, and the way on. */
export function ClosedNotice({ review }: { review: SubmissionReview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { submission, partner } = review;

  if (submission.status === 'replaced') {
    return (
      <>
        <Notice tone="warning" message={t('problems.submission_replaced')} />
        <Button
          label={t('operator.openNewest')}
          onPress={() => router.replace(`/operator/verifications/${partner.submissionId}`)}
        />
      </>
    );
  }

  const decision = partner.history.find(
    ({ event, submissionId }) =>
      (event === 'approve' || event === 'reject') && submissionId === submission.submissionId,
  );
  return (
    <>
      {decision ? (
        <Notice
          title={t('operator.decided', {
            status: t(`terms.submissionStatus.${submission.status}`),
          })}
          message={whenAndWho(decision, format)}
        />
      ) : (
        <Notice
          tone="warning"
          message={t(
            submission.status === 'withdrawn' ? 'problems.submission_withdrawn' : 'operator.onHold',
          )}
        />
      )}
      <Button
        variant="secondary"
        label={t('operator.toQueue')}
        onPress={() => router.dismissTo('/operator')}
      />
    </>
  );
}

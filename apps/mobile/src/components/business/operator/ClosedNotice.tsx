import type { SubmissionReview } from '@moving-quotes/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { whenAndWho } from '../verification/describe';
import { Halves } from './Halves';

type Props = { review: SubmissionReview };

function WhyClosed({ review: { submission, partner } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status } = submission;
  if (status === 'pending') return <Notice tone="warning" message={t('operator.onHold')} />;
  if (status === 'replaced' || status === 'withdrawn')
    return <Notice tone="warning" message={t(`problems.submission_${status}`)} />;

  const decision = partner.history.find(
    ({ event, submissionId }) =>
      (event === 'approve' || event === 'reject') && submissionId === submission.submissionId,
  );
  return (
    <Notice
      title={t('operator.decided', { status: t(`terms.submissionStatus.${status}`) })}
      message={decision && whenAndWho(decision, format)}
    />
  );
}

/** Why a submission can no longer be decided, and the way on. */
export function ClosedNotice({ review }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Halves first={<WhyClosed review={review} />}>
      {review.submission.status === 'replaced' ? (
        <Button
          label={t('operator.openNewest')}
          onPress={() => router.replace(`/operator/verifications/${review.partner.submissionId}`)}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('operator.toQueue')}
          onPress={() => router.dismissTo('/operator')}
        />
      )}
    </Halves>
  );
}

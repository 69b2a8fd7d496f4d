import { findDocument, isInsured, koreanDay, type SubmissionReview } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Notice, Row, StatusChip, Text } from '@/components/ui';
import { useNow } from '@/contexts/clock';

import { groundsText } from '../verification/describe';
import { VerificationChip } from '../verification/VerificationChip';
import { PartnerItem } from './PartnerItem';
import { WaitingChip } from './QueueCard';

/** Who is applying, and whatever should make the operator look twice. */
export function ReviewFlags({ review }: { review: SubmissionReview }): ReactElement {
  const { t } = useTranslation();
  const { submission, partner, changes, duplicates, numberFlagged } = review;
  const today = koreanDay(useNow());
  const policyEnd = findDocument(submission, 'cargo_insurance')?.expiresOn;
  const isPending = submission.status === 'pending';
  const lastDecision = partner.history
    .filter(({ event }) => event === 'approve' || event === 'reject')
    .at(-1);

  return (
    <Column>
      <Text role="heading" aria-level={2} variant="headline">
        {submission.businessName}
      </Text>
      <Row wrap>
        {submission.status !== 'replaced' && <VerificationChip status={submission.status} />}
        {isPending && partner.verification === 'approved' && (
          <StatusChip tone="brand" label={t('operator.kind.change')} />
        )}
        {isPending && <WaitingChip since={submission.submittedAt} />}
      </Row>
      {numberFlagged && <Notice tone="danger" icon="flag" message={t('operator.numberFlagged')} />}
      {duplicates.length > 0 && (
        <Notice
          tone="warning"
          title={t('operator.duplicates')}
          message={t('operator.duplicatesDetail')}
        >
          {duplicates.map((other) => (
            <PartnerItem key={other.userId} partner={other} />
          ))}
        </Notice>
      )}
      {policyEnd && !isInsured(policyEnd, today) && (
        <Notice tone="warning" message={t('operator.policyExpired')} />
      )}
      {isPending && lastDecision?.event === 'reject' && (
        <Notice title={t('operator.lastRejection')} message={groundsText(lastDecision, t)} />
      )}
      {changes.length > 0 && (
        <Notice
          tone="brand"
          icon="create"
          title={t('operator.changes')}
          message={changes.map(({ target }) => t(`terms.target.${target}`)).join(', ')}
        />
      )}
    </Column>
  );
}

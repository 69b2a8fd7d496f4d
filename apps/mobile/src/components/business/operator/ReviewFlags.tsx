import { findDocument, isInsured, koreanDay, type SubmissionReview } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Notice, Row, StatusChip, Text } from '@/components/ui';
import { useNow } from '@/contexts/clock';

import { groundsText, targetsText } from '../verification/describe';
import { VerificationChip } from '../verification/VerificationChip';
import { trackRecordText } from './describe';
import { DuplicateCard } from './DuplicateCard';
import { WaitingChip } from './WaitingChip';

/** Who is applying, and whatever should make the operator look twice. */
export function ReviewFlags({ review }: { review: SubmissionReview }): ReactElement {
  const { t } = useTranslation();
  const { submission, partner, changes, unfixed, duplicates, formerRecord, numberFlagged } = review;
  const today = koreanDay(useNow());
  const policyEnd = findDocument(submission, 'cargo_insurance')?.expiresOn;
  const isPending = submission.status === 'pending';
  const lastDecision = partner.history
    .filter(({ event }) => event === 'approve' || event === 'reject' || event === 'revoke')
    .at(-1);

  return (
    <Column>
      <Text role="heading" aria-level={2} variant="headline">
        {submission.businessName}
      </Text>
      <Row wrap>
        {submission.status === 'replaced' || submission.status === 'withdrawn' ? (
          <StatusChip tone="neutral" label={t(`terms.submissionStatus.${submission.status}`)} />
        ) : (
          <VerificationChip status={submission.status} />
        )}
        {isPending && partner.verification === 'approved' && (
          <StatusChip tone="brand" label={t('operator.kind.change')} />
        )}
        {isPending && <WaitingChip since={submission.submittedAt} />}
      </Row>
      {numberFlagged && <Notice tone="danger" icon="flag" message={t('operator.numberFlagged')} />}
      {formerRecord && (
        <Notice
          tone="warning"
          icon="time"
          title={t('operator.formerRecord')}
          message={trackRecordText(formerRecord, t)}
        />
      )}
      {duplicates.length > 0 && (
        <Notice
          tone="warning"
          icon="flag"
          title={t('operator.duplicates')}
          message={t(
            duplicates.some(({ shared }) => shared.includes('bizRegNo'))
              ? 'operator.oneHolder'
              : 'operator.duplicatesDetail',
          )}
        >
          {duplicates.map((other) => (
            <DuplicateCard key={other.userId} duplicate={other} />
          ))}
        </Notice>
      )}
      {policyEnd && !isInsured(policyEnd, today) && (
        <Notice tone="warning" message={t('operator.policyExpired')} />
      )}
      {isPending && lastDecision && lastDecision.event !== 'approve' && (
        <Notice
          title={t(
            lastDecision.event === 'revoke' ? 'operator.lastRevocation' : 'operator.lastRejection',
          )}
          message={groundsText(lastDecision, t)}
        />
      )}
      {unfixed.length > 0 && (
        <Notice tone="warning" title={t('operator.unfixed')} message={targetsText(unfixed, t)} />
      )}
      {changes.length > 0 && (
        <Notice
          tone="brand"
          icon="create"
          title={t('operator.changes')}
          message={targetsText(
            changes.map(({ target }) => target),
            t,
          )}
        />
      )}
    </Column>
  );
}

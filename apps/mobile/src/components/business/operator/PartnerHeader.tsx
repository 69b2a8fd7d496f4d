import type { PartnerDetail } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Intro, Notice, Row, StatusChip } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { InsuranceChip } from '../verification/InsuranceChip';
import { VerificationChip } from '../verification/VerificationChip';
import { trackRecordText } from './describe';
import { openSubmission } from './links';

export function PartnerHeader({ partner }: { partner: PartnerDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { suspendReason, insuredUntil, verifiedAt } = partner;
  const {
    earlyCompletions: count,
    earlyCompletionCustomers: customers,
    backOuts,
  } = partner.conduct;
  const conduct = [
    count > 0 && t('operator.conduct.early', { jobs: count, customers }),
    backOuts > 0 && t('operator.conduct.backOuts', { jobs: backOuts }),
  ].filter(Boolean);
  return (
    <Column>
      <Intro title={partner.businessName} detail={trackRecordText(partner, t)} />
      <Row wrap>
        <VerificationChip status={partner.verification} revoked={partner.revoked} />
        {verifiedAt && (
          <StatusChip
            tone="neutral"
            label={t('operator.lastChecked', { date: format.date(verifiedAt) })}
          />
        )}
        {insuredUntil && <InsuranceChip until={insuredUntil} />}
      </Row>
      {suspendReason && (
        <Notice tone="danger" title={t('operator.reason')} message={suspendReason} />
      )}
      {conduct.length > 0 && (
        <Notice tone="warning" title={t('operator.conduct.title')} message={conduct.join('\n')} />
      )}
      {partner.submission.status === 'pending' && (
        <Notice tone="brand" message={t('operator.hasPending')}>
          <Button
            compact
            label={t('operator.review')}
            onPress={() => openSubmission(partner.submissionId)}
          />
        </Notice>
      )}
    </Column>
  );
}

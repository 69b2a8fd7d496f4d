import type { PartnerProfile } from '@moving-quotes/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Intro, Notice, Row } from '@/components/ui';

import { InsuranceChip } from '../verification/VerificationStatusCard';
import { VerificationChip } from '../verification/VerificationChip';

export function PartnerHeader({ profile }: { profile: PartnerProfile }): ReactElement {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, suspendReason, insuredUntil } = profile;
  const record = [
    t('operator.jobs', { count: profile.jobsCompleted }),
    ratingCount > 0
      ? t('operator.rating', { average: ratingAvg.toFixed(1), count: ratingCount })
      : t('operator.noReviews'),
  ];
  return (
    <Column>
      <Intro title={profile.businessName} detail={record.join(' · ')} />
      <Row wrap>
        <VerificationChip status={profile.verification} />
        {insuredUntil && <InsuranceChip until={insuredUntil} />}
      </Row>
      {suspendReason && (
        <Notice tone="danger" title={t('operator.reason')} message={suspendReason} />
      )}
      {profile.submission.status === 'pending' && (
        <Notice tone="brand" message={t('operator.hasPending')}>
          <Button
            compact
            label={t('operator.review')}
            onPress={() => router.push(`/operator/verifications/${profile.submissionId}`)}
          />
        </Notice>
      )}
    </Column>
  );
}

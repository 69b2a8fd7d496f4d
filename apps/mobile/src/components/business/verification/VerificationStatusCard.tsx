import { isInsured, koreanDay, type PartnerProfile } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, Notice, Row, StatusChip, Text } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useFormat } from '@/i18n/useFormat';

import { faultsText, faultyTargets } from './describe';
import { displayStatusOf, statusStyle } from './statusStyle';
import { VerificationChip } from './VerificationChip';

export function InsuranceChip({ until }: { until: string }): ReactElement {
  const { t } = useTranslation();
  const date = useFormat().date(until);
  return isInsured(until, koreanDay(useNow())) ? (
    <StatusChip tone="brand" icon="umbrella" label={t('verification.insuredUntil', { date })} />
  ) : (
    <StatusChip tone="danger" icon="warning" label={t('verification.insuranceEnded', { date })} />
  );
}

/** Where a partner stands, why, and what to do next. */
export function VerificationStatusCard({ profile }: { profile: PartnerProfile }): ReactElement {
  const { t } = useTranslation();
  const { verification, insuredUntil, suspendReason, rejectReason } = profile;
  const standing = displayStatusOf(profile);
  const reason = suspendReason ?? rejectReason;
  const issues = suspendReason ? [] : profile.issues;

  return (
    <Card testID="standing" gap="lg">
      <Row gap="lg">
        <IconTile large {...statusStyle[verification]} />
        <Column grow gap="xs">
          <Row>
            <VerificationChip status={verification} />
          </Row>
          <Text role="heading" aria-level={2} aria-live="polite" variant="title">
            {t(`verification.standing.${standing}.title`)}
          </Text>
        </Column>
      </Row>
      <Text ink="secondary">{t(`verification.standing.${standing}.detail`)}</Text>
      {verification === 'approved' && insuredUntil && (
        <Row>
          <InsuranceChip until={insuredUntil} />
        </Row>
      )}
      {reason && (
        <Column gap="sm">
          <Notice icon="chatbox-ellipses" title={t('verification.reason')} message={reason} />
          {faultyTargets(issues).map((target) => (
            <Notice
              key={target}
              tone="danger"
              title={t(`terms.target.${target}`)}
              message={faultsText(issues, target, t)}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}

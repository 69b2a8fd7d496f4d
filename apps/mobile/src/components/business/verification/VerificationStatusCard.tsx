import type { PartnerProfile } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, Notice, Row, Text } from '@/components/ui';

import { faultsText, faultyTargets } from './describe';
import { InsuranceChip } from './InsuranceChip';
import { displayStatusOf, statusStyle } from './statusStyle';
import { VerificationChip } from './VerificationChip';

/** Where a partner stands, why, and what to do next. */
export function VerificationStatusCard({ profile }: { profile: PartnerProfile }): ReactElement {
  const { t } = useTranslation();
  const { verification, insuredUntil, suspendReason, rejectReason } = profile;
  const status = displayStatusOf(profile);
  const reason = suspendReason ?? rejectReason;
  const issues = suspendReason ? [] : profile.issues;

  return (
    <Card testID="verification-status" gap="lg">
      <Row gap="lg">
        <IconTile large {...statusStyle[verification]} />
        <Column grow gap="xs">
          <Row>
            <VerificationChip status={verification} revoked={profile.revoked} />
          </Row>
          <Text role="heading" aria-level={2} aria-live="polite" variant="title">
            {t(`verification.status.${status}.title`)}
          </Text>
        </Column>
      </Row>
      <Text ink="secondary">{t(`verification.status.${status}.detail`)}</Text>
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

import { formatRegistrationNumber, type Recheck } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FieldMessage, ItemRow, Row, StatusChip } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { InsuranceChip } from '../verification/InsuranceChip';
import { HometaxButton } from './HometaxButton';
import { openPartner } from './links';
import { RecheckButton } from './RecheckButton';

export function RecheckCard({ partner }: { partner: Recheck }): ReactElement {
  const { t } = useTranslation();
  const { bizRegNo, approvalIsOld, insuranceEndsOn } = partner;
  const date = useFormat().date(partner.verifiedAt);
  return (
    <Card gap="sm" testID="recheck">
      <ItemRow
        icon={approvalIsOld ? 'calendar' : 'umbrella'}
        title={partner.businessName}
        detail={formatRegistrationNumber(bizRegNo)}
        onPress={() => openPartner(partner.userId)}
      />
      <Row wrap>
        <StatusChip
          tone={approvalIsOld ? 'warning' : 'neutral'}
          label={t('operator.lastChecked', { date })}
        />
        {insuranceEndsOn && <InsuranceChip until={insuranceEndsOn} />}
      </Row>
      {insuranceEndsOn && <FieldMessage hint={t('operator.awaitsRenewal')} />}
      {approvalIsOld && (
        <Row wrap>
          <HometaxButton bizRegNo={bizRegNo} />
          <RecheckButton partner={partner} />
        </Row>
      )}
    </Card>
  );
}

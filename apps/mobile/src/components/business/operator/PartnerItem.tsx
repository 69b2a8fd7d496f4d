import { formatRegistrationNumber, type PartnerRow } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ItemRow, Row, useIsLargeText } from '@/components/ui';

import { statusStyle } from '../verification/statusStyle';
import { VerificationChip } from '../verification/VerificationChip';
import { openPartner } from './links';

export function PartnerItem({ partner }: { partner: PartnerRow }): ReactElement {
  const { t } = useTranslation();
  const { verification, pendingName: name } = partner;
  const details = [
    formatRegistrationNumber(partner.bizRegNo),
    name && t('operator.pendingName', { name }),
  ];
  const isLargeText = useIsLargeText();
  const chip = <VerificationChip status={verification} revoked={partner.revoked} />;
  return (
    <Column gap="none">
      <ItemRow
        {...statusStyle[verification]}
        title={partner.businessName}
        detail={details.filter(Boolean).join('\n')}
        trailing={!isLargeText && chip}
        onPress={() => openPartner(partner.userId)}
      />
      {isLargeText && <Row>{chip}</Row>}
    </Column>
  );
}

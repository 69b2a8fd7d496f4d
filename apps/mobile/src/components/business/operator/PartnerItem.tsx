import { formatRegistrationNumber, type PartnerRow } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/ui';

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
  return (
    <ItemRow
      {...statusStyle[verification]}
      title={partner.businessName}
      detail={details.filter(Boolean).join('\n')}
      trailing={<VerificationChip status={verification} revoked={partner.revoked} />}
      onPress={() => openPartner(partner.userId)}
    />
  );
}

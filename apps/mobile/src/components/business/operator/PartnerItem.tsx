import { formatRegistrationNumber, type PartnerRow } from '@moving-quotes/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ItemRow } from '@/components/ui';

import { statusStyle } from '../verification/statusStyle';
import { VerificationChip } from '../verification/VerificationChip';

export function PartnerItem({ partner }: { partner: PartnerRow }): ReactElement {
  return (
    <ItemRow
      {...statusStyle[partner.verification]}
      title={partner.businessName}
      detail={formatRegistrationNumber(partner.bizRegNo)}
      trailing={<VerificationChip status={partner.verification} />}
      onPress={() => router.push(`/operator/partners/${partner.userId}`)}
    />
  );
}

import type { VerificationStatus } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';

import { statusStyle } from './statusStyle';

type Props = { status: VerificationStatus; revoked?: boolean };

export function VerificationChip({ status, revoked }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t(`terms.verificationStatus.${revoked ? 'revoked' : status}`);
  return <StatusChip label={label} tone={statusStyle[status].tone} />;
}

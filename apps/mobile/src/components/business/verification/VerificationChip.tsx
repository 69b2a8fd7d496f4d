import type { VerificationStatus } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';

import { statusStyle } from './statusStyle';

export function VerificationChip({ status }: { status: VerificationStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip label={t(`terms.verificationStatus.${status}`)} tone={statusStyle[status].tone} />
  );
}

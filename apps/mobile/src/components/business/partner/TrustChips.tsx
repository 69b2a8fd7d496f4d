import type { PartnerSummary } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';

export function TrustChips({ partner }: { partner: PartnerSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {partner.verified && (
        <StatusChip tone="brand" icon="shield-checkmark" label={t('partners.verified')} />
      )}
      {partner.insured && <StatusChip tone="brand" icon="umbrella" label={t('partners.insured')} />}
    </>
  );
}

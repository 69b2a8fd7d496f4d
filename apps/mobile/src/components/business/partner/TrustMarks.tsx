import type { PartnerSummary } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, type IconName } from '@/components/ui';

function Mark({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} size="small" ink="brand" />
      <Text variant="tinyStrong" ink="brand">
        {label}
      </Text>
    </Row>
  );
}

/** On a quote, `insured` is judged on the day of its move. */
export function TrustMarks({ partner }: { partner: PartnerSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {partner.verified && <Mark icon="shield-checkmark" label={t('partners.verified')} />}
      {partner.insured && <Mark icon="umbrella" label={t('partners.insured')} />}
    </>
  );
}

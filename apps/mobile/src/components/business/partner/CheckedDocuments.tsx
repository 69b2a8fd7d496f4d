import type { PublicPartner } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, Card, Divider, Icon, ItemRow, Notice, Row } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

/** What stands behind the badge. Insurance that has since run out is left off. */
export function CheckedDocuments({ partner }: { partner: PublicPartner }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (!partner.verified || !partner.verifiedAt)
    return <Notice tone="danger" message={t('partners.suspended')} />;

  const checks = partner.checks.filter((check) => check !== 'insurance_valid' || partner.insured);
  const cover = partner.insuredUntil
    ? t('partners.insuredUntil', { date: format.date(partner.insuredUntil) })
    : undefined;

  return (
    <Card gap="sm">
      <ItemRow
        icon="shield-checkmark"
        title={t('partners.checked')}
        detail={t('partners.checkedOn', { date: format.date(partner.verifiedAt) })}
      />
      <Divider />
      {checks.map((check) => (
        <Row key={check} align="flex-start">
          <Icon name="checkmark-circle" ink="success" />
          <Caption
            variant="small"
            title={t(`terms.check.${check}`)}
            detail={check === 'insurance_valid' ? cover : undefined}
          />
        </Row>
      ))}
    </Card>
  );
}

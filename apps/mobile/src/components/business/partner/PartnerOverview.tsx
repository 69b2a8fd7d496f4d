import { formatRegistrationNumber, type PublicPartner, type Region } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, FactRow, Intro, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { CheckedDocuments } from './CheckedDocuments';
import { partnerName } from './partnerName';
import { RatingLine } from './RatingLine';
import { TrustMarks } from './TrustMarks';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column grow gap="xs">
      <Text variant="tiny" ink="secondary" align="center">
        {label}
      </Text>
      <Text variant="bodyStrong" align="center">
        {value}
      </Text>
    </Column>
  );
}

type Props = {
  partner: PublicPartner;
  /** Every region, to name the partner's. */
  regions: Region[];
};

export function PartnerOverview({ partner, regions }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const served = regions.filter(({ code }) => partner.regions.includes(code));

  return (
    <Column gap="lg">
      <Column gap="sm">
        <Intro title={partnerName(partner, t)} />
        <Row wrap gap="md">
          <RatingLine partner={partner} />
          <TrustMarks partner={partner} />
        </Row>
      </Column>
      <Card muted>
        <Row align="flex-start">
          <Figure
            label={t('partners.years')}
            value={t('partners.yearCount', { count: partner.yearsActive })}
          />
          <Figure
            label={t('partners.jobs')}
            value={t('partners.jobCount', { count: partner.jobsCompleted })}
          />
          <Figure
            label={t('partners.vehicle')}
            value={t(`terms.vehicleType.${partner.vehicleType}`)}
          />
        </Row>
      </Card>
      <CheckedDocuments partner={partner} />
      <Card>
        <FactRow
          label={t('terms.target.bizRegNo')}
          value={formatRegistrationNumber(partner.bizRegNo)}
        />
        <FactRow
          label={t('terms.target.moveTypes')}
          value={partner.moveTypes.map((type) => t(`terms.moveType.${type}`)).join(' · ')}
        />
        {served.length > 0 && (
          <FactRow
            label={t('terms.target.regions')}
            value={served.map(format.region).join(' · ')}
          />
        )}
      </Card>
    </Column>
  );
}

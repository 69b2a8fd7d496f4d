import {
  businessFields,
  type Business,
  type IssueTarget,
  type Offering,
  type PartnerDocument,
  type Region,
} from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  FactRow,
  FieldMessage,
  PhotoTile,
  Row,
  Text,
  TitledGroup,
} from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { fieldText } from './describe';

type GroupProps = {
  title?: string;
  action?: ReactNode;
  /** What to show under a value, such as a chip that says it has changed. */
  markOf?: (target: IssueTarget) => ReactNode;
};

export function BusinessFacts({
  business,
  title,
  action,
  markOf,
}: GroupProps & { business: Business }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <TitledGroup title={title ?? t('verification.step.business.name')} action={action}>
      <Card>
        {businessFields.map((field) => (
          <FactRow
            key={field}
            label={t(`terms.target.${field}`)}
            value={fieldText(field, business[field], format, t)}
          >
            {markOf?.(field)}
          </FactRow>
        ))}
      </Card>
    </TitledGroup>
  );
}

export function ServiceFacts({
  offering,
  regions = [],
  action,
  markOf,
}: GroupProps & { offering: Offering; regions: Region[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const served = regions.filter(({ code }) => offering.regions.includes(code));
  const facts = [
    ['vehicleType', t(`terms.vehicleType.${offering.vehicleType}`)],
    ['moveTypes', offering.moveTypes.map((type) => t(`terms.moveType.${type}`)).join(' · ')],
    ['regions', served.map(format.region).join(' · ')],
  ] as const;
  return (
    <TitledGroup title={t('verification.step.service.name')} action={action}>
      <Card>
        {facts.map(([field, value]) => (
          <FactRow key={field} label={t(`terms.target.${field}`)} value={value}>
            {markOf?.(field)}
          </FactRow>
        ))}
      </Card>
    </TitledGroup>
  );
}

export function DocumentFacts({
  documents,
  title,
  action,
  markOf,
}: GroupProps & { documents: PartnerDocument[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <TitledGroup title={title ?? t('verification.step.documents.name')} action={action}>
      <Card>
        {documents.map(({ kind, url, expiresOn }) => (
          <Row key={kind} gap="lg">
            <PhotoTile url={url} label={t(`terms.target.${kind}`)} />
            <Column grow gap="xs" align="flex-start">
              <Text variant="smallStrong">{t(`terms.target.${kind}`)}</Text>
              <FieldMessage
                hint={expiresOn && t('verification.expires', { date: format.date(expiresOn) })}
              />
              {markOf?.(kind)}
            </Column>
          </Row>
        ))}
      </Card>
    </TitledGroup>
  );
}

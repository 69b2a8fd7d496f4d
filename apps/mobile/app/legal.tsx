import { businessDetails, type LegalInfo } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { MissingData, Screen } from '@/components/layout';
import { Button, Card, Column, FactRow, Notice, Text, TitledGroup } from '@/components/ui';
import { legalTexts, type DataUse, type LegalTexts } from '@/i18n/legalTexts';
import { useFormat } from '@/i18n/useFormat';
import { useGetLegalInfoQuery } from '@/store';

const ASPECTS = ['what', 'who', 'howLong'] as const;

function Paragraphs({ title, lines }: { title: string; lines: string[] }): ReactElement {
  return (
    <TitledGroup title={title} gap="sm">
      {lines.map((line) => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
    </TitledGroup>
  );
}

function DataUseCard({
  use,
  labels,
}: {
  use: DataUse;
  labels: LegalTexts['labels'];
}): ReactElement {
  return (
    <Card>
      <Text role="heading" aria-level={3} variant="bodyStrong">
        {use.title}
      </Text>
      {ASPECTS.map((aspect) => (
        <Column key={aspect} gap="xs">
          <Text variant="smallStrong" ink="secondary">
            {labels[aspect]}
          </Text>
          <Text variant="small">{use[aspect]}</Text>
        </Column>
      ))}
    </Card>
  );
}

function DocumentLink({ label, url }: { label: string; url?: string }): ReactNode {
  return (
    url && (
      <Button
        variant="secondary"
        icon="open-outline"
        label={label}
        onPress={() => Linking.openURL(url)}
      />
    )
  );
}

function BusinessDetails({
  business,
  texts,
}: Pick<LegalInfo, 'business'> & { texts: LegalTexts }): ReactNode {
  const given = businessDetails.filter((detail) => business[detail]);
  if (given.length === 0) return null;
  return (
    <TitledGroup title={texts.businessTitle} gap="sm">
      {given.map((detail) => (
        <FactRow key={detail} label={texts.business[detail]} value={business[detail]} />
      ))}
    </TitledGroup>
  );
}

/** Open to everyone. Only the owner's own details and links come from the server. */
export default function Legal(): ReactElement {
  const { t } = useTranslation();
  const texts = legalTexts[useFormat().language];
  const query = useGetLegalInfoQuery();
  return (
    <Screen title={t('auth.legal')} back="/">
      <Notice tone="brand" message={t('auth.intermediary')} />
      <Paragraphs title={texts.rulesTitle} lines={texts.rules} />
      <DocumentLink label={texts.fullTerms} url={query.data?.termsUrl} />
      <TitledGroup title={texts.privacyTitle} detail={texts.privacyIntro}>
        {texts.uses.map((use) => (
          <DataUseCard key={use.title} use={use} labels={texts.labels} />
        ))}
      </TitledGroup>
      <Paragraphs title={texts.rightsTitle} lines={texts.rights} />
      <DocumentLink label={texts.fullPolicy} url={query.data?.privacyUrl} />
      {query.data ? (
        <BusinessDetails business={query.data.business} texts={texts} />
      ) : (
        <TitledGroup title={texts.businessTitle}>
          <MissingData query={query} />
        </TitledGroup>
      )}
    </Screen>
  );
}

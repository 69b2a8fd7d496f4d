import {
  appraise,
  services,
  type Appraisal,
  type ReceivedQuote,
  type Service,
} from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SideBySide, TapGuard, Text, type SideBySideRow } from '@/components/ui';
import { space, type Tone } from '@/design-system';
import { useFormat } from '@/i18n/useFormat';

import { RatingLine } from '../partner/RatingLine';
import { ChooseButton } from './ChooseButton';
import { ExtraChargesCell, NameCell, NoteCell, PriceCell, TextCell, TickCell } from './QuoteCells';

type QuoteRow = SideBySideRow<ReceivedQuote>;

function factRow(label: string, factOf: (quote: ReceivedQuote) => string): QuoteRow {
  return { label, cell: (quote) => <TextCell text={factOf(quote)} /> };
}

type Props = {
  quotes: ReceivedQuote[];
  wants: Service[];
  onChoose: (quote: ReceivedQuote) => void;
};

export function ComparisonTable({ quotes, wants, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const highest = Math.max(...quotes.map(({ priceKrw }) => priceKrw));
  const appraisalOf = (quote: ReceivedQuote): Appraisal | undefined =>
    quotes.length > 1 ? appraise(quote, quotes, wants) : undefined;
  const bestTone = (quote: ReceivedQuote): Tone | undefined =>
    appraisalOf(quote)?.isBestDeal ? 'success' : undefined;

  function serviceRow(service: Service): QuoteRow {
    const wanted = wants.includes(service);
    return {
      label: t(`terms.service.${service}`),
      detail: wanted ? t('comparison.wanted') : undefined,
      toneOf: ({ includes }) => (wanted && !includes.includes(service) ? 'warning' : undefined),
      cell: ({ includes }) => <TickCell has={includes.includes(service)} wanted={wanted} />,
    };
  }

  const head: QuoteRow[] = [
    {
      label: t('comparison.partner'),
      tight: true,
      toneOf: bestTone,
      cell: (quote) => <NameCell quote={quote} />,
    },
    {
      label: t('comparison.price'),
      toneOf: bestTone,
      cell: (quote) => <PriceCell quote={quote} appraisal={appraisalOf(quote)} highest={highest} />,
    },
  ];

  const others = services.filter((service) => !wants.includes(service));
  const offered = others.filter((service) =>
    quotes.some(({ includes }) => includes.includes(service)),
  );
  const unoffered = others.filter((service) => !offered.includes(service));

  const rows: QuoteRow[] = [
    {
      label: t('comparison.term.extraCharges'),
      toneOf: ({ extraCharges }) => (extraCharges?.length === 0 ? undefined : 'warning'),
      cell: (quote) => <ExtraChargesCell quote={quote} />,
    },
    ...wants.map(serviceRow),
    factRow(t('comparison.term.crew'), ({ crew }) => format.crew(crew)),
    factRow(t('comparison.term.trucks'), ({ trucks }) => format.trucks(trucks)),
    { label: t('comparison.term.note'), cell: (quote) => <NoteCell quote={quote} /> },
    {
      label: t('partners.rating'),
      cell: ({ partner }) => <RatingLine centred partner={partner} />,
    },
    factRow(t('partners.jobs'), ({ partner }) =>
      t('partners.jobCount', { count: partner.jobsCompleted }),
    ),
    factRow(t('partners.years'), ({ partner }) =>
      t('partners.yearCount', { count: partner.yearsActive }),
    ),
    { label: t('partners.insurance'), cell: ({ partner }) => <TickCell has={partner.insured} /> },
    ...offered.map(serviceRow),
  ];

  const foot: QuoteRow = {
    label: t('comparison.decision'),
    cell: (quote) => (
      <View style={styles.action}>
        {quote.outdated ? (
          <Text variant="tiny" ink="secondary" align="center">
            {t('comparison.awaitingPartner')}
          </Text>
        ) : (
          <TapGuard watch={quotes.indexOf(quote)}>
            <ChooseButton
              quote={quote}
              isRecommended={appraisalOf(quote)?.isBestDeal}
              onChoose={onChoose}
            />
          </TapGuard>
        )}
      </View>
    ),
  };

  return (
    <SideBySide
      label={t('comparison.compareTitle')}
      items={quotes}
      head={head}
      rows={rows}
      folded={{
        label: t('comparison.unoffered', { count: unoffered.length }),
        rows: unoffered.map(serviceRow),
      }}
      foot={foot}
    />
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
});

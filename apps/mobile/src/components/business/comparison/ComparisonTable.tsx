import { appraise, services, type ReceivedQuote, type Service } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ClampedText,
  Icon,
  SideBySide,
  StatusChip,
  TapGuard,
  Text,
  type SideBySideRow,
} from '@/components/ui';
import { space, type Ink } from '@/design-system';
import { useFormat } from '@/i18n/useFormat';

import { partnerName } from '../partner/partnerName';
import { RatingLine } from '../partner/RatingLine';
import { ChooseButton } from './ChooseButton';
import { PartnerLink } from './PartnerLink';
import { PriceGap } from './PriceGap';

/** From here on, a price in large figures would not fit a phone's column. */
const LONG_PRICE = 1_000_000;

type QuoteRow = SideBySideRow<ReceivedQuote>;

function Fact({ text, ink }: { text: string; ink?: Ink }): ReactElement {
  return (
    <Text variant={ink ? 'smallStrong' : 'small'} ink={ink} align="center">
      {text}
    </Text>
  );
}

/** A tick or a dash. Something wanted that is lacking is spelled out. */
function Mark({ has, wanted }: { has: boolean; wanted?: boolean }): ReactElement {
  const { t } = useTranslation();
  const label = t(has ? 'comparison.included' : 'comparison.notIncluded');
  if (wanted && !has) return <Fact text={label} ink="warning" />;
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={has ? 'checkmark-circle' : 'remove'} ink={has ? 'success' : 'secondary'} />
    </View>
  );
}

function factRow(label: string, factOf: (quote: ReceivedQuote) => string): QuoteRow {
  return { label, cell: (quote) => <Fact text={factOf(quote)} /> };
}

type Props = {
  quotes: ReceivedQuote[];
  wants: Service[];
  onChoose: (quote: ReceivedQuote) => void;
};

export function ComparisonTable({ quotes, wants, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const priceStyle = quotes.some(({ priceKrw }) => priceKrw >= LONG_PRICE)
    ? 'figureSmall'
    : 'figure';
  const isBest = (quote: ReceivedQuote): boolean => appraise(quote, quotes, wants).isBestDeal;
  const bestTone = (quote: ReceivedQuote): 'success' | undefined =>
    isBest(quote) ? 'success' : undefined;

  function verdict(quote: ReceivedQuote): ReactNode {
    if (quote.outdated) return <StatusChip label={t('terms.outdated')} />;
    if (!isBest(quote))
      return (
        quotes.length > 1 && <PriceGap appraisal={appraise(quote, quotes, wants)} align="center" />
      );
    return (
      <Text variant="tinyStrong" ink="success" align="center">
        {t('comparison.bestDeal')}
      </Text>
    );
  }

  function serviceRow(service: Service): QuoteRow {
    const wanted = wants.includes(service);
    return {
      label: t(`terms.service.${service}`),
      detail: wanted ? t('comparison.wanted') : undefined,
      toneOf: ({ includes }) => (wanted && !includes.includes(service) ? 'warning' : undefined),
      cell: ({ includes }) => <Mark has={includes.includes(service)} wanted={wanted} />,
    };
  }

  const head: QuoteRow[] = [
    {
      label: t('comparison.partner'),
      tight: true,
      toneOf: bestTone,
      cell: ({ partner }) => (
        <PartnerLink partner={partner}>
          <Text variant="smallStrong" ink="brand" align="center" numberOfLines={2}>
            {partnerName(partner, t)}
          </Text>
        </PartnerLink>
      ),
    },
    {
      label: t('comparison.price'),
      toneOf: bestTone,
      cell: (quote) => (
        <>
          <Text variant={priceStyle} ink={quote.outdated ? 'secondary' : 'text'}>
            {format.won(quote.priceKrw)}
          </Text>
          {verdict(quote)}
        </>
      ),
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
      cell: ({ extraCharges }) =>
        extraCharges?.length ? (
          extraCharges.map((charge) => (
            <Fact key={charge.kind} text={format.extraCharge(charge)} ink="warning" />
          ))
        ) : (
          <Fact
            text={format.extraCharges(extraCharges)}
            ink={extraCharges ? 'success' : 'warning'}
          />
        ),
    },
    ...wants.map(serviceRow),
    factRow(t('comparison.term.crew'), ({ crew }) => format.crew(crew)),
    factRow(t('comparison.term.trucks'), ({ trucks }) => format.trucks(trucks)),
    {
      label: t('comparison.term.note'),
      cell: ({ note }) =>
        note ? (
          <View style={styles.note}>
            <ClampedText text={note} lines={6} />
          </View>
        ) : (
          <Fact text="–" />
        ),
    },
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
    { label: t('partners.insurance'), cell: ({ partner }) => <Mark has={partner.insured} /> },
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
            <ChooseButton quote={quote} isRecommended={isBest(quote)} onChoose={onChoose} />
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
  note: { maxWidth: '100%', paddingHorizontal: space.xs },
  action: {
    flexGrow: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
});

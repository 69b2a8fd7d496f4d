import { appraise, services, type ReceivedQuote, type Service } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, SideBySide, Text, type SideBySideRow } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { partnerName } from '../partner/partnerName';
import { RatingLine } from '../partner/RatingLine';
import { ChooseButton } from './ChooseButton';
import { PartnerLink } from './PartnerLink';
import { PriceGap } from './PriceGap';

/** From here on, a price in large figures would not fit a phone's column. */
const LONG_PRICE = 1_000_000;

type QuoteRow = SideBySideRow<ReceivedQuote>;

/** A tick or a dash. Something wanted that is lacking is spelled out. */
function Mark({ has, wanted }: { has: boolean; wanted?: boolean }): ReactElement {
  const { t } = useTranslation();
  const label = t(has ? 'comparison.included' : 'comparison.notIncluded');
  if (wanted && !has) {
    return (
      <Text variant="smallStrong" ink="warning" align="center">
        {label}
      </Text>
    );
  }
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={has ? 'checkmark-circle' : 'remove'} ink={has ? 'success' : 'secondary'} />
    </View>
  );
}

function factRow(label: string, factOf: (quote: ReceivedQuote) => string): QuoteRow {
  return {
    label,
    cell: (quote) => (
      <Text variant="small" align="center">
        {factOf(quote)}
      </Text>
    ),
  };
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

  function serviceRow(service: Service): QuoteRow {
    const wanted = wants.includes(service);
    return {
      label: t(`terms.service.${service}`),
      detail: wanted ? t('comparison.wanted') : undefined,
      toneOf: ({ includes }) => (wanted && !includes.includes(service) ? 'warning' : undefined),
      cell: ({ includes }) => <Mark has={includes.includes(service)} wanted={wanted} />,
    };
  }

  const head: QuoteRow = {
    label: t('comparison.partner'),
    cell: ({ partner }) => (
      <PartnerLink partner={partner}>
        <Text variant="smallStrong" ink="brand" align="center">
          {partnerName(partner, t)}
        </Text>
      </PartnerLink>
    ),
  };

  const rows: QuoteRow[] = [
    {
      label: t('comparison.price'),
      alignsTop: true,
      cell: (quote) => (
        <>
          <Text variant={priceStyle}>{format.won(quote.priceKrw)}</Text>
          {quotes.length > 1 && (
            <PriceGap appraisal={appraise(quote, quotes, wants)} align="center" />
          )}
        </>
      ),
    },
    ...wants.map(serviceRow),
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
    factRow(t('partners.vehicle'), ({ partner }) => t(`terms.vehicleType.${partner.vehicleType}`)),
    { label: t('partners.insurance'), cell: ({ partner }) => <Mark has={partner.insured} /> },
    {
      label: t('comparison.decision'),
      cell: (quote) => (
        <View style={styles.action}>
          <ChooseButton quote={quote} onChoose={onChoose} />
        </View>
      ),
    },
    // The rest are extras, so they come after the action, which then fits on a phone's first screen.
    ...services.filter((service) => !wants.includes(service)).map(serviceRow),
  ];

  return <SideBySide label={t('comparison.compareTitle')} items={quotes} head={head} rows={rows} />;
}

const styles = StyleSheet.create({ action: { alignSelf: 'stretch' } });

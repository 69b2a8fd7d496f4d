import type { Appraisal, ReceivedQuote } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClampedText, Icon, StatusChip, Text } from '@/components/ui';
import { space, type Ink, type TypeStyle } from '@/design-system';
import { useFormat } from '@/i18n/useFormat';

import { partnerName } from '../partner/partnerName';
import { PartnerLink } from './PartnerLink';
import { PriceGap } from './PriceGap';

type Props = { quote: ReceivedQuote };

export function TextCell({ text, ink }: { text: string; ink?: Ink }): ReactElement {
  return (
    <Text variant={ink ? 'smallStrong' : 'small'} ink={ink} align="center">
      {text}
    </Text>
  );
}

/** A tick or a dash. Something wanted that is lacking is spelled out. */
export function TickCell({ has, wanted }: { has: boolean; wanted?: boolean }): ReactElement {
  const { t } = useTranslation();
  const label = t(has ? 'comparison.included' : 'comparison.notIncluded');
  if (wanted && !has) return <TextCell text={label} ink="warning" />;
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={has ? 'checkmark-circle' : 'remove'} ink={has ? 'success' : 'secondary'} />
    </View>
  );
}

export function NameCell({ quote: { partner } }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PartnerLink partner={partner}>
      <Text variant="smallStrong" ink="brand" align="center" numberOfLines={2}>
        {partnerName(partner, t)}
      </Text>
    </PartnerLink>
  );
}

/** The largest figures in which every price fits a phone's column. */
function priceStyle(highest: number): TypeStyle {
  if (highest < 1_000_000) return 'figure';
  return highest < 10_000_000 ? 'bodyStrong' : 'figureSmall';
}

type PriceProps = Props & { appraisal?: Appraisal; highest: number };

export function PriceCell({ quote, appraisal, highest }: PriceProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function verdict(): ReactNode {
    if (quote.outdated) return <StatusChip label={t('terms.outdated')} />;
    if (!appraisal?.isBestDeal)
      return appraisal && <PriceGap appraisal={appraisal} align="center" />;
    return (
      <Text variant="tinyStrong" ink="success" align="center">
        {t('comparison.bestDeal')}
      </Text>
    );
  }

  return (
    <>
      <Text variant={priceStyle(highest)} ink={quote.outdated ? 'secondary' : 'text'}>
        {format.won(quote.priceKrw)}
      </Text>
      {verdict()}
    </>
  );
}

export function ExtraChargesCell({ quote: { extraCharges } }: Props): ReactNode {
  const format = useFormat();
  if (!extraCharges?.length)
    return (
      <TextCell
        text={format.extraCharges(extraCharges)}
        ink={extraCharges ? 'success' : 'warning'}
      />
    );
  return extraCharges.map((charge) => (
    <TextCell key={charge.kind} text={format.extraCharge(charge)} ink="warning" />
  ));
}

export function NoteCell({ quote: { note } }: Props): ReactElement {
  if (!note) return <TextCell text="–" />;
  return (
    <View style={styles.note}>
      <ClampedText text={note} lines={5} />
    </View>
  );
}

const styles = StyleSheet.create({ note: { maxWidth: '100%', paddingHorizontal: space.xs } });

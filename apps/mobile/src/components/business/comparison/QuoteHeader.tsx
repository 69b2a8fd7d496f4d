import type { ReceivedQuote } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { partnerName } from '../partner/partnerName';
import { RatingLine } from '../partner/RatingLine';
import { TrustMarks } from '../partner/TrustMarks';
import { PartnerLink } from './PartnerLink';

type Props = {
  quote: ReceivedQuote;
  /** A remark on the price, under it. */
  children?: ReactNode;
};

/** Who quotes and for how much. It opens the partner's profile. */
export function QuoteHeader({ quote, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { partner } = quote;
  return (
    <PartnerLink partner={partner}>
      {/* A long name keeps the whole line, and the price takes the next. */}
      <Row wrap style={styles.line}>
        <Row gap="none" style={styles.part}>
          <Text variant="bodyStrong">{partnerName(partner, t)}</Text>
          {!partner.former && <Icon name="chevron-forward" size="small" ink="secondary" />}
        </Row>
        <Text
          style={styles.atEnd}
          variant="figure"
          ink={quote.lossReason || quote.outdated ? 'secondary' : 'text'}
        >
          {format.won(quote.priceKrw)}
        </Text>
      </Row>
      <Row wrap gap="none">
        <Row wrap style={[styles.line, styles.part]}>
          <RatingLine partner={partner} />
          <TrustMarks partner={partner} />
        </Row>
        <View style={styles.atEnd}>{children}</View>
      </Row>
    </PartnerLink>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  atEnd: { maxWidth: '100%', marginLeft: 'auto' },
  part: { maxWidth: '100%' },
});

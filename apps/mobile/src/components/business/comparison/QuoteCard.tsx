import type { Appraisal, ReceivedQuote, Service } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Divider, Icon, Row, StatusChip, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { partnerName } from '../partner/partnerName';
import { RatingLine } from '../partner/RatingLine';
import { TrustChips } from '../partner/TrustChips';
import { PartnerLink } from './PartnerLink';
import { PriceStanding } from './PriceStanding';
import { QuoteCoverage } from './QuoteCoverage';

type Props = {
  quote: ReceivedQuote;
  wants: Service[];
  /** Given while there are rivals to weigh it against. */
  appraisal?: Appraisal;
  /** Its action. */
  children?: ReactNode;
};

export function QuoteCard({ quote, wants, appraisal, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { partner, lossReason } = quote;
  const standsOut = quote.status === 'won' || appraisal?.isBestDeal;

  return (
    <Card testID="quote-card" accent={standsOut ? 'success' : undefined}>
      <Row gap="md" align="flex-start">
        <Column grow>
          <PartnerLink partner={partner}>
            <Row gap="none">
              <Text variant="bodyStrong">{partnerName(partner, t)}</Text>
              {!partner.former && <Icon name="chevron-forward" size="small" ink="secondary" />}
            </Row>
            <RatingLine partner={partner} />
            <Row wrap gap="xs">
              <TrustChips partner={partner} />
            </Row>
          </PartnerLink>
        </Column>
        <Column gap="xs" align="flex-end" style={styles.price}>
          <Text variant="figureLarge" ink={lossReason ? 'secondary' : 'text'}>
            {format.won(quote.priceKrw)}
          </Text>
          {appraisal && <PriceStanding appraisal={appraisal} align="right" />}
        </Column>
      </Row>
      <Divider />
      {lossReason ? (
        <Row>
          <StatusChip label={t('terms.quoteStatus.lost')} />
          <Text grow variant="small" ink="secondary">
            {t(`terms.lossReason.${lossReason}`)}
          </Text>
        </Row>
      ) : (
        <QuoteCoverage quote={quote} wants={wants} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ price: { maxWidth: '60%' } });

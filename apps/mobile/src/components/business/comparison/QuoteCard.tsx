import type { Appraisal, ReceivedQuote, Service } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Icon, Row, StatusChip, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { partnerName } from '../partner/partnerName';
import { RatingLine } from '../partner/RatingLine';
import { TrustChips } from '../partner/TrustChips';
import { PartnerLink } from './PartnerLink';
import { PriceGap } from './PriceGap';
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
      <PartnerLink partner={partner}>
        <Row>
          <Text grow variant="bodyStrong">
            {partnerName(partner, t)}
          </Text>
          {!partner.former && <Icon name="chevron-forward" ink="secondary" />}
        </Row>
        <Row wrap>
          <RatingLine partner={partner} />
          <TrustChips partner={partner} />
        </Row>
      </PartnerLink>
      <Row wrap>
        <Text variant="figureLarge" ink={lossReason ? 'secondary' : 'text'}>
          {format.won(quote.priceKrw)}
        </Text>
        {appraisal && <PriceGap appraisal={appraisal} />}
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

import type { MoveRequest, Quote } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, Text, TitledGroup } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { QuoteChip } from './QuoteChip';

export function OwnQuote({ quote, request }: { quote: Quote; request: MoveRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const included = quote.includes.map((service) => t(`terms.service.${service}`)).join(' · ');
  return (
    <TitledGroup title={t('quotes.yours')}>
      <Card gap="sm" testID="own-quote">
        <Row wrap justify="space-between">
          <QuoteChip quote={quote} request={request} />
          <Text variant="figureLarge">{format.won(quote.priceKrw)}</Text>
        </Row>
        {quote.lossReason && <Text>{t(`terms.lossReason.${quote.lossReason}`)}</Text>}
        <Text variant="small" ink="secondary">
          {included || t('quotes.transportOnly')}
        </Text>
        {quote.note ? <Text variant="small">{quote.note}</Text> : null}
      </Card>
    </TitledGroup>
  );
}

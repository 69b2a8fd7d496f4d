import type { MoveRequest, Quote } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Row, StatusChip, Text, TitledGroup } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { QuoteTermRows } from '../comparison/QuoteTermRows';
import { lossText, quoteStyle } from './quoteStyle';

export function OwnQuote({ quote, request }: { quote: Quote; request: MoveRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const loss = lossText(quote, request, t);
  return (
    <TitledGroup title={t('quotes.yours')}>
      <Card gap="sm" testID="own-quote">
        <Row wrap justify="space-between">
          <StatusChip {...quoteStyle(quote, request, t)} />
          <Text variant="figureLarge">{format.won(quote.priceKrw)}</Text>
        </Row>
        {loss ? <Text>{loss}</Text> : null}
        {request.cancelNote ? (
          <Text variant="small">{t('quotes.reason', { reason: request.cancelNote })}</Text>
        ) : null}
        <Divider />
        <QuoteTermRows quote={quote} />
      </Card>
    </TitledGroup>
  );
}

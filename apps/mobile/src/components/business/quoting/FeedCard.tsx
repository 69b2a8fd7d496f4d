import { itemCount, type MoveRequest } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Row, StatusChip, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { Countdown } from '../request/Countdown';
import { quoteStyle } from './quoteStyle';
import { RouteLines } from './RouteLines';

type Props = { request: MoveRequest; onPress: () => void };

export function FeedCard({ request, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { myQuote, regionFit, quoteCount } = request;
  const facts = [
    format.moveType(request),
    t('requests.items', { count: itemCount(request.items) }),
    format.distance(request),
  ];

  return (
    <Card testID="request-card" onPress={onPress}>
      <Row wrap justify="space-between">
        <Text variant="heading">{format.slot(request)}</Text>
        {request.bookedThatDay && (
          <StatusChip tone="warning" icon="calendar" label={t('quotes.booked')} />
        )}
      </Row>
      <RouteLines request={request} />
      <Text variant="small">{facts.join(' · ')}</Text>
      <Divider />
      <Row wrap justify="space-between">
        {myQuote ? (
          <Row>
            <StatusChip {...quoteStyle(myQuote, request, t)} />
            <Text variant="figureSmall">{format.won(myQuote.priceKrw)}</Text>
          </Row>
        ) : (
          <Text variant="small" ink="secondary">
            {t(regionFit === 1 ? 'quotes.bothEnds' : 'quotes.oneEnd')} ·{' '}
            {t('requests.quotes', { count: quoteCount })}
          </Text>
        )}
        <Countdown deadline={request.quoteDeadline} />
      </Row>
    </Card>
  );
}

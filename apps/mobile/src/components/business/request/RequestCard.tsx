import { itemCount, type MoveRequest } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, Row, StatusChip, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { Countdown } from './Countdown';
import { requestStyle } from './requestStyle';

type Props = {
  request: MoveRequest;
  onPress: () => void;
  /** Takes the place of the request's status chip. */
  chips?: ReactNode;
  children?: ReactNode;
};

/** A request in a list. The price is the partner's own, or the customer's chosen or lowest one. */
export function RequestCard({ request, onPress, chips, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, quoteCount } = request;
  const { icon, tone } = requestStyle[status];
  const priceKrw = request.myQuote?.priceKrw ?? request.priceKrw;
  const isLowest = status === 'open' && !request.myQuote && quoteCount > 1;
  const facts = [
    t(`terms.moveType.${request.moveType}`),
    t('requests.items', { count: itemCount(request.items) }),
    format.distance(request),
  ];

  return (
    <Card testID="request-card" onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column grow gap="xs">
          <Text variant="bodyStrong">
            {format.region(request.origin)} → {format.region(request.destination)}
          </Text>
          <Text variant="small">
            {format.day(request.moveDate)} · {t(`terms.timeSlot.${request.timeSlot}`)}
          </Text>
          <Text variant="small" ink="secondary">
            {facts.join(' · ')}
          </Text>
        </Column>
      </Row>
      <Row wrap justify="space-between">
        <Row wrap style={{ flexShrink: 1 }}>
          {chips ?? <StatusChip label={t(`terms.requestStatus.${status}`)} tone={tone} />}
        </Row>
        {priceKrw ? (
          <Text variant="figure">
            {isLowest ? t('requests.from', { price: format.won(priceKrw) }) : format.won(priceKrw)}
          </Text>
        ) : null}
      </Row>
      {status === 'open' && (
        <Row wrap justify="space-between">
          <Text variant="small" ink="secondary">
            {quoteCount ? t('requests.quotes', { count: quoteCount }) : t('requests.noQuotes')}
          </Text>
          <Countdown deadline={request.quoteDeadline} />
        </Row>
      )}
      {children}
    </Card>
  );
}

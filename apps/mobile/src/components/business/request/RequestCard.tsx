import { itemCount, type MoveRequest } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconLine, IconTile, Row, StatusChip, Text } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { tones } from '@/design-system';
import { useFormat } from '@/i18n/useFormat';

import { Countdown } from './Countdown';
import { stageOf, styleOf } from './requestStage';

type Props = { request: MoveRequest; onPress: () => void };

/** One of a customer's requests, with the chosen price or else the lowest. */
export function RequestCard({ request, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, quoteCount, priceKrw, cancelReason } = request;
  const stage = stageOf(request, useNow());
  const { icon, tone, standsOut } = styleOf(request, stage);
  const isLowest = status === 'open' && quoteCount > 1;
  const facts = [
    format.moveType(request),
    t('requests.items', { count: itemCount(request.items) }),
    format.distance(request),
  ];

  return (
    <Card testID="request-card" onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column grow gap="xs">
          <Text variant="bodyStrong">{format.route(request)}</Text>
          <Text variant="small">{format.slot(request)}</Text>
          <Text variant="small" ink="secondary">
            {facts.join(' · ')}
          </Text>
        </Column>
      </Row>
      <Row wrap justify="space-between">
        <StatusChip label={t(`terms.requestStatus.${status}`)} tone={tone} />
        {priceKrw ? (
          <Text variant="figure">
            {isLowest ? t('requests.from', { price: format.won(priceKrw) }) : format.won(priceKrw)}
          </Text>
        ) : null}
      </Row>
      {standsOut && (
        <IconLine
          strong
          icon={icon}
          ink={tones[tone].ink}
          text={t(`comparison.stage.${stage}.title`)}
        />
      )}
      {cancelReason && (
        <IconLine
          icon="information-circle-outline"
          text={t(`comparison.endedBy.${cancelReason}`)}
        />
      )}
      {status === 'open' && (
        <Row wrap justify="space-between">
          <Text variant="small" ink="secondary">
            {quoteCount ? t('requests.quotes', { count: quoteCount }) : t('requests.noQuotes')}
          </Text>
          <Countdown deadline={request.quoteDeadline} />
        </Row>
      )}
    </Card>
  );
}

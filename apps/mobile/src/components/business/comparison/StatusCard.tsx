import type { MoveRequest } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, Row, Text } from '@/components/ui';
import { tones } from '@/design-system';
import type { comparison } from '@/i18n/texts/comparison';
import { useFormat } from '@/i18n/useFormat';

import { Countdown } from '../request/Countdown';
import { requestStyle } from '../request/requestStyle';

type Stage = keyof typeof comparison.en.stage;

function stageOf(request: MoveRequest): Stage {
  switch (request.status) {
    case 'open':
      if (request.quoteCount > 0) return 'choosing';
      return request.hasMatchingPartner === false ? 'unserved' : 'waiting';
    case 'matched':
      return request.partnerSuspended ? 'suspended' : 'matched';
    case 'completed':
      return request.actions.includes('review') ? 'reviewable' : 'reviewed';
    case 'cancelled':
    case 'expired':
      return request.status;
  }
}

type Props = { request: MoveRequest; onDeadline: () => void };

/** Where the request stands, and what its customer can do next. */
export function StatusCard({ request, onDeadline }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, quoteDeadline } = request;
  const stage = stageOf(request);
  const { icon, tone } =
    stage === 'suspended' ? ({ icon: 'warning', tone: 'danger' } as const) : requestStyle[status];

  return (
    <Card muted testID="request-status">
      <Row gap="md">
        <IconTile solid icon={icon} tone={tone} />
        <Column grow gap="none">
          <Row wrap justify="space-between">
            <Text variant="smallStrong" ink={tones[tone].ink}>
              {t(`terms.requestStatus.${status}`)}
            </Text>
            {status === 'open' && <Countdown deadline={quoteDeadline} onElapsed={onDeadline} />}
          </Row>
          <Text role="heading" aria-level={2} variant="heading">
            {t(`comparison.stage.${stage}.title`)}
          </Text>
        </Column>
      </Row>
      <Text variant="small" ink="secondary">
        {t(`comparison.stage.${stage}.detail`, { deadline: format.dateTime(quoteDeadline) })}
      </Text>
    </Card>
  );
}

import type { MoveRequest } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconLine, IconTile, Row, Text } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { tones } from '@/design-system';
import { useFormat } from '@/i18n/useFormat';

import { Countdown } from '../request/Countdown';
import { stageOf, styleOf } from '../request/requestStage';

type Props = {
  request: MoveRequest;
  /** The answers to what the card asks. */
  children?: ReactNode;
};

/** Where the request stands, and what its customer can do next. */
export function StatusCard({ request, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, quoteDeadline, cancelReason, cancelNote } = request;
  const stage = stageOf(request, useNow());
  const { icon, tone } = styleOf(request, stage);
  // While there are quotes to choose from, the room is theirs.
  const detail =
    stage !== 'choosing' &&
    t(`comparison.stage.${stage}.detail`, { day: format.day(request.moveDate) });

  return (
    <Card muted dense={!detail} gap="sm" testID="request-status">
      <Row gap="md">
        <IconTile solid icon={icon} tone={tone} />
        <Column grow gap="none">
          <Row wrap gap="none" justify="space-between">
            <Text variant="smallStrong" ink={tones[tone].ink}>
              {t(`terms.requestStatus.${status}`)}
            </Text>
            {status === 'open' && <Countdown deadline={quoteDeadline} />}
            {status === 'matched' && <Text variant="smallStrong">{format.slot(request)}</Text>}
          </Row>
          <Text role="heading" aria-level={2} variant="heading">
            {cancelReason
              ? t(`comparison.endedBy.${cancelReason}`)
              : t(`comparison.stage.${stage}.title`)}
          </Text>
        </Column>
      </Row>
      {cancelNote ? (
        <IconLine
          icon="chatbox-ellipses-outline"
          ink="text"
          text={t('comparison.cancelNote', { note: cancelNote })}
        />
      ) : null}
      {detail && (
        <Text variant="small" ink="secondary">
          {detail}
        </Text>
      )}
      {children}
    </Card>
  );
}

import { DAY, formatRegistrationNumber, type QueueEntry } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ItemRow, Row, StatusChip, type IconName } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useFormat } from '@/i18n/useFormat';

const ICONS: Record<QueueEntry['kind'], IconName> = {
  first: 'document-text',
  resubmission: 'repeat',
  change: 'create',
};

export function WaitingChip({ since }: { since: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const waited = useNow() - Date.parse(since);
  return (
    <StatusChip
      icon="time-outline"
      tone={waited >= DAY ? 'warning' : 'neutral'}
      label={t('operator.waiting', { time: format.duration(waited) })}
    />
  );
}

type Props = { entry: QueueEntry; onPress: () => void };

export function QueueCard({ entry, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm" onPress={onPress}>
      <ItemRow
        icon={ICONS[entry.kind]}
        title={entry.businessName}
        detail={formatRegistrationNumber(entry.bizRegNo)}
        trailing={<Icon name="chevron-forward" ink="secondary" />}
      />
      <Row wrap>
        <StatusChip tone="brand" label={t(`operator.kind.${entry.kind}`)} />
        <WaitingChip since={entry.submittedAt} />
      </Row>
    </Card>
  );
}

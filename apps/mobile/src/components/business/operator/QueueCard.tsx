import { formatRegistrationNumber, type QueueEntry } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '@/components/layout';
import { Card, Icon, ItemRow, Row, StatusChip, type IconName } from '@/components/ui';

import { openSubmission } from './links';
import { WaitingChip } from './WaitingChip';

const ICONS: Record<QueueEntry['kind'], IconName> = {
  first: 'document-text',
  resubmission: 'repeat',
  change: 'create',
};

export function QueueCard({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const chips = (
    <Row wrap>
      <StatusChip tone="brand" label={t(`operator.kind.${entry.kind}`)} />
      <WaitingChip since={entry.submittedAt} />
    </Row>
  );
  return (
    <Card gap="sm" dense={isWide} onPress={() => openSubmission(entry.submissionId)}>
      <ItemRow
        icon={ICONS[entry.kind]}
        title={entry.businessName}
        detail={formatRegistrationNumber(entry.bizRegNo)}
        trailing={
          <>
            {isWide && chips}
            <Icon name="chevron-forward" ink="secondary" />
          </>
        }
      />
      {!isWide && chips}
    </Card>
  );
}

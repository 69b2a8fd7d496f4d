import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueCard } from '@/components/business/operator/QueueCard';
import { ListScreen } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useListVerificationQueueInfiniteQuery } from '@/store';

export default function Queue(): ReactElement {
  const { t } = useTranslation();
  const query = useListVerificationQueueInfiniteQuery();
  return (
    <ListScreen
      wide
      title={t('operator.queue')}
      query={query}
      keyOf={(entry) => entry.submissionId}
      renderItem={(entry) => <QueueCard entry={entry} />}
      empty={
        <EmptyView
          icon="checkmark-done"
          tone="success"
          title={t('operator.emptyQueue')}
          message={t('operator.emptyQueueDetail')}
        />
      }
    />
  );
}

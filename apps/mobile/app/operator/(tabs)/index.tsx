import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openSubmission } from '@/components/business/operator/links';
import { QueueCard } from '@/components/business/operator/QueueCard';
import { ListScreen } from '@/components/layout';
import { EmptyView, IconButton } from '@/components/ui';
import { useListVerificationQueueInfiniteQuery } from '@/store';

export default function Queue(): ReactElement {
  const { t } = useTranslation();
  const query = useListVerificationQueueInfiniteQuery();
  return (
    <ListScreen
      wide
      title={t('operator.queue')}
      actions={
        <>
          <IconButton
            icon="receipt-outline"
            label={t('operator.log')}
            onPress={() => router.push('/operator/decisions')}
          />
          <IconButton
            icon="settings-outline"
            label={t('tabs.settings')}
            onPress={() => router.push('/settings')}
          />
        </>
      }
      query={query}
      keyOf={(entry) => entry.submissionId}
      renderItem={(entry) => (
        <QueueCard entry={entry} onPress={() => openSubmission(entry.submissionId)} />
      )}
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

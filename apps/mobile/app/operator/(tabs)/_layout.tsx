import { MINUTE } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleTabs } from '@/components/layout';
import { useGetQueueCountsQuery } from '@/store';

// The socket tells of every change but one: an approval grows old with no event.
const POLL = { pollingInterval: 10 * MINUTE };

export default function OperatorTabs(): ReactElement {
  const { t } = useTranslation();
  const counts = useGetQueueCountsQuery(undefined, POLL).data;
  return (
    <RoleTabs
      sideOnWide
      tabs={[
        {
          name: 'index',
          label: t('tabs.queue'),
          icon: 'shield-checkmark',
          count: counts?.verifications,
        },
        {
          name: 'rechecks',
          label: t('operator.rechecks'),
          icon: 'calendar',
          count: counts?.rechecks,
        },
        { name: 'partners', label: t('tabs.partners'), icon: 'people' },
        { name: 'reports', label: t('tabs.reports'), icon: 'flag', count: counts?.reports },
        { name: 'deletions', label: t('tabs.deletions'), icon: 'trash', count: counts?.deletions },
        {
          name: 'inquiries',
          label: t('tabs.inquiries'),
          icon: 'chatbubbles',
          count: counts?.inquiries,
        },
      ]}
    />
  );
}

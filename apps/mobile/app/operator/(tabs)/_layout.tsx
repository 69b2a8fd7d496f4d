import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleTabs } from '@/components/layout';

export default function OperatorTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: 'index', label: t('tabs.queue'), icon: 'shield-checkmark' },
        { name: 'partners', label: t('tabs.partners'), icon: 'people' },
        { name: 'reports', label: t('tabs.reports'), icon: 'flag' },
        { name: 'deletions', label: t('tabs.deletions'), icon: 'trash' },
        { name: 'inquiries', label: t('tabs.inquiries'), icon: 'chatbubbles' },
      ]}
    />
  );
}

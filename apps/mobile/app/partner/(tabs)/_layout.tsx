import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleTabs } from '@/components/layout';

export default function PartnerTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: 'index', label: t('tabs.feedShort'), icon: 'file-tray-full' },
        { name: 'jobs', label: t('tabs.jobs'), icon: 'briefcase' },
        { name: 'verification', label: t('tabs.verification'), icon: 'shield-checkmark' },
        { name: 'settings', label: t('tabs.settings'), icon: 'settings' },
      ]}
    />
  );
}

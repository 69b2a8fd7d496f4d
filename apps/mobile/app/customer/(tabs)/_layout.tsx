import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleTabs } from '@/components/layout';

export default function CustomerTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: 'index', label: t('tabs.home'), icon: 'home' },
        { name: 'settings', label: t('tabs.settings'), icon: 'settings' },
      ]}
    />
  );
}

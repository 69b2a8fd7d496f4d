import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleTabs, useIsWide } from '@/components/layout';
import { useSections } from '@/hooks/operator/sections';

export default function OperatorTabs(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const sections = useSections();
  const waitingInMore = sections.reduce((sum, { inMore, count }) => sum + (inMore ? count : 0), 0);
  return (
    <RoleTabs
      sideOnWide
      tabs={[
        ...sections.map(({ inMore, ...tab }) => ({ ...tab, hidden: inMore && !isWide })),
        { name: 'settings', label: t('tabs.settings'), icon: 'settings', hidden: !isWide },
        { name: 'more', label: t('tabs.more'), icon: 'grid', count: waitingInMore, hidden: isWide },
      ]}
    />
  );
}

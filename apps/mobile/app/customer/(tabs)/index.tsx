import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';

export default function Home(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('tabs.home')} />;
}

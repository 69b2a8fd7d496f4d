import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import { IconButton } from '@/components/ui';

export default function Queue(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      wide
      title={t('tabs.queue')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('tabs.settings')}
          onPress={() => router.push('/settings')}
        />
      }
    />
  );
}

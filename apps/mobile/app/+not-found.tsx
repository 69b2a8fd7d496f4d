import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import { Button, EmptyView } from '@/components/ui';

export default function NoSuchPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyView icon="compass-outline" title={t('common.noSuchPage')}>
        <Button label={t('common.goHome')} onPress={() => router.replace('/')} />
      </EmptyView>
    </Screen>
  );
}

import { useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import { Button } from '@/components/ui';
import { signOut, useStoreDispatch } from '@/store';

/** Also a tab for customers and partners, where it has no way back. */
export default function Settings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [group] = useSegments();
  return (
    <Screen title={t('settings.title')} back={group === 'settings' ? '/' : undefined}>
      <Button
        variant="secondary"
        label={t('settings.signOut')}
        onPress={() => dispatch(signOut())}
      />
    </Screen>
  );
}

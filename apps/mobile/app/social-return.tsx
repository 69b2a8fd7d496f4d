import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import { Spinner } from '@/components/ui';
import { useSocialReturn } from '@/hooks/account/useSocialSignIn';

/** Where the server sends the browser once a provider has answered. */
export default function SocialReturn(): ReactElement {
  const { t } = useTranslation();
  const isPending = useSocialReturn(useLocalSearchParams<{ ticket?: string; error?: string }>());
  if (!isPending) return <Redirect href="/" />;
  return (
    <Screen title={t('auth.signIn')}>
      <Spinner />
    </Screen>
  );
}

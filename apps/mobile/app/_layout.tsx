import { roles } from '@moving-quotes/core';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BareStack, Screen } from '@/components/layout';
import { Button, EmptyView } from '@/components/ui';
import { useAdmittedRole } from '@/hooks/account/useAdmittedRole';
import { Startup } from '@/providers/Startup';
import { shell } from '@/services/shell';

/** One guard per group of routes. Whoever fails one lands on `index`, which sends them home. */
function GuardedRoutes(): ReactElement {
  const role = useAdmittedRole();
  return (
    <BareStack>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!role}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      {roles.map((group) => (
        <Stack.Protected key={group} guard={role === group}>
          <Stack.Screen name={group} />
        </Stack.Protected>
      ))}
      <Stack.Protected guard={Boolean(role)}>
        <Stack.Screen name="settings" />
      </Stack.Protected>
    </BareStack>
  );
}

export default function AppLayout(): ReactElement {
  return (
    <Startup>
      <GuardedRoutes />
    </Startup>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyView
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crashed')}
        message={t('common.crashedDetail')}
      >
        <Button label={t('common.retry')} onPress={() => shell.recover(retry)} />
      </EmptyView>
    </Screen>
  );
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { BareStack } from '@/components/layout';
import { useUser } from '@/hooks/account/useUser';

export default function SignInLayout(): ReactElement {
  const user = useUser();
  return (
    <BareStack>
      <Stack.Protected guard={!user}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="code" />
      </Stack.Protected>
      <Stack.Protected guard={user?.role === null}>
        <Stack.Screen name="role" />
      </Stack.Protected>
      <Stack.Protected guard={Boolean(user?.role)}>
        <Stack.Screen name="consent" />
      </Stack.Protected>
    </BareStack>
  );
}

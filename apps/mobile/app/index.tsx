import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useUser } from '@/hooks/account/useUser';

export default function Entrance(): ReactElement {
  const user = useUser();
  if (!user) return <Redirect href="/sign-in" />;
  return <Redirect href={user.role ? `/${user.role}` : '/role'} />;
}

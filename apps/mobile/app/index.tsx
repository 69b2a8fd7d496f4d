import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAdmittedRole } from '@/hooks/account/useAdmittedRole';
import { useUser } from '@/hooks/account/useUser';

export default function Entrance(): ReactElement {
  const user = useUser();
  const role = useAdmittedRole();
  if (role) return <Redirect href={`/${role}`} />;
  if (!user) return <Redirect href="/sign-in" />;
  return <Redirect href={user.role ? '/consent' : '/role'} />;
}

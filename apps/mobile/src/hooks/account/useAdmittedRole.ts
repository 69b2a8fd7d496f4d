import type { Role } from '@moving-quotes/core';

import { useUser } from './useUser';

/** The role whose screens are open: none until the user has one and has consented. Staff are not asked. */
export function useAdmittedRole(): Role | undefined {
  const { role, consentedAt } = useUser() ?? {};
  return role && (consentedAt || role === 'operator') ? role : undefined;
}

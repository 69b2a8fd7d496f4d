import type { User } from '@moving-quotes/core';

import { useStoreSelector } from '@/store';

/** Undefined while signed out, which a guarded screen can be for the moment before it closes. */
export function useUser(): User | undefined {
  return useStoreSelector((state) => state.session.current?.user);
}

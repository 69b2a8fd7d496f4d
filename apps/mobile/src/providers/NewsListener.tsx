import type { Role } from '@moving-quotes/core';

import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { usePush } from '@/hooks/usePush';

/** Draws nothing. It is a component so that the socket's code can load after the first page. */
export default function NewsListener({ role }: { role: Role }): null {
  useLiveUpdates(role);
  usePush(role);
  return null;
}

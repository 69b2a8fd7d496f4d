import type { Role } from '@moving-quotes/core';

import { useLiveUpdates } from '@/hooks/notices/useLiveUpdates';
import { usePush } from '@/hooks/notices/usePush';

/** Draws nothing. It is a component so that the socket's code can load after the first page. */
export default function NoticeListener({ role }: { role: Role }): null {
  useLiveUpdates(role);
  usePush(role);
  return null;
}

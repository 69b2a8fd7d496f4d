import type { RequestStatus } from '@moving-quotes/core';

import type { WriteStatus } from '@/components/ui';
import {
  useCancelRequestMutation,
  useConfirmMoveMutation,
  useReopenRequestMutation,
} from '@/store';

import { useWrite, type Write } from '../forms/useWrite';

/** Spread into a `ConfirmButton`. */
type Confirmable = { write: WriteStatus; onConfirm: () => void };

export type RequestWrites = Record<'cancel' | 'reopen' | 'confirmMove', Confirmable>;

/** What a customer can do to a request besides choosing. Each is done once its status shows. */
export function useRequestWrites(id: string, status: RequestStatus | undefined): RequestWrites {
  const leadsTo = (outcome: RequestStatus): { lostReply: { isDone: () => boolean } } => ({
    lostReply: { isDone: () => status === outcome },
  });
  const confirmable = (write: Write<{ id: string }>): Confirmable => ({
    write,
    onConfirm: () => write.run({ id }),
  });
  return {
    cancel: confirmable(useWrite(useCancelRequestMutation(), leadsTo('cancelled'))),
    reopen: confirmable(useWrite(useReopenRequestMutation(), leadsTo('matched'))),
    confirmMove: confirmable(useWrite(useConfirmMoveMutation(), leadsTo('completed'))),
  };
}

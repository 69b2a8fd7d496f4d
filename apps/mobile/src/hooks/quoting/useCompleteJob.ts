import { useCompleteRequestMutation } from '@/store';

import { useWrite, type Write } from '../forms/useWrite';

export function useCompleteJob(id: string): Write<void> {
  const write = useWrite(useCompleteRequestMutation());
  return { ...write, run: () => write.run({ id }) };
}

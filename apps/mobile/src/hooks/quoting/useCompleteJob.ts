import { useCompleteRequestMutation } from '@/store';

import { useWrite } from '../forms/useWrite';

export function useCompleteJob(id: string): { run: () => void; busy: boolean } {
  const { run, busy } = useWrite(useCompleteRequestMutation());
  return { run: () => run({ id }), busy };
}

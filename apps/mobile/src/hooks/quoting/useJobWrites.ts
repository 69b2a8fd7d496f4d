import { reasonSchema } from '@moving-quotes/core';
import type { Control } from 'react-hook-form';

import type { WriteStatus } from '@/components/ui';
import { useBackOutMutation, useCompleteRequestMutation } from '@/store';

import { useSchemaForm } from '../forms/useSchemaForm';
import { useWrite } from '../forms/useWrite';

/** A write whose call is already known. */
export type Action = { write: WriteStatus; send: () => void };

export function useCompleteJob(id: string): Action {
  const write = useWrite(useCompleteRequestMutation(), {
    lostReply: { provenBy: ['request_completed'] },
  });
  return { write, send: () => write.run({ id }) };
}

export function useBackOut(
  id: string,
  onDone: () => void,
): Action & { control: Control<{ reason: string }> } {
  const form = useSchemaForm(reasonSchema, { mode: 'onSubmit', defaultValues: { reason: '' } });
  const write = useWrite(useBackOutMutation(), {
    form,
    onDone,
    lostReply: { provenBy: ['request_cancelled'], onDone },
  });
  return {
    write,
    control: form.control,
    send: () => void form.handleSubmit((body) => write.run({ id, body }))(),
  };
}

import { reasonSchema } from '@moving-quotes/core';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WriteStatus } from '@/components/ui';
import { useBackOutMutation, useCompleteRequestMutation } from '@/store';
import { showToast } from '@/utils/toast';

import { useSchemaForm } from '../forms/useSchemaForm';
import { useWrite } from '../forms/useWrite';

/** A write whose call is already known. */
export type Action = { write: WriteStatus; send: () => void };

export function useCompleteJob(id: string): Action {
  const { t } = useTranslation();
  // The job's card moves down among those that have ended, which may be out of view.
  const onDone = (): void => void showToast({ tone: 'success', message: t('quotes.completed') });
  const write = useWrite(useCompleteRequestMutation(), {
    onDone,
    lostReply: { provenBy: ['request_completed'], onDone },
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

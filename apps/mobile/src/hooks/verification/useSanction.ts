import { reasonSchema } from '@moving-quotes/core';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WriteStatus } from '@/components/ui';
import {
  useReinstatePartnerMutation,
  useRevokePartnerMutation,
  useSuspendPartnerMutation,
} from '@/store';
import { showToast } from '@/utils/toast';

import { useSchemaForm } from '../forms/useSchemaForm';
import { useWrite } from '../forms/useWrite';

export type Sanction = 'suspend' | 'reinstate' | 'revoke';

type SanctionForm = {
  form: UseFormReturn<{ reason: string }>;
  write: WriteStatus;
  send: () => void;
};

export function useSanction(id: string, sanction: Sanction): SanctionForm {
  const { t } = useTranslation();
  const form = useSchemaForm(reasonSchema, { mode: 'onSubmit', defaultValues: { reason: '' } });
  const mutations = {
    suspend: useSuspendPartnerMutation(),
    reinstate: useReinstatePartnerMutation(),
    revoke: useRevokePartnerMutation(),
  };
  const write = useWrite(mutations[sanction], {
    form,
    onDone: () => showToast({ tone: 'success', message: t(`operator.${sanction}.done`) }),
  });
  return { form, write, send: form.handleSubmit((body) => write.run({ id, body })) };
}

import { reasonSchema } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton, FormTextField } from '@/components/ui';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useWrite } from '@/hooks/forms/useWrite';
import {
  useReinstatePartnerMutation,
  useRevokePartnerMutation,
  useSuspendPartnerMutation,
} from '@/store';
import { showToast } from '@/utils/toast';

type Props = {
  partnerId: string;
  sanction: 'suspend' | 'reinstate' | 'revoke';
  /** Says what will happen, where that is not the usual. */
  message?: string;
};

export function SanctionButton({ partnerId: id, sanction, message }: Props): ReactElement {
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
  const destructive = sanction !== 'reinstate';

  return (
    <ConfirmButton
      grow
      destructive={destructive}
      variant={destructive ? 'plainDanger' : 'primary'}
      label={t(`operator.${sanction}.action`)}
      question={t(`operator.${sanction}.question`)}
      message={message ?? t(`operator.${sanction}.detail`)}
      write={write}
      onConfirm={form.handleSubmit((body) => write.run({ id, body }))}
    >
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t('operator.reason')}
        hint={t('operator.reasonHint')}
      />
    </ConfirmButton>
  );
}

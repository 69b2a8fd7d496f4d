import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton, FormTextField } from '@/components/ui';
import { useSanction, type Sanction } from '@/hooks/verification/useSanction';

type Props = {
  partnerId: string;
  sanction: Sanction;
  /** Says what will happen, where that is not the usual. */
  message?: string;
};

export function SanctionButton({ partnerId, sanction, message }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, write, send } = useSanction(partnerId, sanction);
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
      onConfirm={send}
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

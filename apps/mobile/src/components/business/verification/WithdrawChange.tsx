import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui';
import { useWrite } from '@/hooks/forms/useWrite';
import { useWithdrawChangeMutation } from '@/store';

export function WithdrawChange(): ReactElement {
  const { t } = useTranslation();
  const withdraw = useWrite(useWithdrawChangeMutation());
  return (
    <ConfirmButton
      destructive
      variant="secondary"
      label={t('verification.withdraw.action')}
      question={t('verification.withdraw.question')}
      message={t('verification.withdraw.detail')}
      cancelLabel={t('verification.withdraw.keep')}
      write={withdraw}
      onConfirm={() => withdraw.run({ body: {} })}
    />
  );
}

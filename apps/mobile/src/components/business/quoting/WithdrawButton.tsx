import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui';
import type { Action } from '@/hooks/quoting/useJobWrites';

export function WithdrawButton({ write, send }: Action): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      destructive
      variant="plainDanger"
      label={t('quotes.withdraw')}
      question={t('quotes.withdrawQuestion')}
      message={t('quotes.withdrawDetail')}
      cancelLabel={t('quotes.keep')}
      write={write}
      onConfirm={send}
    />
  );
}

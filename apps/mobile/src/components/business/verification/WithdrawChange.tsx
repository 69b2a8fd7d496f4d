import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton, type WriteStatus } from '@/components/ui';

type Props = { write: WriteStatus; onConfirm: () => void };

export function WithdrawChange(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      destructive
      variant="secondary"
      label={t('verification.withdraw.action')}
      question={t('verification.withdraw.question')}
      message={t('verification.withdraw.detail')}
      cancelLabel={t('verification.withdraw.keep')}
      {...props}
    />
  );
}

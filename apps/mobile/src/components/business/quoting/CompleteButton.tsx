import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton, type WriteStatus } from '@/components/ui';

export function CompleteButton({
  write,
}: {
  write: WriteStatus & { run: () => void };
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t('quotes.complete')}
      question={t('quotes.completeQuestion')}
      message={t('quotes.completeDetail')}
      write={write} onConfirm={write.run}
    />
  );
}

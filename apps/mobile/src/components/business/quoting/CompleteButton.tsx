import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui';

export function CompleteButton({
  write,
}: {
  write: { run: () => void; busy: boolean };
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t('quotes.complete')}
      question={t('quotes.completeQuestion')}
      message={t('quotes.completeDetail')}
      write={write}
    />
  );
}

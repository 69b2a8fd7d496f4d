import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskFirstButton } from '@/components/ui';

export function CompleteButton({
  write,
}: {
  write: { run: () => void; busy: boolean };
}): ReactElement {
  const { t } = useTranslation();
  return (
    <AskFirstButton
      label={t('quotes.complete')}
      question={t('quotes.completeQuestion')}
      message={t('quotes.completeDetail')}
      write={write}
    />
  );
}

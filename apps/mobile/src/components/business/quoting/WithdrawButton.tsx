import type { Quote } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui';
import { useWrite } from '@/hooks/forms/useWrite';
import { useUpdateQuoteMutation } from '@/store';
import { showToast } from '@/utils/toast';

export function WithdrawButton({
  quote,
  onDone,
}: {
  quote: Quote;
  onDone?: () => void;
}): ReactElement {
  const { t } = useTranslation();

  function finish(): void {
    onDone?.();
    showToast({ tone: 'success', message: t('quotes.withdrawn') });
  }

  const write = useWrite(useUpdateQuoteMutation(), {
    onDone: finish,
    lostReply: { provenBy: ['quote_withdrawn'], onDone: finish },
  });
  return (
    <ConfirmButton
      destructive
      variant="plainDanger"
      label={t('quotes.withdraw')}
      question={t('quotes.withdrawQuestion')}
      message={t('quotes.withdrawDetail')}
      cancelLabel={t('quotes.keep')}
      write={write}
      onConfirm={() => write.run({ id: quote.id, body: { status: 'withdrawn' } })}
    />
  );
}

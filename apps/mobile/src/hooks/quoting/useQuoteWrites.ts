import type { Quote } from '@moving-quotes/core';
import { useTranslation } from 'react-i18next';

import { useUpdateQuoteMutation } from '@/store';
import { showToast } from '@/utils/toast';

import { useWrite } from '../forms/useWrite';
import type { Action } from './useJobWrites';

/** Stands by an outdated quote, for the move and on the terms that the screen shows. */
export function useConfirmQuote({ id, revision }: Quote, requestRevision: number): Action {
  const { t } = useTranslation();
  const write = useWrite(useUpdateQuoteMutation(), {
    onDone: () => showToast({ tone: 'success', message: t('quotes.confirmed') }),
  });
  return { write, send: () => write.run({ id, body: { requestRevision, revision } }) };
}

/** Takes the quote in any state, since its being withdrawn is what proves a lost reply. */
export function useWithdrawQuote(quote: Quote | undefined, leave?: () => void): Action {
  const { t } = useTranslation();

  function onDone(): void {
    leave?.();
    showToast({ tone: 'success', message: t('quotes.withdrawn') });
  }

  const write = useWrite(useUpdateQuoteMutation(), {
    onDone,
    lostReply: {
      isDone: () => quote?.status === 'withdrawn',
      provenBy: ['quote_withdrawn'],
      onDone,
    },
  });
  return { write, send: () => quote && write.run({ id: quote.id, body: { status: 'withdrawn' } }) };
}

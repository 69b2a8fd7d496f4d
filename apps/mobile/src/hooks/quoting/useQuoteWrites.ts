import type { MoveRequest, Quote } from '@moving-quotes/core';
import { useTranslation } from 'react-i18next';

import { useUpdateQuoteMutation } from '@/store';
import { showToast } from '@/utils/toast';

import { useWrite } from '../forms/useWrite';
import { isChoosable } from './quoteForm';
import type { Action } from './useJobWrites';

/**
 * Stands by an outdated quote, for the move and on the terms that the screen shows. It belongs above
 * its button, which is gone by the time that a lost reply can be told.
 */
export function useConfirmQuote(request: MoveRequest | undefined): Action {
  const { t } = useTranslation();
  const quote = request?.myQuote;
  const onDone = (): void => void showToast({ tone: 'success', message: t('quotes.confirmed') });
  const write = useWrite(useUpdateQuoteMutation(), {
    onDone,
    lostReply: { isDone: () => isChoosable(quote), onDone },
  });
  return {
    write,
    send: () =>
      quote &&
      write.run({
        id: quote.id,
        body: { requestRevision: request.revision, revision: quote.revision },
      }),
  };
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

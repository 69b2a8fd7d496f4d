import type { ReceivedQuote } from '@moving-quotes/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WriteStatus } from '@/components/ui';
import { useChooseQuoteMutation } from '@/store';
import { isTransient } from '@/utils/apiError';
import { showToast } from '@/utils/toast';

import { useWrite } from '../forms/useWrite';

type Terms = {
  /** The quote as the dialog shows it. Undefined while the dialog is closed. */
  quote?: ReceivedQuote;
  /** The terms that the server refused, because the partner had changed them. */
  refused?: ReceivedQuote;
};

export type QuoteChoice = Terms & {
  write: WriteStatus;
  open: (quote: ReceivedQuote) => void;
  confirm: () => void;
  close: () => void;
};

/**
 * The dialog keeps its own copy of the quote, so an edit that arrives live cannot slip under the
 * customer's thumb. Only a refusal brings in the new terms, to be confirmed in their turn.
 */
export function useQuoteChoice(quotes: ReceivedQuote[]): QuoteChoice {
  const { t } = useTranslation();
  const [{ quote, refused }, setTerms] = useState<Terms>({});
  const close = (): void => setTerms({});

  const write = useWrite(useChooseQuoteMutation(), {
    onDone: close,
    lostReply: {
      isDone: ({ body }) =>
        quotes.some(({ id, status }) => id === body.quoteId && status === 'won'),
      onDone: close,
    },
    onFailed(failure) {
      if (isTransient(failure)) return false;
      if (failure.code === 'quote_changed') {
        setTerms({ quote, refused: quote });
      } else {
        close();
        showToast({ tone: 'warning', message: t(`problems.${failure.code}`) });
      }
      return true;
    },
  });

  const newest = quotes.find(({ id }) => id === quote?.id);
  if (refused && quote === refused && newest && newest.revision > refused.revision)
    setTerms({ quote: newest, refused });

  function confirm(): void {
    if (quote)
      write.run({ id: quote.requestId, body: { quoteId: quote.id, revision: quote.revision } });
  }

  return { quote, refused, write, confirm, close, open: (seen) => setTerms({ quote: seen }) };
}

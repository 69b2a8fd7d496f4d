import type { ReceivedQuote } from '@moving-quotes/core';
import { useState } from 'react';

import { useChooseQuoteMutation } from '@/store';
import { isTransient } from '@/utils/apiError';

import { useWrite } from '../forms/useWrite';

type Terms = {
  /** The quote as the dialog shows it. Undefined while the dialog is closed. */
  quote?: ReceivedQuote;
  /** The terms that the server refused, because the partner had changed them. */
  refused?: ReceivedQuote;
};

export type QuoteChoice = Terms & {
  busy: boolean;
  open: (quote: ReceivedQuote) => void;
  confirm: () => void;
  close: () => void;
};

/**
 * The dialog keeps its own copy of the quote, so an edit that arrives live cannot slip under the
 * customer's thumb. Only a refusal brings in the new terms, to be confirmed in their turn.
 */
export function useQuoteChoice(quotes: ReceivedQuote[]): QuoteChoice {
  const [{ quote, refused }, setTerms] = useState<Terms>({});
  const close = (): void => setTerms({});

  const { run, busy } = useWrite(useChooseQuoteMutation(), {
    onDone: close,
    onFailed(failure) {
      const hasChanged = failure.code === 'quote_changed';
      if (hasChanged) setTerms({ quote, refused: quote });
      else if (!isTransient(failure)) close();
      return hasChanged;
    },
  });

  const newest = quotes.find(({ id }) => id === quote?.id);
  if (refused && quote === refused && newest && newest.revision > refused.revision)
    setTerms({ quote: newest, refused });

  function confirm(): void {
    if (quote) run({ id: quote.requestId, body: { quoteId: quote.id, revision: quote.revision } });
  }

  return { quote, refused, busy, confirm, close, open: (seen) => setTerms({ quote: seen }) };
}

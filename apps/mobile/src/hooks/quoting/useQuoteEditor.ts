import type { MoveRequest, Quote, QuoteTerms, VehicleType } from '@moving-quotes/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WriteStatus } from '@/components/ui';
import { useSubmitQuoteMutation, useUpdateQuoteMutation } from '@/store';
import type { ErrorCode } from '@/utils/apiError';
import { showToast } from '@/utils/toast';

import { useWrite } from '../forms/useWrite';
import { quoteFormSchema, standsAt, valuesFrom } from './quoteForm';
import { useQuoteValues, type QuoteForm } from './useQuoteValues';
import { useUsualTerms } from './useUsualTerms';

/** Refusals that mean that the form is behind. The refetch that follows shows how. */
const BEHIND: ErrorCode[] = ['request_changed', 'quote_edited_elsewhere', 'already_quoted'];

type QuoteEditor = {
  form: QuoteForm;
  /** The mover's quote, while the customer can see it. */
  liveQuote?: Quote;
  /** The quote as it now stands, if that has changed since the form opened. */
  savedMeanwhile?: Quote;
  /** The customer has edited the move, and the mover has yet to look at it. */
  isMoveUnseen: boolean;
  markMoveSeen: () => void;
  /** Why the last call was refused, while the newer record is still on its way. */
  refusal?: ErrorCode;
  /** A new quote whose other answers are remembered. */
  needsOnlyPrice: boolean;
  send: () => void;
  write: WriteStatus;
};

export function useQuoteEditor(
  request: MoveRequest,
  vehicleType: VehicleType,
  leave: () => void,
): QuoteEditor {
  const { t } = useTranslation();
  const { id, myQuote, revision: requestRevision } = request;
  const liveQuote = myQuote?.status === 'submitted' ? myQuote : undefined;
  const { usual, remember } = useUsualTerms(request.moveType, vehicleType);
  const { form, forget } = useQuoteValues(request, usual);
  const [openedWith] = useState(myQuote);
  const [seenRevision, setSeenRevision] = useState(requestRevision);
  const revisions = `${requestRevision}/${myQuote?.revision}`;
  const [refused, setRefused] = useState<{ code: ErrorCode; revisions: string }>();

  const [submit] = useSubmitQuoteMutation();
  const [update] = useUpdateQuoteMutation();
  const save = (terms: QuoteTerms): { unwrap: () => Promise<Quote> } =>
    liveQuote
      ? update({
          id: liveQuote.id,
          body: { ...terms, requestRevision, revision: liveQuote.revision },
        })
      : submit({ id, body: { ...terms, requestRevision } });

  function finish(terms: QuoteTerms): void {
    remember(valuesFrom(terms, usual));
    forget();
    leave();
    showToast({
      tone: 'success',
      message: t(openedWith?.status === 'submitted' ? 'quotes.saved' : 'quotes.sent'),
    });
  }

  const write = useWrite([save, undefined], {
    form,
    onDone: (_, terms) => finish(terms),
    lostReply: {
      // A mover who has corrected the form since is not done, whatever became of that call.
      isDone: (terms) =>
        standsAt(myQuote, terms) &&
        standsAt(myQuote, quoteFormSchema.safeParse(form.getValues()).data),
      onDone: finish,
    },
    onFailed({ code, status }) {
      if (status !== 403 && status !== 404 && status !== 409) return false;
      if (BEHIND.includes(code)) setRefused({ code, revisions });
      // Quoting has closed, and so will this screen. A warning outlives it; a failure's toast would not.
      else showToast({ tone: 'warning', message: t(`problems.${code}`) });
      return true;
    },
  });

  return {
    form,
    liveQuote,
    savedMeanwhile: myQuote?.revision === openedWith?.revision || write.busy ? undefined : myQuote,
    isMoveUnseen: seenRevision !== requestRevision,
    markMoveSeen: () => setSeenRevision(requestRevision),
    refusal: refused?.revisions === revisions ? refused.code : undefined,
    needsOnlyPrice: !myQuote && usual.extraCharges !== null,
    send: () => void form.handleSubmit(write.run)(),
    write,
  };
}

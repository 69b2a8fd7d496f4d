import type { MoveRequest, QuoteTerms } from '@moving-quotes/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useDraft } from '../forms/useDraft';
import { useSchemaForm } from '../forms/useSchemaForm';
import {
  quoteFormSchema,
  quoteValuesSchema,
  rebased,
  startingValues,
  type QuoteValues,
  type UsualTerms,
} from './quoteForm';

const UNSENT = {
  name: 'quote',
  version: 1,
  /** `basis` names the request, and the revision of the quote, that the values were typed over. */
  schema: z.object({ basis: z.string(), values: quoteValuesSchema }),
};

export type QuoteForm = UseFormReturn<QuoteValues, unknown, QuoteTerms>;

/** The quote form. It outlives its screen, and follows a quote that is saved elsewhere. */
export function useQuoteValues(
  request: MoveRequest,
  usual: UsualTerms,
): { form: QuoteForm; forget: () => void } {
  const { draft, save, discard } = useDraft(UNSENT);
  const basis = `${request.id}/${request.myQuote?.revision ?? ''}`;
  const starting = startingValues(request, usual);
  const form = useSchemaForm(quoteFormSchema, {
    defaultValues: draft?.basis === basis ? draft.values : starting,
  });

  const typedOver = useRef({ basis, starting });
  const follow = useEffectEvent(() => {
    if (typedOver.current.basis === basis) return;
    form.reset(rebased(form.getValues(), typedOver.current.starting, starting));
    typedOver.current = { basis, starting };
  });
  useEffect(() => {
    follow();
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => save({ basis, values }),
    });
  }, [basis, form, save]);

  return { form, forget: discard };
}

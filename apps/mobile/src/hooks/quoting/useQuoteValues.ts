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
  name: 'unsentQuotes',
  version: 1,
  /** Newest first. `revision` is that of the quote, if any, that the values were typed over. */
  schema: z.array(
    z.object({ requestId: z.string(), revision: z.number().optional(), values: quoteValuesSchema }),
  ),
};

/** Forms that are never sent must not pile up on the device. */
const MOST_KEPT = 10;

export type QuoteForm = UseFormReturn<QuoteValues, unknown, QuoteTerms>;

/** The quote form. It outlives its screen, and follows a quote that is saved elsewhere. */
export function useQuoteValues(
  request: MoveRequest,
  usual: UsualTerms,
): { form: QuoteForm; forget: () => void } {
  const { draft, save } = useDraft(UNSENT);
  const { id: requestId } = request;
  const revision = request.myQuote?.revision;
  const starting = startingValues(request, usual);
  const unsent = draft?.find((kept) => kept.requestId === requestId && kept.revision === revision);
  const form = useSchemaForm(quoteFormSchema, { defaultValues: unsent?.values ?? starting });

  function keep(values?: QuoteValues): void {
    save((all = []) => {
      const others = all.filter((kept) => kept.requestId !== requestId);
      return values ? [{ requestId, revision, values }, ...others].slice(0, MOST_KEPT) : others;
    });
  }

  const typedOver = useRef({ revision, starting });
  const follow = useEffectEvent(() => {
    if (typedOver.current.revision === revision) return;
    form.reset(rebased(form.getValues(), typedOver.current.starting, starting));
    typedOver.current = { revision, starting };
  });
  const onChange = useEffectEvent(keep);
  useEffect(() => {
    follow();
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => onChange(values),
    });
  }, [revision, form]);

  return { form, forget: () => keep() };
}

import { useEffect } from 'react';
import type { DefaultValues, FieldValues, UseFormProps, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useDraft, type DraftKind } from './useDraft';
import { useSchemaForm } from './useSchemaForm';

type DraftForm<Input extends FieldValues, Output> = {
  form: UseFormReturn<Input, unknown, Output>;
  /** Empties the form and forgets its draft. */
  clear: () => void;
};

/** A form that starts from its draft and saves every change, so leaving it loses nothing. */
export function useDraftForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  kind: DraftKind<NoInfer<Input>> & { blank: NoInfer<Input> },
  mode: UseFormProps['mode'] = 'onTouched',
): DraftForm<Input, Output> {
  const { blank } = kind;
  const { draft, save, discard } = useDraft(kind);
  const form = useSchemaForm(schema, {
    mode,
    defaultValues: (draft ?? blank) as DefaultValues<Input>,
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => save(values) }),
    [form, save],
  );

  function clear(): void {
    form.reset(blank);
    discard();
  }

  return { form, clear };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { withProblemCodes } from '@moving-quotes/core';
import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form checked by one of core's schemas, so that each error's message is a problem code. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options: Omit<UseFormProps<NoInfer<Input>, unknown, NoInfer<Output>>, 'resolver'>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({
    mode: 'onTouched',
    resolver: zodResolver(schema, withProblemCodes),
    ...options,
  });
}

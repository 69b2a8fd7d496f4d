import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { useProblemText } from '@/i18n/useProblemText';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A text field bound to a form whose error messages are problem codes. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...rest
}: Props<Values, Output>): ReactElement {
  const problemText = useProblemText();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={problemText(fieldState.error?.message) ?? error}
      {...rest}
    />
  );
}

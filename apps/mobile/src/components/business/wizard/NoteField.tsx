import { findPrivateDetails } from '@moving-quotes/core';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Notice, TextField } from '@/components/ui';
import { fieldProblem } from '@/hooks/wizard/moveSteps';
import { useProblemText } from '@/i18n/useProblemText';

type Props = ComponentProps<typeof TextField> & { value: string };

/** A note that every bidder reads. It says, as it is typed, what they will not be shown. */
export function NoteField({ value, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const hidden = useMemo(
    () => findPrivateDetails(value).map(({ start, end }) => `“${value.slice(start, end)}”`),
    [value],
  );
  return (
    <Column gap="sm">
      <TextField value={value} error={problemText(fieldProblem('note', value))} {...field} />
      {hidden.length > 0 && (
        <Column testID="hidden-details" aria-live="polite">
          <Notice icon="eye-off" title={t('wizard.hidden')} message={hidden.join(', ')} />
        </Column>
      )}
    </Column>
  );
}

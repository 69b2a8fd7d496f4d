import type { IssueTarget } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FieldMessage, Text } from '@/components/ui';
import type { ApplicationValues } from '@/hooks/verification/applicationForm';
import { useProblemText } from '@/i18n/useProblemText';

/** What the operator found wrong with a field that has not been edited since. */
export type FaultOf = (target: IssueTarget) => string | undefined;

type Props = {
  name: IssueTarget;
  role?: 'group' | 'radiogroup';
  hint?: string;
  faultOf?: FaultOf;
  children: ReactNode;
};

/** The label and message around a field that is chosen and not typed. */
export function FieldGroup({ name, role = 'group', hint, faultOf, children }: Props): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const { errors } = useFormState<ApplicationValues>({ name });
  const label = t(`terms.target.${name}`);
  return (
    <Column gap="sm" role={role} aria-label={label}>
      <Text variant="smallStrong">{label}</Text>
      {children}
      <FieldMessage error={problemText(errors[name]?.message) ?? faultOf?.(name)} hint={hint} />
    </Column>
  );
}

import {
  businessFields,
  registrationNumberField,
  typedDayField,
  ungrouped,
  type BusinessField,
  type IssueTarget,
} from '@moving-quotes/core';
import type { ComponentProps, ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type TextField } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';
import { useProblemText } from '@/i18n/useProblemText';
import type { ApplicationValues } from '@/hooks/verification/applicationForm';

const REGISTRATION_DIGITS = 10;

/** What the operator found wrong with a field that has not been edited since. */
export type FaultOf = (target: IssueTarget) => string | undefined;

export function BusinessFields({ faultOf }: { faultOf: FaultOf }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const { control, setFocus } = useFormContext<ApplicationValues>();
  const [bizRegNo, openedOn] = useWatch({ control, name: ['bizRegNo', 'openedOn'] });

  // Judged at the last digit, without waiting for the field to be left.
  const number =
    ungrouped(bizRegNo).length >= REGISTRATION_DIGITS
      ? registrationNumberField.safeParse(bizRegNo)
      : undefined;
  const day = typedDayField.safeParse(openedOn).data;

  const inputs: Record<BusinessField, Partial<ComponentProps<typeof TextField>>> = {
    businessName: { autoComplete: 'organization' },
    bizRegNo: {
      inputMode: 'numeric',
      placeholder: '000-00-00000',
      hint: t(number?.success ? 'verification.numberValid' : 'verification.numberHint'),
      error: problemText(number?.error?.issues[0]?.message),
    },
    representativeName: { autoComplete: 'name' },
    openedOn: {
      inputMode: 'numeric',
      placeholder: '20190305',
      hint: day ? format.date(day) : t('verification.dateHint'),
    },
    businessPhone: {
      inputMode: 'tel',
      placeholder: '02-123-4567',
      hint: t('verification.phoneHint'),
    },
  };

  return (
    <>
      {businessFields.map((name, index) => {
        const next = businessFields[index + 1];
        return (
          <FormTextField
            key={name}
            {...inputs[name]}
            control={control}
            name={name}
            label={t(`terms.target.${name}`)}
            error={inputs[name].error ?? faultOf(name)}
            autoCorrect={false}
            enterKeyHint={next ? 'next' : 'done'}
            onSubmitEditing={() => next && setFocus(next)}
          />
        );
      })}
    </>
  );
}

import {
  businessFields,
  permitTypes,
  REGISTRATION_DIGITS,
  registrationNumberField,
  typedDayField,
  ungrouped,
  type BusinessField,
} from '@moving-quotes/core';
import type { ComponentProps, ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChip, FormTextField, Row, type TextField } from '@/components/ui';
import type { ApplicationValues } from '@/hooks/verification/applicationForm';
import { useFormat } from '@/i18n/useFormat';
import { useProblemText } from '@/i18n/useProblemText';

import { FieldGroup, type FaultOf } from './FieldGroup';

type TypedField = Exclude<BusinessField, 'permitType'>;

const typedFields = businessFields.filter((field) => field !== 'permitType');

function PermitTypeField({ faultOf }: { faultOf: FaultOf }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ApplicationValues>();
  const { field } = useController({ control, name: 'permitType' });
  return (
    <FieldGroup
      role="radiogroup"
      name="permitType"
      faultOf={faultOf}
      hint={t('verification.permitTypeHint')}
    >
      <Row wrap>
        {permitTypes.map((type) => (
          <ChoiceChip
            key={type}
            role="radio"
            label={t(`terms.permitType.${type}`)}
            selected={field.value === type}
            onPress={() => field.onChange(type)}
          />
        ))}
      </Row>
    </FieldGroup>
  );
}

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

  const inputs: Record<TypedField, Partial<ComponentProps<typeof TextField>>> = {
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
    permitNo: { autoCapitalize: 'none', hint: t('verification.permitHint') },
  };

  // The permit's type cannot take the focus, so its number, just above, brings it into view.
  const firstToFix = businessFields.find(faultOf);
  const focused = firstToFix === 'permitType' ? 'permitNo' : firstToFix;

  return (
    <>
      {typedFields.map((name, index) => {
        const next = typedFields[index + 1];
        return (
          <FormTextField
            key={name}
            {...inputs[name]}
            control={control}
            name={name}
            label={t(`terms.target.${name}`)}
            error={inputs[name].error ?? faultOf(name)}
            autoFocus={name === focused}
            autoCorrect={false}
            enterKeyHint={next ? 'next' : 'done'}
            onSubmitEditing={() => next && setFocus(next)}
          />
        );
      })}
      <PermitTypeField faultOf={faultOf} />
    </>
  );
}

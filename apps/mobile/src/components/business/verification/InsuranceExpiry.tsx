import { isInsured, koreanDay, typedDayField } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, Notice } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import type { ApplicationValues } from '@/hooks/verification/applicationForm';
import { useFormat } from '@/i18n/useFormat';

export function InsuranceExpiry(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = koreanDay(useNow());
  const { control } = useFormContext<Pick<ApplicationValues, 'cargo_insurance'>>();
  const name = 'cargo_insurance.expiresOn';
  const day = typedDayField.safeParse(useWatch({ control, name })).data;
  return (
    <>
      <FormTextField
        control={control}
        name={name}
        label={t('verification.expiry')}
        inputMode="numeric"
        hint={day ? format.date(day) : t('verification.dateHint')}
      />
      {day && !isInsured(day, today) && (
        <Notice tone="warning" message={t('verification.policyExpired')} />
      )}
    </>
  );
}

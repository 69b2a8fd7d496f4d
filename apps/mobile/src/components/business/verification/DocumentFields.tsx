import {
  documentKinds,
  isInsured,
  koreanDay,
  typedDayField,
  type DocumentKind,
} from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FormTextField, Notice } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { useFormat } from '@/i18n/useFormat';
import type { ApplicationValues } from '@/hooks/verification/applicationForm';

import type { FaultOf } from './BusinessFields';
import { DocumentSlot } from './DocumentSlot';

function InsuranceExpiry(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = koreanDay(useNow());
  const { control } = useFormContext<ApplicationValues>();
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

type Props = {
  uploads: Record<DocumentKind, PhotoUploads>;
  lost: DocumentKind[];
  faultOf: FaultOf;
};

export function DocumentFields({ uploads, lost, faultOf }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      {lost.map((kind) => (
        <Notice
          key={kind}
          tone="danger"
          title={t(`terms.target.${kind}`)}
          message={t('problems.upload_missing')}
        />
      ))}
      <Notice icon="eye-off" message={t('verification.coverResidentNumber')} />
      {documentKinds.map((kind) => (
        <DocumentSlot key={kind} kind={kind} uploads={uploads[kind]} fault={faultOf(kind)}>
          {kind === 'cargo_insurance' && <InsuranceExpiry />}
        </DocumentSlot>
      ))}
    </Column>
  );
}

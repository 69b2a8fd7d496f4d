import type { IssueTarget, Region } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldMessage, Notice, StatusChip } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import {
  applicationFormSchema,
  type ApplicationStep,
  type ApplicationValues,
} from '@/hooks/verification/applicationForm';
import type { Edits } from '@/hooks/verification/useEdits';

import { EditButton } from './EditButton';
import { BusinessFacts, DocumentFacts, ServiceFacts } from './Facts';
import type { FaultOf } from './FieldGroup';

type Props = {
  steps: ApplicationStep[];
  regions: Region[] | undefined;
  edits: Edits;
  faultOf: FaultOf;
  onEdit: (step: ApplicationStep) => void;
};

/** The application as it will be sent. */
export function ApplicationSummary({
  steps,
  regions,
  edits,
  faultOf,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const values = useFormContext<ApplicationValues>().getValues();
  const application = applicationFormSchema(useNow()).safeParse(values).data;
  if (!application) return <Notice tone="warning" message={t('verification.incomplete')} />;

  function markOf(target: IssueTarget): ReactNode {
    if (edits.edited.includes(target))
      return <StatusChip tone="brand" label={t('verification.changed')} />;
    const fault = faultOf(target);
    return (
      (fault || edits.repeated.includes(target)) && (
        <>
          <StatusChip tone={fault ? 'warning' : 'neutral'} label={t('verification.same')} />
          <FieldMessage error={fault} />
        </>
      )
    );
  }

  return (
    <>
      <BusinessFacts
        business={application}
        markOf={markOf}
        action={<EditButton step="business" onEdit={onEdit} />}
      />
      {steps.includes('service') && (
        <ServiceFacts
          offering={application}
          regions={regions}
          markOf={markOf}
          action={<EditButton step="service" onEdit={onEdit} />}
        />
      )}
      <DocumentFacts
        documents={application.documents}
        markOf={markOf}
        action={<EditButton step="documents" onEdit={onEdit} />}
      />
    </>
  );
}

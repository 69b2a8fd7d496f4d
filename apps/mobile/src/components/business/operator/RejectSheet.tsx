import {
  businessFields,
  issueCodes,
  offeringFields,
  type Issue,
  type IssueCode,
  type IssueTarget,
  type Rejection,
  type rejectionSchema,
  type Submission,
} from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  Button,
  ChoiceChip,
  Collapsible,
  FormTextField,
  Sheet,
  TitledGroup,
  WriteError,
  type WriteStatus,
} from '@/components/ui';

import { faultsText } from '../verification/describe';

/** A typed field cannot be blurred or cut off, so it is offered fewer codes than a document. */
const FIELD_CODES: Partial<Record<IssueTarget, readonly IssueCode[]>> = {
  businessName: ['name_mismatch', 'other'],
  bizRegNo: ['number_mismatch', 'business_closed', 'duplicate', 'other'],
  representativeName: ['name_mismatch', 'other'],
  openedOn: ['number_mismatch', 'other'],
  businessPhone: ['number_mismatch', 'other'],
  permitNo: ['number_mismatch', 'duplicate', 'other'],
  permitType: ['other'],
  vehicleType: ['other'],
  moveTypes: ['other'],
  regions: ['other'],
};

type Props = {
  submission: Submission;
  control: Control<z.input<typeof rejectionSchema>, unknown, Rejection>;
  write: WriteStatus;
  onReject: () => void;
  onClose: () => void;
};

export function RejectSheet({
  submission,
  control,
  write,
  onReject,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { value: issues = [], onChange } = useController({ control, name: 'issues' }).field;
  const documents = submission.documents.map(({ kind }) => kind);

  function chip({ target, code }: Issue): ReactElement {
    const others = issues.filter((issue) => issue.target !== target || issue.code !== code);
    const selected = others.length < issues.length;
    return (
      <ChoiceChip
        key={code}
        label={t(`terms.issue.${code}`)}
        selected={selected}
        onPress={() => onChange(selected ? others : [...others, { target, code }])}
      />
    );
  }

  return (
    <Sheet
      visible
      tall
      title={t('operator.rejectTitle')}
      onClose={() => {
        write.dismiss();
        onClose();
      }}
      footer={
        <>
          <WriteError write={write} onRetry={onReject} />
          <Button
            needsNetwork
            variant="danger"
            label={t('operator.sendRejection')}
            busy={write.busy}
            onPress={onReject}
          />
        </>
      }
    >
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={t('operator.reason')}
        hint={t('operator.reasonHint')}
      />
      <TitledGroup title={t('operator.issues')} detail={t('operator.issuesDetail')} gap="xs">
        {[...documents, ...businessFields, ...offeringFields].map((target) => (
          <Collapsible
            key={target}
            title={t(`terms.target.${target}`)}
            detail={faultsText(issues, target, t)}
          >
            {(FIELD_CODES[target] ?? issueCodes).map((code) => chip({ target, code }))}
          </Collapsible>
        ))}
      </TitledGroup>
    </Sheet>
  );
}

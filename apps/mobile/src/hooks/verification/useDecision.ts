import {
  rejectionSchema,
  type ApprovalCheck,
  type DecisionOutcome,
  type Rejection,
  type SubmissionReview,
} from '@moving-quotes/core';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { WriteStatus } from '@/components/ui';
import { useApproveSubmissionMutation, useRejectSubmissionMutation } from '@/store';

import { useUser } from '../account/useUser';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useWrite } from '../forms/useWrite';

export type Verdict = 'approve' | 'reject';

type Ending = {
  onDone: (outcome: DecisionOutcome) => void;
  lostReply: { isDone: () => boolean; onDone: () => void };
};

type Decision = {
  approval: WriteStatus;
  approve: (checks: ApprovalCheck[]) => void;
  rejection: WriteStatus;
  rejectionForm: UseFormReturn<z.input<typeof rejectionSchema>, unknown, Rejection>;
  reject: () => void;
};

/** An operator's two verdicts on a submission. `onDecided` gets the next in the queue, if known. */
export function useDecision(
  { submission: { submissionId: id }, partner }: SubmissionReview,
  onDecided: (verdict: Verdict, nextSubmissionId: string | null) => void,
): Decision {
  const user = useUser();
  const form = useSchemaForm(rejectionSchema, {
    mode: 'onSubmit',
    defaultValues: { reason: '', issues: [] },
  });

  const isMine = (verdict: Verdict): boolean =>
    partner.history.some(
      ({ event, submissionId, operator }) =>
        event === verdict && submissionId === id && operator?.id === user?.id,
    );
  const ending = (verdict: Verdict): Ending => ({
    onDone: ({ nextSubmissionId }) => onDecided(verdict, nextSubmissionId),
    lostReply: { isDone: () => isMine(verdict), onDone: () => onDecided(verdict, null) },
  });
  const approval = useWrite(useApproveSubmissionMutation(), ending('approve'));
  const rejection = useWrite(useRejectSubmissionMutation(), { form, ...ending('reject') });

  return {
    approval,
    approve: (checks) => approval.run({ id, body: { checks } }),
    rejection,
    rejectionForm: form,
    reject: form.handleSubmit((body) => rejection.run({ id, body })),
  };
}

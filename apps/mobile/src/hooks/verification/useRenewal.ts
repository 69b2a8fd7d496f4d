import {
  applicationSchema,
  problem,
  type Application,
  type PartnerProfile,
} from '@moving-quotes/core';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { WriteStatus } from '@/components/ui';
import { useSubmitVerificationMutation } from '@/store';

import { useDraft } from '../forms/useDraft';
import { useDraftForm } from '../forms/useDraftForm';
import { useWrite } from '../forms/useWrite';
import { useUploads, type Uploads } from '../uploads/useUploads';
import { insuranceSlot, offeringOf, slotSchema } from './applicationForm';
import { hasReceived } from './edits';

const valuesSchema = z.object({ cargo_insurance: slotSchema });
type Values = z.infer<typeof valuesSchema>;

const renewalSchema = z.object({
  cargo_insurance: slotSchema
    .extend({ url: z.string().min(1, problem('required')) })
    .pipe(insuranceSlot),
});

const RENEWAL_DRAFT = {
  name: 'renewal',
  version: 1,
  schema: valuesSchema,
  blank: { cargo_insurance: { url: '', expiresOn: '' } },
};

/** The change that is waiting, or else the approved details, with nothing new but the policy. */
function withPolicy(profile: PartnerProfile, policy: Values['cargo_insurance']): Application {
  const { submission, approvedSubmission } = profile;
  const base = submission.status === 'pending' ? submission : (approvedSubmission ?? submission);
  const others = base.documents.filter(({ kind }) => kind !== 'cargo_insurance');
  return applicationSchema.parse({
    ...base,
    ...offeringOf(profile),
    documents: [...others, { kind: 'cargo_insurance', ...policy }],
  });
}

type Renewal = {
  form: UseFormReturn<Values>;
  uploads: Uploads;
  write: WriteStatus;
  send: () => void;
};

/** Sends a renewed insurance policy for review. */
export function useRenewal(profile: PartnerProfile, onSent: () => void): Renewal {
  const { form, clear } = useDraftForm(renewalSchema, RENEWAL_DRAFT);
  const { save } = useDraft(RENEWAL_DRAFT);
  const uploads = useUploads({
    draft: RENEWAL_DRAFT.name,
    field: 'cargo_insurance',
    kind: 'document',
    onUploaded(url) {
      form.setValue('cargo_insurance.url', url, { shouldValidate: form.formState.isSubmitted });
      save(form.getValues());
    },
  });

  function finish(): void {
    clear();
    onSent();
  }

  const write = useWrite(useSubmitVerificationMutation(), {
    onDone: finish,
    lostReply: { isDone: ({ body }) => hasReceived(profile, body), onDone: finish },
  });
  const send = form.handleSubmit((values) =>
    write.run({ body: withPolicy(profile, values.cargo_insurance) }),
  );
  return { form, uploads, write, send };
}

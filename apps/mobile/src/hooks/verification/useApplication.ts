import type { DocumentKind, PartnerProfile } from '@moving-quotes/core';
import { useState } from 'react';

import type { WriteStatus } from '@/components/ui';
import { useSubmitVerificationMutation } from '@/store';
import type { ApiError } from '@/utils/apiError';

import { useWrite } from '../forms/useWrite';
import type { PhotoUploads } from '../photos/usePhotoUploads';
import { documentsIn, fieldsOfStep } from './applicationForm';
import { hasReceived } from './edits';
import { useApplicationDraft, type ApplicationDraft } from './useApplicationDraft';
import { useDocumentUploads } from './useDocumentUploads';

type ApplicationFlow = ApplicationDraft & {
  uploads: Record<DocumentKind, PhotoUploads>;
  /** Documents of an old draft that the server no longer holds. */
  lost: DocumentKind[];
  /** Checks the step and opens the next one, or sends the application from the last. */
  proceed: () => void;
  submit: WriteStatus;
  busy: boolean;
};

/** Takes a partner through the application's steps, and sends it. */
export function useApplication(
  profile: PartnerProfile | null,
  { openAt, onSent }: { openAt?: string; onSent: () => void },
): ApplicationFlow {
  const draft = useApplicationDraft(profile, openAt);
  const { form, steps, step, goTo, goToFields } = draft;
  const [lost, setLost] = useState<DocumentKind[]>([]);
  const uploads = useDocumentUploads((kind, url) => {
    form.setValue(`${kind}.url`, url);
    setLost((kinds) => kinds.filter((other) => other !== kind));
  });

  function showRefusal({ fields = {} }: ApiError): boolean {
    const gone = documentsIn(form.getValues())
      .filter((_, index) => fields[`documents.${index}.url`])
      .map(({ kind }) => kind);
    for (const kind of gone) form.setValue(`${kind}.url`, '');
    setLost(gone);
    goToFields([...Object.keys(fields), ...gone]);
    return gone.length > 0;
  }

  function finish(): void {
    draft.discard();
    onSent();
  }

  const submit = useWrite(useSubmitVerificationMutation(), {
    form,
    onFailed: showRefusal,
    onDone: finish,
    lostReply: { isDone: ({ body }) => hasReceived(profile, body), onDone: finish },
  });
  const send = form.handleSubmit(
    (body) => submit.run({ body }),
    (errors) => goToFields(Object.keys(errors)),
  );

  async function proceed(): Promise<void> {
    const next = steps[steps.indexOf(step) + 1];
    if (!next) await send();
    else if (await form.trigger(fieldsOfStep[step], { shouldFocus: true })) goTo(next);
  }

  const uploading = Object.values(uploads).some(({ pending }) =>
    pending.some((photo) => !photo.failure),
  );
  const waitsForUpload = uploading && (step === 'documents' || step === 'review');

  return {
    ...draft,
    uploads,
    lost,
    submit,
    proceed: () => void proceed(),
    busy: submit.busy || waitsForUpload,
  };
}

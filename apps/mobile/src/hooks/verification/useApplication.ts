import { documentKinds, type DocumentKind, type PartnerProfile } from '@moving-quotes/core';
import { useState } from 'react';

import type { WriteStatus } from '@/components/ui';
import { useSubmitVerificationMutation } from '@/store';
import type { ApiError } from '@/utils/apiError';

import { useWrite } from '../forms/useWrite';
import { usePendingUploads } from '../uploads/usePendingUploads';
import type { Uploads } from '../uploads/useUploads';
import { documentsIn, fieldsOfStep } from './applicationForm';
import { hasReceived } from './edits';
import { useApplicationDraft, type ApplicationDraft } from './useApplicationDraft';
import { useDocumentUploads } from './useDocumentUploads';
import { APPLICATION_DRAFT } from './applicationDraft';

type ApplicationFlow = ApplicationDraft & {
  uploads: Record<DocumentKind, Uploads>;
  /** Documents of an old draft that the server no longer holds. */
  lost: DocumentKind[];
  failedUpload: DocumentKind | undefined;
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
    draft.setDocument(kind, url);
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

  // Nothing goes on past the documents while one is on its way, or has failed and is still there.
  const pending = usePendingUploads(APPLICATION_DRAFT.name);
  const awaited = step === 'documents' || step === 'review' ? pending : [];
  const failedUpload = documentKinds.find((kind) =>
    awaited.some(({ slot, failure }) => failure && slot.field === kind),
  );

  async function proceed(): Promise<void> {
    const next = steps[steps.indexOf(step) + 1];
    if (failedUpload) goTo('documents');
    else if (!next) await send();
    else if (await form.trigger(fieldsOfStep[step], { shouldFocus: true })) goTo(next);
  }

  return {
    ...draft,
    uploads,
    lost,
    failedUpload,
    submit,
    proceed: () => void proceed(),
    busy: submit.busy || awaited.some(({ failure }) => !failure),
  };
}

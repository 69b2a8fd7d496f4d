import type { MoveRequest } from '@moving-quotes/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { WriteStatus } from '@/components/ui';
import { useEditRequestMutation } from '@/store';
import { showToast } from '@/utils/toast';

import { useWrite } from '../forms/useWrite';
import { usePendingUploads, type PendingUpload } from '../uploads/usePendingUploads';
import { bodyOf, bodyOfDraft, bodyOfRequest, editOf, requestFrom } from './moveBody';
import { draftFrom, type MoveDraft } from './moveDraft';
import { pathOfStep, type Step } from './moveSteps';
import { noteRefusal } from './refusal';
import { useMoveDraft } from './useMoveDraft';

export type RequestEdit = {
  /** The request with the customer's changes, if they have made any. */
  draft: MoveDraft;
  isChanged: boolean;
  pending: PendingUpload[];
  /** Given when the request was edited elsewhere after these changes were begun. */
  conflict?: { keepMine: () => void; takeTheirs: () => void };
  openStep: (step: Step) => void;
  /** Drops the changes and goes back to the request. */
  leave: () => void;
  save: () => void;
  write: WriteStatus;
};

export function useRequestEdit(request: MoveRequest): RequestEdit {
  const { t } = useTranslation();
  const { id, revision } = request;
  const store = useMoveDraft(id);
  const begunAt = store.draft.editOf;
  const current = bodyOfRequest(request);
  const wanted = bodyOfDraft(store.draft);
  const pending = usePendingUploads(store.name);
  const isChanged = begunAt !== undefined && wanted !== begunAt.body && wanted !== current;
  const draft = isChanged ? store.draft : { ...draftFrom(request), editOf: editOf(request) };

  function leave(): void {
    router.dismissTo(`/customer/requests/${id}`);
    store.discard();
  }

  function onDone(): void {
    leave();
    showToast({ tone: 'success', message: t('wizard.edit.saved') });
  }

  const write = useWrite(useEditRequestMutation(), {
    onDone,
    lostReply: {
      // A customer who has changed more since is not done, whatever became of that call.
      isDone: ({ body }) => bodyOf(body) === current && wanted === current,
      onDone,
    },
    onFailed(failure) {
      const step = noteRefusal(store, failure);
      if (step) router.push(pathOfStep(step, id));
      return step !== undefined;
    },
  });

  return {
    draft,
    isChanged,
    pending,
    conflict:
      draft.editOf?.revision === revision
        ? undefined
        : { keepMine: () => store.edit({ editOf: editOf(request) }), takeTheirs: store.discard },
    openStep(step): void {
      write.dismiss();
      store.replace(draft);
      router.push(pathOfStep(step, id));
    },
    leave,
    save(): void {
      const body = requestFrom(draft);
      if (body) write.run({ id, body: { ...body, revision: draft.editOf?.revision } });
    },
    write,
  };
}

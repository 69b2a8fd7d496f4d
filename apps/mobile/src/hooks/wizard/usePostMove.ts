import type { MoveRequest, NewRequest } from '@moving-quotes/core';
import { nanoid } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { WriteStatus } from '@/components/ui';
import { useCreateRequestMutation } from '@/store';
import { isTransient } from '@/utils/apiError';
import { showToast } from '@/utils/toast';

import { useWrite } from '../forms/useWrite';
import { bodyOfDraft, bodyOfRequest, editOf, findPosted } from './moveBody';
import { pathOfStep } from './moveSteps';
import { noteRefusal } from './refusal';
import { useMoveDraft, type MoveDraftStore } from './useMoveDraft';
import { useRecentRequests } from './useRecentRequests';

/** Posts the draft and opens the new request, or leads back to the step that was refused. */
export function usePostMove(store: MoveDraftStore): {
  post: (request: NewRequest) => void;
  write: WriteStatus;
} {
  const { t } = useTranslation();
  const { draft, edit, discard } = store;
  const listed = useRecentRequests();
  const posted = findPosted(draft, listed);
  const edits = useMoveDraft(posted?.id);

  function open({ id }: MoveRequest): void {
    router.dismissTo('/customer');
    router.push(`/customer/requests/${id}`);
    discard();
  }

  const write = useWrite(useCreateRequestMutation(), {
    onDone: open,
    onFailed(failure) {
      if (isTransient(failure) || failure.code === 'internal_error') return false;
      // This body was not taken, but an earlier one may have been.
      const { sent } = draft;
      const [body, ...earlier] = sent?.earlier ?? [];
      const isKeySpent = failure.code === 'idempotency_mismatch';
      edit({
        sent:
          sent && body
            ? { ...sent, body, earlier, key: isKeySpent ? nanoid() : sent.key }
            : undefined,
      });
      if (isKeySpent) {
        showToast({ tone: 'danger', message: t('wizard.maybePosted') });
        return true;
      }
      const step = noteRefusal(store, failure);
      if (step) router.dismissTo(pathOfStep(step));
      return step !== undefined;
    },
  });

  // What the customer changed after a post whose reply was lost becomes an edit of that request.
  const openPosted = useEffectEvent((request: MoveRequest) => {
    write.dismiss();
    open(request);
    if (bodyOfDraft(draft) === bodyOfRequest(request) || !request.actions.includes('edit')) return;
    edits.replace({ ...draft, sent: undefined, editOf: editOf(request) });
    router.push(pathOfStep('review', request.id));
    showToast({ tone: 'warning', message: t('wizard.alreadyPosted') });
  });
  useEffect(() => {
    if (posted && !write.busy) openPosted(posted);
  }, [posted, write.busy]);

  function post(request: NewRequest): void {
    const { sent } = draft;
    const key = sent?.key ?? nanoid();
    const earlier = sent ? [...new Set([sent.body, ...sent.earlier])] : [];
    const older = sent?.older ?? listed.map(({ id }) => id);
    edit({ sent: { key, body: bodyOfDraft(draft), earlier, older } });
    write.run({ body: request, idempotencyKey: key });
  }

  return { post, write };
}

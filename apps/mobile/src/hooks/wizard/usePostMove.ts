import type { NewRequest } from '@moving-quotes/core';
import { nanoid } from '@reduxjs/toolkit';
import { router } from 'expo-router';

import type { WriteStatus } from '@/components/ui';
import { useCreateRequestMutation } from '@/store';
import { pathOfStep, stepOfField } from './moveSteps';

import type { MoveDraftStore } from './useMoveDraft';
import { useWrite } from '../forms/useWrite';

/** Posts the draft and opens the new request, or leads back to the step that was refused. */
export function usePostMove({ draft, edit, discard }: MoveDraftStore): {
  post: (request: NewRequest) => void;
  write: WriteStatus;
} {
  const write = useWrite(useCreateRequestMutation(), {
    onDone({ id }) {
      router.dismissTo('/customer');
      router.push(`/customer/requests/${id}`);
      discard();
    },
    onFailed({ code, fields = {} }) {
      const [field = ''] = Object.keys(fields);
      const step = stepOfField(field);
      if (step === 'review') return false;
      edit({
        refusal: { field, code: fields[field] ?? code },
        photoUrls: draft.photoUrls.filter((_, index) => field !== `photoUrls.${index}`),
      });
      router.dismissTo(pathOfStep(step));
      return true;
    },
  });

  function post(request: NewRequest): void {
    const body = JSON.stringify(request);
    const sent = draft.sent?.body === body ? draft.sent : { body, key: nanoid() };
    edit({ sent });
    write.run({ body: request, idempotencyKey: sent.key });
  }

  return { post, write };
}

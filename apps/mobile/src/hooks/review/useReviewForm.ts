import { newReviewSchema, type NewReview } from '@moving-quotes/core';
import { useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { WriteStatus } from '@/components/ui';
import { usePostReviewMutation } from '@/store';

import { useDraftForm } from '../forms/useDraftForm';
import { useWrite } from '../forms/useWrite';

const draftSchema = z.object({ requestId: z.string(), stars: z.number(), text: z.string() });

type ReviewForm = { control: Control<NewReview>; post: () => void; write: WriteStatus };

/** A review of one move, kept as a draft on the device until it is posted. */
export function useReviewForm(
  requestId: string,
  isPosted: boolean,
  onPosted: () => void,
): ReviewForm {
  const kind = useMemo(
    () => ({
      name: `review:${requestId}`,
      version: 1,
      schema: draftSchema,
      blank: { requestId, stars: 0, text: '' },
    }),
    [requestId],
  );
  const { form, clear } = useDraftForm(newReviewSchema, kind);

  function onDone(): void {
    clear();
    onPosted();
  }

  const write = useWrite(usePostReviewMutation(), {
    form,
    onDone,
    lostReply: { isDone: () => isPosted, provenBy: ['already_reviewed'], onDone },
  });
  return { control: form.control, post: form.handleSubmit((body) => write.run({ body })), write };
}

import { newReviewSchema, type NewReview } from '@moving-quotes/core';
import { useEffect, useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { usePostReviewMutation } from '@/store';

import { useDraft } from '../forms/useDraft';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useWrite } from '../forms/useWrite';

const draftSchema = z.object({ stars: z.number(), text: z.string() });

type ReviewForm = { control: Control<NewReview>; post: () => void; busy: boolean };

/** A review of one move, kept as a draft on the device until it is posted. */
export function useReviewForm(requestId: string, onPosted: () => void): ReviewForm {
  const kind = useMemo(
    () => ({ name: `review:${requestId}`, version: 1, schema: draftSchema }),
    [requestId],
  );
  const { draft, save, discard } = useDraft(kind);
  const form = useSchemaForm(newReviewSchema, {
    defaultValues: { requestId, stars: 0, text: '', ...draft },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values: { stars, text } }) => save({ stars, text }),
      }),
    [form, save],
  );

  const { run, busy } = useWrite(usePostReviewMutation(), {
    form,
    onDone() {
      discard();
      onPosted();
    },
  });
  return { control: form.control, post: form.handleSubmit((body) => run({ body })), busy };
}

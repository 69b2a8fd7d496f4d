import { newInquirySchema, type Inquiry } from '@moving-quotes/core';
import { useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { WriteStatus } from '@/components/ui';
import { useCreateInquiryMutation } from '@/store';
import { showToast } from '@/utils/toast';

import { useDraftForm } from '../forms/useDraftForm';
import { useWrite } from '../forms/useWrite';

const messageSchema = newInquirySchema.pick({ body: true });
const draftSchema = z.object({ body: z.string() });

export type TextForm<Field extends string> = {
  control: Control<Record<Field, string>>;
  write: WriteStatus;
  send: () => void;
};

/** `newest` is the user's latest inquiry, which shows whether a call with no reply got through. */
export function useInquiryForm(
  requestId: string | undefined,
  newest: Inquiry | undefined,
): TextForm<'body'> {
  const { t } = useTranslation();
  const kind = useMemo(
    () => ({
      name: `inquiry:${requestId ?? 'general'}`,
      version: 1,
      schema: draftSchema,
      blank: { body: '' },
    }),
    [requestId],
  );
  const { form, clear } = useDraftForm(messageSchema, kind, 'onSubmit');

  function onSent(body: string): void {
    // What was typed since belongs to the next inquiry.
    if (form.getValues('body').trim() === body) clear();
    showToast({ tone: 'success', message: t('support.sent') });
  }

  const write = useWrite(useCreateInquiryMutation(), {
    form,
    onDone: ({ body }) => onSent(body),
    lostReply: {
      isDone: ({ body: sent }) =>
        newest?.status === 'open' &&
        newest.body === sent.body &&
        newest.requestId === (requestId ?? null),
      onDone: ({ body: sent }) => onSent(sent.body),
    },
  });
  const send = form.handleSubmit(({ body }) => write.run({ body: { body, requestId } }));
  return { control: form.control, write, send };
}

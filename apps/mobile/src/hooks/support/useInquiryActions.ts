import { inquiryReplySchema, reasonSchema } from '@moving-quotes/core';

import { useAnswerInquiryMutation, useCancelRequestAsOperatorMutation } from '@/store';

import { useSchemaForm } from '../forms/useSchemaForm';
import { useWrite } from '../forms/useWrite';
import type { TextForm } from './useInquiryForm';

export function useReplyForm(inquiryId: string, onDone: () => void): TextForm<'reply'> {
  const form = useSchemaForm(inquiryReplySchema, {
    mode: 'onSubmit',
    defaultValues: { reply: '' },
  });
  const write = useWrite(useAnswerInquiryMutation(), { form, onDone });
  return {
    control: form.control,
    write,
    send: form.handleSubmit((body) => write.run({ id: inquiryId, body })),
  };
}

export function useCancelMoveForm(requestId: string): TextForm<'reason'> {
  const form = useSchemaForm(reasonSchema, { mode: 'onSubmit', defaultValues: { reason: '' } });
  const write = useWrite(useCancelRequestAsOperatorMutation(), { form });
  return {
    control: form.control,
    write,
    send: form.handleSubmit((body) => write.run({ id: requestId, body })),
  };
}

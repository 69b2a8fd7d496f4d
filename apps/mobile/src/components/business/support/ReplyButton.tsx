import { inquiryReplySchema, type Inquiry } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationDialog, FormTextField } from '@/components/ui';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useWrite } from '@/hooks/forms/useWrite';
import { useAnswerInquiryMutation } from '@/store';

/** The form lives out here, so closing the dialog to look at the move keeps what was typed. */
export function ReplyButton({ inquiry }: { inquiry: Inquiry }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const form = useSchemaForm(inquiryReplySchema, {
    mode: 'onSubmit',
    defaultValues: { reply: '' },
  });
  const answer = useWrite(useAnswerInquiryMutation(), { form, onDone: () => setOpen(false) });
  return (
    <>
      <Button
        compact
        needsNetwork
        variant="secondary"
        label={t('support.answer')}
        onPress={() => setOpen(true)}
      />
      <ConfirmationDialog
        visible={isOpen}
        title={t('support.answer')}
        message={inquiry.body}
        confirmLabel={t('support.sendReply')}
        write={answer}
        onCancel={() => setOpen(false)}
        onConfirm={form.handleSubmit((body) => answer.run({ id: inquiry.id, body }))}
      >
        <FormTextField multiline control={form.control} name="reply" label={t('support.reply')} />
      </ConfirmationDialog>
    </>
  );
}

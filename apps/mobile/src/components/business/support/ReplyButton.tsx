import type { Inquiry } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationDialog, FormTextField } from '@/components/ui';
import { useReplyForm } from '@/hooks/support/useInquiryActions';

/** The form lives out here, so closing the dialog to look at the move keeps what was typed. */
export function ReplyButton({ inquiry }: { inquiry: Inquiry }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { control, write, send } = useReplyForm(inquiry.id, () => setOpen(false));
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
        write={write}
        onCancel={() => setOpen(false)}
        onConfirm={send}
      >
        <FormTextField multiline control={control} name="reply" label={t('support.reply')} />
      </ConfirmationDialog>
    </>
  );
}

import { inquiryReplySchema, type QueuedInquiry } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InquiryCard } from '@/components/business/support/InquiryCard';
import { ListScreen } from '@/components/layout';
import { Button, ConfirmationDialog, EmptyView, FormTextField } from '@/components/ui';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useWrite } from '@/hooks/forms/useWrite';
import { useAnswerInquiryMutation, useListOpenInquiriesInfiniteQuery } from '@/store';

function ReplyDialog({
  inquiry,
  onClose,
}: {
  inquiry: QueuedInquiry;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(inquiryReplySchema, { defaultValues: { reply: '' } });
  const answer = useWrite(useAnswerInquiryMutation(), { form, onDone: onClose });
  return (
    <ConfirmationDialog
      visible
      title={t('support.answer')}
      message={inquiry.body}
      confirmLabel={t('support.sendReply')}
      write={answer}
      onCancel={onClose}
      onConfirm={form.handleSubmit((body) => answer.run({ id: inquiry.id, body }))}
    >
      <FormTextField multiline control={form.control} name="reply" label={t('support.reply')} />
    </ConfirmationDialog>
  );
}

export default function OpenInquiries(): ReactElement {
  const { t } = useTranslation();
  const [answering, setAnswering] = useState<QueuedInquiry>();
  const query = useListOpenInquiriesInfiniteQuery();
  return (
    <>
      <ListScreen
        wide
        title={t('tabs.inquiries')}
        query={query}
        keyOf={(inquiry) => inquiry.id}
        renderItem={(inquiry) => (
          <InquiryCard inquiry={inquiry}>
            <Button
              compact
              needsNetwork
              variant="secondary"
              label={t('support.answer')}
              onPress={() => setAnswering(inquiry)}
            />
          </InquiryCard>
        )}
        empty={<EmptyView icon="chatbubbles-outline" title={t('support.allAnswered')} />}
      />
      {answering && <ReplyDialog inquiry={answering} onClose={() => setAnswering(undefined)} />}
    </>
  );
}

import { isServiceOpen, newInquirySchema } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InquiryCard } from '@/components/business/support/InquiryCard';
import { ListScreen } from '@/components/layout';
import { Button, EmptyView, FormTextField, Notice } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useWrite } from '@/hooks/forms/useWrite';
import { useCreateInquiryMutation, useListInquiriesInfiniteQuery } from '@/store';
import { showToast } from '@/utils/toast';

function InquiryForm(): ReactElement {
  const { t } = useTranslation();
  const isOpen = isServiceOpen(useNow());
  const form = useSchemaForm(newInquirySchema, { mode: 'onSubmit', defaultValues: { body: '' } });
  const create = useWrite(useCreateInquiryMutation(), {
    form,
    onDone() {
      form.reset();
      showToast({ tone: 'success', message: t('support.sent') });
    },
  });
  return (
    <>
      <Notice
        icon="time"
        title={t('support.hours')}
        message={isOpen ? undefined : t('support.afterHours')}
      />
      <FormTextField multiline control={form.control} name="body" label={t('support.message')} />
      <Button
        label={t('support.send')}
        write={create}
        onPress={form.handleSubmit((body) => create.run({ body }))}
      />
    </>
  );
}

export default function Inquiries(): ReactElement {
  const { t } = useTranslation();
  const query = useListInquiriesInfiniteQuery();
  return (
    <ListScreen
      title={t('support.title')}
      back="/settings"
      header={<InquiryForm />}
      query={query}
      keyOf={(inquiry) => inquiry.id}
      renderItem={(inquiry) => <InquiryCard inquiry={inquiry} />}
      empty={
        <EmptyView
          icon="chatbubbles-outline"
          title={t('support.none')}
          message={t('support.noneDetail')}
        />
      }
    />
  );
}

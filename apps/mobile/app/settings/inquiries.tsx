import { isServiceOpen, type Inquiry } from '@moving-quotes/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InquiryThread } from '@/components/business/support/InquiryThread';
import { ListScreen } from '@/components/layout';
import { Button, Card, EmptyView, FormTextField, Notice } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useInquiryForm } from '@/hooks/support/useInquiryForm';
import { useListInquiriesInfiniteQuery } from '@/store';

function InquiryForm({
  requestId,
  newest,
}: {
  requestId?: string;
  newest?: Inquiry;
}): ReactElement {
  const { t } = useTranslation();
  const isOpen = isServiceOpen(useNow());
  const { control, write, send } = useInquiryForm(requestId, newest);
  return (
    <>
      <Notice
        icon="time"
        title={t('support.hours')}
        message={isOpen ? undefined : t('support.afterHours')}
      />
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t(requestId ? 'support.problem' : 'support.message')}
        hint={requestId && t('support.problemHint')}
      />
      <Button label={t('support.send')} write={write} onPress={send} />
    </>
  );
}

/** With `?requestId=`, the inquiry is about that move. */
export default function Inquiries(): ReactElement {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId?: string }>();
  const query = useListInquiriesInfiniteQuery();
  return (
    <ListScreen
      title={t(requestId ? 'support.problemTitle' : 'support.title')}
      back="/settings"
      header={
        <InquiryForm
          key={requestId}
          requestId={requestId}
          newest={query.data?.pages[0]?.items[0]}
        />
      }
      query={query}
      keyOf={(inquiry) => inquiry.id}
      renderItem={(inquiry) => (
        <Card testID="inquiry">
          <InquiryThread inquiry={inquiry} />
        </Card>
      )}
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

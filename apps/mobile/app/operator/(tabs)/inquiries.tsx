import { inquirySchema, type Inquiry, type QueuedInquiry } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Halves } from '@/components/business/operator/Halves';
import { InquiryThread } from '@/components/business/support/InquiryThread';
import { PersonRow } from '@/components/business/support/PersonRow';
import { ReplyButton } from '@/components/business/support/ReplyButton';
import { ReportedMoveDetails } from '@/components/business/support/ReportedMoveDetails';
import { ListScreen } from '@/components/layout';
import { Card, Divider, EmptyView, Segments } from '@/components/ui';
import { useListOpenInquiriesInfiniteQuery } from '@/store';

const STATUSES = inquirySchema.shape.status.options;

function QueuedInquiryCard({ inquiry }: { inquiry: QueuedInquiry }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="inquiry">
      <Halves first={<InquiryThread inquiry={inquiry} />}>
        <PersonRow label={t('support.author')} person={inquiry.author} />
        {inquiry.move && (
          <>
            <Divider />
            <ReportedMoveDetails move={inquiry.move} />
          </>
        )}
        {inquiry.status === 'open' && <ReplyButton inquiry={inquiry} />}
      </Halves>
    </Card>
  );
}

export default function InquiryQueue(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Inquiry['status']>('open');
  const query = useListOpenInquiriesInfiniteQuery({ query: { status } });
  return (
    <ListScreen
      wide
      title={t('tabs.inquiries')}
      pinned={
        <Segments
          label={t('tabs.inquiries')}
          options={STATUSES.map((value) => ({ value, label: t(`support.queue.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
      query={query}
      keyOf={(inquiry) => inquiry.id}
      renderItem={(inquiry) => <QueuedInquiryCard inquiry={inquiry} />}
      empty={<EmptyView icon="chatbubbles-outline" title={t(`support.queueEmpty.${status}`)} />}
    />
  );
}

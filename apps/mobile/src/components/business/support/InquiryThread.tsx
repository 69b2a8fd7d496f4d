import type { Inquiry } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Row, StatusChip, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

/** An inquiry, and its reply once there is one. */
export function InquiryThread({ inquiry }: { inquiry: Inquiry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, requestId, reply } = inquiry;
  return (
    <>
      <Row wrap>
        <StatusChip tone={reply ? 'success' : 'warning'} label={t(`support.status.${status}`)} />
        {requestId && <StatusChip tone="neutral" label={t('support.aboutMove')} />}
        <Text variant="small" ink="secondary">
          {format.dateTime(inquiry.createdAt)}
        </Text>
      </Row>
      <Text selectable>{inquiry.body}</Text>
      {reply ? (
        <Notice tone="brand" icon="chatbubble" title={t('support.reply')} message={reply} />
      ) : null}
    </>
  );
}

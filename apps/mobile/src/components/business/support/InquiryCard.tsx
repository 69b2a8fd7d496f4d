import type { Inquiry } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Row, StatusChip, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

type Props = { inquiry: Inquiry; children?: ReactNode };

export function InquiryCard({ inquiry, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, requestId, reply } = inquiry;
  return (
    <Card testID="inquiry">
      <Row wrap justify="space-between">
        <Row wrap>
          <StatusChip tone={reply ? 'success' : 'warning'} label={t(`support.status.${status}`)} />
          {requestId && <StatusChip tone="neutral" label={t('support.aboutMove')} />}
        </Row>
        <Text variant="small" ink="secondary">
          {format.dateTime(inquiry.createdAt)}
        </Text>
      </Row>
      <Text selectable>{inquiry.body}</Text>
      {reply ? (
        <Notice tone="brand" icon="chatbubble" title={t('support.reply')} message={reply} />
      ) : null}
      {children}
    </Card>
  );
}

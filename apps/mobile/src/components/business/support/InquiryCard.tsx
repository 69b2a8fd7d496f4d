import type { Inquiry } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Row, StatusChip, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

type Props = { inquiry: Inquiry & { authorName?: string }; children?: ReactNode };

export function InquiryCard({ inquiry, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, authorName, reply } = inquiry;
  return (
    <Card testID="inquiry">
      <Row wrap justify="space-between">
        <StatusChip tone={reply ? 'success' : 'warning'} label={t(`support.status.${status}`)} />
        <Text variant="small" ink="secondary">
          {[authorName, format.dateTime(inquiry.createdAt)].filter(Boolean).join(' · ')}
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

import { noticeTable, type InboxNotice } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, Row, Text, type IconName } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

const ICONS = {
  request: 'cube-outline',
  verification: 'shield-checkmark-outline',
  inquiries: 'chatbubbles-outline',
} satisfies Record<string, IconName>;

type Props = { notice: InboxNotice; isNew: boolean; onPress: () => void };

export function InboxRow({ notice, isNew, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const entry = noticeTable[notice.kind];
  return (
    <Card accent={isNew ? 'brand' : undefined} onPress={onPress}>
      <Row gap="md">
        <IconTile icon={ICONS[entry.opens]} tone={isNew ? 'brand' : 'neutral'} />
        <Column grow gap="xs">
          <Text variant={isNew ? 'bodyStrong' : 'body'}>{entry[format.language]}</Text>
          <Row wrap>
            {isNew && (
              <Text variant="tinyStrong" ink="brand">
                {t('inbox.new')}
              </Text>
            )}
            <Text variant="tiny" ink="secondary">
              {format.dateTime(notice.createdAt)}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

import type { Place } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import type { PinNews } from '@/hooks/address/useStopEditor';

type Props = { news: PinNews; onRestore: (place: Place) => void };

export function PinNotice({ news, onRestore }: Props): ReactElement {
  const { t } = useTranslation();
  switch (news.kind) {
    case 'failed':
      return <Notice tone="danger" message={t(`problems.${news.code}`)} />;
    case 'crossed':
      return (
        <Notice tone="warning" message={t('wizard.pinCrossed')}>
          <Button
            compact
            variant="plain"
            icon="arrow-undo"
            label={t('wizard.restore', { address: news.from.label })}
            onPress={() => onRestore(news.from)}
          />
        </Notice>
      );
    default:
      return (
        <Notice
          tone={news.kind === 'located' ? 'brand' : 'warning'}
          message={t(`wizard.location.${news.kind}`)}
        />
      );
  }
}

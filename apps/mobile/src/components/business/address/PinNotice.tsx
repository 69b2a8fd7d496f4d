import type { Place } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, useAnnouncement } from '@/components/ui';
import type { PinNews } from '@/hooks/address/stopChanges';

type Props = { news: PinNews; onChoose: (place: Place) => void };

export function PinNotice({ news, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const hasFailed = news.kind === 'failed';
  const place = 'place' in news ? news.place : undefined;
  const message = hasFailed
    ? t(`problems.${news.code}`)
    : t(`address.news.${news.kind}`, { address: place?.label ?? '' });
  const tone = news.kind === 'refused' || news.kind === 'unknown' || place ? 'warning' : 'brand';
  // A danger notice announces itself.
  useAnnouncement(!hasFailed && message);

  return (
    <Notice tone={hasFailed ? 'danger' : tone} message={message}>
      {place && (
        <Button
          compact
          variant="plain"
          icon="swap-horizontal"
          label={t('address.useInstead')}
          onPress={() => onChoose(place)}
        />
      )}
    </Notice>
  );
}

import type { MoveRequest } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

export function SameDayNotice({ request }: { request: MoveRequest }): ReactElement | null {
  const { t } = useTranslation();
  const day = useFormat().day(request.moveDate);
  if (request.status !== 'open' || !request.bookedThatDay) return null;
  return (
    <Notice
      tone="warning"
      icon="calendar"
      title={t('quotes.booked')}
      message={t('quotes.bookedDetail', { day })}
    />
  );
}

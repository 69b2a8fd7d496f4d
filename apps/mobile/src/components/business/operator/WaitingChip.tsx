import { DAY } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useFormat } from '@/i18n/useFormat';

export function WaitingChip({ since }: { since: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const waited = useNow() - Date.parse(since);
  return (
    <StatusChip
      icon="time-outline"
      tone={waited >= DAY ? 'warning' : 'neutral'}
      label={t('operator.waiting', { time: format.duration(waited) })}
    />
  );
}

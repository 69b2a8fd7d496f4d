import { HOUR, MINUTE } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import type { TypeStyle } from '@/design-system';
import { useFormat } from '@/i18n/useFormat';

const TICK = 5000;
const URGENT = 3 * HOUR;
// The server's clock is known only to the second, which must not read as an extra minute.
const CLOCK_SLACK = 2000;

type Props = { deadline: string; variant?: TypeStyle };

/** The time left for quoting, rounded up to the minute, so that a new request reads 48 h. */
export function Countdown({ deadline, variant = 'figureSmall' }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const left = Date.parse(deadline) - useNow(TICK);
  const hasElapsed = left <= 0;
  const time = format.duration(Math.ceil((left - CLOCK_SLACK) / MINUTE) * MINUTE);
  return (
    <Text role="timer" variant={variant} ink={left < URGENT ? 'warning' : 'brand'}>
      {hasElapsed ? t('requests.deadlinePassed') : t('requests.timeLeft', { time })}
    </Text>
  );
}

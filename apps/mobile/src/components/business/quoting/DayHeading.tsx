import { addDays, koreanDay, type Day } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, StatusChip, Text } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useFormat } from '@/i18n/useFormat';

export function DayHeading({ day }: { day: Day }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = koreanDay(useNow());
  return (
    <Row wrap>
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        ink={day < today ? 'secondary' : 'text'}
      >
        {format.day(day)}
      </Text>
      {day === today && <StatusChip tone="warning" label={t('quotes.today')} />}
      {day === addDays(today, 1) && <StatusChip tone="brand" label={t('quotes.tomorrow')} />}
    </Row>
  );
}

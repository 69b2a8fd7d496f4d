import { isInsured, koreanDay, needsRenewal, type Day } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useFormat } from '@/i18n/useFormat';

export function InsuranceChip({ until }: { until: Day }): ReactElement {
  const { t } = useTranslation();
  const date = useFormat().date(until);
  const today = koreanDay(useNow());
  return isInsured(until, today) ? (
    <StatusChip
      tone={needsRenewal(until, today) ? 'warning' : 'brand'}
      icon="umbrella"
      label={t('verification.insuredUntil', { date })}
    />
  ) : (
    <StatusChip tone="danger" icon="warning" label={t('verification.insuranceEnded', { date })} />
  );
}

import type { Appraisal } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip, Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

type Props = { appraisal: Appraisal; align?: 'center' };

/** Praise goes only to a quote that covers what was asked for, however cheap another is. */
export function PriceGap({ appraisal, align }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { gap, isBestDeal } = appraisal;
  if (gap === 0 && isBestDeal) return <StatusChip tone="success" label={t('comparison.lowest')} />;
  return (
    <>
      <Text variant="tiny" ink={gap ? 'secondary' : 'warning'} align={align}>
        {gap ? t('comparison.gap', { amount: format.won(gap) }) : t('comparison.lowestIncomplete')}
      </Text>
      {isBestDeal && <StatusChip tone="success" label={t('comparison.lowestComplete')} />}
    </>
  );
}

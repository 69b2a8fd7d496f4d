import type { Appraisal } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

type Props = { appraisal: Appraisal; align?: 'center' };

/** How far a price lies above the lowest, or why the lowest is not the one recommended. */
export function PriceGap({
  appraisal: { gap, missing, isBestDeal },
  align,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (gap === 0 && isBestDeal) return null;
  // Beside the mark, a bare "lowest" would mean two different prices.
  const above = isBestDeal ? 'comparison.gapOfBest' : 'comparison.gap';
  const caveat = missing.length > 0 ? 'comparison.lowestIncomplete' : 'comparison.lowestUncertain';
  return (
    <Text variant="tiny" ink={gap ? 'secondary' : 'warning'} align={align}>
      {gap ? t(above, { amount: format.won(gap) }) : t(caveat)}
    </Text>
  );
}

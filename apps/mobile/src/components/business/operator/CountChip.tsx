import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { badgeOf } from '@/components/layout/RoleTabs';
import { StatusChip } from '@/components/ui';
import type { Tone } from '@/design-system';

/** How many items wait in a queue, if any do. */
export function CountChip({ count, tone }: { count?: number; tone?: Tone }): ReactElement | null {
  const { t } = useTranslation();
  const total = badgeOf(count);
  return total ? <StatusChip tone={tone} label={t('operator.count', { total })} /> : null;
}

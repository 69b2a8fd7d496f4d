import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePalette, type Ink } from '@/design-system';

export function Spinner({ ink = 'brand' }: { ink?: Ink }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return <ActivityIndicator aria-label={t('common.loading')} color={palette[ink]} />;
}

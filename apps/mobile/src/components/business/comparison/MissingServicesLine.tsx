import { missingServices, type Service } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLine } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

type Props = { wants: Service[]; includes: Service[] };

export function MissingServicesLine({ wants, includes }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const missing = missingServices(wants, includes);
  if (missing.length === 0) return null;
  const text = t('comparison.leavesOut', { services: format.services(missing) });
  return <IconLine strong icon="close-circle" ink="warning" text={text} />;
}

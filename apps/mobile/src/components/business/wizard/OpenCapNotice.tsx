import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';

export function OpenCapNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('problems.too_many_open_requests')}
      message={t('wizard.capDetail')}
    />
  );
}

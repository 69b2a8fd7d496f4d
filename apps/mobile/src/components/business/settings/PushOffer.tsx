import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';

/** Says what push is for before the system's prompt, which can be shown only once. */
export function PushOffer({ accept }: { accept: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="brand"
      icon="notifications"
      title={t('settings.pushTitle')}
      message={t('settings.pushDetail')}
    >
      <Button compact label={t('settings.pushAccept')} onPress={accept} />
    </Notice>
  );
}

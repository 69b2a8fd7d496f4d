import type { Notifications, Role } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TitledGroup, ToggleRow } from '@/components/ui';
import { useOnline } from '@/contexts/online';
import { useNotificationSwitch } from '@/hooks/account/useNotificationSwitch';

const TOGGLES: Record<Role, (keyof Notifications)[]> = {
  customer: ['quotes', 'status'],
  partner: ['requests', 'status'],
  operator: ['status'],
};

function Toggle({ name }: { name: keyof Notifications }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <ToggleRow
      label={t(`settings.toggle.${name}`)}
      disabled={!online}
      {...useNotificationSwitch(name)}
    />
  );
}

export function NotificationToggles({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledGroup title={t('settings.notifications')} gap="none">
      {TOGGLES[role].map((name) => (
        <Toggle key={name} name={name} />
      ))}
    </TitledGroup>
  );
}

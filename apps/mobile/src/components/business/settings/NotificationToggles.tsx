import type { Notifications, Role } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TitledGroup, ToggleRow } from '@/components/ui';
import { useOnline } from '@/contexts/online';

const TOGGLES: Record<Role, (keyof Notifications)[]> = {
  customer: ['quotes', 'status'],
  partner: ['requests', 'status'],
  operator: ['status'],
};

type Props = {
  role: Role;
  values: Notifications;
  onChange: (changes: Partial<Notifications>) => void;
};

export function NotificationToggles({ role, values, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <TitledGroup title={t('settings.notifications')} gap="none">
      {TOGGLES[role].map((toggle) => (
        <ToggleRow
          key={toggle}
          label={t(`settings.toggle.${toggle}`)}
          value={values[toggle]}
          disabled={!online}
          onChange={(isOn) => onChange({ [toggle]: isOn })}
        />
      ))}
    </TitledGroup>
  );
}

import { formatPhone, languages, type Role, type User } from '@moving-quotes/core';
import { router, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountExits } from '@/components/business/account/AccountExits';
import { NotificationToggles } from '@/components/business/settings/NotificationToggles';
import { PushOffer } from '@/components/business/settings/PushOffer';
import { Screen } from '@/components/layout';
import { ItemRow, Segments, TitledGroup } from '@/components/ui';
import { usePushOffer } from '@/hooks/notices/usePush';
import { useUser } from '@/hooks/account/useUser';
import { deviceChanged, useStoreDispatch, useStoreSelector } from '@/store';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', ...languages] as const;

function AccountSettings({ user, role }: { user: User; role: Role }): ReactElement {
  const { t } = useTranslation();
  const pushOffer = usePushOffer();
  return (
    <>
      <ItemRow
        icon="person"
        title={user.displayName || t('settings.profile')}
        detail={`${t(`terms.role.${role}`)} · ${formatPhone(user.phone)}`}
        onPress={() => router.push('/settings/profile')}
      />
      {pushOffer && <PushOffer {...pushOffer} />}
      <NotificationToggles role={role} />
    </>
  );
}

function DeviceSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const device = useStoreSelector((state) => state.device);
  return (
    <>
      <TitledGroup title={t('settings.appearance')}>
        <Segments
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.option.${value}`) }))}
          value={device.appearance}
          onChange={(appearance) => dispatch(deviceChanged({ appearance }))}
        />
      </TitledGroup>
      <TitledGroup title={t('settings.language')}>
        <Segments
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.option.${value}`) }))}
          value={device.language}
          onChange={(language) => dispatch(deviceChanged({ language }))}
        />
      </TitledGroup>
    </>
  );
}

/** Also a tab for customers and partners, where it has no way back. */
export default function Settings(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [group] = useSegments();
  return (
    <Screen title={t('settings.title')} back={group === 'settings' ? '/' : undefined}>
      {user?.role && <AccountSettings user={user} role={user.role} />}
      <DeviceSettings />
      <ItemRow
        icon="chatbubbles"
        title={t('support.title')}
        detail={t('support.hours')}
        onPress={() => router.push('/settings/inquiries')}
      />
      <ItemRow icon="document-text" title={t('auth.legal')} onPress={() => router.push('/legal')} />
      <AccountExits />
    </Screen>
  );
}

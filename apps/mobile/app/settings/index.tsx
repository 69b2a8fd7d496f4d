import { formatPhone, languages, type Role, type User } from '@moving-quotes/core';
import { router, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationToggles } from '@/components/business/settings/NotificationToggles';
import { PushOffer } from '@/components/business/settings/PushOffer';
import { Screen } from '@/components/layout';
import { ConfirmButton, Button, Column, ItemRow, Segments, TitledGroup } from '@/components/ui';
import { usePushOffer } from '@/hooks/notices/usePush';
import { useUser } from '@/hooks/account/useUser';
import { useWrite } from '@/hooks/forms/useWrite';
import {
  deviceChanged,
  signedOut,
  signOut,
  useDeleteAccountMutation,
  useStoreDispatch,
  useStoreSelector,
  useUpdateAccountMutation,
} from '@/store';
import { showToast } from '@/utils/toast';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', ...languages] as const;

function AccountSettings({ user, role }: { user: User; role: Role }): ReactElement {
  const { t } = useTranslation();
  const pushOffer = usePushOffer();
  const update = useWrite(useUpdateAccountMutation());
  return (
    <>
      <ItemRow
        icon="person"
        title={user.displayName || t('settings.profile')}
        detail={`${t(`terms.role.${role}`)} · ${formatPhone(user.phone)}`}
        onPress={() => router.push('/settings/profile')}
      />
      {pushOffer && <PushOffer {...pushOffer} />}
      <NotificationToggles
        role={role}
        values={user.notifications}
        onChange={(notifications) => update.run({ body: { notifications } })}
      />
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

function ClosingActions(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const deletion = useWrite(useDeleteAccountMutation(), {
    onDone() {
      dispatch(signedOut());
      showToast({ tone: 'success', message: t('settings.deleted') });
    },
  });
  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        label={t('settings.signOut')}
        onPress={() => dispatch(signOut())}
      />
      <ConfirmButton
        destructive
        variant="plainDanger"
        label={t('settings.delete')}
        question={t('settings.deleteQuestion')}
        message={t('settings.deleteDetail')}
        write={deletion} onConfirm={() => deletion.run()}
      />
    </Column>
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
      <ClosingActions />
    </Screen>
  );
}

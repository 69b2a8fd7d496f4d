import type { Role } from '@moving-quotes/core';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useFormat } from '@/i18n/useFormat';
import { push } from '@/services/push';
import { useRegisterDeviceMutation } from '@/store';

import { useOpenSubject } from './subjects';

/** Nothing waits on push, and the app works the same without it, so a failure is only logged. */
function useRegistration(): (ask: boolean) => Promise<void> {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [registerDevice] = useRegisterDeviceMutation();
  const channelName = t('settings.notifications');
  return useCallback(
    async (ask) => {
      const token = await push.token({ channelName, ask }).catch(console.warn);
      if (token) await registerDevice({ body: { token, language } });
    },
    [channelName, language, registerDevice],
  );
}

/** Keeps this device registered where push is allowed, and opens the record of a tapped one. */
export function usePush(role: Role): void {
  const register = useRegistration();

  useEffect(() => {
    void register(false);
    // The user may have allowed push in the system's settings meanwhile.
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'active') void register(false);
    });
    return (): void => watching.remove();
  }, [register]);

  const open = useOpenSubject(role);
  useEffect(() => push.onTap(open), [open]);
}

/** The way to ask for permission, while the system would still show its prompt. */
export function usePushOffer(): { accept: () => void } | undefined {
  const register = useRegistration();
  const [canAsk, setCanAsk] = useState(false);
  useEffect(() => void push.canAsk().then(setCanAsk), []);

  function accept(): void {
    setCanAsk(false);
    void register(true);
  }
  return canAsk ? { accept } : undefined;
}

import type { SocialProvider } from '@moving-quotes/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WriteStatus } from '@/components/ui';
import {
  attemptAdvanced,
  signedIn,
  useStartSocialSignInMutation,
  useStoreDispatch,
  useVerifySocialSignInMutation,
} from '@/store';
import { showToast } from '@/utils/toast';

import { useWrite } from '../forms/useWrite';

/** A known identity is signed in. A new one goes on to confirm a phone number. */
export function useSocialSignIn(provider: SocialProvider): { start: () => void; write: WriteStatus } {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [isAtProvider, setAtProvider] = useState(false);

  const verify = useWrite(useVerifySocialSignInMutation(), {
    onDone: ({ token, user, linkToken }) =>
      dispatch(token && user ? signedIn({ token, user }) : attemptAdvanced({ linkToken })),
  });

  async function visitProvider(nonce: string): Promise<void> {
    setAtProvider(true);
    try {
      const { askForIdToken } = await import('@/services/openId');
      const idToken = await askForIdToken(provider, nonce);
      if (idToken !== undefined) verify.run({ body: { provider: provider.id, idToken } });
    } catch {
      showToast({ tone: 'danger', message: t('problems.social_token_refused') });
    }
    setAtProvider(false);
  }

  const begin = useWrite(useStartSocialSignInMutation(), {
    onDone: ({ nonce }) => void visitProvider(nonce),
  });
  return { start: () => begin.run(), write: { ...begin, busy: begin.busy || isAtProvider || verify.busy } };
}

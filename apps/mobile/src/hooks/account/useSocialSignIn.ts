import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { WriteStatus } from '@/components/ui';
import { providerPage } from '@/services/providerPage';
import {
  attemptAdvanced,
  signedIn,
  useAuthorizeSocialSignInMutation,
  useFinishSocialSignInMutation,
  useStoreDispatch,
  useStoreSelector,
} from '@/store';
import { showToast } from '@/utils/toast';

import { useLatest } from '../forms/useLatest';
import { useWrite } from '../forms/useWrite';

/** Sends the user to a provider, from where they come back to `/social-return`. */
export function useSocialSignIn(provider: string): WriteStatus & { start: () => void } {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const authorize = useWrite(useAuthorizeSocialSignInMutation(), {
    onDone({ url, verifier }) {
      dispatch(attemptAdvanced({ verifier }));
      providerPage.open(url).then(
        (query) => query && router.navigate(`/social-return?${query}`),
        () => showToast({ tone: 'danger', message: t('problems.social_token_refused') }),
      );
    },
  });
  return {
    ...authorize,
    start: () => authorize.run({ body: { provider, returnTo: providerPage.returnTo } }),
  };
}

/**
 * Signs a known identity in; a new one goes on to confirm a phone number. A link that this app is
 * not waiting for does nothing. True while the server is being asked.
 */
export function useSocialReturn({ ticket, error }: { ticket?: string; error?: string }): boolean {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const verifier = useStoreSelector((state) => state.session.attempt.verifier);

  function giveUp(message?: string): true {
    dispatch(attemptAdvanced({ verifier: undefined }));
    if (message) showToast({ tone: 'warning', message });
    return true;
  }

  const finish = useWrite(useFinishSocialSignInMutation(), {
    onDone: ({ token, user, linkToken }) =>
      dispatch(
        token && user
          ? signedIn({ token, user })
          : attemptAdvanced({ linkToken, verifier: undefined }),
      ),
    onFailed: ({ code }) => giveUp(t(`problems.${code}`)),
  });

  const settle = useLatest(() => {
    if (!verifier) return;
    if (ticket) finish.run({ body: { ticket, verifier } });
    else giveUp(error === 'cancelled' ? undefined : t('problems.social_token_refused'));
  });
  useEffect(() => settle.current(), [settle]);

  return verifier !== undefined;
}

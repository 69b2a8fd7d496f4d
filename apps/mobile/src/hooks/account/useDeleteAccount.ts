import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { signedOut, useDeleteAccountMutation, useStoreDispatch } from '@/store';
import { isTransient } from '@/utils/apiError';
import { showToast } from '@/utils/toast';

import { useLatest } from '../forms/useLatest';
import { useWrite, type Write } from '../forms/useWrite';

/**
 * If the reply is lost, the end of the session is what shows that the account is gone. That also
 * closes the screen, either before the call has failed or after.
 */
export function useDeleteAccount(): Write<void> {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const wentUnanswered = useRef(false);

  function finish(): void {
    wentUnanswered.current = false;
    dispatch(signedOut());
    showToast({ tone: 'success', message: t('settings.deleted') });
  }

  function finishIfGone(): boolean {
    const isGone = wentUnanswered.current && dispatch((_, getState) => getState().session.expired);
    if (isGone) finish();
    return isGone;
  }

  const deletion = useWrite(useDeleteAccountMutation(), {
    onDone: finish,
    onFailed(failure) {
      wentUnanswered.current ||= isTransient(failure);
      return finishIfGone();
    },
  });

  const onLeave = useLatest(() => (deletion.busy || deletion.failed) && finishIfGone());
  useEffect(() => (): void => void onLeave.current(), [onLeave]);

  return deletion;
}

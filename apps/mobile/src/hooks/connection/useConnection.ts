import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDebounce } from 'use-debounce';

import { watchConnection } from '@/services/connection';
import { useStoreDispatch, useStoreSelector } from '@/store';
import { retryFailedRefreshes, selectFreshness } from '@/store/cache/freshness';
import { sendSignOuts } from '@/store/signOut';
import { keepTrying } from '@/utils/backoff';

/** A refresh that takes longer is worth a word. */
const SLOW_REFRESH = 5000;

/** Watches the connection, and catches up with the server whenever it can be reached. */
export function useConnection(): { online: boolean; isBehind: boolean } {
  const dispatch = useStoreDispatch();
  const [online, setOnline] = useState(true);
  const freshness = useStoreSelector(selectFreshness);
  const [lasting] = useDebounce(freshness, SLOW_REFRESH);
  const hasFailed = freshness === 'failed';
  const hasSignOuts = useStoreSelector((state) => state.signOuts.length > 0);

  useEffect(
    () =>
      setupListeners(dispatch, (_, { onFocus, onOnline }) => {
        let wasOnline = true;
        const stopWatching = watchConnection((isOnline) => {
          if (isOnline && !wasOnline) dispatch(onOnline());
          wasOnline = isOnline;
          setOnline(isOnline);
        });
        const foreground = AppState.addEventListener('change', (state) => {
          if (state === 'active') dispatch(onFocus());
        });
        return (): void => {
          stopWatching();
          foreground.remove();
        };
      }),
    [dispatch],
  );

  useEffect(() => {
    if (online && hasFailed) return keepTrying(() => dispatch(retryFailedRefreshes()));
  }, [dispatch, online, hasFailed]);

  useEffect(() => {
    if (online && hasSignOuts) return keepTrying(() => dispatch(sendSignOuts()));
  }, [dispatch, online, hasSignOuts]);

  return { online, isBehind: hasFailed || (freshness !== 'current' && lasting !== 'current') };
}

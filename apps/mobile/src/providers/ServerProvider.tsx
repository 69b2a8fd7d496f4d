import {
  lazy,
  Suspense,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';

import { apiOrigin } from '@/config/settings';
import { ClockOffsetContext } from '@/contexts/clock';
import { OnlineContext } from '@/contexts/online';
import { PhotoAccessContext } from '@/contexts/photoAccess';
import { useUser } from '@/hooks/account/useUser';
import { watchConnection } from '@/services/connection';
import { useGetAccountQuery, useStoreDispatch, useStoreSelector } from '@/store';
import { server } from '@/store/api/server';

const NoticeListener = lazy(() => import('./NoticeListener'));

/** Keeps the app in step with the server, and tells components what they need to know about it. */
export function ServerProvider({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useStoreDispatch();
  const user = useUser();
  const token = useStoreSelector((state) => state.session.current?.token);
  const clockOffset = useStoreSelector((state) => state.device.clockOffset);
  const [online, setOnline] = useState(true);

  useGetAccountQuery(undefined, { skip: !token });

  useEffect(() => watchConnection(setOnline), []);

  useEffect(() => {
    if (online) dispatch(server.internalActions.onOnline());
  }, [dispatch, online]);

  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch(server.internalActions.onFocus());
    });
    return (): void => watching.remove();
  }, [dispatch]);

  const accountId = user?.id;
  const photoAccess = useMemo(
    () => (accountId && token ? { origin: apiOrigin, accountId, token } : null),
    [accountId, token],
  );

  return (
    <OnlineContext value={online}>
      <ClockOffsetContext value={clockOffset}>
        <PhotoAccessContext value={photoAccess}>{children}</PhotoAccessContext>
      </ClockOffsetContext>
      <Suspense>{user?.role && <NoticeListener role={user.role} />}</Suspense>
    </OnlineContext>
  );
}

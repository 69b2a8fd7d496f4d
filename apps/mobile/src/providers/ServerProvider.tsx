import { lazy, Suspense, useMemo, type ReactElement, type ReactNode } from 'react';

import { apiOrigin } from '@/config/settings';
import { ClockOffsetContext } from '@/contexts/clock';
import { BehindServerContext, OnlineContext } from '@/contexts/online';
import { PhotoAccessContext } from '@/contexts/photoAccess';
import { useUser } from '@/hooks/account/useUser';
import { useConnection } from '@/hooks/connection/useConnection';
import { useGetAccountQuery, useStoreSelector } from '@/store';

const NoticeListener = lazy(() => import('./NoticeListener'));

/** Keeps the app in step with the server, and tells components what they need to know about it. */
export function ServerProvider({ children }: { children: ReactNode }): ReactElement {
  const user = useUser();
  const token = useStoreSelector((state) => state.session.current?.token);
  const clockOffset = useStoreSelector((state) => state.device.clockOffset);
  const { online, isBehind } = useConnection();

  useGetAccountQuery(undefined, { skip: !token });

  const accountId = user?.id;
  const photoAccess = useMemo(
    () => (accountId && token ? { origin: apiOrigin, accountId, token } : null),
    [accountId, token],
  );

  return (
    <OnlineContext value={online}>
      <BehindServerContext value={isBehind}>
        <ClockOffsetContext value={clockOffset}>
          <PhotoAccessContext value={photoAccess}>{children}</PhotoAccessContext>
        </ClockOffsetContext>
      </BehindServerContext>
      <Suspense>{user?.role && <NoticeListener role={user.role} />}</Suspense>
    </OnlineContext>
  );
}

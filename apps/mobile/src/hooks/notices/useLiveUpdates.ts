import { noticeTable, type Role } from '@moving-quotes/core';
import { useEffect, useEffectEvent } from 'react';

import { openLiveSocket } from '@/services/liveSocket';
import { useStoreDispatch, useStoreSelector } from '@/store';
import { server } from '@/store/api/server';
import {
  aroundQueues,
  aroundRequest,
  aroundVerification,
  tagTypes,
  type Tag,
} from '@/store/api/tags';
import { contactClosed } from '@/store/slices/closures';

import { destinationOf, subjectOf } from './subjects';
import { useNoticeToast } from './useNoticeToast';

/** No event is about the account, and the socket's handshake has just checked the session. */
const CHANGED_BY_EVENTS = tagTypes.filter((type) => type !== 'Me');

/** Keeps the cache fresh while signed in. Only a notice is announced; other events refresh data. */
export function useLiveUpdates(role: Role): void {
  const dispatch = useStoreDispatch();
  const token = useStoreSelector((state) => state.session.current?.token);
  const announce = useEffectEvent(useNoticeToast(role));

  useEffect(() => {
    if (!token) return;
    const refresh = (tags: Tag[]): void => void dispatch(server.util.invalidateTags(tags));
    const { socket, close } = openLiveSocket(token, () => refresh(['Me']));

    // Events sent while the socket was away are lost.
    socket.on('connect', () => refresh(CHANGED_BY_EVENTS));

    socket.on('quote:new', ({ requestId }) => refresh(aroundRequest(requestId)));
    socket.on('quote:updated', ({ requestId }) => refresh(aroundRequest(requestId)));
    socket.on('queues:changed', () => refresh(aroundQueues));

    socket.on('request:status', ({ requestId, status }) => {
      if (status === 'cancelled') dispatch(contactClosed(requestId));
      refresh(aroundRequest(requestId));
    });

    socket.on('verification:status', ({ status }) => {
      if (role === 'partner' && status !== 'approved') dispatch(contactClosed());
      refresh(aroundVerification);
    });

    socket.on('notice', (notice) => {
      // A newer server may know kinds that this release does not.
      if (!(notice.kind in noticeTable)) return;
      refresh(['Notice', ...destinationOf(subjectOf(notice), role).tags]);
      announce(notice);
    });

    return close;
  }, [dispatch, role, token]);
}

import type { Role } from '@moving-quotes/core';
import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { news } from '@/i18n/texts/news';
import { openLiveSocket } from '@/services/liveSocket';
import { requestResource, useStoreDispatch, useStoreSelector } from '@/store';
import { server } from '@/store/api/server';
import { aroundRequest, aroundVerification, tagTypes, type Tag } from '@/store/api/tags';
import { showToast } from '@/utils/toast';

import { useUser } from '../account/useUser';

type Headline = keyof typeof news.en;

/** Keeps the cache fresh while signed in, and announces the news that the user has asked for. */
export function useLiveUpdates(role: Role): void {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const token = useStoreSelector((state) => state.session.current?.token);
  const toggles = useUser()?.notifications;

  const announce = useEffectEvent((toggle: 'quotes' | 'status', headline: Headline, href: Href) => {
    if (!toggles?.[toggle]) return;
    showToast({
      message: t(`news.${headline}`),
      action: { label: t('common.view'), onPress: () => router.navigate(href) },
    });
  });

  useEffect(() => {
    if (!token) return;
    const refresh = (tags: readonly Tag[]): void =>
      void dispatch(server.util.invalidateTags([...tags]));
    const { socket, close } = openLiveSocket(token, () => refresh(['Me']));

    /** The event is the same for winner and loser; the partner's own quote tells which this is. */
    async function announceMatch(id: string): Promise<void> {
      const { data } = await dispatch(
        requestResource.endpoints.getRequest.initiate(
          { id },
          { subscribe: false, forceRefetch: true },
        ),
      );
      const outcome = data?.myQuote?.status;
      if (outcome === 'won' || outcome === 'lost')
        announce('status', outcome, `/partner/requests/${id}`);
    }

    // Events sent while the socket was away are lost.
    socket.on('connect', () => refresh(tagTypes));

    socket.on('quote:new', ({ requestId }) => {
      refresh(aroundRequest(requestId));
      announce('quotes', 'newQuote', `/customer/requests/${requestId}`);
    });

    socket.on('quote:updated', ({ requestId, status }) => {
      refresh(aroundRequest(requestId));
      const headline = status === 'withdrawn' ? 'quoteWithdrawn' : 'quoteEdited';
      if (role === 'customer') announce('quotes', headline, `/customer/requests/${requestId}`);
    });

    socket.on('request:status', ({ requestId, status, partnerSuspended }) => {
      refresh(aroundRequest(requestId));
      if (partnerSuspended)
        announce('status', 'partnerSuspended', `/customer/requests/${requestId}`);
      if (role === 'operator' || status === 'open') return;
      if (status !== 'matched') announce('status', status, `/${role}/requests/${requestId}`);
      else if (role === 'partner') void announceMatch(requestId);
    });

    socket.on('verification:status', ({ status, submissionStatus }) => {
      refresh(aroundVerification);
      const outcome = submissionStatus ?? status;
      if (role === 'partner' && outcome !== 'pending' && outcome !== 'replaced')
        announce('status', outcome, '/partner/verification');
    });

    return close;
  }, [dispatch, role, token]);
}

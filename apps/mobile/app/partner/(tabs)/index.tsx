import { gateFor } from '@moving-quotes/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedCard } from '@/components/business/quoting/FeedCard';
import { GateNotice } from '@/components/business/quoting/GateNotice';
import { ListScreen, QueryView, Screen } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useGetVerificationQuery, useListRequestsInfiniteQuery } from '@/store';

// New requests raise no socket event for partners.
const POLL = { pollingInterval: 60_000 };

export default function Feed(): ReactElement {
  const { t } = useTranslation();
  const verification = useGetVerificationQuery();
  const profile = verification.currentData;
  const { seesRequests, quoteProblem } = gateFor(profile?.verification);
  const feed = useListRequestsInfiniteQuery(undefined, { ...POLL, skip: !seesRequests });

  if (!profile || !seesRequests) {
    return (
      <Screen title={t('tabs.feed')} onRefresh={verification.refetch}>
        <QueryView query={verification}>{(known) => <GateNotice profile={known} />}</QueryView>
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('tabs.feed')}
      query={feed}
      onRefresh={verification.refetch}
      header={quoteProblem && <GateNotice profile={profile} />}
      keyOf={(request) => request.id}
      renderItem={(request) => (
        <FeedCard
          request={request}
          onPress={() => router.push(`/partner/requests/${request.id}`)}
        />
      )}
      empty={
        <EmptyView
          icon="map-outline"
          title={t('quotes.emptyFeed')}
          message={t('quotes.emptyFeedDetail')}
        />
      }
    />
  );
}

import { gateFor } from '@moving-quotes/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BellButton } from '@/components/business/notices/BellButton';
import { FeedCard } from '@/components/business/quoting/FeedCard';
import { FeedFilters } from '@/components/business/quoting/FeedFilters';
import { GateNotice } from '@/components/business/quoting/GateNotice';
import { Reminders } from '@/components/business/verification/Reminders';
import { ListScreen, QueryView, Screen, shownData } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useBell } from '@/hooks/notices/useInbox';
import { feedQuery, isFiltered, type FeedChoice } from '@/hooks/quoting/feedFilters';
import { useGetVerificationQuery, useListRequestsInfiniteQuery } from '@/store';

export default function Feed(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const bell = <BellButton {...useBell('partner')} />;
  const verification = useGetVerificationQuery();
  const profile = shownData(verification);
  const { seesRequests } = gateFor(profile?.verification);
  const [choice, setChoice] = useState<FeedChoice>({});
  const call = isFiltered(choice) ? { query: feedQuery(choice, now) } : undefined;
  const feed = useListRequestsInfiniteQuery(call, { skip: !seesRequests });

  if (!profile || !seesRequests) {
    return (
      <Screen title={t('tabs.feed')} actions={bell} onRefresh={verification.refetch}>
        <QueryView query={verification}>
          {(known) => (
            <>
              <GateNotice profile={known} />
              <Reminders profile={known} />
            </>
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('tabs.feed')}
      actions={bell}
      query={feed}
      onRefresh={verification.refetch}
      header={
        <>
          <GateNotice profile={profile} />
          <Reminders profile={profile} />
          <FeedFilters choice={choice} served={profile.moveTypes} onChange={setChoice} />
        </>
      }
      keyOf={(request) => request.id}
      renderItem={(request) => (
        <FeedCard
          request={request}
          onPress={() => router.push(`/partner/requests/${request.id}`)}
        />
      )}
      empty={
        call ? (
          <EmptyView
            icon="funnel-outline"
            title={t('quotes.filters.empty')}
            message={t('quotes.filters.emptyDetail')}
          />
        ) : (
          <EmptyView
            icon="map-outline"
            title={t('quotes.emptyFeed')}
            message={t('quotes.emptyFeedDetail')}
          />
        )
      }
    />
  );
}

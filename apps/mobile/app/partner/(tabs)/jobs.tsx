import { jobGroups, lapseEvents, quoteTraits, type Job, type JobGroup } from '@moving-quotes/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayHeading } from '@/components/business/quoting/DayHeading';
import { JobCard } from '@/components/business/quoting/JobCard';
import { ListScreen, shownData } from '@/components/layout';
import { Column, EmptyView, IconButton, Segments, Text } from '@/components/ui';
import { useListJobsInfiniteQuery } from '@/store';

const TABS = ['all', ...jobGroups] as const;

function hasEnded({ status, request }: Job): boolean {
  return !quoteTraits[status].binding || lapseEvents[request.status] === null;
}

/** Jobs under way come soonest first, and then those that have ended, so a day can come twice. */
function dayOf(job: Job | undefined): string | undefined {
  return job && `${hasEnded(job)}/${job.request.moveDate}`;
}

export default function Jobs(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<JobGroup | 'all'>('all');
  const query = useListJobsInfiniteQuery({
    query: { group: tab === 'all' ? undefined : tab, sort: 'soonest' },
  });
  const jobs = shownData(query)?.pages.flatMap((page) => page.items) ?? [];
  const firstOfDay = new Set(
    jobs.filter((job, index) => dayOf(job) !== dayOf(jobs[index - 1])).map((job) => job.id),
  );
  const firstEnded = tab === 'all' ? jobs.find(hasEnded) : undefined;

  return (
    <ListScreen
      title={t('tabs.jobs')}
      actions={
        <IconButton
          icon="star-outline"
          label={t('quotes.myReviews')}
          onPress={() => router.push('/partner/reviews')}
        />
      }
      pinned={
        <Segments
          label={t('quotes.groupLabel')}
          options={TABS.map((value) => ({ value, label: t(`quotes.group.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      query={query}
      keyOf={(job) => job.id}
      renderItem={(job) => (
        // The key keeps a recycled row from carrying an open dialog over to another job.
        <Column key={job.id}>
          {job.id === firstEnded?.id && (
            <Text variant="smallStrong" ink="secondary">
              {t('quotes.ended')}
            </Text>
          )}
          {firstOfDay.has(job.id) && <DayHeading day={job.request.moveDate} />}
          <JobCard job={job} onPress={() => router.push(`/partner/requests/${job.requestId}`)} />
        </Column>
      )}
      empty={
        <EmptyView
          icon="briefcase-outline"
          title={t('quotes.emptyJobs')}
          message={t('quotes.emptyJobsDetail')}
        />
      }
    />
  );
}

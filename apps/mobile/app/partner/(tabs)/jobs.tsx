import { jobGroups, type Job, type JobGroup } from '@moving-quotes/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompleteButton } from '@/components/business/quoting/CompleteButton';
import { CustomerContact } from '@/components/business/quoting/CustomerContact';
import { QuoteChip } from '@/components/business/quoting/QuoteChip';
import { RequestCard } from '@/components/business/request/RequestCard';
import { ListScreen } from '@/components/layout';
import { Column, EmptyView, IconButton, Segments, Text } from '@/components/ui';
import { useCompleteJob } from '@/hooks/quoting/useCompleteJob';
import { useListJobsInfiniteQuery } from '@/store';

const TABS = ['all', ...jobGroups] as const;

function JobRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { request, lossReason } = job;
  const complete = useCompleteJob(request.id);
  return (
    <Column gap="sm" testID={`job-${request.id}`}>
      <RequestCard
        request={request}
        chips={<QuoteChip quote={job} request={request} />}
        onPress={() => router.push(`/partner/requests/${request.id}`)}
      >
        {lossReason && (
          <Text variant="small" ink="secondary">
            {t(`terms.lossReason.${lossReason}`)}
          </Text>
        )}
      </RequestCard>
      {request.status === 'matched' && <CustomerContact withAddresses request={request} />}
      {request.actions.includes('complete') && <CompleteButton write={complete} />}
    </Column>
  );
}

export default function Jobs(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<JobGroup | 'all'>('all');
  const jobs = useListJobsInfiniteQuery({ query: { group: tab === 'all' ? undefined : tab } });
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
      query={jobs}
      keyOf={(job) => job.id}
      // The key keeps a recycled row from carrying an open dialog over to another job.
      renderItem={(job) => <JobRow key={job.id} job={job} />}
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

import type { ReviewReport } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HiddenReviewCard } from '@/components/business/support/HiddenReviewCard';
import { ReportCard } from '@/components/business/support/ReportCard';
import { ListScreen } from '@/components/layout';
import { EmptyView, Segments } from '@/components/ui';
import { useBackToMore } from '@/hooks/operator/sections';
import { useListHiddenReviewsInfiniteQuery, useListReviewReportsInfiniteQuery } from '@/store';

const VIEWS = ['open', 'closed', 'hidden'] as const;

export default function Reports(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('open');
  const status: ReviewReport['status'] = view === 'closed' ? view : 'open';
  const reports = useListReviewReportsInfiniteQuery(
    { query: { status } },
    { skip: view === 'hidden' },
  );
  const hidden = useListHiddenReviewsInfiniteQuery(undefined, { skip: view !== 'hidden' });

  const frame = {
    wide: true,
    title: t('tabs.reports'),
    back: useBackToMore(),
    pinned: (
      <Segments
        label={t('tabs.reports')}
        options={VIEWS.map((value) => ({ value, label: t(`support.report.view.${value}`) }))}
        value={view}
        onChange={setView}
      />
    ),
    keyOf: ({ id }: { id: string }): string => id,
    empty: <EmptyView icon="flag-outline" title={t(`support.report.none.${view}`)} />,
  };
  return view === 'hidden' ? (
    <ListScreen
      {...frame}
      query={hidden}
      renderItem={(item) => <HiddenReviewCard hidden={item} />}
    />
  ) : (
    <ListScreen {...frame} query={reports} renderItem={(item) => <ReportCard report={item} />} />
  );
}

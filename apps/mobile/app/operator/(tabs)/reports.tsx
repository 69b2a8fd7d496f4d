import type { ReviewReport } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/components/layout';
import {
  ConfirmButton,
  Button,
  Card,
  EmptyView,
  ItemRow,
  Notice,
  Row,
  Text,
} from '@/components/ui';
import { useWrite } from '@/hooks/forms/useWrite';
import { useFormat } from '@/i18n/useFormat';
import {
  useDismissReportMutation,
  useHideReviewMutation,
  useListReviewReportsInfiniteQuery,
} from '@/store';

function ReportCard({ report }: { report: ReviewReport }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dismiss = useWrite(useDismissReportMutation());
  const hide = useWrite(useHideReviewMutation());
  const { id, review, reason } = report;
  const author = review.authorDeleted ? t('terms.formerUser') : review.authorName;

  return (
    <Card testID="report">
      <ItemRow
        icon="star"
        tone="warning"
        title={report.businessName}
        detail={[
          t('support.report.stars', { stars: review.stars }),
          author,
          format.date(review.createdAt),
        ].join(' · ')}
      />
      <Text>{review.text}</Text>
      <Notice tone="warning" icon="flag" title={t('support.report.reason')} message={reason} />
      <Row>
        <Button
          grow
          compact
          variant="secondary"
          label={t('support.report.dismiss')}
          write={dismiss}
          onPress={() => dismiss.run({ id })}
        />
        <ConfirmButton
          grow
          compact
          destructive
          variant="danger"
          label={t('support.report.hide')}
          question={t('support.report.question')}
          message={t('support.report.detail')}
          write={hide} onConfirm={() => hide.run({ id: review.id, body: { reason } })}
        />
      </Row>
    </Card>
  );
}

export default function Reports(): ReactElement {
  const { t } = useTranslation();
  const query = useListReviewReportsInfiniteQuery();
  return (
    <ListScreen
      wide
      title={t('tabs.reports')}
      query={query}
      keyOf={(report) => report.id}
      renderItem={(report) => <ReportCard key={report.id} report={report} />}
      empty={<EmptyView icon="flag-outline" title={t('support.report.none')} />}
    />
  );
}

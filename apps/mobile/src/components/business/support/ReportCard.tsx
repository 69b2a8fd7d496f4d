import type { ReviewReport } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmButton, FactRow, Notice, Row } from '@/components/ui';
import { useDismissReport, useHideReview } from '@/hooks/support/useModeration';

import { PersonRow } from './PersonRow';
import { ReviewCaseCard } from './ReviewCaseCard';

export function ReportCard({ report }: { report: ReviewReport }): ReactElement {
  const { t } = useTranslation();
  const dismiss = useDismissReport(report);
  const hide = useHideReview(report);
  const { review, reason, status } = report;

  return (
    <ReviewCaseCard item={report} testID="report">
      <Notice tone="warning" icon="flag" title={t('support.report.reason')} message={reason} />
      <PersonRow label={t('support.report.reporter')} person={report.reporter} />
      {status === 'closed' && (
        <FactRow
          label={t('support.report.outcome')}
          value={t(review.hidden ? 'support.report.isHidden' : 'support.report.isShown')}
        />
      )}
      {!review.hidden && (
        <Row>
          {status === 'open' && (
            <Button
              grow
              compact
              variant="secondary"
              label={t('support.report.dismiss')}
              write={dismiss.write}
              onPress={dismiss.send}
            />
          )}
          <ConfirmButton
            grow
            compact
            destructive
            variant={status === 'open' ? 'danger' : 'plainDanger'}
            label={t('support.report.hide')}
            question={t('support.report.question')}
            message={t('support.report.detail')}
            write={hide.write}
            onConfirm={hide.send}
          />
        </Row>
      )}
    </ReviewCaseCard>
  );
}

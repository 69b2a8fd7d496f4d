import type { ReviewReport } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmButton, FactRow, Notice, Row } from '@/components/ui';
import { useWrite } from '@/hooks/forms/useWrite';
import { useDismissReportMutation, useHideReviewMutation } from '@/store';

import { PersonRow } from './PersonRow';
import { ReviewCaseCard } from './ReviewCaseCard';

export function ReportCard({ report }: { report: ReviewReport }): ReactElement {
  const { t } = useTranslation();
  const dismiss = useWrite(useDismissReportMutation());
  const hide = useWrite(useHideReviewMutation());
  const { id, review, reason, status } = report;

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
              write={dismiss}
              onPress={() => dismiss.run({ id })}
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
            write={hide}
            onConfirm={() => hide.run({ id: review.id, body: { reason } })}
          />
        </Row>
      )}
    </ReviewCaseCard>
  );
}

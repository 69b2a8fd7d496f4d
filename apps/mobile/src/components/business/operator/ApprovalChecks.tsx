import {
  approvalChecks,
  findDocument,
  isInsured,
  koreanDay,
  requiredChecks,
  type ApprovalCheck,
  type SubmissionReview,
} from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow, TitledGroup } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { toggled } from '@/utils/toggled';

type Props = {
  review: SubmissionReview;
  checks: ApprovalCheck[];
  onChange: (checks: ApprovalCheck[]) => void;
};

export function ApprovalChecks({ review, checks, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { submission, partner } = review;
  const policyEnd = findDocument(submission, 'cargo_insurance')?.expiresOn ?? null;
  const offered = isInsured(policyEnd, koreanDay(useNow())) ? approvalChecks : requiredChecks;
  const isPolicyChecked =
    policyEnd === partner.insuredUntil && submission.bizRegNo === partner.bizRegNo;
  return (
    <TitledGroup title={t('operator.checklist')} gap="none">
      {offered.map((check) => (
        <CheckRow
          key={check}
          label={t(`terms.check.${check}`)}
          detail={t(
            check === 'insurance_valid' && isPolicyChecked
              ? 'operator.policyChecked'
              : `operator.howToCheck.${check}`,
          )}
          checked={checks.includes(check)}
          onChange={() => onChange(toggled(checks, check))}
        />
      ))}
    </TitledGroup>
  );
}

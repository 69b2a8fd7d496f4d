import {
  approvalChecks,
  findDocument,
  isInsured,
  koreanDay,
  requiredChecks,
  type ApprovalCheck,
  type Submission,
} from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow, TitledGroup } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { toggled } from '@/utils/toggled';

type Props = {
  submission: Submission;
  checks: ApprovalCheck[];
  onChange: (checks: ApprovalCheck[]) => void;
};

export function ApprovalChecks({ submission, checks, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const policyEnd = findDocument(submission, 'cargo_insurance')?.expiresOn ?? null;
  const offered = isInsured(policyEnd, koreanDay(useNow())) ? approvalChecks : requiredChecks;
  return (
    <TitledGroup title={t('operator.checklist')} gap="none">
      {offered.map((check) => (
        <CheckRow
          key={check}
          label={t(`terms.check.${check}`)}
          detail={t(`operator.howToCheck.${check}`)}
          checked={checks.includes(check)}
          onChange={() => onChange(toggled(checks, check))}
        />
      ))}
    </TitledGroup>
  );
}

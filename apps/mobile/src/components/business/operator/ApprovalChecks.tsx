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
import { StyleSheet } from 'react-native';

import { CheckRow, Column, FieldMessage, Row, TitledGroup } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { space } from '@/design-system';
import { toggled } from '@/utils/toggled';

type Props = {
  review: SubmissionReview;
  checks: ApprovalCheck[];
  onChange: (checks: ApprovalCheck[]) => void;
  /** In one line, under the advice for the first that is not ticked. */
  inline?: boolean;
};

export function ApprovalChecks({ review, checks, onChange, inline }: Props): ReactElement {
  const { t } = useTranslation();
  const { submission, partner } = review;
  const policyEnd = findDocument(submission, 'cargo_insurance')?.expiresOn ?? null;
  const offered = isInsured(policyEnd, koreanDay(useNow())) ? approvalChecks : requiredChecks;
  const isPolicyChecked =
    policyEnd === partner.insuredUntil && submission.bizRegNo === partner.bizRegNo;

  const adviceOn = (check: ApprovalCheck): string =>
    t(
      check === 'insurance_valid' && isPolicyChecked
        ? 'operator.policyChecked'
        : `operator.howToCheck.${check}`,
    );
  const rows = offered.map((check) => (
    <Column key={check} style={inline && styles.place}>
      <CheckRow
        label={t(`terms.check.${check}`)}
        detail={inline ? undefined : adviceOn(check)}
        checked={checks.includes(check)}
        onChange={() => onChange(toggled(checks, check))}
      />
    </Column>
  ));
  if (!inline)
    return (
      <TitledGroup title={t('operator.checklist')} gap="none">
        {rows}
      </TitledGroup>
    );

  const next = offered.find((check) => !checks.includes(check));
  return (
    <Column grow gap="none" role="group" aria-label={t('operator.checklist')}>
      <FieldMessage hint={next ? adviceOn(next) : t('operator.allChecked')} />
      <Row gap="none">{rows}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Each check keeps its place from one application to the next, with insurance or without.
  place: { width: `${100 / approvalChecks.length}%`, paddingEnd: space.xs },
});

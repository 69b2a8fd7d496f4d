import { approvalSchema, type ApprovalCheck } from '@moving-quotes/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, FieldMessage, Row, type WriteStatus } from '@/components/ui';

type Props = {
  checks: ApprovalCheck[];
  /** The checklist, where there is room for it beside the buttons. */
  checklist: ReactNode;
  approval: WriteStatus;
  onApprove: () => void;
  onReject: () => void;
};

export function DecisionBar({
  checks,
  checklist,
  approval,
  onApprove,
  onReject,
}: Props): ReactElement {
  const { t } = useTranslation();
  const mayApprove = approvalSchema.safeParse({ checks }).success;
  const buttons = (
    <>
      <Button
        grow
        needsNetwork
        variant="secondary"
        label={t('operator.reject')}
        disabled={approval.busy}
        onPress={onReject}
      />
      <Button
        grow
        label={t('operator.approve')}
        disabled={!mayApprove}
        write={approval}
        onPress={onApprove}
      />
    </>
  );
  return checklist ? (
    <Row gap="lg" align="flex-end">
      {checklist}
      <Row style={styles.besideChecklist}>{buttons}</Row>
    </Row>
  ) : (
    <>
      {!mayApprove && <FieldMessage hint={t('operator.tickToApprove')} />}
      <Row>{buttons}</Row>
    </>
  );
}

const styles = StyleSheet.create({ besideChecklist: { width: '22%' } });

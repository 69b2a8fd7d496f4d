import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ui';

export type DiscardReason = 'discard' | 'restart' | 'repost' | 'edit';

type Props = { reason: DiscardReason; onDiscard: () => void; onKeep: () => void };

export function DiscardDraftDialog({ reason, onDiscard, onKeep }: Props): ReactElement {
  const { t } = useTranslation();
  const isEdit = reason === 'edit';
  return (
    <ConfirmationDialog
      visible
      destructive
      title={t(`wizard.discarding.${reason}.question`)}
      message={t(isEdit ? 'wizard.edit.discardDetail' : 'wizard.discardDetail')}
      confirmLabel={t(`wizard.discarding.${reason}.confirm`)}
      cancelLabel={t(isEdit ? 'wizard.edit.keepEditing' : 'wizard.keepDraft')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}

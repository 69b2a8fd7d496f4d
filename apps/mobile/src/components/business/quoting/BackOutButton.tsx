import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationDialog, FormTextField } from '@/components/ui';
import { useBackOut } from '@/hooks/quoting/useJobWrites';

export function BackOutButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const { control, write, send } = useBackOut(id, close);
  return (
    <>
      <Button
        compact
        needsNetwork
        variant="plainDanger"
        label={t('quotes.backOut')}
        onPress={() => setAsking(true)}
      />
      <ConfirmationDialog
        destructive
        visible={isAsking}
        title={t('quotes.backOutQuestion')}
        message={t('quotes.backOutDetail')}
        confirmLabel={t('quotes.backOut')}
        cancelLabel={t('quotes.keep')}
        write={write}
        onCancel={close}
        onConfirm={send}
      >
        <FormTextField
          multiline
          control={control}
          name="reason"
          label={t('quotes.backOutReason')}
        />
      </ConfirmationDialog>
    </>
  );
}

import { reasonSchema } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationDialog, FormTextField } from '@/components/ui';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useWrite } from '@/hooks/forms/useWrite';
import { useBackOutMutation } from '@/store';

export function BackOutButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const form = useSchemaForm(reasonSchema, { mode: 'onSubmit', defaultValues: { reason: '' } });
  const write = useWrite(useBackOutMutation(), {
    form,
    onDone: close,
    lostReply: { provenBy: ['request_cancelled'], onDone: close },
  });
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
        onConfirm={() => void form.handleSubmit((body) => write.run({ id, body }))()}
      >
        <FormTextField
          multiline
          control={form.control}
          name="reason"
          label={t('quotes.backOutReason')}
        />
      </ConfirmationDialog>
    </>
  );
}

import { formatPhone, userChangesSchema } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, Screen } from '@/components/layout';
import { Button, FactRow, FormTextField } from '@/components/ui';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useUser } from '@/hooks/account/useUser';
import { useWrite } from '@/hooks/forms/useWrite';
import { useUpdateAccountMutation } from '@/store';

export default function Profile(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const form = useSchemaForm(userChangesSchema, {
    defaultValues: { displayName: user?.displayName },
  });
  const update = useWrite(useUpdateAccountMutation(), { form, onDone: () => goBack('/settings') });
  const save = form.handleSubmit((body) => update.run({ body }));

  return (
    <Screen
      title={t('settings.profile')}
      back="/settings"
      footer={<Button label={t('common.save')} write={update} onPress={save} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        onSubmitEditing={() => save()}
      />
      <FactRow label={t('auth.phone')} value={user && formatPhone(user.phone)} />
    </Screen>
  );
}

import { consentSchema, userChangesSchema } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConsentChecks, type Ticks } from '@/components/business/account/ConsentChecks';
import { Screen } from '@/components/layout';
import { Button, ChoiceCard, Column, FormTextField, Intro } from '@/components/ui';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useWrite } from '@/hooks/forms/useWrite';
import { useUpdateAccountMutation } from '@/store';

const signUpSchema = userChangesSchema.pick({ role: true, displayName: true }).required();

const CHOICES = [
  { role: 'customer', icon: 'home' },
  { role: 'partner', icon: 'briefcase' },
] as const;

export default function SignUp(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const form = useSchemaForm(signUpSchema, { defaultValues: { displayName: '' } });
  const { field: picked } = useController({ control: form.control, name: 'role' });
  const [ticks, setTicks] = useState<Ticks>({});
  const consent = consentSchema.safeParse(ticks).data;
  // Once the user has a role, the guards lead on to its home.
  const save = useWrite(useUpdateAccountMutation(), { form });

  return (
    <Screen
      title={t('auth.signUp')}
      back={signOut}
      footer={
        <Button
          label={t('auth.start')}
          write={save}
          disabled={!picked.value || !consent}
          onPress={form.handleSubmit((profile) => save.run({ body: { ...profile, consent } }))}
        />
      }
    >
      <Intro title={t('auth.roleTitle')} detail={t('auth.roleDetail')} />
      <Column role="radiogroup" aria-label={t('auth.roleTitle')}>
        {CHOICES.map(({ role, icon }) => (
          <ChoiceCard
            key={role}
            icon={icon}
            label={t(`terms.role.${role}`)}
            detail={t(`auth.${role}Detail`)}
            selected={picked.value === role}
            onSelect={() => picked.onChange(role)}
          />
        ))}
      </Column>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        hint={picked.value === 'customer' ? t('auth.nameHint') : undefined}
        autoComplete="name"
      />
      <ConsentChecks ticks={ticks} onChange={setTicks} />
    </Screen>
  );
}

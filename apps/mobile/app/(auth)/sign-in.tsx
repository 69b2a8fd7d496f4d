import { formatPhone, phoneStartSchema, type SocialProvider } from '@moving-quotes/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLink } from '@/components/business/legal/LegalLink';
import { Screen } from '@/components/layout';
import { Button, Column, FormTextField, IconTile, Intro, Notice, Text } from '@/components/ui';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useSocialSignIn } from '@/hooks/account/useSocialSignIn';
import { useWrite } from '@/hooks/forms/useWrite';
import {
  attemptAdvanced,
  useHealthQuery,
  useListSocialProvidersQuery,
  useStartPhoneSignInMutation,
  useStoreDispatch,
  useStoreSelector,
} from '@/store';

function SocialButton({ provider }: { provider: SocialProvider }): ReactElement {
  const { t } = useTranslation();
  const signIn = useSocialSignIn(provider.id);
  return (
    <Button
      variant="secondary"
      label={t('auth.continueWith', { name: provider.name })}
      write={signIn}
      onPress={signIn.start}
    />
  );
}

export default function SignIn(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { expired, attempt } = useStoreSelector((state) => state.session);
  const { linkToken } = attempt;
  const providers = useListSocialProvidersQuery().data;
  const isDemo = useHealthQuery().data?.mode === 'demo';
  const form = useSchemaForm(phoneStartSchema, {
    mode: 'onSubmit',
    defaultValues: { phone: formatPhone(attempt.phone ?? '') },
  });
  const start = useWrite(useStartPhoneSignInMutation(), {
    form,
    onDone(_reply, { body }) {
      dispatch(attemptAdvanced(body));
      router.push('/code');
    },
  });
  const submit = form.handleSubmit((body) => start.run({ body }));

  return (
    <Screen
      title={t('auth.signIn')}
      footer={<Button label={t('auth.sendCode')} write={start} onPress={submit} />}
    >
      <IconTile large solid icon="cube" />
      <Intro title={t('auth.pitch')} detail={t('auth.pitchDetail')} />
      {expired && <Notice tone="warning" message={t('auth.expired')} />}
      {linkToken && <Notice tone="brand" message={t('auth.confirmPhone')} />}
      <FormTextField
        control={form.control}
        name="phone"
        label={t('auth.phone')}
        placeholder="010-1234-5678"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => submit()}
      />
      {linkToken
        ? null
        : providers?.items.map((provider) => (
            <SocialButton key={provider.id} provider={provider} />
          ))}
      {isDemo && <Notice title={t('auth.demoTitle')} message={t('auth.demoDetail')} />}
      <Column gap="xs">
        <Text variant="tiny" ink="secondary" align="center">
          {t('auth.intermediary')}
        </Text>
        <LegalLink />
      </Column>
    </Screen>
  );
}

import { consentSchema } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountExits } from '@/components/business/account/AccountExits';
import { ConsentChecks, type Ticks } from '@/components/business/account/ConsentChecks';
import { Screen } from '@/components/layout';
import { Button, Intro, TitledGroup } from '@/components/ui';
import { useWrite } from '@/hooks/forms/useWrite';
import { useUpdateAccountMutation } from '@/store';

/** Asks an account that has a role but no consent on record. The guards then lead on to its home. */
export default function AskConsent(): ReactElement {
  const { t } = useTranslation();
  const [ticks, setTicks] = useState<Ticks>({});
  const consent = consentSchema.safeParse(ticks).data;
  const save = useWrite(useUpdateAccountMutation());

  return (
    <Screen
      title={t('auth.consent.title')}
      footer={
        <Button
          label={t('auth.consent.agree')}
          write={save}
          disabled={!consent}
          onPress={() => save.run({ body: { consent } })}
        />
      }
    >
      <Intro title={t('auth.consent.ask')} detail={t('auth.consent.askDetail')} />
      <ConsentChecks ticks={ticks} onChange={setTicks} />
      <TitledGroup title={t('auth.consent.decline')}>
        <AccountExits />
      </TitledGroup>
    </Screen>
  );
}

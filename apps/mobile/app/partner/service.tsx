import { offeringSchema, type PartnerProfile } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileGate, STATUS_SCREEN } from '@/components/business/verification/ProfileGate';
import { ServiceFields } from '@/components/business/verification/ServiceFields';
import { goBack, Screen } from '@/components/layout';
import { Button, Intro } from '@/components/ui';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useWrite } from '@/hooks/forms/useWrite';
import { offeringOf } from '@/hooks/verification/applicationForm';
import { useGetVerificationQuery, useListRegionsQuery, useUpdateOfferingMutation } from '@/store';
import { showToast } from '@/utils/toast';

function ServiceForm({ profile }: { profile: PartnerProfile }): ReactElement {
  const { t } = useTranslation();
  const regions = useListRegionsQuery();
  const form = useSchemaForm(offeringSchema, {
    // What another device saves meanwhile shows here, unless it was changed here too.
    values: offeringOf(profile),
    resetOptions: { keepDirtyValues: true },
  });
  const onDone = (): void => {
    showToast({ tone: 'success', message: t('verification.serviceSaved') });
    goBack(STATUS_SCREEN);
  };
  const save = useWrite(useUpdateOfferingMutation(), { form, onDone });

  return (
    <FormProvider {...form}>
      <Screen
        title={t('verification.step.service.name')}
        back={STATUS_SCREEN}
        footer={
          <Button
            label={t('common.save')}
            write={save}
            onPress={form.handleSubmit((body) => save.run({ body }))}
          />
        }
      >
        <Intro title={t('verification.step.service.title')} detail={t('verification.noReview')} />
        <ServiceFields regions={regions} />
      </Screen>
    </FormProvider>
  );
}

export default function Service(): ReactElement {
  const { t } = useTranslation();
  const query = useGetVerificationQuery();
  return (
    <ProfileGate query={query} title={t('verification.step.service.name')}>
      {(profile) => profile && <ServiceForm profile={profile} />}
    </ProfileGate>
  );
}

import { offeringSchema, type PartnerProfile } from '@moving-quotes/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ServiceFields } from '@/components/business/verification/ServiceFields';
import { goBack, MissingData, Screen, shownData } from '@/components/layout';
import { Button, Intro } from '@/components/ui';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useWrite } from '@/hooks/forms/useWrite';
import { useGetVerificationQuery, useListRegionsQuery, useUpdateOfferingMutation } from '@/store';
import { offeringOf } from '@/hooks/verification/applicationForm';
import { showToast } from '@/utils/toast';

const STATUS = '/partner/verification';

function ServiceForm({ profile }: { profile: PartnerProfile }): ReactElement {
  const { t } = useTranslation();
  const regions = useListRegionsQuery();
  const form = useSchemaForm(offeringSchema, { defaultValues: offeringOf(profile) });
  const save = useWrite(useUpdateOfferingMutation(), {
    form,
    onDone: () => {
      showToast({ tone: 'success', message: t('verification.serviceSaved') });
      goBack(STATUS);
    },
  });

  return (
    <FormProvider {...form}>
      <Screen
        title={t('verification.step.service.name')}
        back={STATUS}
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
  const profile = shownData(query);

  if (profile === undefined) {
    return (
      <Screen title={t('verification.step.service.name')} back={STATUS}>
        <MissingData query={query} />
      </Screen>
    );
  }
  const mayChange = profile !== null && profile.verification !== 'suspended';
  return mayChange ? <ServiceForm profile={profile} /> : <Redirect href={STATUS} />;
}

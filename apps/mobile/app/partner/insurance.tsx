import type { PartnerProfile } from '@moving-quotes/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DocumentSlot } from '@/components/business/verification/DocumentSlot';
import { InsuranceExpiry } from '@/components/business/verification/InsuranceExpiry';
import { ProfileGate, STATUS_SCREEN } from '@/components/business/verification/ProfileGate';
import { Screen } from '@/components/layout';
import { Button, Intro, Notice } from '@/components/ui';
import { useRenewal } from '@/hooks/verification/useRenewal';
import { useGetVerificationQuery } from '@/store';

function RenewalForm({ profile }: { profile: PartnerProfile }): ReactElement {
  const { t } = useTranslation();
  const { form, uploads, write, send } = useRenewal(profile, () => router.dismissTo(STATUS_SCREEN));
  const uploading = uploads.pending.some((photo) => !photo.failure);
  return (
    <FormProvider {...form}>
      <Screen
        title={t('verification.renewal.name')}
        back={STATUS_SCREEN}
        footer={
          <Button
            label={t('verification.send')}
            write={write}
            busy={write.busy || uploading}
            onPress={send}
          />
        }
      >
        <Intro title={t('verification.renewal.title')} detail={t('verification.renewal.detail')} />
        <DocumentSlot required kind="cargo_insurance" uploads={uploads}>
          <InsuranceExpiry />
        </DocumentSlot>
        {profile.submission.status === 'pending' && (
          <Notice tone="warning" message={t('verification.renewal.joinsPending')} />
        )}
      </Screen>
    </FormProvider>
  );
}

export default function Insurance(): ReactElement {
  const { t } = useTranslation();
  const query = useGetVerificationQuery();
  return (
    <ProfileGate query={query} title={t('verification.renewal.name')}>
      {(profile) => profile?.verification === 'approved' && <RenewalForm profile={profile} />}
    </ProfileGate>
  );
}

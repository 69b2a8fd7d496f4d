import type { IssueTarget, PartnerProfile } from '@moving-quotes/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApplicationSummary } from '@/components/business/verification/ApplicationSummary';
import { BusinessFields } from '@/components/business/verification/BusinessFields';
import { faultsText, targetsText } from '@/components/business/verification/describe';
import { DocumentFields } from '@/components/business/verification/DocumentFields';
import { ProfileGate, STATUS_SCREEN } from '@/components/business/verification/ProfileGate';
import { ServiceFields } from '@/components/business/verification/ServiceFields';
import { goBack, Screen } from '@/components/layout';
import {
  ConfirmButton,
  Button,
  FieldMessage,
  IconButton,
  Intro,
  Notice,
  StepProgress,
} from '@/components/ui';
import { fieldsOfStep } from '@/hooks/verification/applicationForm';
import { useApplication } from '@/hooks/verification/useApplication';
import { useGetVerificationQuery, useListRegionsQuery } from '@/store';

function ApplicationForm({ profile }: { profile: PartnerProfile | null }): ReactElement {
  const { t } = useTranslation();
  const regions = useListRegionsQuery();
  const { step: openAt } = useLocalSearchParams<{ step?: string }>();
  const application = useApplication(profile, {
    openAt,
    onSent: (): void => router.dismissTo(STATUS_SCREEN),
  });
  const { form, steps, step, goTo, edited, repeated, unfixed } = application;

  const position = steps.indexOf(step);
  const previous = steps[position - 1];
  const isLast = step === 'review';
  const isChange = profile?.verification === 'approved';
  // A rejected application may go again as it is, since its fault may have lain outside the form.
  const nothingNew = isLast && profile !== null && !profile.rejectReason && edited.length === 0;
  const invalid =
    application.failedUpload ?? fieldsOfStep[step].find((field) => form.formState.errors[field]);

  const faultOf = (target: IssueTarget): string | undefined =>
    profile && unfixed.includes(target)
      ? t('verification.toFix', { faults: faultsText(profile.issues, target, t) })
      : undefined;
  const names = targetsText(isLast ? unfixed : fieldsOfStep[step].filter(faultOf), t);
  const reminder = names ? t('verification.stillToFix', { names }) : undefined;
  const leave = (): void => goBack(STATUS_SCREEN);

  return (
    <FormProvider {...form}>
      <Screen
        key={step}
        title={t(isChange ? 'verification.changeTitle' : 'verification.applyTitle')}
        back={previous ? (): void => goTo(previous) : leave}
        actions={previous && <IconButton icon="close" label={t('common.close')} onPress={leave} />}
        pinned={<StepProgress step={position + 1} total={steps.length} />}
        footer={
          <>
            <FieldMessage
              error={invalid && t('verification.check', { name: t(`terms.target.${invalid}`) })}
              hint={nothingNew ? t('verification.nothingNew') : reminder}
            />
            <Button
              label={t(isLast ? 'verification.send' : 'common.next')}
              needsNetwork={isLast}
              disabled={nothingNew}
              write={application.submit}
              busy={application.busy}
              onPress={application.proceed}
            />
          </>
        }
      >
        <Intro
          title={t(`verification.step.${step}.title`)}
          detail={t(`verification.step.${step}.detail`)}
        />
        {profile?.rejectReason && (
          <Notice tone="warning" title={t('verification.reason')} message={profile.rejectReason} />
        )}
        {isLast && isChange && <Notice tone="brand" message={t('verification.keepsQuoting')} />}
        {isLast && profile?.submission.status === 'pending' && (
          <Notice tone="warning" message={t('verification.replacesPending')} />
        )}

        {step === 'business' && <BusinessFields faultOf={faultOf} />}
        {step === 'service' && <ServiceFields regions={regions} faultOf={faultOf} />}
        {step === 'documents' && (
          <DocumentFields
            uploads={application.uploads}
            lost={application.lost}
            repeated={repeated}
            faultOf={faultOf}
          />
        )}
        {isLast && (
          <ApplicationSummary
            steps={steps}
            regions={regions.data?.items}
            edits={application}
            faultOf={faultOf}
            onEdit={goTo}
          />
        )}

        {isLast && edited.length > 0 && (
          <ConfirmButton
            destructive
            variant="plainDanger"
            label={t('verification.discard')}
            question={t('verification.discardQuestion')}
            message={t('verification.discardDetail')}
            onConfirm={() => {
              application.discard();
              leave();
            }}
          />
        )}
      </Screen>
    </FormProvider>
  );
}

export default function Apply(): ReactElement {
  const { t } = useTranslation();
  const query = useGetVerificationQuery();
  return (
    <ProfileGate query={query} title={t('verification.applyTitle')}>
      {(profile) => <ApplicationForm profile={profile} />}
    </ProfileGate>
  );
}

import type { IssueTarget, PartnerProfile } from '@moving-quotes/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApplicationSummary } from '@/components/business/verification/ApplicationSummary';
import { BusinessFields } from '@/components/business/verification/BusinessFields';
import { faultsText } from '@/components/business/verification/describe';
import { DocumentFields } from '@/components/business/verification/DocumentFields';
import { ServiceFields } from '@/components/business/verification/ServiceFields';
import { goBack, MissingData, Screen, shownData } from '@/components/layout';
import {
  ConfirmButton,
  Button,
  FieldMessage,
  IconButton,
  Intro,
  Notice,
  StepProgress,
} from '@/components/ui';
import { useApplication } from '@/hooks/verification/useApplication';
import { useGetVerificationQuery, useListRegionsQuery } from '@/store';
import { fieldsOfStep } from '@/hooks/verification/applicationForm';

const STATUS = '/partner/verification';

function ApplicationForm({ profile }: { profile: PartnerProfile | null }): ReactElement {
  const { t } = useTranslation();
  const regions = useListRegionsQuery();
  const { step: openAt } = useLocalSearchParams<{ step?: string }>();
  const application = useApplication(profile, {
    openAt,
    onSent: (): void => router.dismissTo(STATUS),
  });
  const { form, steps, step, goTo, edited } = application;

  const position = steps.indexOf(step);
  const previous = steps[position - 1];
  const isLast = step === 'review';
  const isChange = profile?.verification === 'approved';
  // A rejected application may go again as it is, since its fault may have lain outside the form.
  const nothingNew = isLast && profile !== null && !profile.rejectReason && edited.length === 0;
  const invalid = fieldsOfStep[step].find((field) => form.formState.errors[field]);

  const faultOf = (target: IssueTarget): string | undefined => {
    const faults = edited.includes(target) ? '' : faultsText(profile?.issues ?? [], target, t);
    return faults ? t('verification.toFix', { faults }) : undefined;
  };
  const unfixed = fieldsOfStep[step].filter(faultOf).map((field) => t(`terms.target.${field}`));
  const reminder =
    unfixed.length > 0 ? t('verification.stillToFix', { names: unfixed.join(', ') }) : undefined;
  const leave = (): void => goBack(STATUS);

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
          <DocumentFields uploads={application.uploads} lost={application.lost} faultOf={faultOf} />
        )}
        {isLast && (
          <ApplicationSummary
            steps={steps}
            regions={regions.data?.items}
            edited={edited}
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
onConfirm={() => {application.discard(); leave();}}
          />
        )}
      </Screen>
    </FormProvider>
  );
}

export default function Apply(): ReactElement {
  const { t } = useTranslation();
  const query = useGetVerificationQuery();
  const profile = shownData(query);

  if (profile === undefined) {
    return (
      <Screen title={t('verification.applyTitle')} back={STATUS}>
        <MissingData query={query} />
      </Screen>
    );
  }
  if (profile?.verification === 'suspended') return <Redirect href={STATUS} />;
  // A new submission or a decision changes what the form starts from.
  return <ApplicationForm key={profile?.history.length} profile={profile} />;
}

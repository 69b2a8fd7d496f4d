import type { PartnerProfile } from '@moving-quotes/core';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PushOffer } from '@/components/business/settings/PushOffer';
import { EditButton } from '@/components/business/verification/EditButton';
import {
  BusinessFacts,
  DocumentFacts,
  ServiceFacts,
} from '@/components/business/verification/Facts';
import { History } from '@/components/business/verification/History';
import { Invitation } from '@/components/business/verification/Invitation';
import { Reminders } from '@/components/business/verification/Reminders';
import {
  displayStatusOf,
  type DisplayStatus,
} from '@/components/business/verification/statusStyle';
import { VerificationStatusCard } from '@/components/business/verification/VerificationStatusCard';
import { WithdrawChange } from '@/components/business/verification/WithdrawChange';
import { QueryView, Screen, shownData } from '@/components/layout';
import { Button } from '@/components/ui';
import { useWrite } from '@/hooks/forms/useWrite';
import { usePushOffer } from '@/hooks/notices/usePush';
import type { ApplicationStep } from '@/hooks/verification/applicationForm';
import { useGetVerificationQuery, useListRegionsQuery, useWithdrawChangeMutation } from '@/store';

const NEXT_STEP = {
  none: { action: 'apply', href: '/partner/apply' },
  pending: { action: 'browse', href: '/partner' },
  approved: { action: 'browse', href: '/partner' },
  changePending: { action: 'browse', href: '/partner' },
  rejected: { action: 'fix', href: '/partner/apply' },
  changeRejected: { action: 'fix', href: '/partner/apply' },
  revoked: { action: 'contact', href: '/settings/inquiries' },
  suspended: { action: 'contact', href: '/settings/inquiries' },
} as const satisfies Record<DisplayStatus | 'none', { action: string; href: Href }>;

function openEditor(step: ApplicationStep): void {
  router.push(step === 'service' ? '/partner/service' : `/partner/apply?step=${step}`);
}

function Details({ profile }: { profile: PartnerProfile }): ReactElement {
  const { t } = useTranslation();
  const regions = useListRegionsQuery();
  const pushOffer = usePushOffer();
  const { submission, approvedSubmission: approved } = profile;
  const hasChange = approved !== null && approved.submissionId !== submission.submissionId;
  const withdraw = useWrite(useWithdrawChangeMutation(), {
    lostReply: { isDone: () => !hasChange },
  });

  const editButton = (step: ApplicationStep): ReactElement | false =>
    profile.verification !== 'suspended' && <EditButton step={step} onEdit={openEditor} />;

  return (
    <>
      <VerificationStatusCard profile={profile} />
      {hasChange && profile.verification === 'approved' && (
        <WithdrawChange write={withdraw} onConfirm={() => withdraw.run({ body: {} })} />
      )}
      <Reminders profile={profile} />
      {pushOffer && <PushOffer {...pushOffer} />}
      <History profile={profile} />
      <ServiceFacts
        offering={profile}
        regions={regions.data?.items}
        action={editButton('service')}
      />
      <BusinessFacts
        title={hasChange ? t('verification.sentDetails') : undefined}
        business={submission}
        action={editButton('business')}
      />
      <DocumentFacts
        title={hasChange ? t('verification.sentDocuments') : undefined}
        documents={submission.documents}
        action={editButton('documents')}
      />
      {hasChange && (
        <>
          <BusinessFacts title={t('verification.approvedDetails')} business={approved} />
          <DocumentFacts
            title={t('verification.approvedDocuments')}
            documents={approved.documents}
          />
        </>
      )}
    </>
  );
}

export default function Verification(): ReactElement {
  const { t } = useTranslation();
  const query = useGetVerificationQuery();
  const shown = shownData(query);
  const next = shown !== undefined && NEXT_STEP[shown ? displayStatusOf(shown) : 'none'];

  return (
    <Screen
      title={t('tabs.verification')}
      onRefresh={query.refetch}
      footer={
        next && (
          <Button
            label={t(`verification.action.${next.action}`)}
            onPress={() => router.navigate(next.href)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(profile) =>
          profile ? (
            <Details profile={profile} />
          ) : (
            <>
              <Reminders profile={null} />
              <Invitation />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

import {
  findDocument,
  isInsured,
  koreanDay,
  needsRenewal,
  type PartnerProfile,
} from '@moving-quotes/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useSavedApplication } from '@/hooks/verification/useSavedApplication';
import { useFormat } from '@/i18n/useFormat';

function DraftReminder({ profile }: { profile: PartnerProfile | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!useSavedApplication(profile).unsent) return null;
  return (
    <Notice
      tone="brand"
      icon="create"
      title={t('verification.draft.title')}
      message={t('verification.draft.detail')}
    >
      <Button
        compact
        label={t('verification.draft.action')}
        onPress={() => router.push('/partner/apply')}
      />
    </Notice>
  );
}

function RenewalReminder({ profile }: { profile: PartnerProfile }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = koreanDay(useNow());
  const { insuredUntil, submission } = profile;
  const isRenewalSent =
    submission.status === 'pending' &&
    findDocument(submission, 'cargo_insurance')?.expiresOn !== insuredUntil;
  if (!insuredUntil || !needsRenewal(insuredUntil, today) || isRenewalSent) return null;

  const state = isInsured(insuredUntil, today) ? 'ending' : 'ended';
  return (
    <Notice
      tone="warning"
      icon="umbrella"
      title={t(`verification.renewal.${state}`, { date: format.date(insuredUntil) })}
      message={t('verification.renewal.why')}
    >
      <Button
        compact
        label={t('verification.renewal.action')}
        onPress={() => router.push('/partner/insurance')}
      />
    </Notice>
  );
}

/** What a partner has left to do: an unsent application, or insurance to renew. */
export function Reminders({ profile }: { profile: PartnerProfile | null }): ReactElement | null {
  if (profile?.verification === 'suspended') return null;
  return (
    <>
      <DraftReminder profile={profile} />
      {profile && <RenewalReminder profile={profile} />}
    </>
  );
}

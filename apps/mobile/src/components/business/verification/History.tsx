import type { PartnerProfile } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Timeline, TitledGroup, type TimelineEntry } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { groundsText, whenAndWho } from './describe';
import { eventStyle } from './statusStyle';

export function History({ profile }: { profile: PartnerProfile }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const entries = profile.history.map((entry): TimelineEntry => ({
    ...eventStyle[entry.event],
    title: t(`terms.verificationEvent.${entry.event}`),
    when: whenAndWho(entry, format),
    detail: groundsText(entry, t),
  }));
  if (profile.submission.status === 'pending' && profile.verification !== 'suspended') {
    entries.push({ title: t('verification.awaitingDecision'), upcoming: true });
  }
  return (
    <TitledGroup title={t('verification.history')}>
      <Timeline entries={entries} />
    </TitledGroup>
  );
}

import type { PartnerProfile } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Timeline, TitledGroup, type TimelineEntry } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { groundsText, whenAndWho } from './describe';
import { eventStyle } from './statusStyle';

type Props = {
  profile: PartnerProfile;
  /** Makes each row that concerns a submission open it. */
  onOpen?: (submissionId: string) => void;
};

export function History({ profile, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const entries = profile.history.map((entry): TimelineEntry => {
    const { event, submissionId } = entry;
    return {
      ...eventStyle[event],
      title: t(`terms.verificationEvent.${event}`),
      when: whenAndWho(entry, format),
      detail: groundsText(entry, t),
      onPress: onOpen && submissionId ? (): void => onOpen(submissionId) : undefined,
    };
  });
  if (profile.submission.status === 'pending' && profile.verification !== 'suspended') {
    entries.push({ title: t('verification.awaitingDecision'), upcoming: true });
  }
  return (
    <TitledGroup title={t('verification.history')}>
      <Timeline entries={entries} />
    </TitledGroup>
  );
}

import type { PartnerProfile, VerificationStatus } from '@moving-quotes/core';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, type IconName } from '@/components/ui';
import type { Tone } from '@/design-system';

type Gate = Exclude<VerificationStatus, 'approved'> | 'none';

const GATES: Record<Gate, { tone: Tone; icon: IconName; href: Href }> = {
  none: { tone: 'brand', icon: 'shield-checkmark', href: '/partner/apply' },
  pending: { tone: 'warning', icon: 'time', href: '/partner/verification' },
  rejected: { tone: 'danger', icon: 'alert-circle', href: '/partner/apply' },
  suspended: { tone: 'danger', icon: 'ban', href: '/partner/verification' },
};

/** Why a partner cannot quote, and the way on. An approved partner sees nothing. */
export function GateNotice({ profile }: { profile: PartnerProfile | null }): ReactElement | null {
  const { t } = useTranslation();
  const gate = profile?.verification ?? 'none';
  if (gate === 'approved') return null;

  const { tone, icon, href } = GATES[gate];
  const reason = profile?.suspendReason ?? profile?.rejectReason;
  const detail = t(`quotes.gate.${gate}.detail`);
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={t(`quotes.gate.${gate}.title`)}
      message={reason ? `${detail}\n${t('quotes.reason', { reason })}` : detail}
    >
      <Button
        compact
        label={t(`quotes.gate.${gate}.action`)}
        onPress={() => router.navigate(href)}
      />
    </Notice>
  );
}

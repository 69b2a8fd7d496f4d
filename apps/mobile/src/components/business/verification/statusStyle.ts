import type { PartnerProfile, VerificationEvent, VerificationStatus } from '@moving-quotes/core';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/design-system';

type StatusStyle = { icon: IconName; tone: Tone };

export const statusStyle: Record<VerificationStatus, StatusStyle> = {
  pending: { icon: 'time', tone: 'warning' },
  approved: { icon: 'shield-checkmark', tone: 'success' },
  rejected: { icon: 'alert-circle', tone: 'danger' },
  suspended: { icon: 'ban', tone: 'danger' },
};

export const eventStyle: Record<VerificationEvent, StatusStyle> = {
  submit: { icon: 'arrow-up-circle', tone: 'brand' },
  withdraw: { icon: 'arrow-undo-circle', tone: 'neutral' },
  approve: { icon: 'checkmark-circle', tone: 'success' },
  reject: statusStyle.rejected,
  suspend: statusStyle.suspended,
  reinstate: { icon: 'refresh-circle', tone: 'success' },
  revoke: { icon: 'close-circle', tone: 'danger' },
  recheck: statusStyle.approved,
};

/** A partner's status, with what has become of any change that they sent once approved. */
export type DisplayStatus = VerificationStatus | 'revoked' | 'changePending' | 'changeRejected';

export function displayStatusOf({
  verification,
  revoked,
  submission,
}: PartnerProfile): DisplayStatus {
  if (revoked) return 'revoked';
  if (verification !== 'approved') return verification;
  if (submission.status === 'pending') return 'changePending';
  return submission.status === 'rejected' ? 'changeRejected' : 'approved';
}

import type { PartnerProfile, VerificationEvent, VerificationStatus } from '@moving-quotes/core';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/design-system';

type Look = { icon: IconName; tone: Tone };

export const statusLook: Record<VerificationStatus, Look> = {
  pending: { icon: 'time', tone: 'warning' },
  approved: { icon: 'shield-checkmark', tone: 'success' },
  rejected: { icon: 'alert-circle', tone: 'danger' },
  suspended: { icon: 'ban', tone: 'danger' },
};

export const eventLook: Record<VerificationEvent, Look> = {
  submit: { icon: 'arrow-up-circle', tone: 'brand' },
  approve: { icon: 'checkmark-circle', tone: 'success' },
  reject: statusLook.rejected,
  suspend: statusLook.suspended,
  reinstate: { icon: 'refresh-circle', tone: 'success' },
};

/** A partner's status, with what has become of any change that they sent once approved. */
export type Standing = VerificationStatus | 'changePending' | 'changeRejected';

export function standingOf({ verification, submission }: PartnerProfile): Standing {
  if (verification !== 'approved') return verification;
  if (submission.status === 'pending') return 'changePending';
  return submission.status === 'rejected' ? 'changeRejected' : 'approved';
}

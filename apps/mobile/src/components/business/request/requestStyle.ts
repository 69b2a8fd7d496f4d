import type { RequestStatus } from '@moving-quotes/core';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/design-system';

export const requestStyle: Record<RequestStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'time', tone: 'brand' },
  matched: { icon: 'people', tone: 'success' },
  completed: { icon: 'checkmark-circle', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
  expired: { icon: 'hourglass', tone: 'neutral' },
};

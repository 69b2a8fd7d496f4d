import { addDays, koreanDay, type Instant, type MoveRequest } from '@moving-quotes/core';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/design-system';
import type { comparison } from '@/i18n/texts/comparison';

import { requestStyle } from './requestStyle';

export type Stage = keyof typeof comparison.en.stage;

function openStage({ quoteCount, priceKrw, hasMatchingPartner }: MoveRequest): Stage {
  if (quoteCount === 0) return hasMatchingPartner === false ? 'unserved' : 'waiting';
  // Only quotes that can be chosen give a price.
  return priceKrw ? 'choosing' : 'confirming';
}

function bookedStage({ actions, partnerSuspended, moveDate }: MoveRequest, now: Instant): Stage {
  if (actions.includes('confirmMove')) return 'unconfirmed';
  if (partnerSuspended) return 'suspended';
  const today = koreanDay(now);
  if (moveDate === today) return 'today';
  return moveDate === addDays(today, 1) ? 'tomorrow' : 'matched';
}

/** Where a request stands for its customer, in more detail than its status. */
export function stageOf(request: MoveRequest, now: Instant): Stage {
  switch (request.status) {
    case 'open':
      return openStage(request);
    case 'matched':
      return bookedStage(request, now);
    case 'completed':
      if (request.actions.includes('reopen')) return 'completedEarly';
      return request.actions.includes('review') ? 'reviewable' : 'reviewed';
    case 'cancelled':
    case 'expired':
      return request.status;
  }
}

type Style = { icon: IconName; tone: Tone };

/** The stages that need the customer's attention look different from their status. */
const stageStyle: Partial<Record<Stage, Style>> = {
  suspended: { icon: 'warning', tone: 'danger' },
  unconfirmed: { icon: 'help-circle', tone: 'warning' },
  completedEarly: { icon: 'help-circle', tone: 'warning' },
  reviewable: { icon: 'star', tone: 'success' },
  today: { icon: 'today', tone: 'success' },
  tomorrow: { icon: 'today', tone: 'success' },
};

export function styleOf({ status }: MoveRequest, stage: Stage): Style & { standsOut: boolean } {
  return { ...(stageStyle[stage] ?? requestStyle[status]), standsOut: stage in stageStyle };
}

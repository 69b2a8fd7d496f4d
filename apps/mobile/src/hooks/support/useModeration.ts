import type { ReviewReport } from '@moving-quotes/core';

import type { WriteStatus } from '@/components/ui';
import { useDismissReportMutation, useHideReviewMutation, useRestoreReviewMutation } from '@/store';

import { useWrite } from '../forms/useWrite';

type Action = { write: WriteStatus; send: () => void };

export function useDismissReport({ id }: ReviewReport): Action {
  const write = useWrite(useDismissReportMutation());
  return { write, send: () => write.run({ id }) };
}

/** The report's reason goes on record as the reason for hiding. */
export function useHideReview({ review, reason }: ReviewReport): Action {
  const write = useWrite(useHideReviewMutation());
  return { write, send: () => write.run({ id: review.id, body: { reason } }) };
}

export function useRestoreReview(id: string): Action {
  const write = useWrite(useRestoreReviewMutation());
  return { write, send: () => write.run({ id }) };
}

import { addDays, DAY, HOUR, koreanDay, startOfDay, type Day, type Instant } from '../calendar';
import { limits } from '../limits';
import type { ProblemCode } from '../problems';
import type { RequestStatus } from '../vocabulary';
import { nextState, requestLifecycle } from '../lifecycles';

/** Quoting ends 48 hours after posting, or at 18:00 on the eve of the move if that is sooner. */
export function quoteDeadline(moveDate: Day, postedAt: Instant): Instant {
  const eveCutoff = startOfDay(moveDate) - DAY + limits.eveCutoffHour * HOUR;
  return Math.min(postedAt + limits.quoteWindowHours * HOUR, eveCutoff);
}

/** A matched move completes by itself 24 hours after its date ends. */
export function automaticCompletion(moveDate: Day): Instant {
  return startOfDay(moveDate) + 2 * DAY;
}

export function moveDateProblem(moveDate: Day, now: Instant): ProblemCode | undefined {
  const today = koreanDay(now);
  if (moveDate <= today) return 'date_too_soon';
  if (moveDate > addDays(today, limits.daysAhead)) return 'date_too_far';
  return quoteDeadline(moveDate, now) <= now ? 'deadline_passed' : undefined;
}

/** A request's stored status, and the instant at which that status lapses by itself, if it does. */
export interface Timed {
  status: RequestStatus;
  lapsesAt: Instant | null;
}

/** A deadline holds from its instant on, whether or not a timer has stored its effect yet. */
export function statusAt({ status, lapsesAt }: Timed, now: Instant): RequestStatus {
  if (lapsesAt === null || now < lapsesAt) return status;
  return (
    nextState(requestLifecycle, status, status === 'open' ? 'expire' : 'complete', 'system') ??
    status
  );
}

export function cancelProblem(
  request: { status: RequestStatus; moveDate: Day; partnerSuspended: boolean },
  now: Instant,
): ProblemCode | undefined {
  if (!nextState(requestLifecycle, request.status, 'cancel', 'customer'))
    return `request_${request.status}`;
  const isInTime = now < startOfDay(request.moveDate) || request.partnerSuspended;
  return isInTime ? undefined : 'cancel_too_late';
}

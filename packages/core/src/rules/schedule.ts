import {
  addDays,
  DAY,
  endOfDay,
  HOUR,
  koreanDay,
  startOfDay,
  type Day,
  type Instant,
} from '../calendar';
import { limits } from '../limits';
import type { ProblemCode } from '../problems';

/** Quoting ends 48 hours after posting, or at 18:00 on the eve of the move if that is sooner. */
export function quoteDeadline(moveDate: Day, postedAt: Instant): Instant {
  const eveCutoff = startOfDay(moveDate) - DAY + limits.eveCutoffHour * HOUR;
  return Math.min(postedAt + limits.quoteWindowHours * HOUR, eveCutoff);
}

/** A matched move completes by itself 24 hours after its date ends. */
export function automaticCompletion(moveDate: Day): Instant {
  return endOfDay(moveDate) + DAY;
}

export function moveDateProblem(moveDate: Day, now: Instant): ProblemCode | undefined {
  const today = koreanDay(now);
  if (moveDate <= today) return 'date_too_soon';
  if (moveDate > addDays(today, limits.daysAhead)) return 'date_too_far';
  return quoteDeadline(moveDate, now) <= now ? 'deadline_passed' : undefined;
}

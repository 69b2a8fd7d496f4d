import { DAY, type Instant } from '../calendar';
import { limits } from '../limits';
import type { RequestStatus } from '../vocabulary';

/** Whether the chosen partner may still see the customer's address and phone number. */
export function isContactOpen(
  request: { status: RequestStatus; completedAt: Instant | null },
  now: Instant,
): boolean {
  if (request.status === 'matched') return true;
  const { completedAt } = request;
  return completedAt !== null && now < completedAt + limits.contactDaysAfterCompletion * DAY;
}

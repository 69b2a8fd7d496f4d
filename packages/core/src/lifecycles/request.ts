import type { Instant } from '../calendar';
import type { RequestStatus } from '../vocabulary';
import { nextState, type Lifecycle } from './table';

export type RequestEvent = 'edit' | 'choose' | 'cancel' | 'expire' | 'complete' | 'reopen';

export const requestLifecycle: Lifecycle<RequestStatus, RequestEvent, RequestStatus> = [
  ['open', 'edit', 'customer', 'open'],
  ['open', 'choose', 'customer', 'matched'],
  ['open', 'cancel', 'customer', 'cancelled'],
  ['open', 'cancel', 'system', 'cancelled'], // The customer deleted their account.
  ['open', 'expire', 'system', 'expired'],
  ['matched', 'cancel', 'customer', 'cancelled'],
  ['matched', 'cancel', 'partner', 'cancelled'],
  ['matched', 'cancel', 'operator', 'cancelled'],
  ['matched', 'cancel', 'system', 'cancelled'], // A party deleted their account.
  ['matched', 'complete', 'partner', 'completed'],
  ['matched', 'complete', 'customer', 'completed'],
  ['matched', 'complete', 'system', 'completed'],
  ['completed', 'reopen', 'customer', 'matched'],
  ['completed', 'cancel', 'operator', 'cancelled'],
];

/** The event with which time ends each status. A status that time can end is live. */
export const lapseEvents: Record<RequestStatus, 'expire' | 'complete' | null> = {
  open: 'expire',
  matched: 'complete',
  completed: null,
  cancelled: null,
  expired: null,
};

/** A request's stored status, and the instant at which that status lapses by itself, if it does. */
export interface Timed {
  status: RequestStatus;
  lapsesAt: Instant | null;
  /** Nobody vouches for the move, so time does not complete it. The customer is asked instead. */
  onHold: boolean;
}

/** The status that time leads to from this one. */
export function lapsedStatus(status: RequestStatus): RequestStatus {
  const event = lapseEvents[status];
  return (event && nextState(requestLifecycle, status, event, 'system')) ?? status;
}

/** A deadline holds from its instant on, whether or not a timer has stored its effect yet. */
export function statusAt({ status, lapsesAt, onHold }: Timed, now: Instant): RequestStatus {
  return onHold || lapsesAt === null || now < lapsesAt ? status : lapsedStatus(status);
}

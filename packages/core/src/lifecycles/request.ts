import type { RequestStatus } from '../vocabulary';
import type { Lifecycle } from './table';

export type RequestEvent = 'choose' | 'cancel' | 'expire' | 'complete';

export const requestLifecycle: Lifecycle<RequestStatus, RequestEvent, RequestStatus> = [
  ['open', 'choose', 'customer', 'matched'],
  ['open', 'cancel', 'customer', 'cancelled'],
  ['open', 'expire', 'system', 'expired'],
  ['matched', 'cancel', 'customer', 'cancelled'],
  ['matched', 'cancel', 'system', 'cancelled'], // The partner deleted their account.
  ['matched', 'complete', 'partner', 'completed'],
  ['matched', 'complete', 'system', 'completed'],
];

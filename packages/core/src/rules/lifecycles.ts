import type {
  QuoteStatus,
  RequestStatus,
  Role,
  VerificationEvent,
  VerificationStatus,
} from '../vocabulary';

type Actor = Role | 'system';
type Lifecycle<From, Event, To> = readonly (readonly [from: From, Event, Actor, to: To])[];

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

export type QuoteEvent = 'submit' | 'edit' | 'withdraw' | 'win' | 'lose';

export const quoteLifecycle: Lifecycle<QuoteStatus | null, QuoteEvent, QuoteStatus> = [
  [null, 'submit', 'partner', 'submitted'],
  ['withdrawn', 'submit', 'partner', 'submitted'],
  ['submitted', 'edit', 'partner', 'submitted'],
  ['submitted', 'withdraw', 'partner', 'withdrawn'],
  ['submitted', 'withdraw', 'system', 'withdrawn'], // The partner was suspended or left.
  ['submitted', 'win', 'customer', 'won'],
  ['submitted', 'lose', 'system', 'lost'],
  ['won', 'lose', 'system', 'lost'], // The matched move was cancelled.
];

/** An approved partner stays approved while a change of theirs is reviewed, and if it fails. */
export const verificationLifecycle: Lifecycle<
  VerificationStatus | null,
  VerificationEvent,
  VerificationStatus | 'earlier'
> = [
  [null, 'submit', 'partner', 'pending'],
  ['pending', 'submit', 'partner', 'pending'],
  ['rejected', 'submit', 'partner', 'pending'],
  ['approved', 'submit', 'partner', 'approved'],
  ['pending', 'approve', 'operator', 'approved'],
  ['approved', 'approve', 'operator', 'approved'],
  ['pending', 'reject', 'operator', 'rejected'],
  ['approved', 'reject', 'operator', 'approved'],
  ['pending', 'suspend', 'operator', 'suspended'],
  ['approved', 'suspend', 'operator', 'suspended'],
  ['rejected', 'suspend', 'operator', 'suspended'],
  ['suspended', 'reinstate', 'operator', 'earlier'],
];

/** Where an event leads, or nothing if it cannot happen in this state. */
export function nextState<From, Event, To>(
  lifecycle: Lifecycle<From, Event, To>,
  from: NoInfer<From>,
  event: NoInfer<Event>,
): To | undefined {
  return lifecycle.find((row) => row[0] === from && row[1] === event)?.[3];
}

/** The states in which an event can happen. */
export function statesBefore<From, Event>(
  lifecycle: Lifecycle<From, Event, unknown>,
  event: NoInfer<Event>,
): NonNullable<From>[] {
  return lifecycle.flatMap(([from, rowEvent]) => (rowEvent === event && from ? [from] : []));
}

import { endOfDay, startOfDay, type Day, type Instant } from '../calendar';
import {
  nextState,
  quoteLifecycle,
  requestLifecycle,
  type Actor,
  type QuoteEvent,
  type RequestEvent,
} from '../lifecycles';
import { limits } from '../limits';
import type { ProblemCode } from '../problems';
import type { QuoteStatus, RequestStatus } from '../vocabulary';
import type { RequestAction } from '../wire/request';

/** What decides a request's next steps. `status` is the one that holds now. */
export interface RequestFacts {
  status: RequestStatus;
  moveDate: Day;
  onHold: boolean;
  completedAt: Instant | null;
  /** It was marked completed before its date once, whether or not that was undone. */
  completedEarly: boolean;
  isReviewed?: boolean;
}

export function isBeforeMove(moveDate: Day, instant: Instant): boolean {
  return instant < startOfDay(moveDate);
}

type Condition = (request: RequestFacts, now: Instant) => ProblemCode | false;

/** What some rows of the lifecycle ask for besides the status. */
const conditions: Partial<Record<`${Actor} ${RequestEvent}`, Condition>> = {
  'customer cancel': ({ moveDate, onHold }, now) =>
    !isBeforeMove(moveDate, now) && !onHold && 'cancel_too_late',
  'customer complete': ({ moveDate, onHold }, now) =>
    !(onHold && now >= endOfDay(moveDate)) && 'request_matched',
  'customer reopen': ({ moveDate, completedAt, isReviewed }) =>
    (completedAt === null || !isBeforeMove(moveDate, completedAt) || isReviewed === true) &&
    'cannot_reopen',
  'partner complete': ({ moveDate, completedEarly }, now) =>
    completedEarly && isBeforeMove(moveDate, now) && 'complete_too_early',
};

/** Why this actor cannot cause this event now, if they cannot. */
export function requestEventProblem(
  request: RequestFacts,
  event: RequestEvent,
  actor: Actor,
  now: Instant,
): ProblemCode | undefined {
  if (!nextState(requestLifecycle, request.status, event, actor))
    return `request_${request.status}`;
  return conditions[`${actor} ${event}`]?.(request, now) || undefined;
}

/** Why a request takes no further quote, if it does not. */
export function newQuoteProblem(request: {
  status: RequestStatus;
  quoteCount: number;
}): ProblemCode | undefined {
  if (request.status !== 'open') return `request_${request.status}`;
  return request.quoteCount >= limits.quotesPerRequest ? 'request_full' : undefined;
}

function allowed(actions: Partial<Record<RequestAction, boolean>>): RequestAction[] {
  return (Object.keys(actions) as RequestAction[]).filter((action) => actions[action]);
}

export function customerActions(request: RequestFacts, now: Instant): RequestAction[] {
  const can = (event: RequestEvent): boolean =>
    !requestEventProblem(request, event, 'customer', now);
  return allowed({
    choose: can('choose'),
    edit: can('edit'),
    cancel: can('cancel'),
    reopen: can('reopen'),
    confirmMove: can('complete'),
    review: request.status === 'completed' && !request.isReviewed,
    repost: request.status === 'cancelled' || request.status === 'expired',
  });
}

/** For an approved partner. */
export function partnerActions(
  request: RequestFacts & { quoteCount: number },
  { quote, isServed }: { quote?: { status: QuoteStatus; outdated: boolean }; isServed: boolean },
  now: Instant,
): RequestAction[] {
  const onQuote = (event: QuoteEvent): boolean =>
    nextState(quoteLifecycle, quote?.status ?? null, event, 'partner') !== undefined;
  const onJob = (event: RequestEvent): boolean =>
    quote?.status === 'won' && !requestEventProblem(request, event, 'partner', now);
  const canEdit = onQuote('edit') && (isServed || !quote?.outdated);
  return allowed({
    quote: onQuote('submit') && isServed && !newQuoteProblem(request),
    editQuote: canEdit,
    confirmQuote: canEdit && quote?.outdated,
    withdrawQuote: onQuote('withdraw'),
    complete: onJob('complete'),
    backOut: onJob('cancel'),
  });
}

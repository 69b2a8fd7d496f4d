import { MINUTE, type Instant, type PartnerProfile } from '@moving-quotes/core';

import { isAccessDenied } from '@/utils/apiError';

import type { StoreState, Store, Thunk } from '../createStore';
import type { Closure } from '../slices/closures';
import { copiesIn, isDetail, replyWithout, type Copy } from './copies';
import { entriesOf, refetched, replaced, type Entry } from './entries';

/** The most by which the app's idea of the server's time runs ahead. */
const CLOCK_MARGIN = 3000;

/** When the server's clock has surely reached an instant, by the device's clock. */
function onDevice(instant: string, { device }: StoreState): Instant {
  return Date.parse(instant) - device.clockOffset + CLOCK_MARGIN;
}

/** Every sign that the partner may no longer see a customer's details, from events and replies. */
function closuresIn(state: StoreState, entries: Entry[], copies: Copy[]): Closure[] {
  const unverified = entries.filter(
    ({ endpointName, data }) =>
      endpointName === 'getVerification' &&
      (data as PartnerProfile | null)?.verification !== 'approved',
  );
  const masked = copies.filter(({ request }) => !request.customer);
  return [
    ...state.closures,
    ...unverified.map(({ askedAt }) => ({ at: askedAt })),
    ...masked.map(({ request, entry }) => ({ requestId: request.id, at: entry.askedAt })),
  ];
}

function holdsClosedDetails(
  { request, entry }: Copy,
  closures: Closure[],
  state: StoreState,
): boolean {
  const { id, customer, contactClosesAt } = request;
  if (!customer) return false;
  if (contactClosesAt && onDevice(contactClosesAt, state) <= Date.now()) return true;
  return closures.some(({ requestId = id, at }) => requestId === id && at > entry.askedAt);
}

/** Whether Home has since told the customer something else about this request. */
function isContradicted({ request, entry }: Copy, copies: Copy[]): boolean {
  if (!isDetail(entry) || !request.customerId || entry.isRefreshing) return false;
  return copies.some(
    (other) =>
      other.request.id === request.id &&
      other.entry.askedAt > entry.arrivedAt &&
      (['status', 'quoteCount'] as const).some((key) => other.request[key] !== request[key]),
  );
}

function hasPassedDeadline({ request, entry }: Copy, state: StoreState): boolean {
  if (request.status !== 'open' || entry.isRefreshing || entry.error) return false;
  const deadline = onDevice(request.quoteDeadline, state);
  return entry.askedAt < deadline && deadline <= Date.now();
}

/** The first thing to do about a reply that is known to be out of date. */
function nextCorrection(state: StoreState): Thunk<void> | undefined {
  const entries = entriesOf(state.server.queries);
  const copies = entries.flatMap(copiesIn);

  const refused = entries.find(({ error }) => isAccessDenied(error));
  if (refused) return replaced(refused);

  const closures = closuresIn(state, entries, copies);
  const wrong = copies.find(
    (copy) => holdsClosedDetails(copy, closures, state) || isContradicted(copy, copies),
  );
  if (wrong) {
    return (dispatch) => {
      dispatch(replaced(wrong.entry, replyWithout(wrong)));
      dispatch(refetched(wrong.entry));
    };
  }

  const lapsed = copies.find((copy) => hasPassedDeadline(copy, state));
  return lapsed && refetched(lapsed.entry);
}

/** Timers stand still while a phone sleeps, so none is trusted for longer than a minute. */
function timeToNextLook(state: StoreState): number | undefined {
  const waits = entriesOf(state.server.queries)
    .flatMap(copiesIn)
    .flatMap(({ request }) => [request.quoteDeadline, request.contactClosesAt ?? []].flat())
    .map((instant) => onDevice(instant, state) - Date.now())
    .filter((wait) => wait > 0);
  return waits.length > 0 ? Math.min(MINUTE, ...waits) : undefined;
}

/**
 * Drops what the app knows to be out of date, without waiting for the server: a reply that it has
 * since refused, a customer's details once they close, and a detail that its list contradicts.
 * It also fetches a request again at its quote deadline.
 */
export function dropOutdated(store: Store): void {
  let seen: unknown[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function look(): void {
    const state = store.getState();
    const correction = nextCorrection(state);
    const wait = timeToNextLook(state);
    clearTimeout(timer);
    if (wait) timer = setTimeout(look, wait);
    // A correction changes the store, which leads to the next look.
    if (correction) store.dispatch(correction);
  }

  store.subscribe(() => {
    const { server, closures, device } = store.getState();
    const watched = [server.queries, closures, device.clockOffset];
    if (watched.every((part, index) => part === seen[index])) return;
    seen = watched;
    look();
  });
}

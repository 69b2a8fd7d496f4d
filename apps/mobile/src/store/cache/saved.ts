import { endpoints } from '@moving-quotes/core';
import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Store, StoreState, Thunk } from '../createStore';
import { entriesOf, reads, type Entry } from './entries';

/** Android's storage takes about 2 MB an entry, and a Korean character takes three bytes. */
const MAX_CHARACTERS = 500_000;

type Read = { reply: z.ZodType };
type Rule = { schema: z.ZodType; most: number; trim?: (data: unknown) => unknown };

function whole({ reply }: Read, most = 1): Rule {
  return { schema: reply, most };
}

function firstPage({ reply }: Read, most = 1): Rule {
  return {
    schema: z.object({ pages: z.array(reply), pageParams: z.array(z.null()) }),
    most,
    trim: (data) => ({
      pages: (data as { pages: unknown[] }).pages.slice(0, 1),
      pageParams: [null],
    }),
  };
}

/**
 * What may be saved on the device, and how many replies of each kind. An operator's lists are
 * other people's data, so none is here.
 */
const RULES: Record<string, Rule> = {
  getVerification: { schema: endpoints.getVerification.reply.nullable(), most: 1 },
  getRequest: whole(endpoints.getRequest, 12),
  getPartner: whole(endpoints.getPartner, 10),
  listReceivedQuotes: whole(endpoints.listReceivedQuotes, 6),
  listRegions: whole(endpoints.listRegions),
  listRequests: firstPage(endpoints.listRequests),
  listJobs: firstPage(endpoints.listJobs, 6),
  listPartnerReviews: firstPage(endpoints.listPartnerReviews, 3),
  listInquiries: firstPage(endpoints.listInquiries),
  listNotices: firstPage(endpoints.listNotices),
};

export const savedRepliesSchema = z
  .object({
    ownerId: z.string(),
    entries: z.array(
      z.object({ endpointName: z.string(), arg: z.unknown().optional(), value: z.unknown() }),
    ),
  })
  .nullable();
type SavedReplies = z.infer<typeof savedRepliesSchema>;

/** The newest replies of each kind that may be saved. */
const selectSavedEntries = createSelector(
  [(state: StoreState): StoreState['server']['queries'] => state.server.queries],
  (queries): Entry[] => {
    const entries = entriesOf(queries).sort((a, b) => b.arrivedAt - a.arrivedAt);
    return Object.entries(RULES).flatMap(([name, { most }]) =>
      entries.filter(({ endpointName }) => endpointName === name).slice(0, most),
    );
  },
);

/** What goes to the device's storage: the signed-in account's replies, as many as fit. */
export const selectSavedReplies = createSelector(
  [(state: StoreState): string | undefined => state.session.current?.user.id, selectSavedEntries],
  (ownerId, entries): SavedReplies => {
    if (!ownerId) return null;
    let characters = 0;
    return {
      ownerId,
      entries: entries
        .map(({ endpointName, arg, data }) => ({
          endpointName,
          arg,
          value: RULES[endpointName]?.trim?.(data) ?? data,
        }))
        .filter((entry) => (characters += JSON.stringify(entry).length) <= MAX_CHARACTERS),
    };
  },
);

/** Puts back the account's own replies that still have the shape that this release expects. */
export function restoreReplies(saved: SavedReplies | undefined): Thunk<void> {
  return (dispatch, getState) => {
    if (!saved || saved.ownerId !== getState().session.current?.user.id) return;
    const sound = saved.entries.flatMap(({ endpointName, arg, value }) =>
      RULES[endpointName]?.schema.safeParse(value).success ? { endpointName, arg, value } : [],
    );
    dispatch(reads.util.upsertQueryEntries(sound));
  };
}

const UNSEEN = { refetchOnFocus: false, refetchOnReconnect: false };

/**
 * Subscribes to each saved reply, as a screen would. RTK Query then keeps it while no screen shows
 * it, and fetches it again when its tags go stale, so that what is saved stays current.
 */
export function subscribeToSaved(store: Store): void {
  const subscriptions = new Map<string, { unsubscribe: () => void } | undefined>();

  store.subscribe(() => {
    const saved = selectSavedEntries(store.getState());
    for (const [key, subscription] of subscriptions) {
      if (saved.some((entry) => entry.key === key)) continue;
      subscriptions.delete(key);
      subscription?.unsubscribe();
    }
    for (const { key, endpointName, arg } of saved) {
      const read = reads.endpoints[endpointName];
      if (!read || subscriptions.has(key)) continue;
      // Subscribing dispatches, which runs this listener again.
      subscriptions.set(key, undefined);
      const options = { forceRefetch: false, subscriptionOptions: UNSEEN };
      subscriptions.set(key, store.dispatch(read.initiate(arg, options)));
    }
  });
}

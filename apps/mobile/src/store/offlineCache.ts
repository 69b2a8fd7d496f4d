import { endpoints, type EndpointName } from '@moving-quotes/core';
import { createSelector, type Middleware, type UnknownAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { isAccessDenied } from '@/utils/apiError';

import { server } from './api/server';
import type { SessionState } from './slices/session';

/** Android's storage takes about 2 MB an entry, and a Korean character takes three bytes. */
const MAX_CHARACTERS = 500_000;

function whole(name: Exclude<EndpointName, 'getUpload'>): z.ZodType {
  return endpoints[name].reply;
}

/** Of a long list, only the first page is kept. */
function firstPage(name: Exclude<EndpointName, 'getUpload'>): z.ZodType {
  return z.object({ pages: z.array(whole(name)), pageParams: z.array(z.null()) });
}

/** What may be kept on the device. An operator's lists are other people's data, so none is here. */
const KEPT: Partial<Record<string, z.ZodType>> = {
  getVerification: whole('getVerification').nullable(),
  getRequest: whole('getRequest'),
  getPartner: whole('getPartner'),
  listReceivedQuotes: whole('listReceivedQuotes'),
  listRegions: whole('listRegions'),
  listRequests: firstPage('listRequests'),
  listJobs: firstPage('listJobs'),
  listPartnerReviews: firstPage('listPartnerReviews'),
  listInquiries: firstPage('listInquiries'),
};

export const cacheSchema = z
  .object({
    ownerId: z.string(),
    entries: z.array(
      z.object({ endpointName: z.string(), arg: z.unknown().optional(), value: z.unknown() }),
    ),
  })
  .nullable();
type Cache = z.infer<typeof cacheSchema>;

type State = { session: SessionState; server: ReturnType<typeof server.reducer> };

function trimmed(data: unknown): unknown {
  const paged = data && typeof data === 'object' && 'pages' in data && Array.isArray(data.pages);
  return paged ? { pages: (data.pages as unknown[]).slice(0, 1), pageParams: [null] } : data;
}

/** The signed-in account's newest replies, as many as fit. */
export const selectCache = createSelector(
  [
    (state: State): string | undefined => state.session.current?.user.id,
    (state: State): State['server']['queries'] => state.server.queries,
  ],
  (ownerId, queries): Cache => {
    if (!ownerId) return null;
    let characters = 0;
    const entries = Object.values(queries)
      .flatMap((query) =>
        query?.endpointName &&
        KEPT[query.endpointName] &&
        query.data !== undefined &&
        !isAccessDenied(query.error)
          ? [query]
          : [],
      )
      .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
      .map(({ endpointName, originalArgs, data }) => ({
        endpointName,
        arg: originalArgs,
        value: trimmed(data),
      }))
      .filter((entry) => (characters += JSON.stringify(entry).length) <= MAX_CHARACTERS);
    return { ownerId, entries };
  },
);

/** Puts back the account's own entries that still have the shape that this release expects. */
export function cacheRestored(cache: Cache | undefined, accountId: string): UnknownAction {
  const own = cache?.ownerId === accountId ? cache.entries : [];
  const sound = own.filter(
    ({ endpointName, value }) => KEPT[endpointName]?.safeParse(value).success,
  );
  // The base API's type knows none of the endpoints that are injected into it.
  return server.util.upsertQueryEntries(sound as never[]);
}

/**
 * RTK Query drops a reply as soon as it is stale and no screen shows it. Kept replies stay, to be
 * shown offline and at once on the next visit, which refetches them anyway.
 */
export const keepUnwatchedReplies: Middleware<object, State> = (store) => (next) => (action) => {
  if (server.internalActions.removeQueryResult.match(action)) {
    const name = store.getState().server.queries[action.payload.queryCacheKey]?.endpointName;
    if (name && KEPT[name]) return action;
  }
  return next(action);
};

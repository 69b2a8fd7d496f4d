import type { Instant } from '@moving-quotes/core';
import type { Api, QueryDefinition } from '@reduxjs/toolkit/query';

import { server, type ServerQuery } from '../api/server';
import type { TagType } from '../api/tags';
import type { StoreState, Thunk } from '../createStore';

type AnyRead = QueryDefinition<unknown, ServerQuery, TagType, unknown, 'server'>;

/** The API with its reads addressed by name. Its own type knows none that are injected into it. */
export const reads = server as unknown as Api<
  ServerQuery,
  Record<string, AnyRead>,
  'server',
  TagType
>;

/** A reply that RTK Query holds. */
export type Entry = {
  key: string;
  endpointName: string;
  arg: unknown;
  data: unknown;
  /** Why its last refresh failed, if it did. */
  error: unknown;
  isRefreshing: boolean;
  /** When the server was asked for it, where that is still known, or else when it arrived. */
  askedAt: Instant;
  arrivedAt: Instant;
};

export function entriesOf(queries: StoreState['server']['queries']): Entry[] {
  return Object.entries(queries).flatMap(([key, query]) => {
    if (!query?.endpointName || query.data === undefined) return [];
    const { endpointName, originalArgs, data, error, status, fulfilledTimeStamp = 0 } = query;
    return {
      key,
      endpointName,
      arg: originalArgs,
      data,
      error,
      isRefreshing: status === 'pending',
      askedAt: status === 'fulfilled' ? query.startedTimeStamp : fulfilledTimeStamp,
      arrivedAt: fulfilledTimeStamp,
    };
  });
}

export function refetched({ endpointName, arg }: Entry): Thunk<void> {
  return reads.util.prefetch(endpointName, arg, { force: true });
}

/** Puts `value` in place of the reply. With none, screens are as they were before it came. */
export function replaced({ endpointName, arg }: Entry, value?: unknown): Thunk<void> {
  return reads.util.patchQueryData(endpointName, arg, [{ op: 'replace', path: [], value }]);
}

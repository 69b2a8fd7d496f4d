import { pathOf, type CallOf, type Endpoint, type ReplyOf } from '@moving-quotes/core';
import type {
  EndpointBuilder,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';

import type { ServerQuery } from './server';
import type { Tag, TagType } from './tags';

type Builder = EndpointBuilder<ServerQuery, TagType, 'server'>;

/** A hook's argument, which may be left out where the route needs nothing. */
type Args<E extends Endpoint> =
  unknown extends CallOf<E> ? void : object extends CallOf<E> ? CallOf<E> | void : CallOf<E>;

type Tags<Call> = Tag[] | ((call: Call) => Tag[]);
type Cursor = string | null;
type AnyCall = { id?: string; query?: object; body?: unknown; idempotencyKey?: string };

export function requestFor(
  endpoint: Endpoint,
  call?: unknown,
  cursor?: Cursor,
): AxiosRequestConfig {
  const { id, query, body = {}, idempotencyKey }: AnyCall = call ?? {};
  return {
    method: endpoint.method,
    url: pathOf(endpoint, id),
    params: { ...query, cursor },
    data: endpoint.method === 'GET' ? undefined : body,
    headers: { 'Idempotency-Key': idempotencyKey },
  };
}

function tagsFor<Call>(tags: Tags<Call>): (result: unknown, error: unknown, call: Call) => Tag[] {
  return (_result, _error, call) => (typeof tags === 'function' ? tags(call) : tags);
}

export function read<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  provides: Tags<Args<E>> = [],
): QueryDefinition<Args<E>, ServerQuery, TagType, ReplyOf<E>, 'server'> {
  return build.query<ReplyOf<E>, Args<E>>({
    query: (call) => requestFor(endpoint, call),
    providesTags: tagsFor(provides),
  });
}

export function readPages<E extends Endpoint>(
  build: Builder,
  endpoint: E,
  provides: Tags<Args<E>>,
): InfiniteQueryDefinition<Args<E>, Cursor, ServerQuery, TagType, ReplyOf<E>, 'server'> {
  return build.infiniteQuery<ReplyOf<E>, Args<E>, Cursor>({
    query: ({ queryArg, pageParam }) => requestFor(endpoint, queryArg, pageParam),
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page) => (page as { nextCursor: Cursor }).nextCursor,
    },
    providesTags: tagsFor(provides),
  });
}

/** The tags go stale on a refusal too, since a conflict means that the screen is out of date. */
export function write<E extends Endpoint, Call = Args<E>>(
  build: Builder,
  endpoint: E,
  invalidates: Tags<NoInfer<Call>> = [],
): MutationDefinition<NoInfer<Call>, ServerQuery, TagType, ReplyOf<E>, 'server'> {
  return build.mutation<ReplyOf<E>, Call>({
    query: (call) => requestFor(endpoint, call),
    invalidatesTags: tagsFor(invalidates),
  });
}

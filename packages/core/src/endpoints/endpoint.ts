import type { z } from 'zod';
import type { Role } from '../vocabulary';

/** One HTTP route. The server, the app and the API reference are all built from these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH';
  /** May hold one parameter, `:id`. */
  path: string;
  summary: string;
  access: 'public' | 'signedIn' | readonly Role[];
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent when the reply is not JSON. */
  reply?: z.ZodType;
}

export type Endpoints = Record<string, Endpoint>;

/** What a caller gives: the `id` in the path, the query and the body, where the route has them. */
export type CallOf<E extends Endpoint> = (E['path'] extends `${string}:id${string}`
  ? { id: string }
  : unknown) &
  (E extends { query: z.ZodType } ? { query?: z.input<E['query']> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : unknown);

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : unknown;

export function pathOf(endpoint: Endpoint, id = ''): string {
  return endpoint.path.replace(':id', encodeURIComponent(id));
}

import type { Endpoint, Endpoints, ReplyOf } from '@moving-quotes/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Caller } from '../services/accounts/sessions';
import type { Context } from '../services/context';
import type { Encoded } from '../services/encoded';

/** A call that has passed its endpoint's access rule and schemas. */
export interface Call<E extends Endpoint> {
  context: Context;
  caller: E['access'] extends 'public' ? undefined : Caller;
  id: string;
  query: z.output<E['query']>;
  body: z.output<E['body']>;
  /** The network address that limits count by. */
  clientAddress: () => string;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** An endpoint with nothing to say may return nothing, and answers `{}`. */
type Answer<E extends Endpoint> =
  ReplyOf<E> extends Record<string, never> ? void : ReplyOf<E> | Encoded<ReplyOf<E>>;

export type Handler<E extends Endpoint> = (call: Call<E>) => Answer<E> | Promise<Answer<E>>;

export type HandlersOf<Group extends Endpoints> = { [Name in keyof Group]: Handler<Group[Name]> };
